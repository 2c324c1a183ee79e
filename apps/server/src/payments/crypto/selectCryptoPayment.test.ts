import { expect, test } from 'vitest';
import { sendCustomerMessages, TOM } from '../../../test/chat.ts';
import { createTestServer } from '../../../test/createTestServer.ts';
import {
  ACCOUNT_0_KEY,
  ACCOUNT_1_ADDRESSES,
  ACCOUNT_1_KEY,
  BASE_USDC,
  BSC_USDT,
  createCryptoOrder,
  createCryptoShop,
  getLastSentText,
  getOrderState,
  payWithTokens,
  transferTokens,
  updateTestPaymentSettings,
} from '../../../test/payments.ts';
import { createConfirmedOrder, updateTestProfile } from '../../../test/shop.ts';

test('states the amount, token and network, and then the address alone', async () => {
  const shop = await createCryptoShop();

  const order = await createCryptoOrder(shop);

  expect(order.replyText).toContain('send exactly 17.50 USDC on Base');
  expect(await getLastSentText(shop)).toBe(ACCOUNT_1_ADDRESSES[0]);
});

test('gives simultaneous orders different addresses', async () => {
  const shop = await createCryptoShop();

  const orders = await Promise.all([
    createCryptoOrder(shop),
    createCryptoOrder(shop, { sender: TOM }),
  ]);

  expect(new Set(orders.map((order) => order.address))).toEqual(new Set(ACCOUNT_1_ADDRESSES));
});

test('does not reuse an address after a cancellation and a restart', async () => {
  const shop = await createCryptoShop();
  await shop.client.cancelOrder((await createCryptoOrder(shop)).id);
  await shop.stop();

  const order = await createCryptoOrder(await createTestServer({ directory: shop.directory }));

  expect(order.address).toBe(ACCOUNT_1_ADDRESSES[1]);
});

test('does not reuse an address when an earlier key is set again', async () => {
  const shop = await createCryptoShop();
  await createCryptoOrder(shop);

  await shop.client.setReceivingKey({ extendedPublicKey: ACCOUNT_0_KEY });
  await shop.client.setReceivingKey({ extendedPublicKey: ACCOUNT_1_KEY });

  expect((await createCryptoOrder(shop)).address).toBe(ACCOUNT_1_ADDRESSES[1]);
});

test.each([BASE_USDC, BSC_USDT])('skips an address that holds $token on $chain', async (pair) => {
  const shop = await createCryptoShop();
  transferTokens(shop, ACCOUNT_1_ADDRESSES[0], '20', pair);

  expect((await createCryptoOrder(shop)).address).toBe(ACCOUNT_1_ADDRESSES[1]);
});

test('issues no address while the chosen chain is unreachable', async () => {
  const shop = await createCryptoShop();
  shop.chainReader.unreachableChains.add('base');

  const order = await createCryptoOrder(shop);

  expect(order.replyText).toContain('We can’t take a payment on that network right now.');
  expect(order.address).toBeUndefined();
});

test('issues an address while another chain is unreachable', async () => {
  const shop = await createCryptoShop();
  shop.chainReader.unreachableChains.add('polygon');

  expect((await createCryptoOrder(shop)).address).toBe(ACCOUNT_1_ADDRESSES[0]);
});

test('keeps the address when the customer changes the network', async () => {
  const shop = await createCryptoShop();
  const order = await createCryptoOrder(shop);

  await sendCustomerMessages(shop, ['pay', '2', '2']);

  expect((await shop.client.getOrderPayments(order.id)).cryptoInvoice).toMatchObject({
    ...BSC_USDT,
    address: order.address,
    amountMinor: '17500000000000000000',
  });
});

test('asks only for the remainder after a partial payment', async () => {
  const shop = await createCryptoShop();
  await payWithTokens(shop, await createCryptoOrder(shop), '10');

  expect(await sendCustomerMessages(shop, ['pay', '2', '1'])).toContain('exactly 7.50 USDC');
});

test('fixes the rate on the invoice', async () => {
  const shop = await createCryptoShop();
  await updateTestProfile(shop, { currency: 'EUR' });
  await updateTestPaymentSettings(shop, { usdRate: '1.08' });
  const order = await createCryptoOrder(shop);

  await updateTestPaymentSettings(shop, { usdRate: '2' });
  await payWithTokens(shop, order, '18.90');

  expect(order.replyText).toContain('18.90 USDC');
  expect(await getOrderState(shop, order)).toBe('paid');
});

test('hides crypto when the rate was set for another currency', async () => {
  const shop = await createCryptoShop();
  await updateTestProfile(shop, { currency: 'EUR' });
  await updateTestPaymentSettings(shop, { usdRate: '1.08' });
  await updateTestProfile(shop, { currency: 'GBP' });

  await createConfirmedOrder(shop);

  expect(await getLastSentText(shop)).toContain('1. Pay the shop directly\n\n');
});
