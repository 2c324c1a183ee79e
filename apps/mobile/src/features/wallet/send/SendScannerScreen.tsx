import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { CameraGate } from '../../../ui/camera/CameraGate.tsx';
import { QrScanner } from '../../../ui/camera/QrScanner.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Screen, ScreenFooter } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import type { WalletScreenProps } from '../routes.ts';
import { useRecipientInput } from './useRecipientInput.ts';

export function SendScannerScreen({ navigation }: WalletScreenProps<'SendScanner'>): ReactElement {
  const { errorMessage, submitText } = useRecipientInput((params) =>
    navigation.replace('SendAmount', params),
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Scan to send" />
      <CameraGate
        alternative={
          <Button
            label="Enter the address"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        }
      >
        <QrScanner onScan={submitText} />
        <ScreenFooter isPlain>
          <Notice
            tone={errorMessage === undefined ? 'neutral' : 'critical'}
            message={errorMessage ?? 'Point the camera at a wallet address or a payment request.'}
          />
        </ScreenFooter>
      </CameraGate>
    </Screen>
  );
}
