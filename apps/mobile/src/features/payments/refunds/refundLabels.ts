import type { Refund } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import type { PaymentMethod } from '@shop/core/api/payments';
import { getCustomerFirstName } from '../../orders/orderLabels.ts';

/** Says whether the shop moves the money or only records that the owner has. */
export function describeRefundAction(
  order: Order,
  method: PaymentMethod,
  isRecordOnly: boolean,
): { label: string; message: string } {
  const name = getCustomerFirstName(order);
  if (method === 'card' && isRecordOnly) {
    return {
      label: 'Record refund',
      message: `No more money is sent. This updates your totals, and ${name} is told.`,
    };
  }
  if (method === 'card') {
    return {
      label: 'Refund card',
      message: `Stripe returns the money to the card, and ${name} is told. This can’t be undone.`,
    };
  }
  const instruction =
    method === 'crypto'
      ? `Ask ${name} for a refund address, and send the money from your wallet first.`
      : 'Send the money back yourself first.';
  return { label: 'Record refund', message: `${instruction} This records it and tells them.` };
}

export function describeRefundOutcome({ state, isCardRefund }: Refund): string {
  if (state === 'pending') return 'Saved. The shop refunds it as soon as Stripe answers.';
  return isCardRefund ? 'Refunded to the card' : 'Refund recorded';
}
