import { expect, test } from 'vitest';
import {
  listSentTexts,
  MARTA,
  sendCustomerMessage,
  sendCustomerMessages,
  TOM,
} from '../../../test/chat.ts';
import {
  createConfirmedOrder,
  createOpenShop,
  getLatestOrder,
  requestOrderSummary,
  updateTestProduct,
  updateTestProfile,
} from '../../../test/shop.ts';
import { HOUR_MS } from '../../runtime/Clock.ts';

const CHECKOUT_MESSAGES = ['1 test oil', 'checkout'];

async function countOrders(shop) {
  return (await shop.client.listOrders()).items.length;
}

test('stores the address that the customer typed', async () => {
  const shop = await createOpenShop();

  const order = await createConfirmedOrder(shop);

  expect(order.address).toEqual({
    name: 'Marta Díaz',
    lines: ['48 Alder Street', 'Portland OR 97205'],
    postcode: '97205',
    country: 'United States',
  });
});

test('numbers the payment methods even when there is one', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);

  expect(await sendCustomerMessage(shop, 'yes')).toContain('1. Pay the shop directly');
});

test('asks only for the missing part of an address', async () => {
  const shop = await createOpenShop();

  const reply = await sendCustomerMessages(shop, [
    ...CHECKOUT_MESSAGES,
    'Marta Díaz\n48 Alder Street\nPortland\nUSA',
  ]);

  expect(reply).toContain('What’s the postcode?');
});

test('offers the saved address on the next order', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);

  expect(await sendCustomerMessages(shop, CHECKOUT_MESSAGES)).toContain(
    'same address as last time?\nMarta Díaz',
  );
});

test('asks for no address for a pickup', async () => {
  const shop = await createOpenShop();
  await shop.client.createDeliveryOption({ name: 'Pickup', priceMinor: 0, isPickup: true });

  await sendCustomerMessages(shop, [...CHECKOUT_MESSAGES, '2', 'yes']);

  expect(await getLatestOrder(shop)).toMatchObject({
    isPickup: true,
    address: null,
    totalMinor: 1250,
  });
});

test('keeps the cart when cancel is sent at the address prompt', async () => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessages(shop, [...CHECKOUT_MESSAGES, 'cancel'])).toContain(
    'Checkout stopped',
  );
  expect(await sendCustomerMessage(shop, 'cart')).toContain('1 × Test Oil');
});

test('shows a new summary instead of ordering when a price has changed', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);
  await updateTestProduct(shop, { priceMinor: 5000 });

  expect(await sendCustomerMessage(shop, 'yes')).toContain('Total: $55.00');
  expect(await countOrders(shop)).toBe(0);
});

test('sells the last unit to one of two customers who confirm at once', async () => {
  const shop = await createOpenShop();
  await updateTestProduct(shop, { stock: 1 });
  await requestOrderSummary(shop, { sender: MARTA });
  await requestOrderSummary(shop, { sender: TOM });

  const replies = await Promise.all([
    sendCustomerMessage(shop, 'yes', MARTA),
    sendCustomerMessage(shop, 'yes', TOM),
  ]);

  expect(await countOrders(shop)).toBe(1);
  expect(replies.filter((reply) => reply.includes('out of stock'))).toHaveLength(1);
});

test('creates one order when yes is sent twice while the computer sleeps', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);
  shop.clock.advanceTime(2 * HOUR_MS);

  shop.messenger.receiveMessage({ ...MARTA, text: 'yes', deliveryDelayMs: HOUR_MS });
  shop.messenger.receiveMessage({ ...MARTA, text: 'yes', deliveryDelayMs: HOUR_MS });

  await listSentTexts(shop);
  expect(await countOrders(shop)).toBe(1);
});

test('ignores a yes that Signal received before the summary was sent', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);

  shop.messenger.receiveMessage({ ...MARTA, text: 'yes', deliveryDelayMs: HOUR_MS });

  await listSentTexts(shop);
  expect(await countOrders(shop)).toBe(0);
});

test('creates no order when the shop closes after the summary', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);
  await updateTestProfile(shop, { isOpen: false });

  await sendCustomerMessage(shop, 'yes');

  expect(await countOrders(shop)).toBe(0);
});

test('refuses a fourth unpaid order', async () => {
  const shop = await createOpenShop();
  for (let orderCount = 0; orderCount < 3; orderCount++) await createConfirmedOrder(shop);

  expect(await sendCustomerMessages(shop, CHECKOUT_MESSAGES)).toContain(
    'already have 3 unpaid orders',
  );
});

test('skips payment for a total of zero', async () => {
  const shop = await createOpenShop();
  await updateTestProduct(shop, { priceMinor: 0 });
  await shop.client.updateDeliveryOption(shop.deliveryOption.id, { version: 1, priceMinor: 0 });

  expect((await createConfirmedOrder(shop)).state).toBe('paid');
});

test('selects a delivery option by its name', async () => {
  const shop = await createOpenShop();
  await shop.client.createDeliveryOption({ name: 'Express courier', priceMinor: 900 });

  expect(await sendCustomerMessages(shop, [...CHECKOUT_MESSAGES, 'by post please'])).toContain(
    'delivery address',
  );
});

test('answers a question at the address prompt and asks for the address again', async () => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessages(shop, [...CHECKOUT_MESSAGES, 'how much is shipping'])).toMatch(
    /Post · \$5\.00\nPlease send your full name/,
  );
});

test('keeps the address when an item is added at the summary', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);

  expect(await sendCustomerMessages(shop, ['one more', 'checkout'])).toMatch(
    /2 × Test Oil.*48 Alder Street/s,
  );
});
