import type { CancelReason } from '../../api/orders.ts';
import type { PaymentMethod } from '../../api/payments.ts';

/** `total` is already formatted for the customer's language. */
export interface OrderReference {
  number: string;
  total: string;
}

/** The notices that tell a customer about an order. */
export interface OrderMessages {
  paymentMethodLabels: Record<PaymentMethod, string>;
  noPaymentMethod: string;
  formatConfirmed(order: OrderReference): string;
  formatPaymentMethods(labels: string[]): string;
  formatManualInstructions(order: OrderReference, instructions: string): string;
  formatPaid(order: OrderReference): string;
  formatNothingToPay(order: OrderReference): string;
  formatShipped(order: OrderReference, trackingText: string | null): string;
  formatReadyForPickup(order: OrderReference, note: string | null): string;
  formatCancelled(order: OrderReference, reason: CancelReason): string;
  formatExpiryReminder(order: OrderReference, remainingHours: number): string;
  formatOverdueReminder(order: OrderReference, instructions: string): string;
}
