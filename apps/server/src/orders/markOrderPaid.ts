import type { Order } from '@shop/core/api/orders';
import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';
import { applyOrderTransition } from './applyOrderTransition.ts';
import { getOrder } from './getOrder.ts';
import { hasOpenPaymentException } from './hasOpenPaymentException.ts';
import { getOrderRow } from './orderRows.ts';

/** Records that the owner has received the whole total of a manual order. */
export function markOrderPaid(context: ShopContext, orderId: string): Order {
  return runInTransaction(context.database, () => {
    const order = getOrderRow(context, orderId);
    if (!isAwaitingManualPayment(order)) {
      throw new DomainError(
        'invalid_transition',
        `Order is not awaiting a manual payment: orderId=${orderId}, state=${order.state}, paymentMethod=${order.paymentMethod}`,
      );
    }
    // Keeping the exception's money afterwards would count it a second time.
    if (hasOpenPaymentException(context, orderId)) {
      throw new DomainError(
        'invalid_transition',
        `Order has an open payment exception: orderId=${orderId}`,
      );
    }
    applyOrderTransition(context, orderId, {
      name: 'pay',
      changes: { receivedMinor: order.totalMinor },
      buildNotice: (messages, reference) => ({ text: messages.formatPaid(reference) }),
    });
    return getOrder(context, orderId);
  });
}
