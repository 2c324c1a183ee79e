import type { ReceivedMoney } from '@shop/core/api/orderPayments';
import type { PaymentRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { applyOrderTransition } from '../../orders/applyOrderTransition.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { raisePaymentException } from './raisePaymentException.ts';
import { calculateDifferenceFromTotal } from './tokenValue.ts';

/** Makes the payment's order paid with `money`, and raises whatever exceeds its total. */
export function settleOrder(context: ShopContext, payment: PaymentRow, money: ReceivedMoney): void {
  const order = getOrderRow(context, payment.orderId);
  // The shop has no rate for another currency, and the owner has accepted it in place of the total.
  const valueMinor = money.currency === order.currency ? money.amountMinor : order.totalMinor;
  applyOrderTransition(context, order.id, {
    name: order.state === 'cancelled' ? 'accept_late_payment' : 'pay',
    changes: {
      // The customer may have paid with an earlier method than the one that they chose last.
      paymentMethod: payment.method,
      isTestPayment: payment.isTestMode,
      receivedMinor: Math.min(valueMinor, order.totalMinor),
    },
    buildNotice: (messages, reference) => ({ text: messages.formatPaid(reference) }),
  });

  if (valueMinor > order.totalMinor) {
    const excess = calculateDifferenceFromTotal(context, order, money);
    raisePaymentException(context, payment, 'excess', excess);
  }
}
