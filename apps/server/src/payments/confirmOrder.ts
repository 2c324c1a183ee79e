import { joinParagraphs } from '@shop/core/messages/markup';
import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { applyOrderTransition } from '../orders/applyOrderTransition.ts';
import { getOrderRow } from '../orders/orderRows.ts';
import { buildPaymentMethodPrompt } from './buildPaymentMethodPrompt.ts';

function confirmFreeOrder(context: ShopContext, orderId: string): void {
  runInTransaction(context.database, () => {
    applyOrderTransition(context, orderId, {
      name: 'confirm',
      buildNotice: (messages, reference) => ({ text: messages.formatConfirmed(reference) }),
    });
    applyOrderTransition(context, orderId, {
      name: 'pay',
      buildNotice: (messages, reference) => ({ text: messages.formatNothingToPay(reference) }),
    });
  });
}

/** Confirms an order and asks its customer how they will pay. A total of zero skips payment. */
export function confirmOrder(context: ShopContext, orderId: string): void {
  const order = getOrderRow(context, orderId);
  if (order.totalMinor === 0) {
    confirmFreeOrder(context, orderId);
    return;
  }
  applyOrderTransition(context, orderId, {
    name: 'confirm',
    buildNotice(messages, reference) {
      const { text, prompt } = buildPaymentMethodPrompt(context, order, messages);
      return { text: joinParagraphs(messages.formatConfirmed(reference), text), prompt };
    },
  });
}
