import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import { isUnpaidState } from '@shop/core/orders/transitions';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import { runInTransaction } from '../../db/Database.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { recordOrderEvent } from '../../orders/recordOrderEvent.ts';
import { restartExpiryPeriod } from '../../orders/restartExpiryPeriod.ts';
import { DomainError } from '../../runtime/errors.ts';
import { resolveException } from './paymentExceptions.ts';
import { getPaymentRow } from './paymentRows.ts';

/**
 * Closes an exception whose money the owner has recorded by mistake, and sends the customer a
 * correction. Returns the order's id.
 */
export function withdrawPaymentException(context: ShopContext, exceptionId: string): string {
  return runInTransaction(context.database, () => {
    const exception = resolveException(context, exceptionId, 'withdrawn');
    const { method } = getPaymentRow(context, exception.paymentId);
    if (method !== 'manual') {
      throw new DomainError(
        'invalid_transition',
        `Only a manual payment can be withdrawn: exceptionId=${exceptionId}, method=${method}`,
      );
    }
    const order = getOrderRow(context, exception.orderId);
    // The exception's notice told the customer not to pay, possibly until after the expiry time.
    if (isUnpaidState(order.state) && !isAwaitingManualPayment(order)) {
      restartExpiryPeriod(context, order.id);
    }
    recordOrderEvent(context, order, 'withdraw_payment', (_messages, reference, language) => {
      const amount = formatReceivedMoney(exception, language);
      return { text: getPaymentMessages(language).formatWithdrawal(reference, amount) };
    });
    return order.id;
  });
}
