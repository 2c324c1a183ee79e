import type { OrderSummary } from '../api/orders.ts';

/** True for the only orders that the owner may mark paid. */
export function isAwaitingManualPayment(
  order: Pick<OrderSummary, 'state' | 'paymentMethod'>,
): boolean {
  return order.state === 'awaiting_payment' && order.paymentMethod === 'manual';
}
