import { SessionCache } from './SessionCache.ts';

function createEntry(fetchData) {
  return new SessionCache({}).getEntry({ key: 'key', fetchData });
}

test('keeps the identity of data that a refresh finds unchanged', async () => {
  const entry = createEntry(async () => ({ items: [1] }));
  await entry.refresh();
  const firstData = entry.state.data;

  await entry.refresh();

  expect(entry.state.data).toBe(firstData);
});

test('ignores a response that was requested before a mutation’s result', async () => {
  const entry = createEntry(async () => ({ state: 'awaiting_payment' }));
  const pendingRefresh = entry.refresh();

  entry.setData({ state: 'paid' });
  await pendingRefresh;

  expect(entry.state.data).toEqual({ state: 'paid' });
});
