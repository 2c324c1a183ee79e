import { randomUUID } from 'node:crypto';
import type { RefundExceptionInput, RefundOrderInput } from '@shop/core/api/orderPayments';
import { formatMoney } from '@shop/core/money/formatMoney';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/Database.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import { refunds, type RefundRow } from '../../db/schema/refunds.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { DomainError } from '../../runtime/errors.ts';
import { listOpenExceptionRows, resolveException } from '../ledger/paymentExceptions.ts';
import { getPaymentRow } from '../ledger/paymentRows.ts';
import { completeRefund } from './finishRefund.ts';
import { getRefundLimits } from './getRefundLimits.ts';
import { findRefundRow, listRefundRows } from './refundRows.ts';
import { assertRestockable, limitRestockItems } from './restockItems.ts';
import { getRefundingAccount } from './submitCardRefund.ts';

type RefundValues = Omit<typeof refunds.$inferInsert, 'cardPaymentId' | 'state' | 'createdAt'>;

/**
 * A card refund is stored as pending before the processor hears of it, so a crash can neither lose
 * nor repeat it. Any other refund is the owner's record, and is complete at once.
 */
function insertRefund(
  context: ShopContext,
  values: RefundValues,
  cardPaymentId: number | null,
): void {
  // Throws when the account has no usable key, which would leave the refund pending.
  if (cardPaymentId !== null) getRefundingAccount(context, cardPaymentId);
  const refund = context.database
    .insert(refunds)
    .values({ ...values, cardPaymentId, state: 'pending', createdAt: context.clock.getTime() })
    .returning()
    .get();
  if (cardPaymentId === null) completeRefund(context, refund);
}

function assertRefundable(order: OrderRow, amountMinor: number, refundableMinor: number): void {
  if (order.paidAt === null) {
    throw new DomainError(
      'invalid_transition',
      `Only a paid order can be refunded: orderId=${order.id}, state=${order.state}`,
    );
  }
  if (amountMinor > refundableMinor) {
    throw new DomainError(
      'validation_failed',
      `Refund exceeds the payment: amountMinor=${amountMinor}, refundableMinor=${refundableMinor}`,
      { amountMinor: `You can refund up to ${formatMoney(refundableMinor, order.currency)}.` },
    );
  }
}

function assertSameRefund(refund: RefundRow, orderId: string, amountMinor: number): void {
  if (refund.orderId === orderId && refund.amountMinor === amountMinor) return;
  throw new DomainError(
    'version_conflict',
    `Refund id is in use for another order or amount: id=${refund.id}, amountMinor=${amountMinor}`,
  );
}

function insertOrderRefund(
  context: ShopContext,
  orderId: string,
  { isRecordOnly, ...values }: RefundOrderInput & Pick<RefundValues, 'id' | 'exceptionId'>,
): void {
  const order = getOrderRow(context, orderId);
  const { refundableMinor, restockableItems, cardPaymentId } = getRefundLimits(context, order);
  assertRefundable(order, values.amountMinor, refundableMinor);
  assertRestockable(values.restockItems ?? [], restockableItems);
  insertRefund(
    context,
    { ...values, orderId, currency: order.currency },
    isRecordOnly ? null : cardPaymentId,
  );
}

/** Closes the exception of the refused refund that a new one replaces, and returns its id. */
function resolveRefusedRefund(
  context: ShopContext,
  orderId: string,
  amountMinor: number,
): string | null {
  const exception = listOpenExceptionRows(context, orderId).find(
    (candidate) => candidate.kind === 'refund_refused' && candidate.amountMinor === amountMinor,
  );
  return exception ? resolveException(context, exception.id, 'refunded').id : null;
}

/** Stores a refund of a paid order and returns its id. A repeated `input.id` stores nothing. */
export function createOrderRefund(
  context: ShopContext,
  orderId: string,
  input: RefundOrderInput,
): string {
  const { id = randomUUID(), amountMinor } = input;
  runInTransaction(context.database, () => {
    // A refused refund has moved no money, so the owner may correct it and send it again.
    context.database
      .delete(refunds)
      .where(and(eq(refunds.id, id), eq(refunds.state, 'failed')))
      .run();
    const earlierRefund = findRefundRow(context, id);
    if (earlierRefund) return assertSameRefund(earlierRefund, orderId, amountMinor);

    const exceptionId = resolveRefusedRefund(context, orderId, amountMinor);
    insertOrderRefund(context, orderId, { ...input, id, exceptionId });
  });
  return id;
}

/** Copies a refused refund, without the items that a later refund has put back in stock. */
function getRetryValues(
  context: ShopContext,
  orderId: string,
  amountMinor: number,
): RefundOrderInput {
  const { reason, restockItems = [] } =
    listRefundRows(context, orderId).findLast(
      (refund) => refund.state === 'failed' && refund.amountMinor === amountMinor,
    ) ?? {};
  const { restockableItems } = getRefundLimits(context, getOrderRow(context, orderId));
  return { amountMinor, reason, restockItems: limitRestockItems(restockItems, restockableItems) };
}

/** Stores a refund of all the money of an open exception and returns its id. */
export function createExceptionRefund(
  context: ShopContext,
  exceptionId: string,
  { isRecordOnly }: RefundExceptionInput,
): string {
  const id = randomUUID();
  runInTransaction(context.database, () => {
    const exception = resolveException(context, exceptionId, 'refunded');
    const { orderId, paymentId, amountMinor, currency, tokenAmount } = exception;
    if (exception.kind === 'refund_refused') {
      const values = getRetryValues(context, orderId, amountMinor);
      return insertOrderRefund(context, orderId, { ...values, id, exceptionId, isRecordOnly });
    }
    const isCardRefund = !isRecordOnly && getPaymentRow(context, paymentId).method === 'card';
    insertRefund(
      context,
      { id, orderId, exceptionId, amountMinor, currency, tokenAmount, isOrderRefund: false },
      isCardRefund ? paymentId : null,
    );
  });
  return id;
}
