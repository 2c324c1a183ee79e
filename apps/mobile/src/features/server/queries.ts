import type { ServerStatus } from '@shop/core/api/status';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function useServerStatusQuery(): QueryState<ServerStatus> {
  return useQuery({ key: 'status', fetchData: (client) => client.getServerStatus() });
}

export function useIsMessengerConnected(): boolean {
  return useServerStatusQuery().data?.messenger.state === 'connected';
}
