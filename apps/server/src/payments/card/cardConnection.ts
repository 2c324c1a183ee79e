import { randomUUID } from 'node:crypto';
import type { PaymentSettings } from '@shop/core/api/payments';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/Database.ts';
import { cardAccounts, cardLinks } from '../../db/schema/cardPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { DAY_MS } from '../../runtime/Clock.ts';
import { DomainError } from '../../runtime/errors.ts';
import { getPaymentSettings, savePaymentSettings } from '../paymentSettings.ts';
import {
  findCurrentAccount,
  getCurrentAccount,
  listCardAccounts,
  trackAccountState,
  updateCardAccount,
} from './cardAccounts.ts';
import { markAccountLinksClosing } from './cardLinks.ts';
import { CardProcessorError, type CardContext } from './CardProcessor.ts';
import { eraseUnusedKeys } from './eraseUnusedKeys.ts';

// The first poll cursor comes from this computer's clock. If that is ahead, polls would miss payments.
const MAX_CLOCK_ERROR_MS = 32 * DAY_MS;

function throwAsDomainError(error: unknown): never {
  if (!(error instanceof CardProcessorError)) throw error;
  const code = error.code === 'unreachable' ? 'card_processor_unreachable' : 'card_key_rejected';
  throw new DomainError(code, error.message);
}

/** Creates a link and closes it, which needs the permissions that taking a payment needs. */
async function verifyKey({ cardProcessor }: CardContext, secretKey: string): Promise<void> {
  const text = 'Connection test';
  const link = await cardProcessor.createLink(secretKey, {
    idempotencyKey: randomUUID(),
    amountMinor: 1000,
    currency: 'USD',
    itemName: text,
    confirmationText: text,
    inactiveText: text,
  });
  await cardProcessor.closeLink(secretKey, link.id);
}

/** Recognises a new key of a known account by its access to one of that account's links. */
async function findKnownAccountId(context: CardContext, secretKey: string): Promise<number | null> {
  for (const { id } of listCardAccounts(context)) {
    const link = context.database.select().from(cardLinks).where(eq(cardLinks.accountId, id)).get();
    if (link && (await context.cardProcessor.hasLink(secretKey, link.id))) return id;
  }
  return null;
}

function selectAccount(context: ShopContext, cardAccountId: number | null): PaymentSettings {
  const previousAccount = findCurrentAccount(context);
  // A test-mode link would pay its order without money, so it closes. Live links stay payable.
  if (previousAccount?.isTestMode && previousAccount.id !== cardAccountId) {
    markAccountLinksClosing(context, previousAccount.id);
  }
  const settings = savePaymentSettings(context, {
    cardAccountId,
    ...(cardAccountId === null && { cardEnabled: false }),
  });
  eraseUnusedKeys(context);
  return settings;
}

/** Stores a verified key, for the account `knownAccountId` or a new one, and selects that account. */
export function saveCardKey(
  context: ShopContext,
  secretKey: string,
  knownAccountId: number | null,
): PaymentSettings {
  return runInTransaction(context.database, () => {
    const connection = { secretKey, state: 'connected', pollAttemptedAt: 0 } as const;
    const account = context.database
      .insert(cardAccounts)
      .values({
        ...connection,
        id: knownAccountId ?? undefined,
        isTestMode: /^[sr]k_test_/.test(secretKey),
        latestCheckoutAt: context.clock.getTime() - MAX_CLOCK_ERROR_MS,
      })
      .onConflictDoUpdate({ target: cardAccounts.id, set: connection })
      .returning()
      .get();
    return selectAccount(context, account.id);
  });
}

/** Stores a key only after it has passed the connection test. */
export async function connectCard(
  context: CardContext,
  secretKey: string,
): Promise<PaymentSettings> {
  await verifyKey(context, secretKey).catch(throwAsDomainError);
  const knownAccountId = await findKnownAccountId(context, secretKey).catch(throwAsDomainError);
  return saveCardKey(context, secretKey, knownAccountId);
}

export async function testCardConnection(context: CardContext): Promise<PaymentSettings> {
  const account = getCurrentAccount(context);
  await trackAccountState(context, account, verifyKey(context, account.secretKey)).catch(
    throwAsDomainError,
  );
  return getPaymentSettings(context);
}

export function disconnectCard(context: ShopContext): PaymentSettings {
  return runInTransaction(context.database, () => selectAccount(context, null));
}

export function setWebhookSecret(context: ShopContext, webhookSecret: string): PaymentSettings {
  updateCardAccount(context, getCurrentAccount(context).id, {
    webhookSecret: webhookSecret || null,
  });
  return getPaymentSettings(context);
}
