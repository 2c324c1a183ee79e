import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getLastSentText } from '../../../test/payments.ts';
import {
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  updateTestProduct,
} from '../../../test/shop.ts';

async function createShopWithPaidOrder() {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop);
  return { ...shop, order, refundOrder: (input) => shop.client.refundOrder(order.id, input) };
}

async function getStock({ client, product }) {
  return (await client.getProduct(product.id)).stock;
}

test('tells the customer the amount and reason', async () => {
  const shop = await createShopWithPaidOrder();

  await shop.refundOrder({ amountMinor: 500, reason: 'It arrived late.' });

  expect(await getLastSentText(shop)).toBe(
    'We’ve refunded $5.00 for order #1001.\n\nIt arrived late.',
  );
});

test('subtracts a partial refund from the totals', async () => {
  const shop = await createShopWithPaidOrder();

  await shop.refundOrder({ amountMinor: 500 });

  expect((await shop.client.getHomeSummary()).totals.last7Days.totalMinor).toBe(1250);
});

test('keeps a partly refunded order in the orders to fulfil', async () => {
  const shop = await createShopWithPaidOrder();

  await shop.refundOrder({ amountMinor: 500 });

  expect((await shop.client.getHomeSummary()).pendingActionCounts.ordersToFulfil).toBe(1);
});

test('removes a fully refunded order from the orders to fulfil', async () => {
  const shop = await createShopWithPaidOrder();

  await shop.refundOrder({ amountMinor: 1750 });

  expect((await shop.client.getHomeSummary()).pendingActionCounts.ordersToFulfil).toBe(0);
  expect((await shop.client.listOrders({ state: 'paid' })).items).toEqual([]);
});

test('rejects refunds that together exceed the payment', async () => {
  const shop = await createShopWithPaidOrder();
  await shop.refundOrder({ amountMinor: 1000 });

  await expect(shop.refundOrder({ amountMinor: 751 })).rejects.toMatchObject({
    fieldErrors: { amountMinor: 'You can refund up to $7.50.' },
  });
});

test('rejects a refund of an unpaid order', async () => {
  const shop = await createOpenShop();
  const order = await createManualOrder(shop);

  await expect(shop.client.refundOrder(order.id, { amountMinor: 1 })).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});

test('applies a repeated id once', async () => {
  const shop = await createShopWithPaidOrder();
  const input = { id: randomUUID(), amountMinor: 500 };

  await shop.refundOrder(input);
  await shop.refundOrder(input);

  expect((await shop.client.getOrder(shop.order.id)).refundedMinor).toBe(500);
});

test('restocks only the given units of a partly refunded order', async () => {
  const shop = await createOpenShop();
  const order = await createPaidOrder(shop, { request: '3 test oil' });
  const restockItems = [{ productId: shop.product.id, qty: 1 }];

  await shop.client.refundOrder(order.id, { amountMinor: 1250, restockItems });

  expect(await getStock(shop)).toBe(8);
});

test('rejects restockItems that an earlier refund has restocked', async () => {
  const shop = await createShopWithPaidOrder();
  const input = { amountMinor: 500, restockItems: [{ productId: shop.product.id, qty: 1 }] };
  await shop.refundOrder(input);

  await expect(shop.refundOrder(input)).rejects.toMatchObject({ code: 'validation_failed' });
});

test('leaves stock unchanged without restockItems', async () => {
  const shop = await createShopWithPaidOrder();

  await shop.refundOrder({ amountMinor: 1750 });

  expect(await getStock(shop)).toBe(9);
});

test('leaves untracked stock untracked', async () => {
  const shop = await createShopWithPaidOrder();
  await updateTestProduct(shop, { stock: null });

  await shop.refundOrder({
    amountMinor: 1750,
    restockItems: [{ productId: shop.product.id, qty: 1 }],
  });

  expect(await getStock(shop)).toBeNull();
});
