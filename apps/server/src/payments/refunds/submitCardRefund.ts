import type { RefundRow } from '../../db/schema/refunds.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { DomainError } from '../../runtime/errors.ts';
import {
  getCardAccount,
  isActiveAccount,
  logProcessorError,
  type ActiveCardAccount,
} from '../card/cardAccounts.ts';
import { CardProcessorError, type CardContext } from '../card/CardProcessor.ts';
import { getPaymentRow } from '../ledger/paymentRows.ts';
import { completeRefund, failRefund } from './finishRefund.ts';

/** Returns the account that has taken a card payment, if its key can still refund it. */
export function getRefundingAccount(context: ShopContext, paymentId: number): ActiveCardAccount {
  const { cardAccountId } = getPaymentRow(context, paymentId);
  const account = cardAccountId === null ? null : getCardAccount(context, cardAccountId);
  if (isActiveAccount(account) && account.state !== 'key_rejected') return account;
  throw new DomainError(
    'card_key_rejected',
    `No usable key for the refund: paymentId=${paymentId}`,
  );
}

/** Sends a pending card refund. It rejects and leaves the refund pending if the outcome is unknown. */
export async function submitCardRefund(
  context: CardContext,
  refund: RefundRow,
  { isQueued = false } = {},
): Promise<void> {
  const { cardPaymentId, amountMinor, currency } = refund;
  if (cardPaymentId === null || refund.state !== 'pending') return;
  // A corrected refund keeps the id of the refused one, and must not replay its outcome.
  const refundId = `${refund.id}:${refund.createdAt}`;
  const { secretKey } = getRefundingAccount(context, cardPaymentId);
  const paymentId = getPaymentRow(context, cardPaymentId).reference;
  try {
    await context.cardProcessor.refundPayment(secretKey, {
      refundId,
      paymentId,
      amountMinor,
      currency,
    });
  } catch (error) {
    if (!(error instanceof CardProcessorError && error.code === 'request_rejected')) throw error;
    logProcessorError(context, error);
    failRefund(context, { ...refund, cardPaymentId }, isQueued);
    return;
  }
  completeRefund(context, refund);
}
