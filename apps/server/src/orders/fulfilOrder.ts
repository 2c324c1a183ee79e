import type { FulfilOrderInput, Order } from '@shop/core/api/orders';
import type { ShopContext } from '../db/ShopContext.ts';
import { applyOrderTransition } from './applyOrderTransition.ts';
import { getOrder } from './getOrder.ts';
import { getOrderRow } from './orderRows.ts';

export function fulfilOrder(context: ShopContext, orderId: string, input: FulfilOrderInput): Order {
  const { isPickup } = getOrderRow(context, orderId);
  const trackingText = input.trackingText || null;
  applyOrderTransition(context, orderId, {
    name: 'fulfil',
    changes: { trackingText },
    buildNotice: (messages, reference) => ({
      text: isPickup
        ? messages.formatReadyForPickup(reference, trackingText)
        : messages.formatShipped(reference, trackingText),
    }),
  });
  return getOrder(context, orderId);
}
