import { parseTransaction } from 'viem';
import type { Wallet } from '../state/Wallet.ts';
import { WalletError } from '../WalletError.ts';
import { quoteTransaction, type TransactionQuote } from './TransactionQuote.ts';

// A node accepts a replacement only when both fee fields are at least 10% higher.
function getReplacementFee(currentFee: bigint, pendingFee = 0n): bigint {
  const minimumFee = (pendingFee * 115n) / 100n + 1n;
  return currentFee > minimumFee ? currentFee : minimumFee;
}

/** Quotes an empty transfer to the wallet itself that takes the pending transaction's nonce. */
export async function quoteCancellation(wallet: Wallet): Promise<TransactionQuote> {
  const { client, address } = wallet;
  const [transaction] = wallet.state.record.transactions;
  if (transaction?.outcome.status !== 'pending') throw new WalletError('nonce_used');

  const pendingFees = parseTransaction(transaction.outcome.serializedTransaction);
  const call = { to: address, value: 0n };
  const [fees, gas, ethBalanceWei] = await Promise.all([
    client.estimateFeesPerGas(),
    client.estimateGas({ ...call, account: address, prepare: false }),
    client.getBalance({ address }),
  ]);
  const fields = {
    ...call,
    gas,
    nonce: transaction.nonce,
    maxFeePerGas: getReplacementFee(fees.maxFeePerGas, pendingFees.maxFeePerGas),
    maxPriorityFeePerGas: getReplacementFee(
      fees.maxPriorityFeePerGas,
      pendingFees.maxPriorityFeePerGas,
    ),
  };
  return { ...(await quoteTransaction(wallet, fields, ethBalanceWei)), summary: null };
}
