import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer.ts';
import { createPairingCode } from '../pairing/pairingCodes.ts';

async function createServerWithTablet() {
  const server = await createTestServer();
  const { deviceToken } = await server
    .createClient()
    .pairDevice({ code: createPairingCode(server.context), deviceName: 'Test tablet' });
  return { ...server, tabletClient: server.createClient(deviceToken) };
}

test('lists both devices and marks the requesting one', async () => {
  const { tabletClient } = await createServerWithTablet();

  expect((await tabletClient.listDevices()).items).toMatchObject([
    { name: 'Test phone', isCurrent: false },
    { name: 'Test tablet', isCurrent: true },
  ]);
});

test('rejects only the token of a revoked device', async () => {
  const { client, tabletClient } = await createServerWithTablet();
  const [, tablet] = (await client.listDevices()).items;

  await client.revokeDevice(tablet.id);

  await expect(tabletClient.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
  expect((await client.listDevices()).items).toMatchObject([{ name: 'Test phone' }]);
});

test('records the time of a request in lastSeenAt', async () => {
  const { client, tabletClient, clock } = await createServerWithTablet();
  clock.setTime('2040-06-15T12:00:00Z');

  await tabletClient.getProfile();

  await expect
    .poll(async () => (await client.listDevices()).items[1].lastSeenAt)
    .toMatch(/^2040-06/);
});
