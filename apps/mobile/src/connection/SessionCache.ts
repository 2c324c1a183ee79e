import type { ShopClient } from '@shop/client';
import { isEqual } from 'es-toolkit/predicate';
import { proxy, ref } from 'valtio';

const MAX_UNOBSERVED_ENTRY_COUNT = 200;

/** A server read. Queries with the same `key` share one cache entry. */
export interface Query<Data extends object> {
  key: string;
  fetchData: (client: ShopClient, previousData: Data | undefined) => Promise<Data>;
}

export interface QueryState<Data> {
  data: Data | undefined;
  /** The failure of the latest fetch; `data` then still holds the last result. */
  error: Error | null;
}

class CacheEntry<Data extends object> {
  readonly state = proxy<QueryState<Data>>({ data: undefined, error: null });
  observerCount = 0;
  private readonly client: ShopClient;
  private readonly query: Query<Data>;
  private latestRequestId = 0;
  private appliedRequestId = 0;

  constructor(client: ShopClient, query: Query<Data>) {
    this.client = client;
    this.query = query;
  }

  /** Stores a mutation's result. Responses to earlier requests are then ignored. */
  setData(data: Data): void {
    this.applyResult(++this.latestRequestId, data, null);
  }

  /** Never rejects: a failure is stored in `state.error`. */
  async refresh(fetchData: Query<Data>['fetchData'] = this.query.fetchData): Promise<void> {
    const requestId = ++this.latestRequestId;
    try {
      this.applyResult(requestId, await fetchData(this.client, this.state.data), null);
    } catch (error) {
      this.applyResult(requestId, this.state.data, error as Error);
    }
  }

  private applyResult(requestId: number, data: Data | undefined, error: Error | null): void {
    if (requestId < this.appliedRequestId) return;
    this.appliedRequestId = requestId;
    // Equal data keeps its identity, so a poll that finds no change renders nothing.
    if (data && !isEqual(data, this.state.data)) this.state.data = ref(data);
    this.state.error = error && ref(error);
  }
}

/** The data fetched since the app started. It lives only in memory. */
export class SessionCache {
  private readonly client: ShopClient;
  private readonly entryByKey = new Map<string, CacheEntry<object>>();

  constructor(client: ShopClient) {
    this.client = client;
  }

  getEntry<Data extends object>(query: Query<Data>): CacheEntry<Data> {
    const entry =
      (this.entryByKey.get(query.key) as CacheEntry<Data> | undefined) ??
      new CacheEntry(this.client, query);
    // Inserting again keeps the map in order of last use.
    this.entryByKey.delete(query.key);
    this.entryByKey.set(query.key, entry as unknown as CacheEntry<object>);
    return entry;
  }

  /** Fetches every query that a mounted screen shows, and evicts the least recently used others. */
  async refreshObservedEntries(): Promise<void> {
    const entries = [...this.entryByKey];
    const unobservedEntries = entries.filter(([, entry]) => entry.observerCount === 0);
    for (const [key] of unobservedEntries.slice(0, -MAX_UNOBSERVED_ENTRY_COUNT)) {
      this.entryByKey.delete(key);
    }
    const observedEntries = entries.filter(([, entry]) => entry.observerCount > 0);
    await Promise.all(observedEntries.map(([, entry]) => entry.refresh()));
  }
}
