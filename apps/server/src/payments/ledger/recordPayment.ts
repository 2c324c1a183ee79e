import type { ReceivedMoney } from '@shop/core/api/orderPayments';
import { canApplyTransition } from '@shop/core/orders/transitions';
import { runInTransaction } from '../../db/Database.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import { payments, type PaymentRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { listOpenExceptionRows, setExceptionState } from './paymentExceptions.ts';
import { raisePaymentException } from './raisePaymentException.ts';
import { settleOrder } from './settleOrder.ts';
import { convertTokensToMoney } from './tokenValue.ts';

export interface PaymentReport extends Omit<typeof payments.$inferInsert, 'id' | 'receivedAt'> {
  /** Set when the money is not what the customer was asked for, so only the owner can accept it. */
  mismatchKind: 'wrong_chain' | 'wrong_amount' | 'wrong_method' | null;
}

/** Adds a transfer to the earlier ones that have not paid the order, and closes their exception. */
function mergeEarlierTransfers(
  context: ShopContext,
  order: OrderRow,
  payment: PaymentRow,
): ReceivedMoney {
  const earlier = listOpenExceptionRows(context, order.id).find(
    ({ kind, tokenAmount }) => tokenAmount !== null && (kind === 'partial' || kind === 'late'),
  );
  if (!payment.tokenAmount || !earlier?.tokenAmount) return payment;
  setExceptionState(context, earlier.id, 'superseded');
  const amountCents = earlier.tokenAmount.amountCents + payment.tokenAmount.amountCents;
  return convertTokensToMoney(context, order, { ...payment.tokenAmount, amountCents });
}

function applyPayment(context: ShopContext, order: OrderRow, payment: PaymentRow): void {
  if (order.paidAt !== null) {
    raisePaymentException(context, payment, 'duplicate');
    return;
  }
  const money = mergeEarlierTransfers(context, order, payment);
  if (!canApplyTransition(order.state, 'pay')) {
    raisePaymentException(context, payment, 'late', money);
  } else if (money.amountMinor < order.totalMinor) {
    raisePaymentException(context, payment, 'partial', money);
  } else {
    settleOrder(context, payment, money);
  }
}

/**
 * Polls, webhooks, chain scans and the owner's own records all end here. The payment either pays
 * its order or raises an exception, in the transaction that stores it. A repeated `reference`
 * changes nothing and returns false.
 */
export function recordPayment(
  context: ShopContext,
  { mismatchKind, ...report }: PaymentReport,
): boolean {
  return runInTransaction(context.database, () => {
    const [payment] = context.database
      .insert(payments)
      .values({ ...report, receivedAt: context.clock.getTime() })
      .onConflictDoNothing({ target: payments.reference })
      .returning()
      .all();
    if (!payment) return false;

    if (mismatchKind) raisePaymentException(context, payment, mismatchKind);
    else applyPayment(context, getOrderRow(context, payment.orderId), payment);
    return true;
  });
}
