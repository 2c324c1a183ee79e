import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { devices } from '../db/schema/pairing.ts';
import { createPairingCode, PAIRING_CODE_LIFETIME_MS } from './pairingCodes.ts';

function pairWithCode(server, code) {
  return server.createClient().pairDevice({ code, deviceName: 'Tablet' });
}

test('accepts a pairing code only once', async () => {
  const server = await createTestServer();
  const code = createPairingCode(server.context);
  await pairWithCode(server, code);

  await expect(pairWithCode(server, code)).rejects.toMatchObject({ code: 'pairing_code_invalid' });
});

test('rejects a pairing code after 10 minutes', async () => {
  const server = await createTestServer();
  const code = createPairingCode(server.context);
  server.clock.advanceTime(PAIRING_CODE_LIFETIME_MS);

  await expect(pairWithCode(server, code)).rejects.toMatchObject({ code: 'pairing_code_invalid' });
});

test('rate-limits pairing after 10 attempts in a minute', async () => {
  const server = await createTestServer();
  await Promise.allSettled(Array.from({ length: 10 }, () => pairWithCode(server, 'wrong')));

  await expect(pairWithCode(server, createPairingCode(server.context))).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
});

test('stores the device token only as a hash', async () => {
  const server = await createTestServer();

  const rows = server.context.database.select().from(devices).all();

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(server.deviceToken);
});

test('rejects the token of an unpaired device', async () => {
  const { client } = await createTestServer();

  await client.unpairDevice();

  await expect(client.listOrders()).rejects.toMatchObject({ status: 401 });
});
