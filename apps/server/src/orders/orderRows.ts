import { UNPAID_ORDER_STATES } from '@shop/core/orders/transitions';
import { and, desc, eq, inArray, max, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { orderLines, orders, type OrderLineRow, type OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { requireRecord } from '../runtime/errors.ts';

const isUnpaid = inArray(orders.state, UNPAID_ORDER_STATES);

const getOrderQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare(),
);

const getOrderLinesQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(orderLines)
    .where(eq(orderLines.orderNumber, sql.placeholder('orderNumber')))
    .orderBy(orderLines.id)
    .prepare(),
);

const getCustomerUnpaidOrdersQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(orders)
    .where(and(eq(orders.customerId, sql.placeholder('customerId')), isUnpaid))
    .orderBy(orders.number)
    .prepare(),
);

const getLatestNumberQuery = cachePreparedQuery((database) =>
  database
    .select({ number: max(orders.number) })
    .from(orders)
    .prepare(),
);

export function getOrderRow({ database }: ShopContext, orderId: string): OrderRow {
  return requireRecord(getOrderQuery(database).get({ orderId }), 'Order', orderId);
}

export function listOrderLines({ database }: ShopContext, orderNumber: number): OrderLineRow[] {
  return getOrderLinesQuery(database).all({ orderNumber });
}

/** Returns 0 when there is no order. */
export function getLatestOrderNumber({ database }: ShopContext): number {
  return getLatestNumberQuery(database).get()?.number ?? 0;
}

export function hasAnyOrder(context: ShopContext): boolean {
  return getLatestOrderNumber(context) > 0;
}

export function listUnpaidOrders({ database }: ShopContext): OrderRow[] {
  return database.select().from(orders).where(isUnpaid).all();
}

/** Returns the customer's unpaid orders, oldest first. */
export function listCustomerUnpaidOrders(
  { database }: ShopContext,
  customerId: string,
): OrderRow[] {
  return getCustomerUnpaidOrdersQuery(database).all({ customerId });
}

/** Returns the customer's latest orders, newest first. */
export function listCustomerRecentOrders(
  { database }: ShopContext,
  customerId: string,
  limit: number,
): OrderRow[] {
  return database
    .select()
    .from(orders)
    .where(eq(orders.customerId, customerId))
    .orderBy(desc(orders.number))
    .limit(limit)
    .all();
}
