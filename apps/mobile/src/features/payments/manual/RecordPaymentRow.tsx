import type { Payment } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../../connection/sessionContext.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { RecordPaymentSheet } from './RecordPaymentSheet.tsx';

/** Once an order is paid, only a customer who got the manual instructions is likely to send more. */
function canExpectManualPayment({ confirmedAt, paidAt, timeline }: Order): boolean {
  if (paidAt === null) return confirmedAt !== null;
  return timeline.some((event) => event.paymentMethod === 'manual');
}

function getRowTitle(order: Order, payments: Payment[]): string {
  const hasManualPayment = payments.some(({ method }) => method === 'manual');
  if (order.paidAt !== null || hasManualPayment) return 'Record an extra payment';
  return isAwaitingManualPayment(order) ? 'Record a different amount' : 'Record a manual payment';
}

interface RecordPaymentRowProps {
  order: Order;
  payments: Payment[];
}

export function RecordPaymentRow({ order, payments }: RecordPaymentRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isOffline = useIsOffline();
  return (
    <>
      {canExpectManualPayment(order) && (
        <ListRow
          title={getRowTitle(order, payments)}
          titleColor="accent"
          hasChevron
          isDisabled={isOffline}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <RecordPaymentSheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
