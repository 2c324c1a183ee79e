import { useSnapshot } from 'valtio';
import { useSessionManager } from '../../connection/sessionContext.ts';

/** True when the owner chose "Wallet only", which makes the wallet the app's first screen. */
export function useIsWalletOnly(): boolean {
  return useSnapshot(useSessionManager().state).isWalletOnly;
}
