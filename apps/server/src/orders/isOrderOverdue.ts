import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import type { OrderRow } from '../db/schema/orders.ts';
import { HOUR_MS } from '../runtime/Clock.ts';

const MANUAL_PAYMENT_PERIOD_MS = 72 * HOUR_MS;

export function isOrderOverdue(
  order: Pick<OrderRow, 'state' | 'paymentMethod' | 'stateChangedAt'>,
  nowMs: number,
): boolean {
  return isAwaitingManualPayment(order) && nowMs >= order.stateChangedAt + MANUAL_PAYMENT_PERIOD_MS;
}
