import { calculateSubtotal } from '@shop/core/orders/calculateSubtotal';
import type { CartItem, OrderQuote } from '@shop/core/orders/OrderQuote';
import { getDeliveryOption } from '../catalogue/deliveryOptions.ts';
import { findVisibleProduct } from '../catalogue/productQueries.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { requireRecord } from '../runtime/errors.ts';

/** Returns the items with their current names and prices. */
export function priceCartItems(
  context: ShopContext,
  items: readonly CartItem[],
): OrderQuote['lines'] {
  return items.map(({ productId, qty }) => {
    const product = requireRecord(findVisibleProduct(context, productId), 'Product', productId);
    return { productId, nameSnapshot: product.name, unitPriceMinor: product.priceMinor, qty };
  });
}

export function createOrderQuote(
  context: ShopContext,
  items: readonly CartItem[],
  deliveryOptionId: string,
): OrderQuote {
  const lines = priceCartItems(context, items);
  const deliveryOption = getDeliveryOption(context, deliveryOptionId);
  return {
    currency: getProfile(context).currency,
    lines,
    deliveryOptionId,
    deliveryName: deliveryOption.name,
    deliveryPriceMinor: deliveryOption.priceMinor,
    isPickup: deliveryOption.isPickup,
    totalMinor: calculateSubtotal(lines) + deliveryOption.priceMinor,
  };
}
