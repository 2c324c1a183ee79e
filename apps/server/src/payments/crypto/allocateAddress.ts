import type { ChainName, EvmAddress } from '@shop/core/chains/chains';
import { eq, sql } from 'drizzle-orm';
import {
  receivingKeys,
  type CryptoInvoiceRow,
  type ReceivingKeyRow,
} from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getPaymentConfiguration } from '../paymentSettings.ts';
import type { CryptoContext } from './ChainReader.ts';
import { findChainStatus, readChain } from './chainStatuses.ts';
import { deriveAddress } from './deriveAddress.ts';
import { listWatchedTokens } from './watchedTokens.ts';

// Bounds one customer's wait. The next request continues after the skipped addresses.
const MAX_ATTEMPT_COUNT = 20;

export type InvoiceAddress = Pick<
  CryptoInvoiceRow,
  'receivingKeyId' | 'derivationIndex' | 'address'
>;

/** Commits before the address exists anywhere else, so a crash can skip an index but not reuse it. */
function allocateIndex({ database }: ShopContext, key: ReceivingKeyRow): number {
  const { nextIndex } = database
    .update(receivingKeys)
    .set({ nextIndex: sql`${receivingKeys.nextIndex} + 1` })
    .where(eq(receivingKeys.id, key.id))
    .returning()
    .get();
  return nextIndex - 1;
}

async function readAddressState(
  context: CryptoContext,
  chain: ChainName,
  ownerAddress: EvmAddress,
): Promise<'empty' | 'funded' | 'unknown'> {
  const queries = listWatchedTokens(chain).map((token) => ({
    tokenAddress: token.address,
    ownerAddress,
    nonces: [],
  }));
  const snapshot = await readChain(context, chain, queries);
  if (!snapshot) return 'unknown';
  return snapshot.readings.some((reading) => reading.balanceUnits > 0n) ? 'funded' : 'empty';
}

/**
 * Returns an address that was never issued and holds no tokens, or null when `chain` cannot be
 * read. An outage of another chain does not stop the sale: old tokens there cannot pay the order.
 */
export async function allocateAddress(
  context: CryptoContext,
  chain: ChainName,
): Promise<InvoiceAddress | null> {
  const { receivingKey } = getPaymentConfiguration(context);
  if (!receivingKey) return null;
  const otherChains = context.chainReader.chains.filter(
    (name) => name !== chain && findChainStatus(context, name)?.isReachable !== false,
  );

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const derivationIndex = allocateIndex(context, receivingKey);
    const { address } = await deriveAddress(receivingKey.extendedPublicKey, derivationIndex);
    const states = await Promise.all(
      [chain, ...otherChains].map((name) => readAddressState(context, name, address)),
    );
    if (states[0] === 'unknown') return null;
    if (!states.includes('funded'))
      return { receivingKeyId: receivingKey.id, derivationIndex, address };
  }
  return null;
}
