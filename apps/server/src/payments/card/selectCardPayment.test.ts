import { expect, test } from 'vitest';
import { FAKE_TEST_KEY } from '../../../dev/stripe/FakeStripeApi.ts';
import { sendCustomerMessages } from '../../../test/chat.ts';
import { createCardOrder, createCardShop, getLastSentText } from '../../../test/payments.ts';
import { createConfirmedOrder, updateTestProduct, updateTestProfile } from '../../../test/shop.ts';
import { pollCardAccounts } from './pollCardAccounts.ts';

function getStripeLink(shop, { linkId }) {
  return shop.stripe.state.links.find((link) => link.id === linkId);
}

test('creates a link for the order number and total', async () => {
  const shop = await createCardShop();

  const order = await createCardOrder(shop);

  expect(getStripeLink(shop, order).item).toEqual({
    name: 'Order #1001',
    amount: 1750,
    currency: 'usd',
  });
});

test('writes the link message in the reply language', async () => {
  const shop = await createCardShop();
  await updateTestProfile(shop, { language: 'es' });

  expect((await createCardOrder(shop)).replyText).toContain('del pedido #1001 con tarjeta');
});

test('sends the same link when card is chosen again', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);

  expect(await sendCustomerMessages(shop, ['pay', '2'])).toContain(order.linkId);
});

test('tells the customer that a link is in test mode', async () => {
  const shop = await createCardShop(FAKE_TEST_KEY);

  expect((await createCardOrder(shop)).replyText).toContain('test mode');
});

test('sets isTestPayment on the order of a test-mode link', async () => {
  const shop = await createCardShop(FAKE_TEST_KEY);

  const order = await createCardOrder(shop);

  expect((await shop.client.getOrder(order.id)).isTestPayment).toBe(true);
});

test('closes the link and its open page when the order is cancelled', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);
  const session = shop.stripe.openSession(order.linkId);

  await shop.client.cancelOrder(order.id);

  await expect.poll(() => session.status).toBe('expired');
  expect(getStripeLink(shop, order).active).toBe(false);
});

test('closes the link when the customer changes the method', async () => {
  const shop = await createCardShop();
  const order = await createCardOrder(shop);

  await sendCustomerMessages(shop, ['pay', '1']);

  await expect.poll(() => getStripeLink(shop, order).active).toBe(false);
});

test('offers card again once Stripe answers', async () => {
  const shop = await createCardShop();
  shop.stripeApi.failureMode = 'outage';
  await pollCardAccounts(shop.context);

  shop.stripeApi.failureMode = null;
  await pollCardAccounts(shop.context);

  await createConfirmedOrder(shop);
  expect(await getLastSentText(shop)).toContain('2. Card');
});

test('hides card for a total below the minimum', async () => {
  const shop = await createCardShop();
  await updateTestProduct(shop, { priceMinor: 49 });
  await shop.client.updateDeliveryOption(shop.deliveryOption.id, { version: 1, priceMinor: 0 });

  await createConfirmedOrder(shop);

  expect(await getLastSentText(shop)).toContain('1. Pay the shop directly\n\n');
});
