import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { recordPayment } from '../ledger/recordPayment.ts';
import { getCardAccount, recordReads } from './cardAccounts.ts';
import { findCardLink } from './cardLinks.ts';
import type { CardCheckout } from './CardProcessor.ts';
import { READS_EARNED_PER_PAYMENT } from './pollSchedule.ts';

/** Records a checkout that a poll or a webhook reports, if it has paid one of the shop's links. */
export function recordCardCheckout(context: ShopContext, { payment }: CardCheckout): void {
  const link = payment && findCardLink(context, payment.linkId);
  if (!link || getCardAccount(context, link.accountId).isTestMode !== payment.isTestMode) return;

  const order = getOrderRow(context, link.orderId);
  const { amountMinor, currency, isTestMode } = payment;
  const isExpectedAmount = amountMinor === order.totalMinor && currency === order.currency;
  const isNewPayment = recordPayment(context, {
    reference: payment.id,
    method: 'card',
    orderId: order.id,
    amountMinor,
    currency,
    cardAccountId: link.accountId,
    isTestMode,
    mismatchKind: isExpectedAmount ? null : 'wrong_amount',
  });
  if (isNewPayment) recordReads(context, link.accountId, -READS_EARNED_PER_PAYMENT);
}
