import type { AcceptExceptionInput } from '@shop/core/api/orderPayments';
import { runInTransaction } from '../../db/Database.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { addOrderAmounts } from '../../orders/addOrderAmounts.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { assertCurrentVersion } from '../../runtime/errors.ts';
import { canAddToOrder } from './canAddToOrder.ts';
import { resolveException } from './paymentExceptions.ts';
import { getPaymentRow } from './paymentRows.ts';
import { settleOrder } from './settleOrder.ts';

/**
 * Keeps the exception's money, which then counts as received. An unpaid or cancelled order becomes
 * paid at its snapshot prices. Returns the order's id.
 */
export function acceptPaymentException(
  context: ShopContext,
  exceptionId: string,
  { orderVersion }: AcceptExceptionInput,
): string {
  return runInTransaction(context.database, () => {
    const exception = resolveException(context, exceptionId, 'accepted');
    const payment = getPaymentRow(context, exception.paymentId);
    const order = getOrderRow(context, exception.orderId);
    assertCurrentVersion('order', order.version, orderVersion ?? order.version);
    if (order.paidAt === null) {
      settleOrder(context, payment, exception);
    } else if (canAddToOrder(exception, payment, order)) {
      addOrderAmounts(context, order, { receivedMinor: exception.amountMinor });
    }
    return order.id;
  });
}
