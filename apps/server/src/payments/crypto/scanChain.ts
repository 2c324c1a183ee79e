import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ChainName } from '@shop/core/chains/chains';
import { isSameAsset } from '@shop/core/payments/isSameAsset';
import { chunk, uniq } from 'es-toolkit/array';
import type { CryptoInvoiceRow } from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { isAwaitingConfirmation } from './advanceBalance.ts';
import type { CryptoContext } from './ChainReader.ts';
import { findChainStatus, readChain, saveChainStatus } from './chainStatuses.ts';
import { listInvoiceBalances } from './invoices.ts';
import { recordBalanceReading, type InvoiceQuery } from './recordBalanceReading.ts';
import { listSweepAuthorizations } from './sweeps.ts';
import {
  listActiveInvoices,
  listWatchedInvoices,
  startLatePaymentWatches,
} from './watchedInvoices.ts';
import { listWatchedTokens } from './watchedTokens.ts';

// Keeps a request near 100 kB, and the database work between two requests short.
const INVOICES_PER_READ = 100;

interface ScanQuery extends InvoiceQuery {
  /** The block at which an amount that awaits confirmation was seen. */
  unconfirmedBlockNumber: number | null;
}

function buildQueries(
  context: ShopContext,
  chain: ChainName,
  invoice: CryptoInvoiceRow,
): ScanQuery[] {
  const balances = listInvoiceBalances(context, invoice.orderId);
  return listWatchedTokens(chain).map(({ symbol, address, decimals }) => {
    const asset = { chain, token: symbol };
    const balance = balances.find((candidate) => isSameAsset(candidate, asset));
    const sweeps = balance ? listSweepAuthorizations(context, balance.id) : [];
    return {
      ...asset,
      decimals,
      orderId: invoice.orderId,
      tokenAddress: address,
      ownerAddress: invoice.address,
      sweeps,
      nonces: sweeps.map((sweep) => sweep.nonce),
      unconfirmedBlockNumber:
        balance && isAwaitingConfirmation(balance) ? balance.seenBlockNumber : null,
    };
  });
}

/** Reads and records the invoices' balances. Returns false when a read has failed. */
async function scanInvoices(
  context: CryptoContext,
  chain: ChainName,
  invoices: CryptoInvoiceRow[],
): Promise<boolean> {
  for (const batch of chunk(invoices, INVOICES_PER_READ)) {
    const queries = batch.flatMap((invoice) => buildQueries(context, chain, invoice));
    const blockNumbers = uniq(queries.flatMap((query) => query.unconfirmedBlockNumber ?? []));
    const snapshot = await readChain(context, chain, queries, blockNumbers);
    if (!snapshot) return false;
    for (const reading of snapshot.readings) recordBalanceReading(context, reading, snapshot);
    await yieldToEventLoop();
  }
  return true;
}

/**
 * Looks for payments to the active invoices or to all watched ones, and returns the invoice count.
 * A reachable chain without such an invoice is not contacted.
 */
export async function scanChain(
  context: CryptoContext,
  chain: ChainName,
  scope: 'active' | 'watched',
): Promise<number> {
  const scannedAt = context.clock.getTime();
  startLatePaymentWatches(context);
  const invoices =
    scope === 'active' ? listActiveInvoices(context, chain) : listWatchedInvoices(context, chain);

  if (invoices.length === 0) {
    const isUnreachable = findChainStatus(context, chain)?.isReachable === false;
    // An empty read lets the status recover.
    if (isUnreachable && scope === 'watched') await readChain(context, chain, []);
  } else if (await scanInvoices(context, chain, invoices)) {
    const fullyScannedAt = scope === 'watched' ? scannedAt : undefined;
    saveChainStatus(context, { chain, isReachable: true, scannedAt, fullyScannedAt });
  }
  return invoices.length;
}
