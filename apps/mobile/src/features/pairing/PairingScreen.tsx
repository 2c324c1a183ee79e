import { useNavigation, useNavigationState } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useSessionManager } from '../../connection/sessionContext.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { useIsShortWindow } from '../../ui/layout.ts';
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

export function PairingScreen(): ReactElement {
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const { wasRevoked } = useSnapshot(sessionManager.state);
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.name === 'Pairing');
  const enableWalletOnly = useWalletAction(() => sessionManager.enableWalletOnly());
  const hasIllustration = !useIsShortWindow();
  return (
    <Screen width="form">
      {!isFirstScreen && <ScreenHeader title="Pairing" />}
      <ScrollContent>
        {hasIllustration && (
          <View style={styles.illustration}>
            <PairingIllustration />
          </View>
        )}
        {wasRevoked && (
          <Notice
            tone="attention"
            title="This device is no longer paired"
            message="Your shop is safe on your computer. Pair again to continue."
          />
        )}
        <View style={styles.introduction}>
          <Text role="heading" variant="largeTitle">
            Connect to your shop
          </Text>
          <Text color="textSecondary">
            No account, no cloud. Your shop’s data goes only to your own computer.
          </Text>
        </View>
        <StepList steps={STEPS} />
        <Footnote>{'No code on your computer? Run this there:\nnpm run admin -- pair'}</Footnote>
      </ScrollContent>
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { marginTop: spacing.sm },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
