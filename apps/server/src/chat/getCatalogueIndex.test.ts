import { expect, test } from 'vitest';
import { createOpenShop, createPaidOrder, updateTestProduct } from '../../test/shop.ts';
import { createProduct } from '../catalogue/productCommands.ts';
import { getCatalogueIndex, refreshCatalogueIndex } from './getCatalogueIndex.ts';

test.each([
  ['created', (shop) => shop.client.createProduct({ name: 'Soap', priceMinor: 1 })],
  ['renamed', (shop) => updateTestProduct(shop, { name: 'Soap' })],
  ['categorized', (shop) => updateTestProduct(shop, { category: 'Oils' })],
  ['hidden', (shop) => updateTestProduct(shop, { isHidden: true })],
  ['deleted', (shop) => shop.client.deleteProduct(shop.product.id)],
])('rebuilds the index when a product is %s', async (_description, changeCatalogue) => {
  const shop = await createOpenShop();
  const index = getCatalogueIndex(shop.context);

  await changeCatalogue(shop);

  expect(getCatalogueIndex(shop.context)).not.toEqual(index);
});

test('keeps the index through a sale', async () => {
  const shop = await createOpenShop();
  const index = getCatalogueIndex(shop.context);

  await createPaidOrder(shop);

  expect(getCatalogueIndex(shop.context)).toBe(index);
});

test('keeps the index when a product is saved with the same name', async () => {
  const shop = await createOpenShop();
  const index = getCatalogueIndex(shop.context);

  await updateTestProduct(shop, { name: shop.product.name, priceMinor: 1 });

  expect(getCatalogueIndex(shop.context)).toBe(index);
});

test('indexes a product that is created during a background rebuild', async () => {
  const { context } = await createOpenShop();
  createProduct(context, { name: 'Soap', priceMinor: 1 });
  const refresh = refreshCatalogueIndex(context);

  const product = createProduct(context, { name: 'Candle', priceMinor: 1 });
  await refresh;

  expect(getCatalogueIndex(context).productIds).toContain(product.id);
});
