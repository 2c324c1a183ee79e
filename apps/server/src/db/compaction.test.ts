import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { startConversation } from '../../test/conversations.ts';
import { createOpenShop } from '../../test/shop.ts';
import { runRequestedCompaction } from './compaction.ts';

async function createShopWithErasedCustomer() {
  const shop = await createOpenShop();
  await shop.client.eraseCustomer(await startConversation(shop, 'hi'));
  return shop;
}

test('rewrites the file once for an erasure', async () => {
  const { context } = await createShopWithErasedCustomer();
  const executeSql = vi.spyOn(context.database.$client, 'exec');

  runRequestedCompaction(context);
  runRequestedCompaction(context);

  expect(executeSql.mock.calls).toEqual([['VACUUM']]);
});

test('keeps the rewritten file encrypted', async () => {
  const { context } = await createShopWithErasedCustomer();

  runRequestedCompaction(context);
  context.database.$client.pragma('wal_checkpoint(TRUNCATE)');

  expect(readFileSync(context.database.$client.name).includes('Test Oil')).toBe(false);
});
