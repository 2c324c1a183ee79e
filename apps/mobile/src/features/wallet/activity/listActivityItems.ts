import type { Hash } from 'viem';
import type { SignedTransaction, Transfer, TransferSummary } from '../state/WalletRecord.ts';

export interface ActivityItem extends TransferSummary {
  id: string;
  hash: Hash | null;
  timestampMs: number;
  status: SignedTransaction['outcome']['status'] | 'cancelling';
  feeWei?: bigint;
}

function isTransferOf(transfer: Transfer, { hash, summary, outcome }: SignedTransaction): boolean {
  if (transfer.hash !== null) return transfer.hash === hash;
  // An endpoint that omits logs leaves the transfer without a hash.
  const isSameBlock =
    outcome.status === 'confirmed' && outcome.blockNumber === transfer.blockNumber;
  return isSameBlock && summary?.asset === transfer.asset;
}

/** Merges this device's transactions with the transfers found on the chain, newest first. */
export function listActivityItems(
  transactions: SignedTransaction[],
  transfers: Transfer[],
): ActivityItem[] {
  const cancelledNonces = transactions.filter(({ summary }) => !summary).map(({ nonce }) => nonce);
  const signedItems = transactions.flatMap((transaction): ActivityItem[] => {
    const { hash, nonce, summary, timestampMs, outcome } = transaction;
    if (!summary) return [];
    const isCancelling = outcome.status === 'pending' && cancelledNonces.includes(nonce);
    const status = isCancelling ? 'cancelling' : outcome.status;
    const feeWei = 'feeWei' in outcome ? outcome.feeWei : undefined;
    return [{ ...summary, id: hash, hash, timestampMs, status, feeWei }];
  });
  const foundItems = transfers
    .filter((transfer) => !transactions.some((transaction) => isTransferOf(transfer, transaction)))
    .map((transfer): ActivityItem => ({ ...transfer, status: 'confirmed' }));
  return [...signedItems, ...foundItems].sort(
    (first, second) => second.timestampMs - first.timestampMs,
  );
}
