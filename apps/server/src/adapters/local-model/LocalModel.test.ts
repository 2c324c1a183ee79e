import { expect, test } from 'vitest';
import { HTTP_FAULTS, startFaultyProxy } from '../../../test/fakes/startFaultyProxy.ts';
import { startModelServer } from '../../../test/fakes/startModelServer.ts';
import { createLocalModel } from './createLocalModel.ts';

const REQUEST = { instructions: 'Classify.', userText: 'two oils', jsonSchema: { type: 'object' } };

async function connectModel(server, environment = {}) {
  const model = createLocalModel({
    SHOP_MODEL_URL: server.url,
    SHOP_MODEL_NAME: 'example:4b',
    ...environment,
  });
  await model.refreshStatus(new AbortController().signal);
  return model;
}

test('creates no model without a setting', () => {
  expect(createLocalModel({ SHOP_MODEL_NAME: '' })).toBeUndefined();
});

test.each([
  'http://192.0.2.1:11434',
  'http://127.0.0.1.example.invalid',
  'http://localhost@example.invalid',
  'localhost',
])('refuses SHOP_MODEL_URL=%s', (url) => {
  expect(() => createLocalModel({ SHOP_MODEL_URL: url })).toThrow('must run on this computer');
});

test('loads an Ollama model and keeps it loaded', async () => {
  const server = await startModelServer();

  const model = await connectModel(server);

  expect(model.getStatus()).toEqual({ state: 'ready', modelName: 'example:4b' });
  expect(server.loadRequests).toEqual([{ model: 'example:4b:local', keep_alive: -1 }]);
});

test('requests local inference under the schema, without thinking', async () => {
  const server = await startModelServer();
  const model = await connectModel(server);

  expect(await model.generateJson(REQUEST)).toEqual({ intent: 'other', items: [] });
  expect(server.completionRequests).toMatchObject([
    {
      model: 'example:4b:local',
      temperature: 0,
      reasoning_effort: 'none',
      response_format: { type: 'json_schema', json_schema: { schema: REQUEST.jsonSchema } },
    },
  ]);
});

test.each([
  ['example:cloud', { name: 'example:cloud' }],
  ['example:120b-CLOUD', { name: 'example:120b-CLOUD' }],
  [
    'renamed',
    { name: 'renamed:latest', remote_host: 'https://example.invalid', remote_model: 'example' },
  ],
])('sends nothing to the cloud model %s', async (name, listedModel) => {
  const server = await startModelServer();
  server.models = [listedModel];
  const model = await connectModel(server, { SHOP_MODEL_NAME: name });

  await model.generateJson(REQUEST);

  expect(model.getStatus().state).toBe('cloud_refused');
  expect([...server.loadRequests, ...server.completionRequests]).toEqual([]);
});

test('reports a model that is not installed', async () => {
  const model = await connectModel(await startModelServer(), { SHOP_MODEL_NAME: 'other' });

  expect(model.getStatus().state).toBe('model_missing');
});

test('reports a server that is not running', async () => {
  const server = await startModelServer();
  await server.stop();

  expect((await connectModel(server)).getStatus().state).toBe('unreachable');
});

test.each([
  [200, 'ready'],
  [503, 'loading'],
])('reads llama.cpp health status %i as %s', async (healthStatus, expectedState) => {
  const server = await startModelServer('llama.cpp');
  server.healthStatus = healthStatus;

  expect((await connectModel(server, { SHOP_MODEL_NAME: '' })).getStatus().state).toBe(
    expectedState,
  );
});

test('rejects truncated output', async () => {
  const server = await startModelServer();
  server.finishReason = 'length';

  await expect((await connectModel(server)).generateJson(REQUEST)).rejects.toThrow(
    'Completion failed',
  );
});

test('reports the HTTP status of a failed completion', async () => {
  const proxy = await startFaultyProxy((await startModelServer()).url);
  const model = await connectModel(proxy);
  proxy.fault = HTTP_FAULTS.serverError;

  await expect(model.generateJson(REQUEST)).rejects.toMatchObject({
    cause: { message: expect.stringMatching(/status=5\d\d/) },
  });
});

test('follows no redirect', async () => {
  const [server, otherServer] = [await startModelServer(), await startModelServer()];
  server.redirectUrl = `${otherServer.url}/v1/chat/completions`;

  await expect((await connectModel(server)).generateJson(REQUEST)).rejects.toThrow(
    'Completion failed',
  );
  expect(otherServer.completionRequests).toEqual([]);
});

test('stops waiting for a model that has timed out', async () => {
  const server = await startModelServer();
  server.content = null;
  const model = await connectModel(server, { SHOP_MODEL_TIMEOUT_MS: '20' });

  await expect(model.generateJson(REQUEST)).rejects.toMatchObject({
    cause: { name: 'TimeoutError' },
  });
  expect(await model.generateJson(REQUEST)).toBeNull();
});

test('recovers from a failure after the next probe', async () => {
  const server = await startModelServer();
  const model = await connectModel(server);
  server.content = 'not JSON';
  await expect(model.generateJson(REQUEST)).rejects.toThrow('Completion failed');

  server.content = '{}';
  await model.refreshStatus(new AbortController().signal);
  await model.generateJson(REQUEST);

  expect(model.getStatus().state).toBe('ready');
});
