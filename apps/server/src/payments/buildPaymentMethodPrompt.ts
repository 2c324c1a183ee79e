import type { OrderMessages } from '@shop/core/messages/orders/OrderMessages';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { MessageContent } from '../messaging/outbox.ts';
import { listEnabledPaymentMethods } from './paymentSettings.ts';

/** Lists the ways to pay for the order, numbered even when there is only one. */
export function buildPaymentMethodPrompt(
  context: ShopContext,
  order: OrderRow,
  messages: OrderMessages,
): MessageContent {
  const methods = listEnabledPaymentMethods(context);
  if (methods.length === 0) return { text: messages.noPaymentMethod };
  const labels = methods.map((method) => messages.paymentMethodLabels[method]);
  return {
    text: messages.formatPaymentMethods(labels),
    prompt: { kind: 'payment_method', orderId: order.id, methods },
  };
}
