import { randomUUID } from 'node:crypto';
import type { RecordManualPaymentInput } from '@shop/core/api/orderPayments';
import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import { isUnpaidState } from '@shop/core/orders/transitions';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getOrderRow } from '../orders/orderRows.ts';
import { DomainError } from '../runtime/errors.ts';
import { listPaymentRows } from './ledger/paymentRows.ts';
import { recordPayment, type PaymentReport } from './ledger/recordPayment.ts';

function getMismatchKind(order: OrderRow, amountMinor: number): PaymentReport['mismatchKind'] {
  // `recordPayment` raises money for a cancelled or paid order as late or duplicate.
  if (!isUnpaidState(order.state)) return null;
  if (amountMinor !== order.totalMinor) return 'wrong_amount';
  return isAwaitingManualPayment(order) ? null : 'wrong_method';
}

function assertSamePayment(
  context: ShopContext,
  { reference, orderId, amountMinor }: PaymentReport,
): void {
  const payment = listPaymentRows(context, orderId).find((row) => row.reference === reference);
  if (payment?.amountMinor === amountMinor) return;
  throw new DomainError(
    'version_conflict',
    `Payment id is in use for another order or amount: reference=${reference}, amountMinor=${amountMinor}`,
  );
}

/**
 * Records money that the owner has received directly and that `markOrderPaid` does not cover, such
 * as a bank transfer for a cancelled order. A repeated `id` stores nothing.
 */
export function recordManualPayment(
  context: ShopContext,
  orderId: string,
  { id = randomUUID(), amountMinor }: RecordManualPaymentInput,
): void {
  const order = getOrderRow(context, orderId);
  if (order.confirmedAt === null) {
    throw new DomainError(
      'invalid_transition',
      `Order was never confirmed, so no payment was requested: orderId=${orderId}`,
    );
  }
  const report: PaymentReport = {
    reference: `manual:${id}`,
    method: 'manual',
    orderId,
    amountMinor,
    currency: order.currency,
    mismatchKind: getMismatchKind(order, amountMinor),
  };
  const isNewPayment = recordPayment(context, report);
  if (!isNewPayment) assertSamePayment(context, report);
}
