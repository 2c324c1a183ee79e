import { readLatestAccountState } from '../chain/readAccountState.ts';
import type { Wallet } from '../state/Wallet.ts';
import type { AccountState } from '../state/WalletRecord.ts';
import { WalletError } from '../WalletError.ts';
import { hasPendingTransaction, pollPendingTransactions } from './pendingTransactions.ts';

/** Returns the balances and nonce for a new transaction, of which only one may be pending. */
export async function readSpendableState(wallet: Wallet): Promise<AccountState> {
  await pollPendingTransactions(wallet);
  const state = await readLatestAccountState(wallet.client, wallet.address);
  const { transactions, history } = wallet.state.record;
  if (hasPendingTransaction(transactions)) throw new WalletError('transaction_pending');
  // An endpoint that lags reports a nonce that is already used.
  const lastSignedNonce = transactions[0]?.nonce ?? -1;
  return { ...state, nonce: Math.max(state.nonce, history.latestState.nonce, lastSignedNonce + 1) };
}
