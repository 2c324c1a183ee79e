import { readAccountState } from '../chain/readAccountState.ts';
import type { Wallet } from '../state/Wallet.ts';
import type { BlockRange } from '../state/WalletRecord.ts';
import { applyMinedTransaction } from '../transactions/pendingTransactions.ts';
import { resolveRange, splitRange } from './history.ts';
import { readBlockActivity } from './readBlockActivity.ts';

async function bisectRange(wallet: Wallet, range: BlockRange): Promise<void> {
  const { start, end } = range;
  const blockNumber = (start.blockNumber + end.blockNumber) / 2n;
  const knownNonce = start.nonce === end.nonce ? end.nonce : undefined;
  const middle = await readAccountState(wallet.client, wallet.address, blockNumber, knownNonce);
  await wallet.updateRecord(({ history }) => ({ history: splitRange(history, range, middle) }));
}

async function searchBlock(wallet: Wallet, range: BlockRange): Promise<void> {
  const { transfers, minedTransactions } = await readBlockActivity(wallet, range);
  await wallet.updateRecord(({ history, transactions }) => ({
    history: resolveRange(history, range, transfers),
    transactions: minedTransactions.reduce(applyMinedTransaction, transactions),
  }));
}

/**
 * Performs one step of the activity search. Base has no dependable keyless history API, so the
 * search halves each range in which the account changed until one block remains, and reads that.
 */
export function searchRange(wallet: Wallet, range: BlockRange): Promise<void> {
  const blockCount = range.end.blockNumber - range.start.blockNumber;
  return blockCount === 1n ? searchBlock(wallet, range) : bisectRange(wallet, range);
}
