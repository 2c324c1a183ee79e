import { useEffect, useState } from 'react';
import { useWallet, useWalletState } from '../state/walletContext.ts';
import { getNextRange } from './history.ts';
import { searchRange } from './searchRange.ts';

const PAGE_SIZE = 10;

// Most steps make one or two requests, and public endpoints allow about five a second.
const STEP_DELAY_MS = 300;

interface ActivitySearch {
  status: 'searching' | 'failed' | 'paused' | 'complete';
  loadOlder: () => void;
}

/** Searches the chain for transfers while it is mounted. Each step is stored, so it resumes. */
export function useActivitySearch(): ActivitySearch {
  const wallet = useWallet();
  const { history, refreshedAtMs } = useWalletState().record;
  const [transferCount, setTransferCount] = useState(PAGE_SIZE);
  const [failedAtMs, setFailedAtMs] = useState(0);

  const range = getNextRange(history, transferCount);
  // A failed step is tried again after the next successful refresh.
  const hasFailed = failedAtMs > (refreshedAtMs ?? 0);

  useEffect(() => {
    if (!range || hasFailed) return;
    const timer = setTimeout(() => {
      searchRange(wallet, range).catch(() => setFailedAtMs(Date.now()));
    }, STEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [wallet, range, hasFailed]);

  function getStatus(): ActivitySearch['status'] {
    if (range) return hasFailed ? 'failed' : 'searching';
    return history.unsearchedRanges.length > 0 ? 'paused' : 'complete';
  }

  return {
    status: getStatus(),
    loadOlder: () => setTransferCount(history.transfers.length + PAGE_SIZE),
  };
}
