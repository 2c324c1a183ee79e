import type { Order } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { getCustomerFirstName } from './orderLabels.ts';
import { useMarkOrderPaid } from './queries.ts';

export function MarkPaidButton({ order }: { order: Order }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const markPaid = useMarkOrderPaid(order.id);
  return (
    <>
      <Button
        label="Mark paid"
        icon={Banknote}
        isDisabled={markPaid.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Did you receive ${formatMoney(order.totalMinor, order.currency)}?`}
          message={`${getCustomerFirstName(order)} is told that order #${order.number} is paid. This can’t be undone.`}
          confirmButton={{ label: 'Mark paid', onPress: markPaid.run, ...getButtonState(markPaid) }}
          dismissLabel="Not yet"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
