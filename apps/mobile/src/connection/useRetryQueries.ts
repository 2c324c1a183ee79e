import { usePlatformServices } from '../platform/usePlatformServices.ts';
import { useAsyncAction, type AsyncAction } from '../ui/useAsyncAction.ts';
import { useRefreshQueries } from './sessionContext.ts';

/** The action of a retry button after a failed fetch. */
export function useRetryQueries(): AsyncAction<void> {
  const { system } = usePlatformServices();
  const refreshQueries = useRefreshQueries();
  return useAsyncAction(async () => {
    // Android can revoke this permission after pairing.
    await system.requestLocalNetworkAccess();
    await refreshQueries();
  });
}
