import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { createOpenShop, createPaidOrder, updateTestProduct } from '../../test/shop.ts';

test('gives omitted fields their defaults', async () => {
  const { client } = await createTestServer();

  const product = await client.createProduct({ name: ' Oil ', priceMinor: 100 });

  expect(product).toMatchObject({
    name: 'Oil',
    description: '',
    currency: 'USD',
    stock: null,
    isHidden: false,
    version: 1,
  });
});

test('creates one product when a request with the same id is repeated', async () => {
  const { client } = await createTestServer();
  const input = { id: randomUUID(), name: 'Oil', priceMinor: 100 };

  await client.createProduct(input);
  await client.createProduct(input);

  expect((await client.listProducts()).items).toHaveLength(1);
});

test.each([
  ['name', ''],
  ['name', 'x'.repeat(121)],
  ['name', 'Oil\u0002'],
  ['priceMinor', 12.5],
  ['priceMinor', -1],
  ['stock', -1],
  ['currency', 'EUR'],
])('rejects %s=%j with a field error', async (field, value) => {
  const { client } = await createTestServer();

  await expect(
    client.createProduct({ name: 'Oil', priceMinor: 100, [field]: value }),
  ).rejects.toMatchObject({
    status: 400,
    fieldErrors: { [field]: expect.any(String) },
  });
});

test('changes only the fields in the update', async () => {
  const shop = await createOpenShop();

  const product = await updateTestProduct(shop, { description: 'New' });

  expect(product).toMatchObject({ description: 'New', priceMinor: 1250, stock: 10 });
});

test('rejects an update whose version predates a sale', async () => {
  const shop = await createOpenShop();
  await createPaidOrder(shop);

  await expect(
    shop.client.updateProduct(shop.product.id, { version: shop.product.version, stock: 10 }),
  ).rejects.toMatchObject({
    status: 409,
    code: 'version_conflict',
  });
});

test('returns not_found for a deleted product', async () => {
  const { client, product } = await createOpenShop();

  await client.deleteProduct(product.id);

  await expect(client.getProduct(product.id)).rejects.toMatchObject({ code: 'not_found' });
});
