import { useState, type ReactElement } from 'react';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { CameraGate } from '../../ui/camera/CameraGate.tsx';
import { QrScanner } from '../../ui/camera/QrScanner.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScreenFooter } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { PasteCodeButton } from './PasteCodeButton.tsx';
import { usePairing, type Pairing } from './usePairing.ts';

interface PairingNoticeProps {
  pairing: Pairing;
  onRetry: () => void;
}

function PairingNotice({ pairing, onRetry }: PairingNoticeProps): ReactElement {
  const { system } = usePlatformServices();
  const { isPending, failure } = pairing;
  if (isPending) return <Notice tone="info" message="Connecting to your shop…" />;
  if (!failure) {
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        Point the camera at the QR on your computer.
      </Text>
    );
  }
  const actionByRemedy = {
    retry: { label: 'Retry', onPress: onRetry },
    openSettings: { label: 'Settings', onPress: () => void system.openAppSettings() },
  };
  const action = failure.remedy && actionByRemedy[failure.remedy];
  return <Notice tone="critical" message={failure.message} action={action} />;
}

export function PairingScannerScreen(): ReactElement {
  const pairing = usePairing();
  const [scannedText, setScannedText] = useState('');

  function handleScan(text: string): void {
    setScannedText(text);
    pairing.run(text);
  }

  return (
    <Screen width="form">
      <ScreenHeader title="Scan pairing QR" />
      <CameraGate alternative={<PasteCodeButton />}>
        <QrScanner onScan={handleScan} />
        <ScreenFooter isPlain>
          <PairingNotice pairing={pairing} onRetry={() => pairing.run(scannedText)} />
          <PasteCodeButton />
        </ScreenFooter>
      </CameraGate>
    </Screen>
  );
}
