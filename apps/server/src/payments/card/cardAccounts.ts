import { and, eq } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/Database.ts';
import { cardAccounts, type CardAccountRow } from '../../db/schema/cardPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { requireRecord } from '../../runtime/errors.ts';
import { getPaymentConfiguration } from '../paymentSettings.ts';
import { CardProcessorError } from './CardProcessor.ts';
import { addReads } from './pollSchedule.ts';

/** An account whose key the server still holds. */
export type ActiveCardAccount = CardAccountRow & { secretKey: string };

const getAccountsQuery = cachePreparedQuery((database) =>
  database.select().from(cardAccounts).prepare(),
);

export function isActiveAccount(account: CardAccountRow | null): account is ActiveCardAccount {
  return account !== null && account.secretKey !== null;
}

export function listCardAccounts({ database }: ShopContext): CardAccountRow[] {
  return getAccountsQuery(database).all();
}

export function getCardAccount(context: ShopContext, accountId: number): CardAccountRow {
  const account = listCardAccounts(context).find(({ id }) => id === accountId);
  return requireRecord(account, 'Card account', accountId);
}

/** Returns the account that issues new links. */
export function findCurrentAccount(context: ShopContext): ActiveCardAccount | null {
  const { cardAccount } = getPaymentConfiguration(context);
  return isActiveAccount(cardAccount) ? cardAccount : null;
}

/** True while card is switched on and the processor is unreachable or refuses the key. */
export function isCardOutage(context: ShopContext): boolean {
  const { settings, cardAccount } = getPaymentConfiguration(context);
  return settings.cardEnabled && cardAccount?.state !== 'connected';
}

export function getCurrentAccount(context: ShopContext): ActiveCardAccount {
  return requireRecord(findCurrentAccount(context) ?? undefined, 'Card account', 'current');
}

export function updateCardAccount(
  { database }: ShopContext,
  accountId: number,
  changes: Partial<CardAccountRow>,
): void {
  database.update(cardAccounts).set(changes).where(eq(cardAccounts.id, accountId)).run();
}

/** Counts requests against today's read budget. A negative count adds to the budget. */
export function recordReads(context: ShopContext, accountId: number, readCount: number): void {
  const account = getCardAccount(context, accountId);
  updateCardAccount(context, accountId, addReads(account, readCount, context.clock.getTime()));
}

/** Awaits a request made with the account's key, and stores what its outcome says about that key. */
export async function trackAccountState<Result>(
  { database }: ShopContext,
  account: ActiveCardAccount,
  request: Promise<Result>,
): Promise<Result> {
  // The owner may replace the key while the request is in progress.
  const hasSameKey = and(
    eq(cardAccounts.id, account.id),
    eq(cardAccounts.secretKey, account.secretKey),
  );
  try {
    const result = await request;
    database.update(cardAccounts).set({ state: 'connected' }).where(hasSameKey).run();
    return result;
  } catch (error) {
    if (error instanceof CardProcessorError && error.code !== 'request_rejected') {
      database.update(cardAccounts).set({ state: error.code }).where(hasSameKey).run();
    }
    throw error;
  }
}

/** Logs a failed request to the processor, and throws any other error again. */
export function logProcessorError({ logger }: ShopContext, error: unknown): void {
  if (!(error instanceof CardProcessorError)) throw error;
  logger.warn({ code: error.code }, error.message);
}
