import { expect, test } from 'vitest';
import { createConfirmedOrder, createOpenShop, updateTestProduct } from '../../test/shop.ts';

test('reserves stock without decrementing it', async () => {
  const shop = await createOpenShop();

  await createConfirmedOrder(shop, { request: '2 test oil' });

  expect(await shop.client.getProduct(shop.product.id)).toMatchObject({ stock: 10, reserved: 2 });
});

test('totals the lines and the delivery price', async () => {
  const shop = await createOpenShop();

  const order = await createConfirmedOrder(shop, { request: '2 test oil' });

  expect(order.totalMinor).toBe(3000);
});

test('keeps the snapshot when the product is edited', async () => {
  const shop = await createOpenShop();
  const order = await createConfirmedOrder(shop);

  await updateTestProduct(shop, { name: 'Renamed', priceMinor: 1500 });

  expect(await shop.client.getOrder(order.id)).toEqual(order);
});

test('keeps the snapshot when the product and the delivery option are deleted', async () => {
  const shop = await createOpenShop();
  const order = await createConfirmedOrder(shop);

  await shop.client.deleteProduct(shop.product.id);
  await shop.client.deleteDeliveryOption(shop.deliveryOption.id);

  expect(await shop.client.getOrder(order.id)).toEqual(order);
});
