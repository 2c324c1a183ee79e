import { expect, test } from 'vitest';
import { AGE_CHECK } from '../../test/checks.ts';
import { createTestDocument } from '../../test/documents.ts';
import { sendRawRequest } from '../../test/rawRequests.ts';
import { createOpenShop, updateTestProduct } from '../../test/shop.ts';

test.each([
  ['/products', { priceMinor: 1500 }],
  ['/delivery', { priceMinor: 600 }],
  ['/checks', { enabled: false }],
  ['/documents', { label: 'Product sheet' }],
  ['/profile', { about: 'Oils and teas' }],
  ['/payments', { manualText: 'Pay in cash.' }],
])('accepts a whole record of %s with the change %j', async (basePath, changes) => {
  const shop = await createOpenShop();
  await shop.client.createCheck(AGE_CHECK);
  await createTestDocument(shop);
  const { body } = await sendRawRequest(shop, 'GET', basePath);
  const record = body.items?.[0] ?? body;

  const response = await sendRawRequest(
    shop,
    'POST',
    record.id ? `${basePath}/${record.id}` : basePath,
    { body: JSON.stringify({ ...record, ...changes }) },
  );

  expect(response).toMatchObject({ status: 200, body: changes });
});

test.each([{ currency: 'EUR' }, { reserved: 5 }])(
  'rejects the read-only change %j',
  async (changes) => {
    const { client, product } = await createOpenShop();

    await expect(
      client.updateProduct(product.id, { ...product, ...changes }),
    ).rejects.toMatchObject({
      code: 'validation_failed',
    });
  },
);

test('rejects a whole record whose version is stale with version_conflict', async () => {
  const shop = await createOpenShop();
  shop.clock.advanceTime(1000);
  await updateTestProduct(shop, { stock: 1 });

  await expect(shop.client.updateProduct(shop.product.id, shop.product)).rejects.toMatchObject({
    code: 'version_conflict',
  });
});
