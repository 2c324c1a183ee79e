import { expect, test, vi } from 'vitest';
import { createTestBackup, startRestoredServer } from '../../../test/backups.ts';
import { listSentTexts, MARTA, sendCustomerMessage, TOM } from '../../../test/chat.ts';
import { createConfirmedOrder, createOpenShop } from '../../../test/shop.ts';
import { findNextUnhandledMessage } from '../../messaging/incomingQueue.ts';
import { findNextUnsentMessage } from '../../messaging/outbox.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { expireUnpaidOrders } from '../../payments/expireUnpaidOrders.ts';
import { DAY_MS } from '../../runtime/Clock.ts';

async function restoreShopWithOrder() {
  const shop = await createOpenShop();
  const order = await createConfirmedOrder(shop);
  return { ...(await startRestoredServer(await createTestBackup(shop))), order };
}

async function getFirstOrderNumberAfterRestore(backup) {
  const shop = await startRestoredServer(backup);
  await shop.client.completeRestoreReview();
  return Number((await createConfirmedOrder(shop, { sender: TOM })).number);
}

test('accepts no orders before the review', async () => {
  const { client } = await restoreShopWithOrder();

  expect(await client.getHomeSummary()).toMatchObject({
    isPausedAfterRestore: true,
    readiness: { isAcceptingOrders: false },
  });
});

test('sends a queued message only after the review', async () => {
  const shop = await restoreShopWithOrder();
  await shop.client.cancelOrder(shop.order.id);
  // The outbox worker reads the messenger's status at the start of each pass.
  const getStatus = vi.spyOn(shop.messenger, 'getStatus');
  await expect.poll(() => getStatus.mock.calls.length).toBeGreaterThan(1);
  expect(findNextUnsentMessage(shop.context, MARTA.senderId)).toBeDefined();

  await shop.client.completeRestoreReview();

  expect(await listSentTexts(shop)).toEqual([expect.stringContaining('cancelled')]);
});

test('answers a message from the pause as an open shop', async () => {
  const shop = await restoreShopWithOrder();
  const replyText = sendCustomerMessage(shop, '2 test oil', TOM);
  await expect.poll(() => findNextUnhandledMessage(shop.context, TOM.senderId)).toBeDefined();

  await shop.client.completeRestoreReview();

  expect(await replyText).toContain('$25.00');
});

test('does not start expiry before the review', async () => {
  const { context, clock, order } = await restoreShopWithOrder();
  clock.advanceTime(2 * DAY_MS);

  expireUnpaidOrders(context);

  expect(getOrderRow(context, order.id).remindedAt).toBeNull();
});

test('restarts the expiry period with the review', async () => {
  const { client, context, clock, order } = await restoreShopWithOrder();
  clock.advanceTime(2 * DAY_MS);

  await client.completeRestoreReview();
  expireUnpaidOrders(context);

  expect(getOrderRow(context, order.id).remindedAt).toBeNull();
});

test('skips the order numbers that were issued after the backup', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);

  expect(await getFirstOrderNumberAfterRestore(await createTestBackup(shop))).toBeGreaterThan(
    11_000,
  );
});

test('skips further when the same backup is restored a day later', async () => {
  const shop = await createOpenShop();
  const backup = await createTestBackup(shop);
  const firstNumber = await getFirstOrderNumberAfterRestore(backup);

  shop.clock.advanceTime(DAY_MS);

  expect(await getFirstOrderNumberAfterRestore(backup)).toBeGreaterThanOrEqual(firstNumber + 2_000);
});
