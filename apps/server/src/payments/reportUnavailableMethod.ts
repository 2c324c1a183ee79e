import { joinParagraphs } from '@shop/core/messages/markup';
import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { applyOrderTransition } from '../orders/applyOrderTransition.ts';
import { sendOrderNotice, type NoticeBuilder } from '../orders/recordOrderEvent.ts';
import { buildPaymentMethodPrompt } from './buildPaymentMethodPrompt.ts';

/**
 * Tells the customer that the service behind their choice has failed, and lists the methods again.
 * A first choice of card still moves the order to `awaiting_payment`, without a link. An order that
 * already has a method keeps it, because its money may be in transit.
 */
export function reportUnavailableMethod(
  context: ShopContext,
  order: OrderRow,
  method: 'card' | 'crypto',
): void {
  // Crypto stays in the list, for its other networks.
  const excludedMethod = method === 'card' ? method : undefined;
  const buildNotice: NoticeBuilder = (messages, _reference, language) => {
    const explanation = getPaymentMessages(language)[`${method}Unavailable`];
    const { text, prompt } = buildPaymentMethodPrompt(context, order, messages, excludedMethod);
    return { text: joinParagraphs(explanation, text), prompt };
  };

  if (method === 'card' && order.state === 'confirmed') {
    applyOrderTransition(context, order.id, {
      name: 'select_payment_method',
      changes: { paymentMethod: 'card' },
      buildNotice,
    });
  } else {
    sendOrderNotice(context, order, buildNotice);
  }
}
