import type { OrderPayments } from '@shop/core/api/orderPayments';

/** False until `details` has loaded. */
export function hasOpenException(details: OrderPayments | undefined): boolean {
  return details?.exceptions.some(({ state }) => state === 'open') ?? false;
}
