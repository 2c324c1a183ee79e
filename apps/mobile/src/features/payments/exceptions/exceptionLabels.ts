import type { CryptoInvoice } from '@shop/core/api/cryptoPayments';
import type { PaymentException, PaymentExceptionKind } from '@shop/core/api/orderPayments';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import { getCustomerFirstName } from '../../orders/orderLabels.ts';
import { formatInvoiceAmount, formatMoneyWithSource } from '../paymentLabels.ts';

export const EXCEPTION_TITLES: Record<PaymentExceptionKind, string> = {
  partial: 'Part payment',
  excess: 'Paid too much',
  late: 'Late payment',
  duplicate: 'Extra payment',
  wrong_chain: 'Wrong network or coin',
  wrong_amount: 'Wrong amount',
  wrong_method: 'Paid another way',
  refund_refused: 'Refund refused',
};

const EXPLANATIONS: Record<Exclude<PaymentExceptionKind, 'refund_refused'>, string> = {
  partial: ', which is less than the total.',
  excess: ', in addition to the total.',
  late: ' after the order was cancelled.',
  duplicate: ' after the order was already paid.',
  wrong_chain: ', which isn’t what the shop asked for.',
  wrong_amount: ', which isn’t the order’s total.',
  wrong_method: ', but the order isn’t set to manual payment.',
};

export function describeException(
  exception: PaymentException,
  invoice: CryptoInvoice | null,
): string {
  if (exception.kind === 'refund_refused') {
    return `Stripe refused your refund of ${formatReceivedMoney(exception)} to ${getCustomerFirstName(exception)}. Check the payment in your Stripe dashboard.`;
  }
  const explanation =
    exception.kind === 'partial' && invoice
      ? `, but the total is ${formatInvoiceAmount(invoice)}.`
      : EXPLANATIONS[exception.kind];
  return `${getCustomerFirstName(exception)} paid ${formatMoneyWithSource(exception)}${explanation}`;
}
