import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatformServices } from '../../../platform/usePlatformServices.ts';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { useIsNarrowWindow } from '../../../ui/layout.ts';
import { Notice } from '../../../ui/Notice.tsx';
import { QrCode } from '../../../ui/QrCode.tsx';
import { Screen, ScrollContent } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { radii, spacing } from '../../../ui/theme.ts';
import { useCopyText } from '../../../ui/useCopyText.ts';
import { useShareAction } from '../../../ui/useShareAction.ts';
import { FullAddress } from '../FullAddress.tsx';
import { useWallet } from '../state/walletContext.ts';

export function ReceiveScreen(): ReactElement {
  const { address } = useWallet();
  const { shareSheet } = usePlatformServices();
  const copyText = useCopyText();
  const shareAddress = useShareAction(() => shareSheet.shareText(address));
  const qrSize = useIsNarrowWindow() ? 224 : 288;
  return (
    <Screen width="form">
      <ScreenHeader title="Receive" />
      <ScrollContent>
        <Notice
          tone="info"
          title="Only USDC or ETH on Base"
          message="This wallet can’t show or move anything sent on another network."
        />
        <Card isPadded>
          <View style={styles.qrCode}>
            {/* A plain address, because several wallets misread EIP-681 requests. */}
            <QrCode text={address} size={qrSize} label="QR code of your address" />
          </View>
          <FullAddress address={address} align="center" />
        </Card>
        <ButtonRow>
          <Button label="Share" icon={Share} variant="secondary" onPress={shareAddress.run} />
          <Button label="Copy" icon={Copy} onPress={() => copyText(address, 'Address copied')} />
        </ButtonRow>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
