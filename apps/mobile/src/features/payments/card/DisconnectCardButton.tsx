import type { ReactElement } from 'react';
import { useMutation } from '../../../connection/useMutation.ts';
import { DestructiveButton } from '../../../forms/DestructiveButton.tsx';
import { PAYMENT_SETTINGS_QUERY } from '../queries.ts';

export function DisconnectCardButton(): ReactElement {
  const disconnection = useMutation({
    sendRequest: (client) => client.disconnectCard(),
    resultQuery: PAYMENT_SETTINGS_QUERY,
    successMessage: 'Stripe is disconnected',
  });
  return (
    <DestructiveButton
      label="Disconnect Stripe"
      confirmation={{
        title: 'Disconnect Stripe?',
        message:
          'Customers can no longer choose card. The shop keeps watching the links it already sent, then erases the key.',
        dismissLabel: 'Keep Stripe',
      }}
      mutation={disconnection}
    />
  );
}
