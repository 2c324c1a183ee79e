import type { AcceptExceptionInput } from '@shop/core/api/orderPayments';
import { eq, sql } from 'drizzle-orm';
import { runInTransaction } from '../../db/Database.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import { orderSettlements } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { assertCurrentVersion } from '../../runtime/errors.ts';
import { resolveException } from './paymentExceptions.ts';
import { getPaymentRow } from './paymentRows.ts';
import { settleOrder } from './settleOrder.ts';

/** Counts kept money against a shortfall that the owner has accepted earlier, if there is one. */
function reduceShortfall({ database }: ShopContext, order: OrderRow, amountMinor: number): void {
  database
    .update(orderSettlements)
    .set({
      amountMinor: sql`min(${order.totalMinor}, ${orderSettlements.amountMinor} + ${amountMinor})`,
    })
    .where(eq(orderSettlements.orderId, order.id))
    .run();
}

/** Keeps the exception's money. An unpaid or cancelled order becomes paid at its snapshot prices. */
export function acceptPaymentException(
  context: ShopContext,
  exceptionId: string,
  { orderVersion }: AcceptExceptionInput,
): OrderRow {
  return runInTransaction(context.database, () => {
    const exception = resolveException(context, exceptionId, 'accepted');
    const order = getOrderRow(context, exception.orderId);
    assertCurrentVersion('order', order.version, orderVersion ?? order.version);
    if (order.paidAt === null) {
      settleOrder(context, getPaymentRow(context, exception.paymentId), exception);
    } else if (exception.kind !== 'refund_refused') {
      reduceShortfall(context, order, exception.amountMinor);
    }
    return getOrderRow(context, order.id);
  });
}
