import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_PHOTO_SIZE_BYTES } from '@shop/core/api/photos';
import { expect, test } from 'vitest';
import {
  addTestAgent,
  approveProposal,
  createShopWithAgent,
  runShopCli,
} from '../../../test/agents.ts';
import { createTestServer } from '../../../test/createTestServer.ts';
import { TEST_PDF } from '../../../test/documents.ts';

test('stocks an empty shop from a price list with one approval', async () => {
  const shop = await addTestAgent(await createTestServer());
  writeFileSync(
    path.join(shop.directory, 'prices.csv'),
    'Name,Price,Stock\nOil,12.50,3\nBalm,9,\nSoap,,1',
  );

  const { stdout } = await runShopCli(shop, ['import', 'prices.csv', '--json']);
  const result = JSON.parse(stdout);
  expect(result).toMatchObject({ state: 'pending', notes: ['Row 4: add a price'] });
  expect((await shop.client.listProducts()).items).toEqual([]);

  await approveProposal(shop, result);
  expect((await shop.client.listProducts()).items).toMatchObject([
    { name: 'Balm', priceMinor: 900, stock: null },
    { name: 'Oil', priceMinor: 1250, stock: 3 },
  ]);
});

test('prints a table', async () => {
  const shop = await createShopWithAgent();

  const { stdout } = await runShopCli(shop, ['products', 'list']);

  expect(stdout).toContain(`${shop.product.id}  $12.50  10     false   Test Oil`);
});

test('reads each option as the type of its field', async () => {
  const shop = await createShopWithAgent();
  const options = ['--name', '123', '--stock', 'null', '--is-hidden', 'true'];

  await runShopCli(shop, ['products', 'update', shop.product.id, ...options]);

  expect(await shop.client.getProduct(shop.product.id)).toMatchObject({
    name: '123',
    stock: null,
    isHidden: true,
  });
});

test('adds a document from a file', async () => {
  const shop = await createShopWithAgent();
  writeFileSync(path.join(shop.directory, 'batch.pdf'), TEST_PDF);
  const options = ['--label', 'Batch 7', '--product-ids', shop.product.id];

  await runShopCli(shop, ['documents', 'create', 'batch.pdf', ...options]);

  expect((await shop.client.listDocuments()).items).toMatchObject([
    { label: 'Batch 7', productIds: [shop.product.id] },
  ]);
});

test.each([
  ['--price-minor', '15.00', 'priceMinor: Use a whole number. In minor units'],
  ['--is-hidden', 'yes', 'isHidden: Use true or false.'],
  ['--check-ids', 'age', 'checkIds.0: Use an id from the ID column'],
])('refuses %s %s, and names the field on stderr', async (option, value, expectedMessage) => {
  const shop = await createShopWithAgent();

  const result = await runShopCli(shop, ['products', 'update', shop.product.id, option, value]);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('names the size limit of an oversized upload', async () => {
  const shop = await createShopWithAgent();
  writeFileSync(path.join(shop.directory, 'photo.png'), Buffer.alloc(MAX_PHOTO_SIZE_BYTES + 1));

  const { stderr } = await runShopCli(shop, ['photos', 'upload', 'photo.png']);

  expect(stderr).toContain('file: Use a file of up to 5 MB.');
});

test('refuses a device token', async () => {
  const shop = await createShopWithAgent();

  const result = await runShopCli(shop, ['products', 'list'], {
    SHOP_AGENT_TOKEN: shop.deviceToken,
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('SHOP_AGENT_TOKEN'),
  });
});
