import { and, between, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { cachePreparedQuery } from '../db/Database.ts';
import { customers } from '../db/schema/customers.ts';
import { orderLines, orders, type OrderLineRow, type OrderRow } from '../db/schema/orders.ts';
import { refunds, type RefundRow } from '../db/schema/refunds.ts';
import type { ShopContext } from '../db/ShopContext.ts';

export interface ExportedOrder {
  order: OrderRow;
  customerName: string;
  lines: Pick<OrderLineRow, 'nameSnapshot' | 'qty'>[];
  refunds: Pick<RefundRow, 'amountMinor' | 'reason' | 'createdAt'>[];
}

/** Every bound is inclusive. */
interface OrderRange {
  firstNumber: number;
  lastNumber: number;
  startMs: number;
  endMs: number;
}

const isInRange = and(
  between(orders.number, sql.placeholder('firstNumber'), sql.placeholder('lastNumber')),
  between(
    sql`coalesce(${orders.paidAt}, ${orders.createdAt})`,
    sql.placeholder('startMs'),
    sql.placeholder('endMs'),
  ),
);

const getOrdersQuery = cachePreparedQuery((database) =>
  database
    .select({ order: orders, customerName: customers.displayName })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(isInRange)
    .orderBy(orders.number)
    .prepare(),
);

const getLinesQuery = cachePreparedQuery((database) =>
  database
    .select({ number: orders.number, nameSnapshot: orderLines.nameSnapshot, qty: orderLines.qty })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderNumber, orders.number))
    .where(isInRange)
    .orderBy(orders.number, orderLines.id)
    .prepare(),
);

// SQLite never reorders a cross join, so it reads the range of orders instead of every refund.
const getRefundsQuery = cachePreparedQuery((database) =>
  database
    .select({
      number: orders.number,
      amountMinor: refunds.amountMinor,
      reason: refunds.reason,
      createdAt: refunds.createdAt,
    })
    .from(orders)
    .crossJoin(refunds)
    .where(
      and(
        isInRange,
        eq(refunds.orderId, orders.id),
        eq(refunds.state, 'succeeded'),
        eq(refunds.isOrderRefund, true),
      ),
    )
    .orderBy(refunds.createdAt)
    .prepare(),
);

/** Lists the orders in `range`, by the time they were paid or, if never paid, placed. */
export function listExportedOrders({ database }: ShopContext, range: OrderRange): ExportedOrder[] {
  const parameters = { ...range };
  const linesByNumber = groupBy(getLinesQuery(database).all(parameters), (row) => row.number);
  const refundsByNumber = groupBy(getRefundsQuery(database).all(parameters), (row) => row.number);
  return getOrdersQuery(database)
    .all(parameters)
    .map((row) => ({
      ...row,
      lines: linesByNumber[row.order.number] ?? [],
      refunds: refundsByNumber[row.order.number] ?? [],
    }));
}
