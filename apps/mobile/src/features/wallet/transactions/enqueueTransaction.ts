import { keccak256 } from 'viem';
import type { WalletKeys } from '../keys/deriveWalletKeys.ts';
import type { Wallet } from '../state/Wallet.ts';
import type { SignedTransaction } from '../state/WalletRecord.ts';
import { WalletError } from '../WalletError.ts';
import type { TransactionQuote } from './TransactionQuote.ts';

/** A transfer needs an unused nonce. A cancellation may share one with a pending transaction. */
function isNonceAvailable(transactions: SignedTransaction[], quote: TransactionQuote): boolean {
  return transactions
    .filter(({ nonce }) => nonce === quote.transaction.nonce)
    .every(({ outcome }) => quote.summary === null && outcome.status === 'pending');
}

/**
 * Signs `quote` and stores it as the pending transaction. Only stored bytes are ever broadcast, so
 * a timeout or a crash leads to the same transaction being broadcast again.
 */
export async function enqueueTransaction(
  wallet: Wallet,
  quote: TransactionQuote,
  { spendingAccount }: WalletKeys,
): Promise<void> {
  if (spendingAccount.address !== wallet.address) throw new WalletError('address_mismatch');
  const serializedTransaction = await spendingAccount.signTransaction(quote.transaction);
  const transaction: SignedTransaction = {
    hash: keccak256(serializedTransaction),
    nonce: quote.transaction.nonce,
    summary: quote.summary,
    timestampMs: Date.now(),
    outcome: { status: 'pending', serializedTransaction },
  };

  await wallet.updateRecord(({ transactions }) => {
    if (!isNonceAvailable(transactions, quote)) throw new WalletError('nonce_used');
    return { transactions: [transaction, ...transactions] };
  });
}
