import { useState, type ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { Button } from '../../../ui/Button.tsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { PAYMENT_SETTINGS_QUERY } from '../queries.ts';

export function DisconnectCardButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnection = useMutation({
    sendRequest: (client) => client.disconnectCard(),
    resultQuery: PAYMENT_SETTINGS_QUERY,
    successMessage: 'Stripe is disconnected',
  });
  return (
    <>
      <Button
        label="Disconnect Stripe"
        variant="destructiveSecondary"
        isDisabled={disconnection.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Disconnect Stripe?"
          message="Customers can no longer choose card. The shop keeps watching the links it already sent, then erases the key."
          confirmButton={{
            label: 'Disconnect',
            variant: 'destructive',
            onPress: disconnection.run,
            ...getButtonState(disconnection),
          }}
          dismissLabel="Keep Stripe"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
