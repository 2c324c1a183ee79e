import { useNavigation, useNavigationState } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useSessionManager } from '../../connection/sessionContext.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { CommandBlock } from '../../ui/CommandBlock.tsx';
import { useIsShortWindow, useWindowLayout } from '../../ui/layout.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { StepList } from '../../ui/StepList.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useWalletAction } from '../wallet/useWalletAction.ts';
import { PairingIllustration } from './PairingIllustration.tsx';
import { PasteCodeButton } from './PasteCodeButton.tsx';

const STEPS = [
  { title: 'Start the shop server', subtitle: 'It shows a pairing code on your computer.' },
  { title: 'Join the same Wi-Fi', subtitle: 'Phone and computer share one network.' },
  { title: 'Scan the code', subtitle: 'It works once, for 10 minutes.' },
];

function PairingInstructions(): ReactElement {
  const { wasRevoked } = useSnapshot(useSessionManager().state);
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollContent>
      {wasRevoked && (
        <Notice
          tone="attention"
          title="This device is no longer paired"
          message="Your shop is safe on your computer. Pair again to continue."
        />
      )}
      {!wasRevoked && !isShortWindow && <PairingIllustration />}
      <View style={styles.introduction}>
        <Text role="heading" variant={isShortWindow ? 'title' : 'largeTitle'}>
          Connect to your shop
        </Text>
        <Text variant={isShortWindow ? 'secondary' : 'body'} color="textSecondary">
          No account, no cloud. Your shop’s data goes only to your own computer.
        </Text>
      </View>
      <StepList steps={STEPS} />
      <Footnote>No code? Run this on your computer:</Footnote>
      <CommandBlock command="npm run admin -- pair" />
    </ScrollContent>
  );
}

export function PairingScreen(): ReactElement {
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const { isSplit } = useWindowLayout();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.name === 'Pairing');
  const enableWalletOnly = useWalletAction(() => sessionManager.enableWalletOnly());
  return (
    <Screen width="form">
      {!isFirstScreen && <ScreenHeader title="Pairing" />}
      <View style={[styles.content, isSplit && styles.tabletContent]}>
        <PairingInstructions />
        <ScreenFooter isPlain>
          <Button
            label="Scan pairing QR"
            icon={ScanLine}
            onPress={() => navigation.navigate('PairingScanner')}
          />
          {isFirstScreen ? (
            <ButtonRow>
              <PasteCodeButton />
              <Button label="Wallet only" variant="secondary" onPress={enableWalletOnly.run} />
            </ButtonRow>
          ) : (
            <PasteCodeButton />
          )}
        </ScreenFooter>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: spacing.sm },
  // Keeps the buttons near the instructions in a tall window.
  tabletContent: { maxHeight: 780, marginVertical: 'auto' },
  introduction: { gap: spacing.sm, padding: spacing.xs },
});
