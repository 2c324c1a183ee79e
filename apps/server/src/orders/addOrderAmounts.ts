import { eq } from 'drizzle-orm';
import { orders, type OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';

/** Adds to what a paid order has received or refunded. Every total counts the difference. */
export function addOrderAmounts(
  { database }: ShopContext,
  order: OrderRow,
  increments: Partial<Pick<OrderRow, 'receivedMinor' | 'refundedMinor'>>,
): void {
  const receivedMinor = order.receivedMinor + (increments.receivedMinor ?? 0);
  const refundedMinor = order.refundedMinor + (increments.refundedMinor ?? 0);
  database
    .update(orders)
    .set({
      receivedMinor,
      refundedMinor,
      isFullyRefunded: refundedMinor > 0 && refundedMinor >= receivedMinor,
      version: order.version + 1,
    })
    .where(eq(orders.number, order.number))
    .run();
}
