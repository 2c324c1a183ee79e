import type { OrderPayments } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../../connection/sessionContext.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { RefundOrderSheet } from './RefundOrderSheet.tsx';

export function RefundOrderRow({
  order,
  details,
}: {
  order: Order;
  details: OrderPayments;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Refund"
        titleColor="accent"
        value={`Up to ${formatMoney(details.refundableMinor, order.currency)}`}
        hasChevron
        isDisabled={useIsOffline()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RefundOrderSheet order={order} details={details} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
