import { useState, type ReactElement } from 'react';
import { CameraGate } from '../../ui/camera/CameraGate.tsx';
import { QrScanner } from '../../ui/camera/QrScanner.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScreenFooter } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { PasteCodeButton } from './PasteCodeButton.tsx';
import { usePairing } from './usePairing.ts';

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
          {pairing.errorMessage === undefined ? (
            <Notice
              tone="neutral"
              message={
                pairing.isPending
                  ? 'Connecting to your shop…'
                  : 'Point the camera at the QR on your computer.'
              }
            />
          ) : (
            <Notice
              tone="critical"
              message={pairing.errorMessage}
              action={{ label: 'Retry', onPress: () => pairing.run(scannedText) }}
            />
          )}
          <PasteCodeButton />
        </ScreenFooter>
      </CameraGate>
    </Screen>
  );
}
