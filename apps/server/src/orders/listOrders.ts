import type { Page } from '@shop/core/api/common';
import type { OrderListQuery, OrderSummary } from '@shop/core/api/orders';
import { desc, eq, sql } from 'drizzle-orm';
import { buildJsonArrayCondition } from '../db/buildJsonArrayCondition.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { customers } from '../db/schema/customers.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { findOrderNumbers } from './findOrderNumbers.ts';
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

const getSummariesQuery = cachePreparedQuery((database) =>
  database
    .select(summaryColumns)
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(buildJsonArrayCondition(orders.number, sql.placeholder('numbers')))
    .orderBy(desc(orders.number))
    .prepare(),
);

/** Returns orders newest first. The cursor is an order number, so new orders never shift a page. */
export function listOrders(context: ShopContext, listQuery: OrderListQuery): Page<OrderSummary> {
  const { limit } = listQuery;
  const numbers = findOrderNumbers(context, { ...listQuery, limit: limit + 1 });
  const { timeZone } = getProfile(context);
  const nowMs = context.clock.getTime();
  const items = getSummariesQuery(context.database)
    .all({ numbers: JSON.stringify(numbers.slice(0, limit)) })
    .map((row) => serializeOrderSummary(row, timeZone, nowMs));
  const hasNextPage = numbers.length > limit;
  return { items, nextCursor: hasNextPage ? (items.at(-1)?.number ?? null) : null };
}
