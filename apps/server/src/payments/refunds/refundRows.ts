import type { Refund } from '@shop/core/api/orderPayments';
import { eq } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/Database.ts';
import { refunds, type RefundRow } from '../../db/schema/refunds.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getProfile } from '../../profile/profile.ts';
import { formatTimestamp } from '../../runtime/formatTimestamp.ts';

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

export function serializeRefund(context: ShopContext, refund: RefundRow): Refund {
  return {
    ...refund,
    isCardRefund: refund.cardPaymentId !== null,
    createdAt: formatTimestamp(refund.createdAt, getProfile(context).timeZone),
  };
}
