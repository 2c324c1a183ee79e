import { fulfilOrderSchema, MAX_TRACKING_TEXT_LENGTH, type Order } from '@shop/core/api/orders';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactElement } from 'react';
import { TextPromptSheet } from '../../forms/TextPromptSheet.tsx';
import { Button } from '../../ui/Button.tsx';
import { getCustomerFirstName } from './orderLabels.ts';
import { useFulfilOrder } from './queries.ts';

export function MarkFulfilledButton({ order }: { order: Order }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const fulfilment = useFulfilOrder(order.id);
  return (
    <>
      <Button
        label="Mark fulfilled"
        icon={PackageCheck}
        isDisabled={fulfilment.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <TextPromptSheet
          title={`Fulfil order #${order.number}?`}
          message={`${getCustomerFirstName(order)} is told that it’s ${order.isPickup ? 'ready for pickup' : 'on its way'}.`}
          field={{
            label: order.isPickup ? 'Pickup note (optional)' : 'Tracking (optional)',
            placeholder: order.isPickup ? 'When and where' : 'Number or link',
            lengthLimit: MAX_TRACKING_TEXT_LENGTH,
            autoCorrect: order.isPickup,
            enterKeyHint: 'done',
          }}
          schema={fulfilOrderSchema.shape.trackingText}
          mutation={fulfilment}
          confirmButton={{ label: 'Mark fulfilled' }}
          dismissLabel="Not yet"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
