import { expect, test } from 'vitest';
import { TOM } from '../../test/chat.ts';
import { createConfirmedOrder, createOpenShop, createPaidOrder } from '../../test/shop.ts';

/** Order 1001 is Marta Díaz's and paid; order 1002 is Tom Okafor's and confirmed. */
async function createShopWithTwoOrders() {
  const shop = await createOpenShop();
  await createPaidOrder(shop);
  await createConfirmedOrder(shop, { sender: TOM });
  return shop;
}

async function listOrderNumbers(shop, listQuery) {
  const { items } = await shop.client.listOrders(listQuery);
  return items.map((order) => order.number);
}

test.each([
  ['#1001', ['1001']],
  ['100', ['1002', '1001']],
  ['marta díaz', ['1001']],
  ['DIAZ marta', ['1001']],
  ['diaz', ['1001']],
  ['dí', ['1001']],
  ['', ['1002', '1001']],
  ['%', []],
  ["' or 1=1 --", []],
  ['99999999999999999999', []],
])('search for %j finds %j', async (query, expected) => {
  const shop = await createShopWithTwoOrders();

  expect(await listOrderNumbers(shop, { query })).toEqual(expected);
});

test('filters by state', async () => {
  const shop = await createShopWithTwoOrders();

  expect(await listOrderNumbers(shop, { state: 'paid' })).toEqual(['1001']);
});

test('continues from the cursor when a new order arrives between pages', async () => {
  const shop = await createShopWithTwoOrders();
  const firstPage = await shop.client.listOrders({ limit: 1 });
  await createConfirmedOrder(shop);

  const secondPage = await shop.client.listOrders({ limit: 1, cursor: firstPage.nextCursor });

  expect(secondPage).toMatchObject({ items: [{ number: '1001' }], nextCursor: null });
});
