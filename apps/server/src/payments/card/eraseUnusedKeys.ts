import type { ShopContext } from '../../db/ShopContext.ts';
import { listPendingRefunds } from '../refunds/refundRows.ts';
import {
  findCurrentAccount,
  isActiveAccount,
  listCardAccounts,
  updateCardAccount,
  type ActiveCardAccount,
} from './cardAccounts.ts';
import { findLatestLink } from './cardLinks.ts';
import { MAX_CHECKOUT_DURATION_MS } from './pollSchedule.ts';

/** A link is watched until a poll has outlasted every payment page that it can have opened. */
function hasWatchedLink(context: ShopContext, { id, polledAt }: ActiveCardAccount): boolean {
  if (findLatestLink(context, id, 'open') ?? findLatestLink(context, id, 'closing')) return true;
  const closedLink = findLatestLink(context, id, 'closed');
  return closedLink !== undefined && polledAt < closedLink.updatedAt + MAX_CHECKOUT_DURATION_MS;
}

/** Erases the secrets of each replaced or disconnected account that nothing needs any longer. */
export function eraseUnusedKeys(context: ShopContext): void {
  const currentAccountId = findCurrentAccount(context)?.id;
  for (const account of listCardAccounts(context).filter(isActiveAccount)) {
    const isInUse =
      account.id === currentAccountId ||
      hasWatchedLink(context, account) ||
      listPendingRefunds(context).length > 0;
    if (!isInUse) updateCardAccount(context, account.id, { secretKey: null, webhookSecret: null });
  }
}
