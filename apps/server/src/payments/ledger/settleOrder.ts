import type { ReceivedMoney } from '@shop/core/api/orderPayments';
import { orderSettlements, type PaymentRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { applyOrderTransition } from '../../orders/applyOrderTransition.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { raisePaymentException } from './raisePaymentException.ts';
import { calculateDifferenceFromTotal } from './tokenValue.ts';

/** Makes the payment's order paid with `money`, and raises whatever exceeds its total. */
export function settleOrder(context: ShopContext, payment: PaymentRow, money: ReceivedMoney): void {
  const order = getOrderRow(context, payment.orderId);
  applyOrderTransition(context, order.id, {
    name: order.state === 'cancelled' ? 'accept_late_payment' : 'pay',
    // The customer may have paid with an earlier method than the one that they chose last.
    changes: {
      paymentMethod: payment.tokenAmount ? 'crypto' : 'card',
      isTestPayment: payment.isTestMode,
    },
    buildNotice: (messages, reference) => ({ text: messages.formatPaid(reference) }),
  });
  context.database
    .insert(orderSettlements)
    .values({
      orderId: order.id,
      paymentId: payment.id,
      amountMinor: Math.min(money.amountMinor, order.totalMinor),
    })
    .run();

  if (money.currency === order.currency && money.amountMinor > order.totalMinor) {
    const excess = calculateDifferenceFromTotal(context, order, money);
    raisePaymentException(context, payment, 'excess', excess);
  }
}
