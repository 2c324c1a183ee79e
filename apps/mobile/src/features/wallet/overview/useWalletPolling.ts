import { useCallback, useEffect } from 'react';
import { useSessionManager } from '../../../connection/sessionContext.ts';
import { useForegroundPolling } from '../../../connection/useForegroundPolling.ts';
import { refreshWallet } from '../state/refreshWallet.ts';
import { useWallet, useWalletState } from '../state/walletContext.ts';
import { hasPendingTransaction } from '../transactions/pendingTransactions.ts';

const PENDING_POLL_INTERVAL_MS = 3_000;

/** Keeps the wallet current, and returns a function that refreshes it at once. */
export function useWalletPolling(): () => Promise<void> {
  const wallet = useWallet();
  const { pollIntervalMs } = useSessionManager().config;
  const isPending = hasPendingTransaction(useWalletState().record.transactions);
  const refresh = useCallback(() => refreshWallet(wallet), [wallet]);

  useEffect(() => {
    void refresh();
  }, [refresh]);
  useForegroundPolling(
    refresh,
    isPending ? Math.min(pollIntervalMs, PENDING_POLL_INTERVAL_MS) : pollIntervalMs,
  );
  return refresh;
}
