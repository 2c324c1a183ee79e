import { TransactionReceiptNotFoundError, type Hash, type TransactionReceipt } from 'viem';
import { z } from 'zod';
import type { Wallet } from '../state/Wallet.ts';
import type { SignedTransaction } from '../state/WalletRecord.ts';

export interface MinedTransaction {
  hash: Hash;
  nonce: number;
  outcome: Extract<SignedTransaction['outcome'], { feeWei: bigint }>;
}

// Base adds this field to the standard receipt.
const l1FeeSchema = z.object({ l1Fee: z.coerce.bigint().nullish() });

export function hasPendingTransaction(transactions: SignedTransaction[]): boolean {
  return transactions.some(({ outcome }) => outcome.status === 'pending');
}

export function parseReceipt(receipt: TransactionReceipt, nonce: number): MinedTransaction {
  const { transactionHash, status, blockNumber, gasUsed, effectiveGasPrice } = receipt;
  const feeWei = gasUsed * effectiveGasPrice + (l1FeeSchema.parse(receipt).l1Fee ?? 0n);
  return {
    hash: transactionHash,
    nonce,
    outcome: { status: status === 'success' ? 'confirmed' : 'failed', blockNumber, feeWei },
  };
}

/** Records the outcome of `mined`, and that no other transaction with its nonce can be mined. */
export function applyMinedTransaction(
  transactions: SignedTransaction[],
  mined: MinedTransaction,
): SignedTransaction[] {
  return transactions.map((transaction) => {
    if (transaction.hash === mined.hash) return { ...transaction, outcome: mined.outcome };
    const isReplaced =
      transaction.nonce === mined.nonce && transaction.outcome.status === 'pending';
    return isReplaced ? { ...transaction, outcome: { status: 'replaced' } } : transaction;
  });
}

/**
 * Returns whether an endpoint accepted the pending transaction. No error proves that it failed: one
 * endpoint can accept it and time out, and the next can then refuse it as a duplicate. It stays
 * pending until the chain shows its nonce used.
 */
export async function broadcastPendingTransaction({ client, state }: Wallet): Promise<boolean> {
  // Only the newest one: an older pending transaction is one that the owner has cancelled.
  const outcome = state.record.transactions[0]?.outcome;
  if (outcome?.status !== 'pending') return false;
  try {
    await client.sendRawTransaction({ serializedTransaction: outcome.serializedTransaction });
    return true;
  } catch {
    return false;
  }
}

async function findReceipt({ client }: Wallet, hash: Hash): Promise<TransactionReceipt | null> {
  try {
    return await client.getTransactionReceipt({ hash });
  } catch (error) {
    if (error instanceof TransactionReceiptNotFoundError) return null;
    throw error;
  }
}

/** Stores the receipt of each pending transaction, or broadcasts the same signed bytes again. */
export async function pollPendingTransactions(wallet: Wallet): Promise<void> {
  const pendingTransactions = wallet.state.record.transactions.filter(
    ({ outcome }) => outcome.status === 'pending',
  );
  for (const { hash, nonce } of pendingTransactions) {
    const receipt = await findReceipt(wallet, hash);
    if (!receipt) continue;
    await wallet.updateRecord(({ transactions }) => ({
      transactions: applyMinedTransaction(transactions, parseReceipt(receipt, nonce)),
    }));
  }
  await broadcastPendingTransaction(wallet);
}
