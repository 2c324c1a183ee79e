import { cancelOrderSchema, MAX_CANCEL_NOTE_LENGTH, type Order } from '@shop/core/api/orders';
import { useState, type ReactElement } from 'react';
import { TextPromptSheet } from '../../forms/TextPromptSheet.tsx';
import { Button } from '../../ui/Button.tsx';
import { getCustomerFirstName } from './orderLabels.ts';
import { useCancelOrder } from './queries.ts';

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelOrder(order.id);
  return (
    <>
      <Button
        label="Cancel order"
        variant="destructiveSecondary"
        isDisabled={cancellation.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TextPromptSheet
          title={`Cancel order #${order.number}?`}
          message={`${getCustomerFirstName(order)} is told, and the items go back on sale.`}
          field={{
            label: 'Message to the customer (optional)',
            lengthLimit: MAX_CANCEL_NOTE_LENGTH,
            multiline: true,
          }}
          schema={cancelOrderSchema.shape.note}
          mutation={cancellation}
          confirmButton={{ label: 'Cancel order', variant: 'destructive' }}
          dismissLabel="Keep order"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
