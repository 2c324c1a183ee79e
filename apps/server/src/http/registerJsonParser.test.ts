import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { sendRawRequest } from '../../test/rawRequests.ts';
import { MAX_JSON_DEPTH, MAX_JSON_FIELD_COUNT, MAX_JSON_ITEM_COUNT } from './registerJsonParser.ts';

test.each([
  ['MAX_JSON_DEPTH', '['.repeat(MAX_JSON_DEPTH + 1)],
  ['MAX_JSON_ITEM_COUNT', `[${'0,'.repeat(MAX_JSON_ITEM_COUNT + 1)}0]`],
  ['MAX_JSON_FIELD_COUNT', `{${'"a":0,'.repeat(MAX_JSON_FIELD_COUNT)}"a":0}`],
])('refuses a body past %s', async (_limitName, body) => {
  const server = await createTestServer();

  const response = await sendRawRequest(server, 'POST', '/import/commit', { body });

  expect(response.body.code).toBe('payload_too_large');
});

test('does not count the brackets in a string', async () => {
  const { client } = await createTestServer();
  const description = `\\"${'['.repeat(MAX_JSON_DEPTH + 1)}`;

  const product = await client.createProduct({ name: 'Soap', priceMinor: 500, description });

  expect(product.description).toBe(description);
});

test('accepts the JSON content type without a body', async () => {
  const server = await createTestServer();

  expect((await sendRawRequest(server, 'POST', '/unpair', { body: '' })).status).toBe(204);
});
