import { createContext, useCallback } from 'react';
import { useSnapshot } from 'valtio';
import { useRequiredContext } from '../ui/useRequiredContext.ts';
import type { ShopSession } from './createShopSession.ts';
import type { SessionManager } from './SessionManager.ts';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** Null while no shop is paired. */
export const SessionContext = createContext<ShopSession | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): ShopSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useIsOffline(): boolean {
  return useSnapshot(useSession().connection).status !== 'online';
}

/** Returns a function that fetches everything on screen again. */
export function useRefreshQueries(): () => Promise<void> {
  const { cache } = useSession();
  return useCallback(() => cache.refreshObservedEntries(), [cache]);
}
