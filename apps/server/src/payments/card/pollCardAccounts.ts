import { sortBy } from 'es-toolkit/array';
import {
  isActiveAccount,
  listCardAccounts,
  logProcessorError,
  recordReads,
  trackAccountState,
  updateCardAccount,
  type ActiveCardAccount,
} from './cardAccounts.ts';
import type { CardContext } from './CardProcessor.ts';
import { eraseUnusedKeys } from './eraseUnusedKeys.ts';
import { MAX_CHECKOUT_DURATION_MS } from './pollSchedule.ts';
import { recordCardCheckout } from './recordCardCheckout.ts';

/**
 * A checkout that completes after this poll was opened at most 24 hours before the newest one that
 * the poll has seen. The cursor therefore misses nothing after any downtime or change of this
 * computer's clock, and it advances only once the payments before it are stored.
 */
async function pollCardAccount(context: CardContext, account: ActiveCardAccount): Promise<void> {
  const startedAt = context.clock.getTime();
  updateCardAccount(context, account.id, { pollAttemptedAt: startedAt });
  const cursorMs = Math.min(account.latestCheckoutAt, startedAt);
  const request = context.cardProcessor.listCompletedCheckouts(
    account.secretKey,
    cursorMs - MAX_CHECKOUT_DURATION_MS,
  );
  const checkouts = sortBy(await trackAccountState(context, account, request), ['createdAt']);

  for (const checkout of checkouts) recordCardCheckout(context, checkout);
  recordReads(context, account.id, 1);
  updateCardAccount(context, account.id, {
    polledAt: startedAt,
    latestCheckoutAt: checkouts.at(-1)?.createdAt ?? cursorMs,
  });
}

/** Records the new payments of the selected accounts, which by default are all with a stored key. */
export async function pollCardAccounts(
  context: CardContext,
  isSelected: (account: ActiveCardAccount) => boolean = () => true,
): Promise<void> {
  for (const account of listCardAccounts(context).filter(isActiveAccount).filter(isSelected)) {
    await pollCardAccount(context, account).catch((error) => logProcessorError(context, error));
    eraseUnusedKeys(context);
  }
}
