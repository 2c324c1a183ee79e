import type { CancelReason, Order } from '@shop/core/api/orders';
import { joinParagraphs } from '@shop/core/messages/markup';
import type { ShopContext } from '../db/ShopContext.ts';
import { applyOrderTransition } from './applyOrderTransition.ts';
import { getOrder } from './getOrder.ts';

/** Cancels an unpaid order and releases its stock. The customer's notice includes `note`. */
export function cancelOrder(
  context: ShopContext,
  orderId: string,
  cancelReason: CancelReason,
  note?: string,
): Order {
  applyOrderTransition(context, orderId, {
    name: 'cancel',
    changes: { cancelReason },
    buildNotice: (messages, reference) => ({
      text: joinParagraphs(messages.formatCancelled(reference, cancelReason), note),
    }),
  });
  return getOrder(context, orderId);
}
