import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_DOCUMENT_SIZE_BYTES } from '@shop/core/api/documents';
import { MAX_PRODUCT_DESCRIPTION_LENGTH } from '@shop/core/api/products';
import { MAX_IMPORT_ROW_COUNT } from '@shop/core/import/limits';
import { expect, test } from 'vitest';
import { MAX_MESSAGES_PER_MINUTE } from '../../../src/chat/admitMessage.ts';
import { listApiRoutes, sendRawRequest } from '../../rawRequests.ts';
import { createCustomer, exchangeMessages } from '../harness/customers.ts';
import { startShopProcess } from '../harness/startShopProcess.ts';

function formatImportBody(row: object, rowCount = MAX_IMPORT_ROW_COUNT) {
  const newProducts = Array.from({ length: rowCount }, (_value, index) => ({
    name: `Item ${index}`,
    ...row,
  }));
  return JSON.stringify({ currency: 'USD', newProducts, updates: [] });
}

async function sendImportBody(server, body: string) {
  return (await sendRawRequest(server, 'POST', '/import/commit', { body })).status;
}

test('refuses an oversized or deeply nested body on every POST route', async () => {
  const { server } = await startShopProcess();
  const routes = (await listApiRoutes(server)).filter(({ method }) => method === 'POST');
  const bodies = [JSON.stringify('a'.repeat(2 ** 20)), '['.repeat(50_000) + ']'.repeat(50_000)];

  for (const { method, path } of routes) {
    for (const body of bodies) {
      const { status } = await sendRawRequest(server, method, path, { body });
      expect([400, 413], `${method} ${path}`).toContain(status);
    }
  }
});

test('refuses imports that would exhaust the heap', async () => {
  const { server } = await startShopProcess();
  const invalidRow = {
    name: 0,
    priceMinor: '',
    stock: '',
    category: 0,
    description: 0,
    isHidden: 0,
  };

  const statuses = [
    await sendImportBody(server, `{"newProducts":[${'{},'.repeat(20e6)}{}]}`),
    await sendImportBody(server, formatImportBody({ priceMinor: 1 }, MAX_IMPORT_ROW_COUNT + 1)),
    await sendImportBody(server, formatImportBody(invalidRow)),
  ];

  expect(statuses).toEqual([413, 400, 400]);
});

test('accepts the largest valid import within the heap limit', async () => {
  const { server } = await startShopProcess();
  const row = {
    priceMinor: 1,
    stock: 1,
    category: 'Bath',
    isHidden: true,
    description: 'a'.repeat(MAX_PRODUCT_DESCRIPTION_LENGTH),
  };

  const result = await server.client.commitImport(JSON.parse(formatImportBody(row)));

  expect(result.createdCount).toBe(MAX_IMPORT_ROW_COUNT);
});

test('refuses an oversized upload', async () => {
  const { server } = await startShopProcess();
  const filePath = path.join(server.directory, 'upload');
  writeFileSync(filePath, Buffer.alloc(MAX_DOCUMENT_SIZE_BYTES + 1));

  for (const uploadFile of [server.client.uploadPhoto, server.client.uploadDocumentFile]) {
    await expect(uploadFile(filePath)).rejects.toMatchObject({ code: 'payload_too_large' });
  }
});

test('limits the rate of the routes that need no token', async () => {
  const { server } = await startShopProcess();

  for (const path of ['/pair', '/webhooks/stripe']) {
    const statuses = new Set();
    for (let index = 0; index < 700; index++) {
      statuses.add((await sendRawRequest(server, 'POST', path, { body: '{}' })).status);
    }
    expect([...statuses], path).toEqual([400, 429]);
  }
});

test('answers another customer during a flood of oversized messages', async () => {
  const shop = await startShopProcess();
  const sender = createCustomer();
  const messages = Array.from({ length: 500 }, () =>
    shop.signal.acceptMessage(sender, 'oil '.repeat(16_000)),
  );

  const reply = await exchangeMessages(shop, createCustomer(), ['menu']);
  await shop.server.waitForReplies(messages.at(-1));

  expect(reply).toContain('Test Oil');
  expect(shop.signal.listSentTexts(sender.senderId).length).toBeLessThanOrEqual(
    MAX_MESSAGES_PER_MINUTE + 1,
  );
});
