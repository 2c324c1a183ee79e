import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import type { Query, QueryState } from './SessionCache.ts';
import { useSession } from './sessionContext.ts';

/** Returns the cached result at once, fetches it on mount and keeps it current with each poll. */
export function useQuery<Data extends object>(query: Query<Data>): QueryState<Data> {
  const entry = useSession().cache.getEntry(query);
  useEffect(() => {
    entry.observerCount++;
    void entry.refresh();
    return () => {
      entry.observerCount--;
    };
  }, [entry]);

  // Both values are valtio refs, which a snapshot returns unchanged.
  const { data, error } = useSnapshot(entry.state) as QueryState<Data>;
  return { data, error };
}
