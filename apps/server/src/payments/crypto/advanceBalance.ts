import { convertUnitsToCents } from '@shop/core/payments/tokenCents';
import type { InvoiceBalanceRow } from '../../db/schema/cryptoPayments.ts';
import type { ChainHead } from './ChainReader.ts';

export type BalanceState = Pick<
  InvoiceBalanceRow,
  | 'decimals'
  | 'seenUnits'
  | 'seenBlockNumber'
  | 'seenBlockHash'
  | 'confirmedUnits'
  | 'creditedUnits'
>;

export function createEmptyBalance(decimals: number): BalanceState {
  const units = { seenUnits: 0n, confirmedUnits: 0n, creditedUnits: 0n };
  return { ...units, decimals, seenBlockNumber: 0, seenBlockHash: '' };
}

export function isAwaitingConfirmation(balance: BalanceState): boolean {
  return balance.seenUnits !== balance.confirmedUnits;
}

/** A decrease is a withdrawal that no wallet has registered. It lowers only the baseline. */
function confirmSeenUnits(balance: BalanceState): BalanceState {
  const { seenUnits, confirmedUnits, creditedUnits } = balance;
  const increaseUnits = seenUnits > confirmedUnits ? seenUnits - confirmedUnits : 0n;
  return { ...balance, confirmedUnits: seenUnits, creditedUnits: creditedUnits + increaseUnits };
}

export function getCreditedCents({ creditedUnits, decimals }: BalanceState): number {
  return convertUnitsToCents(creditedUnits, decimals);
}

/** Returns the amount that confirmation will add to the credit. */
export function getUnconfirmedCents(balance: BalanceState): number {
  return getCreditedCents(confirmSeenUnits(balance)) - getCreditedCents(balance);
}

/**
 * Returns a balance's state after `receivedUnits` was read at `head`. An amount is first seen at the
 * latest block. It is credited once the confirmation tag has reached that block and the block still
 * has the same hash. This needs no historical state, which pruned endpoints refuse to serve.
 */
export function advanceBalance(
  balance: BalanceState,
  receivedUnits: bigint,
  head: ChainHead,
): BalanceState {
  const isEndpointBehind = head.blockNumber < balance.seenBlockNumber;
  if (isEndpointBehind) return balance;

  const observedBalance: BalanceState = {
    ...balance,
    seenUnits: receivedUnits,
    seenBlockNumber: head.blockNumber,
    seenBlockHash: head.blockHash,
  };
  if (!isAwaitingConfirmation(balance)) {
    return receivedUnits === balance.seenUnits ? balance : observedBalance;
  }

  const currentHash = head.hashByBlockNumber.get(balance.seenBlockNumber);
  if (currentHash === undefined) return balance;
  const isReorganized = currentHash !== balance.seenBlockHash;
  // Confirming a low reading that does not last would credit the same tokens a second time.
  const isDecreaseReverted =
    balance.seenUnits < balance.confirmedUnits && receivedUnits >= balance.confirmedUnits;
  if (isReorganized || isDecreaseReverted) return observedBalance;

  if (balance.seenBlockNumber <= head.confirmedBlockNumber) {
    return advanceBalance(confirmSeenUnits(balance), receivedUnits, head);
  }
  // Transfers in quick succession are confirmed together. Dust cannot restart the wait.
  const hasFurtherTransfer = getUnconfirmedCents(observedBalance) > getUnconfirmedCents(balance);
  return hasFurtherTransfer ? observedBalance : balance;
}
