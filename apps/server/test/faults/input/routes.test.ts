import { countBy, sortBy } from 'es-toolkit/array';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../src/runtime/Clock.ts';
import { createTestDocument } from '../../documents.ts';
import { listOpenExceptions } from '../../payments.ts';
import { sendRawRequest } from '../../rawRequests.ts';
import { placeOrder } from '../harness/customers.ts';
import { listPlaintextLeaks } from '../harness/listPlaintextLeaks.ts';
import { INPUT_COUNT } from '../harness/settings.ts';
import { payAsInstructed, startShopProcess } from '../harness/startShopProcess.ts';
import { RequestGenerator } from './RequestGenerator.ts';

/** Reads come first for their records, and again after the writes to read what those have stored. */
const METHOD_SEQUENCE = ['get', 'post', 'get', 'delete', 'get'];

async function startShopWithOrders() {
  const shop = await startShopProcess();
  const { server } = shop;
  await createTestDocument(server);
  await placeOrder(shop, 'manual');
  await server.client.markOrderPaid((await placeOrder(shop, 'manual')).id);
  await payAsInstructed(shop, (await placeOrder(shop, 'card')).instructions);
  const lateOrder = await placeOrder(shop, 'crypto');
  await server.client.cancelOrder(lateOrder.id);
  await payAsInstructed(shop, lateOrder.instructions);
  await server.advanceTime(MINUTE_MS);
  await expect.poll(() => listOpenExceptions(server)).toHaveLength(1);
  return shop;
}

async function listOperations(server) {
  const { body } = await sendRawRequest(server, 'GET', '/openapi.json');
  const pathEntries = sortBy(Object.entries(body.paths), [([path]) => path]);
  return METHOD_SEQUENCE.flatMap((method) =>
    pathEntries
      .filter(([, operations]) => method in operations)
      .map(([path, operations]) => ({ method: method.toUpperCase(), path, ...operations[method] })),
  );
}

test(
  'answers generated input on every route without a server error',
  { timeout: INPUT_COUNT * 10_000 },
  async () => {
    const { server } = await startShopWithOrders();
    const generator = new RequestGenerator();
    const { token: agentToken } = await server.client.createAgentToken({ name: 'Test agent' });
    const exchanges = [];

    for (const operation of await listOperations(server)) {
      // An operation without input would get the same request each time.
      const requestCount = operation.parameters || operation.requestBody ? INPUT_COUNT : 2;
      for (let index = 0; index < requestCount; index++) {
        const { path, body } = generator.generateRequest(operation.path, operation);
        const isAgent = index % 4 === 0;
        const token = isAgent ? agentToken : server.deviceToken;
        const response = await sendRawRequest(server, operation.method, path, { token, body });
        exchanges.push({ method: operation.method, path, body, status: response.status });
        if (response.status < 300 && !isAgent) generator.recordResponse(path, response.body);
        // Some routes revoke the device.
        if (response.status === 401 && !isAgent) await server.pairDevice();
      }
    }
    await server.stop();

    expect(exchanges.filter(({ status }) => status >= 500)).toEqual([]);
    expect(server.listLoggedErrors()).toEqual([]);
    expect(listPlaintextLeaks(server, [agentToken])).toEqual([]);
    console.log({ requestCountByStatus: countBy(exchanges, ({ status }) => status) });
  },
);
