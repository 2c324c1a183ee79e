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

function getRowTitle(order: Order): string {
  if (order.paidAt !== null) return 'Record an extra payment';
  return isAwaitingManualPayment(order) ? 'Record a different amount' : 'Record a manual payment';
}

export function RecordPaymentRow({ order }: { order: Order }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isOffline = useIsOffline();
  return (
    <>
      {canExpectManualPayment(order) && (
        <ListRow
          title={getRowTitle(order)}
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
