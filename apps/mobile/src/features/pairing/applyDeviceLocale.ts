import type { ShopClient } from '@shop/client';
import { isCurrencyCode } from '@shop/core/money/currencies';
import type { PlatformServices } from '../../platform/PlatformServices.ts';

/**
 * Gives a new shop the device's currency and time zone, before its first price is typed. A shop
 * that has a name or a price is left unchanged.
 */
export async function applyDeviceLocale(
  client: ShopClient,
  { currency, timeZone }: PlatformServices['deviceInfo'],
): Promise<void> {
  const profile = await client.getProfile();
  if (profile.name !== '' || profile.isCurrencyLocked) return;
  const pricedLists = await Promise.all([client.listProducts(), client.listDeliveryOptions()]);
  if (pricedLists.some(({ items }) => items.length > 0)) return;
  await client.updateProfile({
    version: profile.version,
    currency: currency && isCurrencyCode(currency) ? currency : profile.currency,
    timeZone,
  });
}
