import { expect, test } from 'vitest';
import { listSentTexts, sendCustomerMessage } from '../../test/chat.ts';
import {
  createCardOrder,
  createCardShop,
  createCryptoOrder,
  createCryptoShop,
  getOrderState,
  listOpenExceptions,
  payWithTokens,
  scanAllChains,
  transferTokens,
  updateTestPaymentSettings,
} from '../../test/payments.ts';
import { createConfirmedOrder, createOpenShop } from '../../test/shop.ts';
import { HOUR_MS } from '../runtime/Clock.ts';
import { pollCardAccounts } from './card/pollCardAccounts.ts';
import { expireUnpaidOrders } from './expireUnpaidOrders.ts';

async function runWorkersAfterHours(shop, hourCount) {
  await listSentTexts(shop);
  shop.clock.advanceTime(hourCount * HOUR_MS);
  await pollCardAccounts(shop.context);
  await scanAllChains(shop);
  await listSentTexts(shop);
  expireUnpaidOrders(shop.context);
}

async function createRemindedOrder(createShop, createOrder) {
  const shop = await createShop();
  const order = await createOrder(shop);
  await runWorkersAfterHours(shop, 20);
  return { shop, order };
}

async function createCardOrderWithoutLink(shop) {
  const order = await createConfirmedOrder(shop);
  shop.stripeApi.failureMode = 'outage';
  await sendCustomerMessage(shop, '2');
  return order;
}

test('expires a card order after a poll shows no payment', async () => {
  const { shop, order } = await createRemindedOrder(createCardShop, createCardOrder);

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('cancelled');
});

test('closes the link of an expired card order', async () => {
  const { shop } = await createRemindedOrder(createCardShop, createCardOrder);

  await runWorkersAfterHours(shop, 5);

  await expect.poll(() => shop.stripe.state.links.at(-1).active).toBe(false);
});

test('does not expire a card order while Stripe is unreachable', async () => {
  const { shop, order } = await createRemindedOrder(createCardShop, createCardOrder);
  shop.stripeApi.failureMode = 'outage';

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
});

test('does not expire a crypto order while its chain is unreachable', async () => {
  const { shop, order } = await createRemindedOrder(createCryptoShop, createCryptoOrder);
  shop.chainReader.unreachableChains.add('base');

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
});

test('does not expire an order whose transfer awaits confirmation', async () => {
  const { shop, order } = await createRemindedOrder(createCryptoShop, createCryptoOrder);
  transferTokens(shop, order.address, '17.50');

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
});

test('does not expire a partly paid order', async () => {
  const { shop, order } = await createRemindedOrder(createCryptoShop, createCryptoOrder);
  await payWithTokens(shop, order, '17.00');

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
});

test('raises crypto that arrives after expiry in pendingActionCounts', async () => {
  const { shop, order } = await createRemindedOrder(createCryptoShop, createCryptoOrder);
  await runWorkersAfterHours(shop, 5);

  await payWithTokens(shop, order, '17.50');

  expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'late', amountMinor: 1750 }]);
  expect((await shop.client.getHomeSummary()).pendingActionCounts.paymentExceptions).toBe(1);
});

test('does not expire an order whose only payment method is hidden by a Stripe outage', async () => {
  const { shop, order } = await createRemindedOrder(createCardShop, createConfirmedOrder);
  await updateTestPaymentSettings(shop, { manualEnabled: false });
  shop.stripeApi.failureMode = 'outage';

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('confirmed');
});

test('expires a card order without a link while another method is available', async () => {
  const { shop, order } = await createRemindedOrder(createCardShop, createCardOrderWithoutLink);

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('cancelled');
});

test('does not expire a card order without a link while no method is available', async () => {
  const { shop, order } = await createRemindedOrder(createCardShop, createCardOrderWithoutLink);
  await updateTestPaymentSettings(shop, { manualEnabled: false });

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
});

test('does not expire an order while the assistant is paused for its customer', async () => {
  const { shop, order } = await createRemindedOrder(createOpenShop, createConfirmedOrder);
  await shop.client.updateConversation(order.customerId, { isAssistantPaused: true });

  await runWorkersAfterHours(shop, 5);

  expect(await getOrderState(shop, order)).toBe('confirmed');
});
