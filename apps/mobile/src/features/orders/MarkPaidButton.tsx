import type { Order } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton.tsx';
import { getCustomerFirstName } from './orderLabels.ts';
import { useMarkOrderPaid } from './queries.ts';

export function MarkPaidButton({ order }: { order: Order }): ReactElement {
  return (
    <ConfirmedActionButton
      label="Mark paid"
      icon={Banknote}
      confirmation={{
        title: `Did you receive ${formatMoney(order.totalMinor, order.currency)}?`,
        message: `${getCustomerFirstName(order)} is told that order #${order.number} is paid. This can’t be undone.`,
        dismissLabel: 'Not yet',
      }}
      mutation={useMarkOrderPaid(order.id)}
    />
  );
}
