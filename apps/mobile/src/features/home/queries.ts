import type { HomeSummary } from '@shop/core/api/home';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function useHomeSummaryQuery(): QueryState<HomeSummary> {
  return useQuery({ key: 'home', fetchData: (client) => client.getHomeSummary() });
}
