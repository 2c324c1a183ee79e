import { expect, test } from 'vitest';
import {
  FAKE_LIVE_ACCOUNT,
  FAKE_LIVE_KEY,
  FAKE_TEST_KEY,
} from '../../../dev/stripe/FakeStripeApi.ts';
import { advanceUptime } from '../../../test/advanceUptime.ts';
import {
  createCardOrder,
  createCardShop,
  createPaidCardOrder,
  getOrderState,
  payCardLink,
} from '../../../test/payments.ts';
import { HOUR_MS } from '../../runtime/Clock.ts';
import { listCardAccounts } from './cardAccounts.ts';
import { findCardLink } from './cardLinks.ts';
import { pollCardAccounts } from './pollCardAccounts.ts';

function listStoredKeys(shop) {
  return listCardAccounts(shop.context).flatMap((account) => account.secretKey ?? []);
}

async function createDisconnectedShopWithClosedLink() {
  const shop = await createCardShop();
  const order = await createPaidCardOrder(shop);
  await shop.client.disconnectCard();
  await expect.poll(() => findCardLink(shop.context, order.linkId).state).toBe('closed');
  return shop;
}

test('never returns the secret key', async () => {
  const { client } = await createCardShop();

  const responses = [await client.getPaymentSettings(), await client.getServerStatus()];

  expect(JSON.stringify(responses)).not.toContain(FAKE_LIVE_KEY);
});

test('keeps the working key when a new one is rejected', async () => {
  const shop = await createCardShop();

  await expect(shop.client.connectCard({ secretKey: 'sk_live_unknown' })).rejects.toMatchObject({
    code: 'card_key_rejected',
  });

  expect(listStoredKeys(shop)).toEqual([FAKE_LIVE_KEY]);
});

test('reports a revoked key as key_rejected', async () => {
  const shop = await createCardShop();
  shop.stripeApi.accountByKey.delete(FAKE_LIVE_KEY);

  await pollCardAccounts(shop.context);

  expect((await shop.client.getServerStatus()).payments.card.state).toBe('key_rejected');
});

test('does not log a revoked key', async () => {
  const shop = await createCardShop();
  shop.stripeApi.accountByKey.delete(FAKE_LIVE_KEY);

  await pollCardAccounts(shop.context);

  expect(shop.logLines.join()).not.toContain(FAKE_LIVE_KEY);
});

test('fails the connection test during an outage', async () => {
  const shop = await createCardShop();
  shop.stripeApi.failureMode = 'outage';

  await expect(shop.client.testCardConnection()).rejects.toMatchObject({
    code: 'card_processor_unreachable',
  });
});

test('watches earlier links with a rolled key of the same account', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  shop.stripeApi.accountByKey.set('rk_live_rolled', FAKE_LIVE_ACCOUNT).delete(FAKE_LIVE_KEY);

  await shop.client.connectCard({ secretKey: 'rk_live_rolled' });
  await payCardLink(shop, order.linkId);

  expect(await getOrderState(shop, order)).toBe('paid');
  expect(listCardAccounts(shop.context)).toHaveLength(1);
});

test('watches an open link after disconnection', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);

  await shop.client.disconnectCard();
  await payCardLink(shop, order.linkId);

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('erases a disconnected key once its links are no longer watched', async () => {
  const shop = await createDisconnectedShopWithClosedLink();

  advanceUptime(shop, 26 * HOUR_MS);
  await pollCardAccounts(shop.context);

  expect(listStoredKeys(shop)).toEqual([]);
});

test('keeps a disconnected key when the clock jumps ahead', async () => {
  const shop = await createDisconnectedShopWithClosedLink();
  advanceUptime(shop, HOUR_MS);

  shop.clock.advanceTime(26 * HOUR_MS);
  await pollCardAccounts(shop.context);

  expect(listStoredKeys(shop)).toEqual([FAKE_LIVE_KEY]);
});

test('closes test-mode links when a live key is connected', async () => {
  const shop = await createCardShop(FAKE_TEST_KEY);
  await createCardOrder(shop);

  await shop.client.connectCard({ secretKey: FAKE_LIVE_KEY });

  await expect.poll(() => shop.stripe.state.links.filter((link) => link.active)).toEqual([]);
});
