import type { ShopReadiness } from '@shop/core/api/home';
import { listDeliveryOptions } from '../catalogue/deliveryOptions.ts';
import { hasVisibleProduct } from '../catalogue/productQueries.ts';
import { isPausedAfterRestore } from '../db/isPausedAfterRestore.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { listEnabledPaymentMethods } from '../payments/paymentSettings.ts';
import { getProfile } from '../profile/profile.ts';

export function getShopReadiness(context: ShopContext): ShopReadiness {
  const hasProduct = hasVisibleProduct(context);
  const hasDeliveryOption = listDeliveryOptions(context).length > 0;
  const hasPaymentMethod = listEnabledPaymentMethods(context).length > 0;
  const isAcceptingOrders =
    hasProduct &&
    hasDeliveryOption &&
    hasPaymentMethod &&
    getProfile(context).isOpen &&
    !isPausedAfterRestore(context);
  return { hasProduct, hasDeliveryOption, hasPaymentMethod, isAcceptingOrders };
}
