import { createContext } from 'react';
import { useSnapshot } from 'valtio';
import { useSessionManager } from '../../../connection/sessionContext.ts';
import type { SessionManager } from '../../../connection/SessionManager.ts';
import { usePlatformServices } from '../../../platform/usePlatformServices.ts';
import { useRequiredContext } from '../../../ui/useRequiredContext.ts';
import type { Wallet, WalletState } from './Wallet.ts';
import { WalletManager, type WalletPresence } from './WalletManager.ts';

// `App` cannot create the manager without loading viem at start. It must still outlive the wallet's
// screens, or a second one could overwrite a transaction that the first has stored.
const walletManagers = new WeakMap<SessionManager, WalletManager>();

/** Null until a wallet is open. */
export const WalletContext = createContext<Wallet | null>(null);

/** Returns the app's one manager, and creates it on first use. */
export function useWalletManager(): WalletManager {
  const sessionManager = useSessionManager();
  const services = usePlatformServices();
  const manager =
    walletManagers.get(sessionManager) ?? new WalletManager(services, sessionManager.config);
  walletManagers.set(sessionManager, manager);
  return manager;
}

export function useWalletPresence(): WalletPresence {
  // The presence is a valtio ref, which a snapshot returns unchanged.
  return useSnapshot(useWalletManager().state).presence as WalletPresence;
}

export function useWallet(): Wallet {
  return useRequiredContext(WalletContext, 'WalletContext');
}

export function useWalletState(): WalletState {
  // The record is a valtio ref, which a snapshot returns unchanged.
  return useSnapshot(useWallet().state) as WalletState;
}
