import { applyLatestState } from '../activity/history.ts';
import { readLatestAccountState } from '../chain/readAccountState.ts';
import { pollPendingTransactions } from '../transactions/pendingTransactions.ts';
import type { Wallet } from './Wallet.ts';

/** Reads receipts and balances. It never rejects: a failure marks the cached data as stale. */
export async function refreshWallet(wallet: Wallet): Promise<void> {
  try {
    await pollPendingTransactions(wallet);
    const latestState = await readLatestAccountState(wallet.client, wallet.address);
    await wallet.updateRecord(({ history }) => ({
      history: applyLatestState(history, latestState),
      refreshedAtMs: Date.now(),
    }));
    wallet.state.isStale = false;
  } catch {
    wallet.state.isStale = true;
  }
}
