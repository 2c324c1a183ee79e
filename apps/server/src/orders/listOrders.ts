import type { Page } from '@shop/core/api/common';
import type { OrderListQuery, OrderSummary } from '@shop/core/api/orders';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { Database } from '../db/Database.ts';
import { customers } from '../db/schema/customers.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { buildSearchCondition } from './buildSearchCondition.ts';
import { serializeOrderSummary } from './serializeOrderSummary.ts';

const summaryColumns = {
  id: orders.id,
  number: orders.number,
  customerId: orders.customerId,
  customerName: customers.displayName,
  state: orders.state,
  paymentMethod: orders.paymentMethod,
  totalMinor: orders.totalMinor,
  refundedMinor: orders.refundedMinor,
  isFullyRefunded: orders.isFullyRefunded,
  isTestPayment: orders.isTestPayment,
  currency: orders.currency,
  createdAt: orders.createdAt,
  stateChangedAt: orders.stateChangedAt,
};

function buildListCondition(database: Database, listQuery: OrderListQuery): SQL | undefined {
  const { query, state, paymentMethod, customerId, cursor } = listQuery;
  return and(
    query?.trim() ? buildSearchCondition(database, query) : undefined,
    state ? eq(orders.state, state) : undefined,
    // The `paid` filter lists the orders to fulfil, and a fully refunded order is not one.
    state === 'paid' ? eq(orders.isFullyRefunded, false) : undefined,
    paymentMethod ? eq(orders.paymentMethod, paymentMethod) : undefined,
    customerId ? eq(orders.customerId, customerId) : undefined,
    cursor ? lt(orders.number, Number(cursor)) : undefined,
  );
}

/** Returns orders newest first. The cursor is an order number, so new orders never shift a page. */
export function listOrders(context: ShopContext, listQuery: OrderListQuery): Page<OrderSummary> {
  const rows = context.database
    .select(summaryColumns)
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(buildListCondition(context.database, listQuery))
    .orderBy(desc(orders.number))
    .limit(listQuery.limit + 1)
    .all();

  const { timeZone } = getProfile(context);
  const nowMs = context.clock.getTime();
  const items = rows
    .slice(0, listQuery.limit)
    .map((row) => serializeOrderSummary(row, timeZone, nowMs));
  const hasNextPage = rows.length > items.length;
  return { items, nextCursor: hasNextPage ? (items.at(-1)?.number ?? null) : null };
}
