import { expect, test, vi } from 'vitest';
import { listSentTexts, MARTA } from '../../test/chat.ts';
import { createOpenShop, requestOrderSummary } from '../../test/shop.ts';

/** While `isWritable` is false, every write fails, as it does on a full disk. */
function setStorageWritable({ context }, isWritable: boolean) {
  context.database.$client.pragma(`query_only = ${!isWritable}`);
}

function waitForLogLines({ logLines }, fragment: string, lineCount: number) {
  return expect
    .poll(() => logLines.filter((line) => line.includes(fragment)).length)
    .toBeGreaterThanOrEqual(lineCount);
}

async function createShopAfterRefusedWrite() {
  const shop = await createOpenShop();
  setStorageWritable(shop, false);
  await expect(shop.client.createProduct({ name: 'Soap', priceMinor: 500 })).rejects.toMatchObject({
    code: 'storage_unwritable',
  });
  return shop;
}

test('reports unwritable storage after a refused write', async () => {
  const shop = await createShopAfterRefusedWrite();

  expect((await shop.client.getServerStatus()).storage).toBe('unwritable');
});

test('stops reporting unwritable storage once a write succeeds', async () => {
  const shop = await createShopAfterRefusedWrite();

  setStorageWritable(shop, true);

  expect((await shop.client.getServerStatus()).storage).not.toBe('unwritable');
});

test('does not repeat a sent message whose outcome cannot be stored', async () => {
  const shop = await createOpenShop();
  const sendMessage = vi.spyOn(shop.messenger, 'sendMessage');
  sendMessage.mockImplementationOnce(async () => setStorageWritable(shop, false));

  shop.messenger.receiveMessage({ ...MARTA, text: 'help' });
  await waitForLogLines(shop, '"worker":"outbox"', 2);
  setStorageWritable(shop, true);
  await listSentTexts(shop);

  expect(sendMessage).toHaveBeenCalledOnce();
});

test('places the order of a yes whose transaction has hit a full disk', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);
  const connection = shop.context.database.$client;
  // Only the order needs new pages, so a smaller transaction would still commit.
  connection.exec(`
    create temp trigger enlarge_order after insert on orders
    begin insert into storage_probes values (zeroblob(5000000)); end`);
  connection.pragma('max_page_count = 1');

  shop.messenger.receiveMessage({ ...MARTA, text: 'yes' });
  await waitForLogLines(shop, 'SQLITE_FULL', 1);
  connection.pragma('max_page_count = 1000000');

  await expect.poll(async () => (await shop.client.listOrders()).items).toHaveLength(1);
});
