import type { ShopClient } from '@shop/client';
import type { Page } from '@shop/core/api/common';
import { useState } from 'react';
import type { Query, QueryState } from './SessionCache.ts';
import { useIsOffline, useSession } from './sessionContext.ts';
import { useQuery } from './useQuery.ts';

type PageFetcher<Item> = (client: ShopClient, cursor: string | undefined) => Promise<Page<Item>>;

interface LoadedPages<Item> extends Page<Item> {
  pageCount: number;
}

export interface PagedQueryState<Item> extends QueryState<Page<Item>> {
  /** Undefined when there is no next page or it cannot be loaded now. */
  loadNextPage: (() => void) | undefined;
}

// A poll supersedes a request for the next page that is in progress, so it must load that page too.
const requestedPageCounts = new WeakMap<LoadedPages<unknown>, number>();

/** Appends pages to `loadedPages` until there are `pageCount` of them or the list ends. */
async function fetchPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  pageCount: number,
  loadedPages: LoadedPages<Item> = { items: [], nextCursor: null, pageCount: 0 },
): Promise<LoadedPages<Item>> {
  let pages = loadedPages;
  while (pages.pageCount < pageCount && (pages.pageCount === 0 || pages.nextCursor !== null)) {
    const { items, nextCursor } = await fetchPage(pages.nextCursor ?? undefined);
    pages = { items: [...pages.items, ...items], nextCursor, pageCount: pages.pageCount + 1 };
  }
  return pages;
}

/**
 * A cursor-paged list. A poll reloads as many pages as are shown. When `key` changes, as it does
 * during a search, the previous items stay until the new ones arrive.
 */
export function usePagedQuery<Item>(
  key: string,
  fetchPage: PageFetcher<Item>,
): PagedQueryState<Item> {
  const { cache } = useSession();
  const query: Query<LoadedPages<Item>> = {
    key,
    fetchData: (client, loadedPages) =>
      fetchPages(
        (cursor) => fetchPage(client, cursor),
        loadedPages ? (requestedPageCounts.get(loadedPages) ?? loadedPages.pageCount) : 1,
      ),
  };
  const { data, error } = useQuery(query);
  const [previousData, setPreviousData] = useState(data);
  if (data && data !== previousData) setPreviousData(data);

  function loadNextPage(): void {
    const pageCount = (data?.pageCount ?? 0) + 1;
    if (data) requestedPageCounts.set(data, pageCount);
    void cache
      .getEntry(query)
      .refresh((client, loadedPages) =>
        fetchPages((cursor) => fetchPage(client, cursor), pageCount, loadedPages),
      );
  }

  const canLoadNextPage = !useIsOffline() && Boolean(data?.nextCursor);
  return {
    data: data ?? (error ? undefined : previousData),
    error,
    loadNextPage: canLoadNextPage ? loadNextPage : undefined,
  };
}
