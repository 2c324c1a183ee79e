import type { ReactElement } from 'react';
import { CardList, type CardListProps } from '../ui/CardList.tsx';
import { QueryContent } from './QueryContent.tsx';
import type { QueryState } from './SessionCache.ts';
import { useRefreshQueries } from './sessionContext.ts';

interface QueryListProps<Item> extends Omit<
  CardListProps<Item>,
  'items' | 'onRefresh' | 'onLoadMore'
> {
  query: QueryState<{ items: readonly Item[] }> & { loadNextPage?: () => void };
  /** Replaces a list without items. */
  emptyState?: ReactElement;
  skeleton?: ReactElement;
}

/** A query's items as a `CardList`, with its skeleton, error, pull to refresh and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const refreshQueries = useRefreshQueries();
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ items }) =>
        items.length === 0 && emptyState ? (
          emptyState
        ) : (
          <CardList
            {...listProps}
            items={items}
            onRefresh={refreshQueries}
            onLoadMore={query.loadNextPage}
          />
        )
      }
    </QueryContent>
  );
}
