import { UNPAID_ORDER_STATES } from '@shop/core/orders/transitions';
import { and, eq, inArray, or } from 'drizzle-orm';
import { orders } from '../db/schema/orders.ts';
import { paymentExceptions } from '../db/schema/payments.ts';
import { refunds } from '../db/schema/refunds.ts';
import type { ShopContext } from '../db/ShopContext.ts';

/** True while an order is unpaid or awaits fulfilment, a decision about a payment, or a refund. */
export function hasUnsettledOrder({ database }: ShopContext, customerId: string): boolean {
  const exceptionOrderIds = database
    .select({ id: paymentExceptions.orderId })
    .from(paymentExceptions)
    .where(eq(paymentExceptions.state, 'open'));
  const refundOrderIds = database
    .select({ id: refunds.orderId })
    .from(refunds)
    .where(eq(refunds.state, 'pending'));
  const isUnsettled = or(
    inArray(orders.state, UNPAID_ORDER_STATES),
    and(eq(orders.state, 'paid'), eq(orders.isFullyRefunded, false)),
    inArray(orders.id, exceptionOrderIds),
    inArray(orders.id, refundOrderIds),
  );
  const query = database
    .select({ number: orders.number })
    .from(orders)
    .where(and(eq(orders.customerId, customerId), isUnsettled));
  return query.get() !== undefined;
}
