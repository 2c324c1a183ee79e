import type { OrderPayments, Refund } from '@shop/core/api/orderPayments';
import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { cachePreparedQuery } from '../../db/Database.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import { refunds, type RefundRow } from '../../db/schema/refunds.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getProfile } from '../../profile/profile.ts';
import { formatTimestamp } from '../../runtime/formatTimestamp.ts';
import { findSettlement } from '../ledger/paymentRows.ts';
import { listRestockableItems } from './restockItems.ts';

const getPendingRefundsQuery = cachePreparedQuery((database) =>
  database.select().from(refunds).where(eq(refunds.state, 'pending')).prepare(),
);

export function listPendingRefunds({ database }: ShopContext): RefundRow[] {
  return getPendingRefundsQuery(database).all();
}

export function findRefundRow({ database }: ShopContext, refundId: string): RefundRow | undefined {
  return database.select().from(refunds).where(eq(refunds.id, refundId)).get();
}

export function listRefundRows({ database }: ShopContext, orderId: string): RefundRow[] {
  return database
    .select()
    .from(refunds)
    .where(eq(refunds.orderId, orderId))
    .orderBy(refunds.createdAt)
    .all();
}

/** Returns what was paid for the order: its total, less a shortfall that the owner has accepted. */
export function getSettledMinor(context: ShopContext, order: OrderRow): number {
  if (order.paidAt === null) return 0;
  return findSettlement(context, order.id)?.amountMinor ?? order.totalMinor;
}

/** A pending refund counts, so that a second one cannot exceed the payment or restock again. */
export function getRefundLimits(
  context: ShopContext,
  order: OrderRow,
): Pick<OrderPayments, 'refundableMinor' | 'restockableItems'> {
  const orderRefunds = listRefundRows(context, order.id).filter(
    (refund) => refund.isOrderRefund && refund.state !== 'failed',
  );
  return {
    refundableMinor:
      getSettledMinor(context, order) - sumBy(orderRefunds, (refund) => refund.amountMinor),
    restockableItems: listRestockableItems(context, order, orderRefunds),
  };
}

export function serializeRefund(context: ShopContext, refund: RefundRow): Refund {
  return {
    ...refund,
    isCardRefund: refund.cardPaymentId !== null,
    createdAt: formatTimestamp(refund.createdAt, getProfile(context).timeZone),
  };
}
