import type { OpenOrderCounts } from '@shop/core/api/home';
import type { OrderState } from '@shop/core/orders/transitions';
import { and, count, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { orders } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const getStateCountQuery = cachePreparedQuery((database) =>
  database
    .select({ orderCount: count() })
    .from(orders)
    .where(eq(orders.state, sql.placeholder('state')))
    .prepare(),
);

const getManualPaymentCountQuery = cachePreparedQuery((database) =>
  database
    .select({ orderCount: count() })
    .from(orders)
    .where(and(eq(orders.state, 'awaiting_payment'), eq(orders.paymentMethod, 'manual')))
    .prepare(),
);

const getRefundedPaidCountQuery = cachePreparedQuery((database) =>
  database
    .select({ orderCount: count() })
    .from(orders)
    .where(and(eq(orders.state, 'paid'), sql`${orders.isFullyRefunded}`))
    .prepare(),
);

function countOrdersInState({ database }: ShopContext, state: OrderState): number {
  return getStateCountQuery(database).get({ state })?.orderCount ?? 0;
}

export function countOpenOrders(context: ShopContext): OpenOrderCounts {
  return {
    awaiting_checks: countOrdersInState(context, 'awaiting_checks'),
    confirmed: countOrdersInState(context, 'confirmed'),
    awaiting_payment: countOrdersInState(context, 'awaiting_payment'),
    paid: countOrdersToFulfil(context),
  };
}

export function countOrdersToFulfil(context: ShopContext): number {
  const refundedCount = getRefundedPaidCountQuery(context.database).get()?.orderCount ?? 0;
  return countOrdersInState(context, 'paid') - refundedCount;
}

export function countManualPaymentsDue({ database }: ShopContext): number {
  return getManualPaymentCountQuery(database).get()?.orderCount ?? 0;
}
