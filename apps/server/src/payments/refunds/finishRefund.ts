import { joinParagraphs } from '@shop/core/messages/markup';
import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import { and, eq } from 'drizzle-orm';
import { incrementStock } from '../../catalogue/stock.ts';
import { runInTransaction } from '../../db/Database.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import { refunds, type RefundRow } from '../../db/schema/refunds.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { addOrderAmounts } from '../../orders/addOrderAmounts.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { recordOrderEvent } from '../../orders/recordOrderEvent.ts';
import { insertException, setExceptionState } from '../ledger/paymentExceptions.ts';

/** Returns false when the refund is no longer pending, because another attempt has finished it. */
function leavePendingState(
  { database }: ShopContext,
  refundId: string,
  state: RefundRow['state'],
): boolean {
  const isPendingRefund = and(eq(refunds.id, refundId), eq(refunds.state, 'pending'));
  return database.update(refunds).set({ state }).where(isPendingRefund).run().changes > 0;
}

function applyRefundToOrder(context: ShopContext, order: OrderRow, refund: RefundRow): void {
  addOrderAmounts(context, order, { refundedMinor: refund.amountMinor });
  for (const item of refund.restockItems) incrementStock(context, item);
}

/** Applies a pending refund to the totals and the stock, and tells the customer. */
export function completeRefund(context: ShopContext, refund: RefundRow): void {
  runInTransaction(context.database, () => {
    if (!leavePendingState(context, refund.id, 'succeeded')) return;
    const order = getOrderRow(context, refund.orderId);
    if (refund.isOrderRefund) applyRefundToOrder(context, order, refund);

    recordOrderEvent(context, order, 'refund', (_messages, reference, language) => {
      const messages = getPaymentMessages(language);
      const amount = formatReceivedMoney(refund, language);
      const refundText =
        refund.cardPaymentId === null
          ? messages.formatRecordedRefund(reference, amount)
          : messages.formatCardRefund(reference, amount);
      return { text: joinParagraphs(refundText, refund.reason) };
    });
  });
}

/**
 * Records the processor's refusal. The shop still holds the money, so the refund's exception opens
 * again. A queued refund without one raises one, because no request is waiting for its outcome.
 */
export function failRefund(
  context: ShopContext,
  refund: RefundRow & { cardPaymentId: number },
  isQueued: boolean,
): void {
  const { orderId, amountMinor, currency, exceptionId, cardPaymentId: paymentId } = refund;
  runInTransaction(context.database, () => {
    if (!leavePendingState(context, refund.id, 'failed')) return;
    if (exceptionId !== null) {
      setExceptionState(context, exceptionId, 'open');
    } else if (isQueued) {
      insertException(context, {
        kind: 'refund_refused',
        orderId,
        paymentId,
        amountMinor,
        currency,
      });
    }
  });
}
