import type { OrderPayments } from '@shop/core/api/orderPayments';
import { sumBy } from 'es-toolkit/math';
import type { OrderRow } from '../../db/schema/orders.ts';
import type { RefundRow } from '../../db/schema/refunds.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { listExceptionRows } from '../ledger/paymentExceptions.ts';
import { listPaymentRows } from '../ledger/paymentRows.ts';
import { listRefundRows } from './refundRows.ts';
import { listRestockableItems } from './restockItems.ts';

interface RefundLimits extends Pick<
  OrderPayments,
  'refundableMinor' | 'refundMethod' | 'restockableItems'
> {
  /** The payment that the card processor would refund. Null unless `refundMethod` is `card`. */
  cardPaymentId: number | null;
}

/** Returns the order's oldest card payment with money that counts as received and is not refunded. */
function findRefundableCardPayment(
  context: ShopContext,
  order: OrderRow,
  orderRefunds: RefundRow[],
): { id: number; remainingMinor: number } | undefined {
  const unacceptedExceptions = listExceptionRows(context, order.id).filter(
    ({ kind, state }) => kind !== 'refund_refused' && state !== 'accepted',
  );
  return listPaymentRows(context, order.id)
    .filter(({ method, currency }) => method === 'card' && currency === order.currency)
    .filter(({ isTestMode }) => isTestMode === order.isTestPayment)
    .map(({ id, amountMinor }) => {
      const deductions = [
        ...unacceptedExceptions.filter((exception) => exception.paymentId === id),
        ...orderRefunds.filter((refund) => refund.cardPaymentId === id),
      ];
      return { id, remainingMinor: amountMinor - sumBy(deductions, (row) => row.amountMinor) };
    })
    .find(({ remainingMinor }) => remainingMinor > 0);
}

/**
 * Returns what the order's next refund may include. The processor refunds one payment at a time, so
 * an order that was paid twice by card takes two refunds. A pending refund counts, so that a second
 * one cannot exceed the payment or restock again.
 */
export function getRefundLimits(context: ShopContext, order: OrderRow): RefundLimits {
  const orderRefunds = listRefundRows(context, order.id).filter(
    (refund) => refund.isOrderRefund && refund.state !== 'failed',
  );
  const remainingMinor = order.receivedMinor - sumBy(orderRefunds, (refund) => refund.amountMinor);
  const cardPayment = findRefundableCardPayment(context, order, orderRefunds);
  const ownerMethod = order.paymentMethod === 'crypto' ? 'crypto' : 'manual';
  return {
    refundableMinor: Math.min(remainingMinor, cardPayment?.remainingMinor ?? Infinity),
    refundMethod: cardPayment ? 'card' : ownerMethod,
    cardPaymentId: cardPayment?.id ?? null,
    restockableItems: listRestockableItems(context, order, orderRefunds),
  };
}
