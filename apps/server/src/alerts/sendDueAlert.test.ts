import { expect, test } from 'vitest';
import { listSentTexts, sendCustomerMessage, TOM } from '../../test/chat.ts';
import { createManualOrder, createOpenShop, createPaidOrder } from '../../test/shop.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import { sendDueAlert } from './sendDueAlert.ts';

const OWNER = { senderId: 'c1d2e3f4-0000-4000-8000-000000000003', senderName: 'Robin' };

async function createShopWithAlerts() {
  const shop = await createOpenShop();
  const { linkCode } = await shop.client.createAlertLinkCode();
  await sendCustomerMessage(shop, `My code: ${linkCode}`, OWNER);
  return { ...shop, linkCode };
}

/** Runs one pass of the worker, and returns every alert that the owner has had. */
async function collectAlerts(shop) {
  sendDueAlert(shop.context);
  return (await listSentTexts(shop, OWNER)).slice(1);
}

test('links the account that sends the code', async () => {
  const shop = await createShopWithAlerts();

  expect(await shop.client.getAlertSettings()).toEqual({
    linkedAccount: { displayName: 'Robin' },
    linkCode: null,
  });
});

test('accepts a link code once', async () => {
  const shop = await createShopWithAlerts();

  await sendCustomerMessage(shop, shop.linkCode, TOM);

  expect((await shop.client.getAlertSettings()).linkedAccount).toEqual({ displayName: 'Robin' });
});

test('refuses an expired link code', async () => {
  const shop = await createOpenShop();
  const { linkCode } = await shop.client.createAlertLinkCode();
  shop.clock.advanceTime(HOUR_MS);

  await sendCustomerMessage(shop, linkCode, OWNER);

  expect((await shop.client.getAlertSettings()).linkedAccount).toBeNull();
});

test('reports a paid order with counts only', async () => {
  const shop = await createShopWithAlerts();
  await createPaidOrder(shop);
  shop.clock.advanceTime(HOUR_MS);

  expect((await collectAlerts(shop)).at(-1)).toBe(
    'Your shop needs you\n\n• 1 paid order to fulfil',
  );
});

test('does not repeat an alert while the counts are unchanged', async () => {
  const shop = await createShopWithAlerts();
  await createManualOrder(shop);
  await collectAlerts(shop);

  shop.clock.advanceTime(HOUR_MS);

  expect(await collectAlerts(shop)).toHaveLength(1);
});

test('postpones an alert that follows another within the minimum interval', async () => {
  const shop = await createShopWithAlerts();
  await createManualOrder(shop);
  await collectAlerts(shop);
  await createManualOrder(shop, { sender: TOM });

  expect(await collectAlerts(shop)).toHaveLength(1);
  shop.clock.advanceTime(HOUR_MS);
  expect((await collectAlerts(shop)).at(-1)).toContain('2 manual payments');
});

test('alerts again when a count returns to its earlier value', async () => {
  const shop = await createShopWithAlerts();
  const order = await createManualOrder(shop);
  await collectAlerts(shop);
  await shop.client.cancelOrder(order.id, {});
  await collectAlerts(shop);

  await createManualOrder(shop, { sender: TOM });
  shop.clock.advanceTime(HOUR_MS);

  expect(await collectAlerts(shop)).toHaveLength(2);
});

test('sends no alert after unlinking', async () => {
  const shop = await createShopWithAlerts();

  await shop.client.unlinkAlertAccount();
  await createManualOrder(shop);

  expect(await collectAlerts(shop)).toEqual([]);
});
