import { isEqual } from 'es-toolkit/predicate';
import type { AccountState, BlockRange, History, Transfer } from '../state/WalletRecord.ts';

function hasAccountChanged({ start, end }: BlockRange): boolean {
  const isSameState = start.nonce === end.nonce && isEqual(start.balances, end.balances);
  return start.blockNumber < end.blockNumber && !isSameState;
}

/** Discards what lies beyond `state`, for an endpoint that lags or a chain that was reorganised. */
function rewindHistory(history: History, state: AccountState): History {
  return {
    latestState: state,
    transfers: history.transfers.filter(({ blockNumber }) => blockNumber <= state.blockNumber),
    unsearchedRanges: history.unsearchedRanges
      .map((range) =>
        range.end.blockNumber > state.blockNumber ? { ...range, end: state } : range,
      )
      .filter(hasAccountChanged),
  };
}

/** Stores the newest account state, and queues the blocks since the previous one for the search. */
export function applyLatestState(history: History, state: AccountState): History {
  if (state.blockNumber < history.latestState.blockNumber) return rewindHistory(history, state);
  const newRanges = [{ start: history.latestState, end: state }].filter(hasAccountChanged);
  return {
    ...history,
    latestState: state,
    unsearchedRanges: [...newRanges, ...history.unsearchedRanges],
  };
}

/** Replaces `range` with those of its halves in which the account changed. */
export function splitRange(history: History, range: BlockRange, middle: AccountState): History {
  const halves = [
    { start: middle, end: range.end },
    { start: range.start, end: middle },
  ].filter(hasAccountChanged);
  const unsearchedRanges = history.unsearchedRanges.flatMap((queuedRange) =>
    queuedRange === range ? halves : queuedRange,
  );
  return { ...history, unsearchedRanges };
}

/** Replaces a one-block `range` with its transfers, unless it has left the queue meanwhile. */
export function resolveRange(history: History, range: BlockRange, transfers: Transfer[]): History {
  if (!history.unsearchedRanges.includes(range)) return history;
  return {
    ...history,
    unsearchedRanges: history.unsearchedRanges.filter((queuedRange) => queuedRange !== range),
    transfers: [...transfers, ...history.transfers].sort((first, second) =>
      Number(second.blockNumber - first.blockNumber),
    ),
  };
}

/** Returns the range to search next, until `transferCount` transfers are known without a gap. */
export function getNextRange(history: History, transferCount: number): BlockRange | undefined {
  const [range] = history.unsearchedRanges;
  const oldestTransfer = history.transfers.at(-1);
  if (!range || !oldestTransfer || history.transfers.length < transferCount) return range;
  return range.end.blockNumber > oldestTransfer.blockNumber ? range : undefined;
}
