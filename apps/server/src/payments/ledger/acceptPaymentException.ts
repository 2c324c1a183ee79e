import type { AcceptExceptionInput } from '@shop/core/api/orderPayments';
import { runInTransaction } from '../../db/Database.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import type { PaymentRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { addOrderAmounts } from '../../orders/addOrderAmounts.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { assertCurrentVersion } from '../../runtime/errors.ts';
import { resolveException } from './paymentExceptions.ts';
import { getPaymentRow } from './paymentRows.ts';
import { settleOrder } from './settleOrder.ts';

/** Two currencies do not add up, and neither do test money and real money. */
function canAddToOrder(payment: PaymentRow, order: OrderRow): boolean {
  return payment.currency === order.currency && payment.isTestMode === order.isTestPayment;
}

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
    } else if (exception.kind !== 'refund_refused' && canAddToOrder(payment, order)) {
      addOrderAmounts(context, order, { receivedMinor: exception.amountMinor });
    }
    return order.id;
  });
}
