import type { OrderRow } from '../../db/schema/orders.ts';
import type { PaymentExceptionRow, PaymentRow } from '../../db/schema/payments.ts';

/**
 * True when keeping the exception's money raises what a paid order has received. The money of a
 * refused refund is already counted. Two currencies do not add up, nor do test money and real money.
 */
export function canAddToOrder(
  exception: PaymentExceptionRow,
  payment: PaymentRow,
  order: OrderRow,
): boolean {
  return (
    exception.kind !== 'refund_refused' &&
    payment.currency === order.currency &&
    payment.isTestMode === order.isTestPayment
  );
}
