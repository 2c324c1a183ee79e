import type { PaymentExceptionKind, ReceivedMoney } from '@shop/core/api/orderPayments';
import { CHAINS } from '@shop/core/chains/chains';
import type { Language } from '@shop/core/messages/languages';
import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import type { OrderRow } from '../../db/schema/orders.ts';
import type { PaymentRow } from '../../db/schema/payments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { createOrderReference, recordOrderEvent } from '../../orders/recordOrderEvent.ts';
import { insertException } from './paymentExceptions.ts';
import { calculateDifferenceFromTotal } from './tokenValue.ts';

type MismatchKind = Exclude<PaymentExceptionKind, 'refund_refused'>;

function formatNotice(
  context: ShopContext,
  order: OrderRow,
  { kind, ...money }: ReceivedMoney & { kind: MismatchKind },
  language: Language,
): string {
  const messages = getPaymentMessages(language);
  const reference = createOrderReference(order, language);
  const amount = formatReceivedMoney(money, language);
  switch (kind) {
    case 'partial': {
      const shortfall = calculateDifferenceFromTotal(context, order, money);
      return messages.formatPartial(reference, amount, formatReceivedMoney(shortfall, language));
    }
    case 'excess':
      return messages.formatExcess(reference, amount);
    case 'late':
      return messages.formatLate(reference, amount);
    case 'duplicate':
      return messages.formatDuplicate(reference, amount);
    case 'wrong_amount':
    case 'wrong_method':
    case 'wrong_chain': {
      const network = money.tokenAmount && CHAINS[money.tokenAmount.chain].label;
      return messages.formatMismatch(
        reference,
        network ? messages.formatPair(amount, network) : amount,
      );
    }
  }
}

/** Holds `money` for the owner's decision and tells the customer. */
export function raisePaymentException(
  context: ShopContext,
  payment: PaymentRow,
  kind: MismatchKind,
  { amountMinor, currency, tokenAmount }: ReceivedMoney = payment,
): void {
  const order = getOrderRow(context, payment.orderId);
  const exception = { kind, amountMinor, currency, tokenAmount };
  insertException(context, { ...exception, orderId: order.id, paymentId: payment.id });
  recordOrderEvent(
    context,
    order,
    'raise_payment_exception',
    (_messages, _reference, language) => ({
      text: formatNotice(context, order, exception, language),
    }),
  );
}
