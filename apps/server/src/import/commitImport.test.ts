import { expect, test } from 'vitest';
import {
  createOpenShop,
  createPaidOrder,
  updateTestProduct,
  type OpenShop,
} from '../../test/shop.ts';

/** Adds Balm and sets the stock of the shop's one product to 40. */
function commitTestImport({ client, product }: OpenShop, overrides = {}) {
  return client.commitImport({
    currency: 'USD',
    newProducts: [{ name: 'Balm', priceMinor: 400, isHidden: true }],
    updates: [{ productId: product.id, version: product.version, stock: 40 }],
    ...overrides,
  });
}

async function listProducts({ client }: OpenShop) {
  return (await client.listProducts()).items;
}

test('creates the new products and changes only the given fields of the matched ones', async () => {
  const shop = await createOpenShop();

  expect(await commitTestImport(shop)).toEqual({ createdCount: 1, updatedCount: 1 });

  expect(await listProducts(shop)).toMatchObject([
    { name: 'Balm', priceMinor: 400, stock: null, isHidden: true },
    {
      id: shop.product.id,
      priceMinor: shop.product.priceMinor,
      stock: 40,
      isHidden: false,
      version: 2,
    },
  ]);
});

test('changes nothing more when the request is repeated', async () => {
  const shop = await createOpenShop();
  await commitTestImport(shop);
  const products = await listProducts(shop);

  await commitTestImport(shop);

  expect(await listProducts(shop)).toEqual(products);
});

test.each([
  ['a matched product was edited', (shop) => updateTestProduct(shop, { priceMinor: 1 })],
  ['a matched product was sold', (shop) => createPaidOrder(shop)],
  ['a matched product was deleted', (shop) => shop.client.deleteProduct(shop.product.id)],
  ['a new name was taken', (shop) => shop.client.createProduct({ name: 'BALM', priceMinor: 1 })],
])('saves no row when %s after the review', async (_name, changeShop) => {
  const shop = await createOpenShop();
  await changeShop(shop);
  const products = await listProducts(shop);

  await expect(commitTestImport(shop)).rejects.toMatchObject({ code: 'version_conflict' });

  expect(await listProducts(shop)).toEqual(products);
});

function createNewProducts(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Blend ${index}`,
    priceMinor: index,
  }));
}

test.each([
  ['another currency', { currency: 'EUR' }],
  ['a negative price', { newProducts: [{ name: 'Balm', priceMinor: -1 }] }],
  ['a repeated name', { newProducts: [...createNewProducts(1), ...createNewProducts(1)] }],
  ['50,001 rows', { newProducts: createNewProducts(50_000) }],
])('rejects %s', async (_name, overrides) => {
  await expect(commitTestImport(await createOpenShop(), overrides)).rejects.toMatchObject({
    code: 'validation_failed',
  });
});

test('accepts 50,000 rows', async () => {
  const result = await commitTestImport(await createOpenShop(), {
    newProducts: createNewProducts(49_999),
  });

  expect(result).toEqual({ createdCount: 49_999, updatedCount: 1 });
});
