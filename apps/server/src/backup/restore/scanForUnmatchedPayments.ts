import type { ChainName, EvmAddress } from '@shop/core/chains/chains';
import { convertUnitsToCents } from '@shop/core/payments/tokenCents';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import { restores, type RestoreRow } from '../../db/schema/backup.ts';
import {
  isActiveAccount,
  listCardAccounts,
  logProcessorError,
  recordReads,
  type ActiveCardAccount,
} from '../../payments/card/cardAccounts.ts';
import { findCardLink } from '../../payments/card/cardLinks.ts';
import { readChain } from '../../payments/crypto/chainStatuses.ts';
import { listWatchedTokens } from '../../payments/crypto/watchedTokens.ts';
import type { PaymentContext } from '../../payments/PaymentContext.ts';
import { HOUR_MS } from '../../runtime/Clock.ts';
import { listSkippedAddresses, recordAddressesOfNewKeys } from './skippedAddresses.ts';
import { raiseUnmatchedPayment } from './unmatchedPayments.ts';

const ADDRESSES_PER_READ = 100;
// A backup's time is on the computer's clock, and a checkout's on the processor's.
const CLOCK_SKEW_MARGIN_MS = HOUR_MS;

/** Resolves to false unless every address was read. */
async function scanAddresses(
  context: PaymentContext,
  chain: ChainName,
  addresses: EvmAddress[],
  signal: AbortSignal | undefined,
): Promise<boolean> {
  const tokens = listWatchedTokens(chain);
  for (const batch of chunk(addresses, ADDRESSES_PER_READ)) {
    if (signal?.aborted) return false;
    const queries = batch.flatMap((ownerAddress) =>
      tokens.map((token) => ({ token, tokenAddress: token.address, ownerAddress, nonces: [] })),
    );
    const snapshot = await readChain(context, chain, queries);
    if (!snapshot) return false;
    for (const { query, balanceUnits } of snapshot.readings) {
      const { token, ownerAddress: address } = query;
      const amountMinor = convertUnitsToCents(balanceUnits, token.decimals);
      if (amountMinor === 0) continue;
      const reference = `${chain}:${token.symbol}:${address}`;
      raiseUnmatchedPayment(context, {
        reference,
        amountMinor,
        currency: token.symbol,
        chain,
        address,
      });
    }
  }
  return true;
}

/** Resolves to false when the account could not be read. */
async function scanCardAccount(
  context: PaymentContext,
  account: ActiveCardAccount,
  { backupCreatedAt }: RestoreRow,
): Promise<boolean> {
  try {
    const checkouts = await context.cardProcessor.listCompletedCheckouts(
      account.secretKey,
      backupCreatedAt - CLOCK_SKEW_MARGIN_MS,
    );
    recordReads(context, account.id, 1);
    for (const { payment } of checkouts) {
      if (!payment || findCardLink(context, payment.linkId)) continue;
      const { id: reference, amountMinor, currency } = payment;
      raiseUnmatchedPayment(context, { reference, amountMinor, currency });
    }
    return true;
  } catch (error) {
    logProcessorError(context, error);
    return false;
  }
}

/** Raises the money on a restore's skipped addresses, and on card links that the shop does not know. */
export async function scanForUnmatchedPayments(
  context: PaymentContext,
  restore: RestoreRow,
  signal?: AbortSignal,
): Promise<void> {
  const { database, clock, chainReader } = context;
  const scannedAt = clock.getTime();
  await recordAddressesOfNewKeys(context, restore);
  const addresses = listSkippedAddresses(context, restore);
  const accounts = listCardAccounts(context).filter(isActiveAccount);

  const outcomes = await Promise.all([
    ...chainReader.chains.map((chain) => scanAddresses(context, chain, addresses, signal)),
    ...accounts.map((account) => scanCardAccount(context, account, restore)),
  ]);
  if (signal?.aborted) return;
  const scanState = outcomes.every(Boolean) ? 'complete' : 'incomplete';
  database.update(restores).set({ scanState, scannedAt }).where(eq(restores.id, restore.id)).run();
}
