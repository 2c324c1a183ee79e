import { renderHook, waitFor } from '@testing-library/react-native';
import { proxy } from 'valtio';
import { SessionCache } from './SessionCache.ts';
import { SessionContext } from './sessionContext.ts';
import { usePagedQuery } from './usePagedQuery.ts';

async function fetchPage(_client, cursor = '1') {
  return { items: [cursor], nextCursor: String(Number(cursor) + 1) };
}

test('keeps the next page when a poll starts while it loads', async () => {
  const session = { cache: new SessionCache({}), connection: proxy({ status: 'online' }) };
  const { result } = await renderHook(() => usePagedQuery('key', fetchPage), {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });
  await waitFor(() => expect(result.current.data?.items).toEqual(['1']));

  result.current.loadNextPage();
  await session.cache.refreshObservedEntries();
  await session.cache.refreshObservedEntries();

  await waitFor(() => expect(result.current.data.items).toEqual(['1', '2']));
});
