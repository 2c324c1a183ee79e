import { expect, test } from 'vitest';
import { sendCustomerMessage, sendCustomerMessages } from '../../test/chat.ts';
import { createCardShop, getOrderState } from '../../test/payments.ts';
import { createConfirmedOrder, createManualOrder } from '../../test/shop.ts';
import { pollCardAccounts } from './card/pollCardAccounts.ts';

/** Stripe fails after the customer was offered `1. Pay the shop directly` and `2. Card`. */
async function createShopInOutage() {
  const shop = await createCardShop();
  const order = await createConfirmedOrder(shop);
  shop.stripeApi.failureMode = 'outage';
  return { ...shop, order };
}

test('moves the order to awaiting_payment when its link cannot be created', async () => {
  const shop = await createShopInOutage();

  await sendCustomerMessage(shop, '2');

  expect(await getOrderState(shop, shop.order)).toBe('awaiting_payment');
});

test('moves the order to awaiting_payment when a poll has already detected the outage', async () => {
  const shop = await createShopInOutage();
  await pollCardAccounts(shop.context);

  await sendCustomerMessage(shop, '2');

  expect(await getOrderState(shop, shop.order)).toBe('awaiting_payment');
});

test('lists the methods again without card', async () => {
  const shop = await createShopInOutage();

  expect(await sendCustomerMessage(shop, '2')).toContain('1. Pay the shop directly\n\n');
});

test('lets the customer choose another method', async () => {
  const shop = await createShopInOutage();

  await sendCustomerMessages(shop, ['2', '1']);

  expect((await shop.client.getOrder(shop.order.id)).paymentMethod).toBe('manual');
});

test('sends a link when the customer chooses card after the outage', async () => {
  const shop = await createShopInOutage();
  await sendCustomerMessage(shop, '2');
  shop.stripeApi.failureMode = null;
  await pollCardAccounts(shop.context);

  expect(await sendCustomerMessages(shop, ['pay', '2'])).toContain('plink_');
});

test('keeps the earlier method of an order that already awaits payment', async () => {
  const shop = await createCardShop();
  const order = await createManualOrder(shop);
  await sendCustomerMessage(shop, 'pay');
  shop.stripeApi.failureMode = 'outage';

  await sendCustomerMessage(shop, '2');

  expect((await shop.client.getOrder(order.id)).paymentMethod).toBe('manual');
});
