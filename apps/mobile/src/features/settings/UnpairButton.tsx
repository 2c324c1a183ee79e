import { useState, type ReactElement } from 'react';
import { useSessionManager } from '../../connection/sessionContext.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

export function UnpairButton(): ReactElement {
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Unpair this device"
        variant="destructiveSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Unpair this device?"
          message="Your shop keeps running on your computer. You’ll need a new pairing code to open it here again."
          confirmButton={{
            label: 'Unpair',
            variant: 'destructive',
            onPress: () => void sessionManager.unpairDevice(),
          }}
          dismissLabel="Stay paired"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
