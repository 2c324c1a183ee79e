import { expect, test } from 'vitest';
import { listSentTexts, MARTA } from '../../test/chat.ts';
import { countSentTexts } from '../../test/payments.ts';
import {
  createConfirmedOrder,
  createManualOrder,
  createOpenShop,
  getLatestOrder,
} from '../../test/shop.ts';
import { SendError } from '../messaging/Messenger.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import { expireUnpaidOrders } from './expireUnpaidOrders.ts';

function runExpiryAfterHours(shop, hourCount) {
  shop.clock.advanceTime(hourCount * HOUR_MS);
  expireUnpaidOrders(shop.context);
}

async function createShopWithRemindedOrder(hourCount = 20) {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);
  runExpiryAfterHours(shop, hourCount);
  await listSentTexts(shop);
  return shop;
}

test('sends one reminder before expiry', async () => {
  const shop = await createShopWithRemindedOrder();

  runExpiryAfterHours(shop, 1);

  expect(await countSentTexts(shop, '4 more hours')).toBe(1);
});

test('cancels an unpaid order after 24 hours', async () => {
  const shop = await createShopWithRemindedOrder();

  runExpiryAfterHours(shop, 4);

  expect(await getLatestOrder(shop)).toMatchObject({ state: 'cancelled', cancelReason: 'expired' });
});

test('postpones expiry after a late reminder', async () => {
  const shop = await createShopWithRemindedOrder(48);

  runExpiryAfterHours(shop, 3);

  expect((await getLatestOrder(shop)).state).toBe('confirmed');
});

test('does not expire an order while the messenger is disconnected', async () => {
  const shop = await createShopWithRemindedOrder();
  shop.messenger.status = { ...shop.messenger.status, state: 'disconnected' };

  runExpiryAfterHours(shop, 10);

  expect((await getLatestOrder(shop)).state).toBe('confirmed');
});

test('does not expire an order while its customer has an unhandled message', async () => {
  const shop = await createShopWithRemindedOrder();
  shop.messenger.receiveMessage({ ...MARTA, text: '1' });

  runExpiryAfterHours(shop, 10);

  await listSentTexts(shop);
  expect((await getLatestOrder(shop)).state).toBe('awaiting_payment');
});

test('does not expire an order while its reminder is undelivered', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);
  shop.messenger.sendErrorByRecipientId.set(MARTA.senderId, new SendError('unavailable'));
  runExpiryAfterHours(shop, 20);

  runExpiryAfterHours(shop, 10);

  expect((await getLatestOrder(shop)).state).toBe('confirmed');
});

test('marks a manual order overdue instead of expiring it', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  runExpiryAfterHours(shop, 72);

  expect(await getLatestOrder(shop)).toMatchObject({ state: 'awaiting_payment', isOverdue: true });
});

test('sends one reminder for an overdue manual order', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  runExpiryAfterHours(shop, 72);
  runExpiryAfterHours(shop, 72);

  expect(await countSentTexts(shop, 'haven’t seen your payment')).toBe(1);
});

test('sends no overdue reminder while a payment exception is open', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);
  await shop.client.recordManualPayment(order.id, { amountMinor: 1700 });

  runExpiryAfterHours(shop, 72);

  expect(await countSentTexts(shop, 'haven’t seen your payment')).toBe(0);
});

test('does not expire an order whose reminder is withheld', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);
  shop.messenger.changeIdentity(MARTA.senderId);
  runExpiryAfterHours(shop, 20);

  runExpiryAfterHours(shop, 48);

  expect((await getLatestOrder(shop)).state).toBe('confirmed');
});
