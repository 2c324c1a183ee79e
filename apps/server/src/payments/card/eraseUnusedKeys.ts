import { CARD_LINK_STATES } from '../../db/schema/cardPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getVerifiedTime } from '../../db/verifiedTime.ts';
import { listPendingRefunds } from '../refunds/refundRows.ts';
import {
  findCurrentAccount,
  isActiveAccount,
  listCardAccounts,
  updateCardAccount,
  type ActiveCardAccount,
} from './cardAccounts.ts';
import { findLatestLink, isLinkWatched } from './cardLinks.ts';

function isKeyNeeded(context: ShopContext, account: ActiveCardAccount): boolean {
  if (account.state === 'key_rejected') return false;
  const latestLinks = CARD_LINK_STATES.flatMap(
    (state) => findLatestLink(context, account.id, state) ?? [],
  );
  // Erasure is irreversible, so a poll made while the clock is ahead must not end a watch.
  const polledAt = Math.min(account.polledAt, getVerifiedTime(context));
  return (
    latestLinks.some((link) => isLinkWatched(link, polledAt)) ||
    listPendingRefunds(context).length > 0
  );
}

/** Erases the secrets of each replaced or disconnected account that nothing needs any longer. */
export function eraseUnusedKeys(context: ShopContext): void {
  const currentAccountId = findCurrentAccount(context)?.id;
  for (const account of listCardAccounts(context).filter(isActiveAccount)) {
    if (account.id === currentAccountId || isKeyNeeded(context, account)) continue;
    updateCardAccount(context, account.id, { secretKey: null, webhookSecret: null });
  }
}
