import { expect, test } from 'vitest';
import {
  listSentTexts,
  MARTA,
  sendCustomerMessage,
  sendCustomerMessages,
} from '../../../test/chat.ts';
import { getTestConversation } from '../../../test/conversationRows.ts';
import { createOpenShop } from '../../../test/shop.ts';

const UP_TO_DELIVERY = ['2 test oil', 'checkout'];
const UP_TO_ADDRESS = [...UP_TO_DELIVERY, '1'];
const UP_TO_SUMMARY = [...UP_TO_ADDRESS, 'Jo Bloggs, 12 Mill Lane, Bath BA1 1AA, UK'];

async function createShopAfter(texts) {
  const shop = await createOpenShop();
  await shop.client.createDeliveryOption({ name: 'Express delivery', priceMinor: 900 });
  await shop.client.createDeliveryOption({ name: 'At the farm', priceMinor: 0, isPickup: true });
  await sendCustomerMessages(shop, texts);
  return shop;
}

test('asks what to change after a no to the summary', async () => {
  const shop = await createShopAfter(UP_TO_SUMMARY);

  expect(await sendCustomerMessage(shop, 'no')).toContain(
    '1. The products\n2. The delivery option\n3. The name or address',
  );
});

test.each([
  ['1', 'Your cart'],
  ['2', 'How would you like to get your order?'],
  ['the address', 'send your full name'],
])('opens the part of the summary that %j selects', async (text, expectedText) => {
  const shop = await createShopAfter([...UP_TO_SUMMARY, 'no']);

  expect(await sendCustomerMessage(shop, text)).toContain(expectedText);
});

test('keeps the address through a change of delivery option', async () => {
  const shop = await createShopAfter(UP_TO_SUMMARY);

  expect(await sendCustomerMessages(shop, ['no', '2', '2'])).toMatch(/Express.*12 Mill Lane/s);
});

test('keeps the delivery option through a change to the cart', async () => {
  const shop = await createShopAfter(UP_TO_SUMMARY);

  expect(await sendCustomerMessages(shop, ['make it 3', 'ok'])).toContain('Total: $42.50');
});

test.each([
  ['actually make it express', 'Express delivery · $9.00\nTotal'],
  ['can I pick it up instead?', 'At the farm · free\nTotal'],
  ['mejor lo recojo', 'At the farm · free\nTotal'],
  ['doch lieber Versand', 'How would you like to get your order?'],
])('changes the delivery option at the summary for %j', async (text, expectedText) => {
  const shop = await createShopAfter(UP_TO_SUMMARY);

  expect(await sendCustomerMessage(shop, text)).toContain(expectedText);
});

test.each(['how much is express', 'is pickup possible?', 'not express', 'I am at it'])(
  'keeps the delivery option at the summary for %j',
  async (text) => {
    const shop = await createShopAfter([...UP_TO_SUMMARY, text]);

    expect(getTestConversation(shop).checkout.deliveryOptionId).toBe(shop.deliveryOption.id);
  },
);

test('shows the summary again with a corrected house number', async () => {
  const shop = await createShopAfter(UP_TO_SUMMARY);

  expect(await sendCustomerMessage(shop, 'sorry its 14 Mill Lane')).toContain(
    'Jo Bloggs\n14 Mill Lane\nBath BA1 1AA',
  );
});

test.each(['👍', 'yes, by card'])('places the order for %j at the summary', async (text) => {
  const shop = await createShopAfter(UP_TO_SUMMARY);

  expect(await sendCustomerMessage(shop, text)).toContain('Order #1001 is confirmed');
});

test('answers a payment question at the address prompt and asks for the address again', async () => {
  const shop = await createShopAfter(UP_TO_ADDRESS);

  expect(await sendCustomerMessage(shop, 'can i pay by card')).toMatch(
    /• Pay the shop directly\nPlease send your full name/,
  );
});

test.each([
  'actually crypto',
  'one sec',
  'un momento',
  'un instant',
  'einen Moment',
  'un attimo',
  'kkk',
])('changes neither the address nor the cart for %j', async (text) => {
  const shop = await createShopAfter([...UP_TO_ADDRESS, text]);

  const { cart, checkout } = getTestConversation(shop);
  expect([cart[0].qty, checkout.address]).toEqual([2, {}]);
});

test('collects an address whose lines follow the delivery option without a wait', async () => {
  const shop = await createShopAfter(UP_TO_DELIVERY);

  for (const text of ['1', 'Jo Bloggs', '12 Mill Lane', 'Bath', 'BA1 1AA', 'UK'])
    shop.messenger.receiveMessage({ ...MARTA, text });

  expect((await listSentTexts(shop)).at(-1)).toContain(
    'Jo Bloggs\n12 Mill Lane\nBath\nBA1 1AA\nUK',
  );
});

test('keeps an address that comes with the order', async () => {
  const shop = await createShopAfter([
    '2 test oil please\nJo Bloggs, 12 Mill Lane, Bath BA1 1AA, UK',
  ]);

  expect(await sendCustomerMessages(shop, ['checkout', '1'])).toMatch(
    /2 × Test Oil.*Jo Bloggs\n12 Mill Lane/s,
  );
});

test('does not take the year of a wine for a postcode', async () => {
  const shop = await createShopAfter(UP_TO_ADDRESS);
  await shop.client.createProduct({ name: 'Rioja 2019', priceMinor: 900 });

  expect(await sendCustomerMessage(shop, '2 rioja 2019')).toContain('2 × Rioja 2019');
});

test('does not restart a cancelled checkout for an ok', async () => {
  const shop = await createShopAfter([...UP_TO_SUMMARY, 'cancel', 'ok']);

  expect(getTestConversation(shop).checkout).toBeNull();
});
