import type { Order } from '../api/orders.ts';

export function canCorrectAddress({ address, state }: Pick<Order, 'address' | 'state'>): boolean {
  return address !== null && state !== 'fulfilled' && state !== 'cancelled';
}
