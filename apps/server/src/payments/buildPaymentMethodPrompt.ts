import type { PaymentMethod } from '@shop/core/api/payments';
import type { OrderMessages } from '@shop/core/messages/orders/OrderMessages';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { MessageContent } from '../messaging/outbox.ts';
import { isCardOutage } from './card/cardAccounts.ts';
import { isChargeableAmount } from './card/stripeAmounts.ts';
import { listEnabledPaymentMethods } from './paymentSettings.ts';

/** Card is left out while the processor is unreachable or cannot charge the order's total. */
export function listAvailablePaymentMethods(
  context: ShopContext,
  order: OrderRow,
): PaymentMethod[] {
  const canChargeCard =
    !isCardOutage(context) &&
    isChargeableAmount({ amountMinor: order.totalMinor, currency: order.currency });
  return listEnabledPaymentMethods(context).filter((method) => method !== 'card' || canChargeCard);
}

/** Lists the ways to pay for the order, numbered even when there is only one. */
export function buildPaymentMethodPrompt(
  context: ShopContext,
  order: OrderRow,
  messages: OrderMessages,
  excludedMethod?: PaymentMethod,
): MessageContent {
  const methods = listAvailablePaymentMethods(context, order).filter(
    (method) => method !== excludedMethod,
  );
  if (methods.length === 0) return { text: messages.noPaymentMethod };
  const labels = methods.map((method) => messages.paymentMethodLabels[method]);
  return {
    text: messages.formatPaymentMethods(labels),
    prompt: { kind: 'payment_method', orderId: order.id, methods },
  };
}
