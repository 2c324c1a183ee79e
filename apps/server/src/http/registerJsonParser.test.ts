import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { sendRawRequest } from '../../test/rawRequests.ts';
import { JSON_BODY_LIMITS } from './registerJsonParser.ts';

const { maxDepth, maxItemCount, maxFieldCount } = JSON_BODY_LIMITS;

test.each([
  ['maxDepth', '['.repeat(maxDepth + 1)],
  ['maxItemCount', `[${'0,'.repeat(maxItemCount + 1)}0]`],
  ['maxFieldCount', `{${'"a":0,'.repeat(maxFieldCount)}"a":0}`],
])('refuses a body past %s', async (_limitName, body) => {
  const server = await createTestServer();

  const response = await sendRawRequest(server, 'POST', '/import/commit', { body });

  expect(response.body.code).toBe('payload_too_large');
});

test('does not count the brackets in a string', async () => {
  const { client } = await createTestServer();
  const description = `\\"${'['.repeat(maxDepth + 1)}`;

  const product = await client.createProduct({ name: 'Soap', priceMinor: 500, description });

  expect(product.description).toBe(description);
});

test('accepts the JSON content type without a body', async () => {
  const server = await createTestServer();

  expect((await sendRawRequest(server, 'POST', '/unpair', { body: '' })).status).toBe(204);
});
