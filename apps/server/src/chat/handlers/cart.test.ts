import { expect, test } from 'vitest';
import { sendCustomerMessage, sendCustomerMessages, TOM } from '../../../test/chat.ts';
import { createTestServer } from '../../../test/createTestServer.ts';
import { createConfirmedOrder, createOpenShop } from '../../../test/shop.ts';

const TWO_ITEM_REQUEST = '2 lavender oil and 1 rosehip';

async function createOilShop() {
  const shop = await createOpenShop();
  await shop.client.createProduct({ name: 'Lavender oil', priceMinor: 1000 });
  await shop.client.createProduct({ name: 'Rosehip face oil', priceMinor: 3000 });
  return shop;
}

test('adds several items from one message', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessage(shop, TWO_ITEM_REQUEST)).toContain(
    '2 × Lavender oil · $20.00\n1 × Rosehip face oil · $30.00\nSubtotal: $50.00',
  );
});

test('adds one of a product that is named with please', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessage(shop, 'the lavender oil please')).toContain('1 × Lavender oil');
});

test('keeps the quantity when a name with please answers which product is meant', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['4 oil', 'the lavender oil please'])).toContain(
    '4 × Lavender oil',
  );
});

test('changes the quantity of the last product', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['2 lavender', 'make it 3'])).toContain(
    '3 × Lavender oil',
  );
});

test('removes a product', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, [TWO_ITEM_REQUEST, 'remove rosehip'])).toContain(
    '2 × Lavender oil · $20.00\nSubtotal: $20.00',
  );
});

test('asks which product is meant and keeps the quantity', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessage(shop, '4 oil')).toContain('Which one do you mean?');
  expect(await sendCustomerMessage(shop, '2')).toContain('4 × Rosehip face oil');
});

test('refuses more than stock minus reservations', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop, { sender: TOM, request: '8 test oil' });

  expect(await sendCustomerMessage(shop, '3 test oil')).toContain('only 2 of Test Oil available');
});

test('keeps the cart across a restart', async () => {
  const shop = await createOpenShop();
  await sendCustomerMessage(shop, '2 test oil');
  await shop.stop();

  const restartedServer = await createTestServer({ directory: shop.directory });

  expect(await sendCustomerMessage(restartedServer, 'cart')).toContain('2 × Test Oil');
});

test.each([
  ['yes', '1 × Lavender oil'],
  ['3', '3 × Lavender oil'],
  ['two please', '2 × Lavender oil'],
])('adds the product on show for the reply %j', async (text, expectedLine) => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['menu', 'lavender', text])).toContain(expectedLine);
});

test('keeps browsing when a digit follows a product chosen by its number', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['menu', '1', '2'])).toMatch(/^Rosehip face oil\n/);
});

test('asks for a missing quantity', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessage(shop, 'I’d like some lavender')).toContain('How many');
  expect(await sendCustomerMessage(shop, '4 bottles')).toContain('4 × Lavender oil');
});

test('adds nothing when the customer rejects a suggestion', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['2 lavender shampoo', 'no'])).toContain('cart is empty');
});

test('repeats the last order', async () => {
  const shop = await createOilShop();
  await createConfirmedOrder(shop, { request: TWO_ITEM_REQUEST });

  expect(await sendCustomerMessage(shop, 'same as last time')).toContain('Subtotal: $50.00');
});

test.each([
  ['the usual and 1 test oil', 'Subtotal: $62.50'],
  ['1 test oil, same as last time', 'Subtotal: $12.50'],
])(
  'repeats the last order for %j only if it is one of the items',
  async (text, expectedSubtotal) => {
    const shop = await createOilShop();
    await createConfirmedOrder(shop, { request: TWO_ITEM_REQUEST });

    expect(await sendCustomerMessages(shop, [text, 'cart'])).toContain(expectedSubtotal);
  },
);

test('keeps the quantity when a choice is answered with a name', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['4 oil', 'the rosehip one'])).toContain(
    '4 × Rosehip face oil',
  );
});

test('passes a change to a placed order to the owner', async () => {
  const shop = await createOpenShop();
  await createConfirmedOrder(shop);

  expect(await sendCustomerMessage(shop, 'remove the test oil')).toContain('told the owner');
});

test.each(['ok', '10'])(
  'adds the rest of the stock when the offer is answered with %j',
  async (text) => {
    const shop = await createOpenShop();

    expect(await sendCustomerMessages(shop, ['12 test oil', text])).toContain(
      'Your cart\n10 × Test Oil',
    );
  },
);

test('adds every listed product for "1 of each"', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['3 oil', '1 of each'])).toContain('Subtotal: $52.50');
});

test('asks for the quantity of each product in "1 and 3"', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['menu', '1 and 3', '2', '4'])).toMatch(
    /2 × Lavender oil.*\n4 × Test Oil/,
  );
});

test('asks which product is meant again after an emoji', async () => {
  const shop = await createOilShop();

  expect(await sendCustomerMessages(shop, ['4 oil', '🤔'])).toContain('Which one do you mean?');
});

test('offers to remove a line that the customer no longer wants', async () => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessages(shop, ['1 test oil', 'i dont want it anymore'])).toContain(
    'Remove Test Oil from your cart?',
  );
});

test('does not add the product on show for a yes after cancel', async () => {
  const shop = await createOpenShop();

  expect(await sendCustomerMessages(shop, ['test oil', 'cancel', 'yes', 'cart'])).toContain(
    'cart is empty',
  );
});
