import type { ShopProfile } from '@shop/core/api/profile';

export function getShopName(profile: ShopProfile | undefined): string {
  return profile?.name || 'Your shop';
}

/** `America/Los Angeles`, from an IANA time zone name. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
