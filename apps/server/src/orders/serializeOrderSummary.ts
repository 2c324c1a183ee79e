import type { OrderSummary } from '@shop/core/api/orders';
import type { OrderRow } from '../db/schema/orders.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';
import { isOrderOverdue } from './isOrderOverdue.ts';

export type OrderSummaryRow = Pick<
  OrderRow,
  | 'id'
  | 'number'
  | 'customerId'
  | 'state'
  | 'paymentMethod'
  | 'totalMinor'
  | 'refundedMinor'
  | 'isFullyRefunded'
  | 'isTestPayment'
  | 'currency'
  | 'createdAt'
  | 'stateChangedAt'
> & { customerName: string };

export function serializeOrderSummary(
  row: OrderSummaryRow,
  timeZone: string,
  nowMs: number,
): OrderSummary {
  return {
    id: row.id,
    number: String(row.number),
    customerId: row.customerId,
    customerName: row.customerName,
    state: row.state,
    paymentMethod: row.paymentMethod,
    totalMinor: row.totalMinor,
    refundedMinor: row.refundedMinor,
    isFullyRefunded: row.isFullyRefunded,
    isTestPayment: row.isTestPayment,
    currency: row.currency,
    isOverdue: isOrderOverdue(row, nowMs),
    createdAt: formatTimestamp(row.createdAt, timeZone),
  };
}
