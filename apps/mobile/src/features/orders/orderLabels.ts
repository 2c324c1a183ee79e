import type { CancelReason, OrderSummary } from '@shop/core/api/orders';
import type { PaymentMethod } from '@shop/core/api/payments';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  manual: 'Manual payment',
  card: 'Card payment',
  crypto: 'Crypto payment',
};

export function getCustomerName(order: Pick<OrderSummary, 'customerName'>): string {
  return order.customerName || 'Signal customer';
}

export function getCustomerFirstName(order: Pick<OrderSummary, 'customerName'>): string {
  return order.customerName.split(' ')[0] || 'Customer';
}

export const CANCEL_REASON_LABELS: Record<CancelReason, string> = {
  owner: 'Cancelled by you',
  customer: 'Cancelled by the customer',
  expired: 'Expired without payment',
  check_failed: 'Cancelled after a check wasn’t passed',
};
