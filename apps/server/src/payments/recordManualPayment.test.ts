import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendCustomerMessages } from '../../test/chat.ts';
import { createShopWithApproval } from '../../test/checks.ts';
import {
  createCardShop,
  getLastSentText,
  getOrderState,
  listOpenExceptions,
} from '../../test/payments.ts';
import {
  createConfirmedOrder,
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  getLatestOrder,
} from '../../test/shop.ts';

async function createCancelledOrder(shop) {
  return shop.client.cancelOrder((await createManualOrder(shop)).id);
}

async function createOrderChangedToCard(shop) {
  const order = await createManualOrder(shop);
  await sendCustomerMessages(shop, ['pay', '2']);
  return order;
}

/** Records a payment of the order's total and returns the exception that it raises. */
async function recordTotal({ client }, order) {
  const details = await client.recordManualPayment(order.id, { amountMinor: order.totalMinor });
  return details.exceptions[0];
}

test.each([
  ['late', 'a cancelled order', createCancelledOrder, 1750],
  ['duplicate', 'a paid order', createPaidOrder, 1750],
  ['wrong_method', 'an order that changed to card', createOrderChangedToCard, 1750],
  ['wrong_method', 'an order without a method', createConfirmedOrder, 1750],
  ['wrong_amount', 'less than the total', createManualOrder, 1700],
  ['wrong_amount', 'more than the total', createManualOrder, 1800],
])('raises %s for %s', async (kind, _description, createOrder, amountMinor) => {
  const shop = await createCardShop();
  const order = await createOrder(shop);

  await shop.client.recordManualPayment(order.id, { amountMinor });

  expect(await listOpenExceptions(shop)).toMatchObject([{ kind, amountMinor, method: 'manual' }]);
});

test('pays a manual order when amountMinor equals its total', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  await shop.client.recordManualPayment(order.id, { amountMinor: 1750 });

  expect(await getOrderState(shop, order)).toBe('paid');
});

test.each([
  ['a cancelled order', createCancelledOrder],
  ['an order that changed to card', createOrderChangedToCard],
])('pays %s when the owner accepts the payment', async (_description, createOrder) => {
  const shop = await createCardShop();
  const order = await createOrder(shop);
  const exception = await recordTotal(shop, order);

  await shop.client.acceptPaymentException(exception.id);

  expect(await shop.client.getOrder(order.id)).toMatchObject({
    state: 'paid',
    paymentMethod: 'manual',
  });
});

test('closes the card link when the owner accepts the payment', async () => {
  const shop = await createCardShop();
  const exception = await recordTotal(shop, await createOrderChangedToCard(shop));

  await shop.client.acceptPaymentException(exception.id);

  await expect.poll(() => shop.stripe.state.links.at(-1).active).toBe(false);
});

test('records the refund of a late payment and leaves the order cancelled', async () => {
  const shop = await createOpenShop();
  const order = await createCancelledOrder(shop);
  const exception = await recordTotal(shop, order);

  await shop.client.refundPaymentException(exception.id);

  expect(await getLastSentText(shop)).toBe('We’ve refunded $17.50 for order #1001.');
  expect(await getOrderState(shop, order)).toBe('cancelled');
});

test('records a repeated id once', async () => {
  const shop = await createOpenShop();
  const order = await createCancelledOrder(shop);
  const input = { id: randomUUID(), amountMinor: 1750 };

  await shop.client.recordManualPayment(order.id, input);
  await shop.client.recordManualPayment(order.id, input);

  expect(await listOpenExceptions(shop)).toHaveLength(1);
});

test('rejects a repeated id with another amountMinor', async () => {
  const shop = await createOpenShop();
  const order = await createCancelledOrder(shop);
  const id = randomUUID();
  await shop.client.recordManualPayment(order.id, { id, amountMinor: 1750 });

  await expect(
    shop.client.recordManualPayment(order.id, { id, amountMinor: 1700 }),
  ).rejects.toMatchObject({ code: 'version_conflict' });
});

test('rejects an order that has not passed its checks', async () => {
  const shop = await createShopWithApproval();

  await expect(recordTotal(shop, await getLatestOrder(shop))).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});
