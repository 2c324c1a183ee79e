import { and, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { paymentExceptions } from '../db/schema/payments.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const getOpenExceptionQuery = cachePreparedQuery((database) =>
  database
    .select({ id: paymentExceptions.id })
    .from(paymentExceptions)
    .where(
      and(
        eq(paymentExceptions.orderId, sql.placeholder('orderId')),
        eq(paymentExceptions.state, 'open'),
      ),
    )
    .prepare(),
);

/** True while money for the order awaits the owner's decision. */
export function hasOpenPaymentException({ database }: ShopContext, orderId: string): boolean {
  return getOpenExceptionQuery(database).get({ orderId }) !== undefined;
}
