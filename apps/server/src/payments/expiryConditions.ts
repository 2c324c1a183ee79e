import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import { getCustomer } from '../customers/customers.ts';
import { conversations } from '../db/schema/chat.ts';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { findNextUnhandledMessage } from '../messaging/incomingQueue.ts';
import { hasUnsentMessage } from '../messaging/undeliveredMessages.ts';
import { hasOpenPaymentException } from '../orders/hasOpenPaymentException.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import { getCardAccount, isCardOutage } from './card/cardAccounts.ts';
import { isLinkWatched, listOrderLinks } from './card/cardLinks.ts';
import { findChainStatus } from './crypto/chainStatuses.ts';
import { findInvoice, getInvoiceStatus } from './crypto/invoices.ts';
import { listEnabledPaymentMethods } from './paymentSettings.ts';

// Longer than the expiry worker's interval, so that one of its passes follows every read.
const MAX_READ_AGE_MS = 2 * MINUTE_MS;

/** True while a message in either direction is waiting, or the owner has paused the assistant. */
export function isChatStalled(context: ShopContext, customerId: string): boolean {
  const { messengerHandle } = getCustomer(context, customerId);
  const conversation = context.database
    .select()
    .from(conversations)
    .where(eq(conversations.customerId, customerId))
    .get();
  return (
    conversation?.isAssistantPaused === true ||
    findNextUnhandledMessage(context, messengerHandle) !== undefined ||
    hasUnsentMessage(context, messengerHandle)
  );
}

/** True while card is the only way to pay for the order and the processor cannot be used. */
export function isBlockedByCardOutage(context: ShopContext, order: OrderRow): boolean {
  return (
    (order.state === 'confirmed' || order.paymentMethod === 'card') &&
    isEqual(listEnabledPaymentMethods(context), ['card']) &&
    isCardOutage(context)
  );
}

/** True while money for the order awaits the chain's confirmation or the owner's decision. */
export function hasUnsettledPayment(context: ShopContext, orderId: string): boolean {
  return getInvoiceStatus(context, orderId) === 'seen' || hasOpenPaymentException(context, orderId);
}

/** True when every card account and chain on which the order can be paid has just been read. */
export function hasRecentPaymentReads(context: ShopContext, orderId: string): boolean {
  const pollTimes = listOrderLinks(context, orderId).flatMap((link) => {
    const { polledAt } = getCardAccount(context, link.accountId);
    return isLinkWatched(link, polledAt) ? polledAt : [];
  });
  const scanTimes = (findInvoice(context, orderId)?.issuedPairs ?? []).map(
    ({ chain }) => findChainStatus(context, chain)?.scannedAt ?? 0,
  );
  const nowMs = context.clock.getTime();
  return [...pollTimes, ...scanTimes].every(
    (readAt) => Math.abs(nowMs - readAt) <= MAX_READ_AGE_MS,
  );
}
