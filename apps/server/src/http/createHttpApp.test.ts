import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { listApiRoutes, sendRawRequest } from '../../test/rawRequests.ts';

test('requires a token on every route except the public ones', async () => {
  const server = await createTestServer();
  const publicRoutes = [];

  for (const { method, path } of await listApiRoutes(server)) {
    const response = await sendRawRequest(server, method, path.replace(/{\w+}/g, randomUUID()), {
      token: 'invalid',
    });
    if (response.status !== 401) publicRoutes.push(`${method} ${path}`);
  }

  expect(publicRoutes).toEqual(['GET /health', 'POST /pair', 'POST /webhooks/stripe']);
});

test('answers malformed JSON with validation_failed', async () => {
  const server = await createTestServer();

  const response = await sendRawRequest(server, 'POST', '/products', { body: '{"name":' });

  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
});

test('names an unknown field in the error message', async () => {
  const { client } = await createTestServer();

  await expect(client.createProduct({ name: 'Oil', priceMinor: 1, colour: 'red' })).rejects.toThrow(
    'colour',
  );
});

test('answers an unknown route with not_found', async () => {
  const server = await createTestServer();

  expect(await sendRawRequest(server, 'GET', '/missing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
