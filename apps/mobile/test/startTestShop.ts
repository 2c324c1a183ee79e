import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createShopClient } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { startServerProcess } from '../dev/host/startServerProcess.ts';
import { addCleanup } from './cleanups.ts';

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'shop-test-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Starts a real server process on its own data, by default with an empty shop. `client` acts as a
 * second paired device. Pass a stopped shop's `directory` and port to start it again.
 */
export async function startTestShop({
  directory = createTemporaryDirectory(),
  port = 0,
  flags = ['--empty'],
} = {}) {
  const server = await startServerProcess({
    flags,
    isQuiet: true,
    environment: {
      SHOP_DATA_DIRECTORY: path.join(directory, 'data'),
      SHOP_KEY_FILE: path.join(directory, 'database.key'),
      SHOP_HOST: '127.0.0.1',
      SHOP_PORT: String(port),
      SHOP_SIMULATOR_PORT: '0',
    },
  });
  addCleanup(server.stop);

  const transport = createPinnedTransport();
  const { code } = await server.createPairingPayload();
  const { deviceToken } = await createShopClient(transport, server.address).pairDevice({
    code,
    deviceName: 'Test tablet',
  });
  const client = createShopClient(transport, { ...server.address, token: deviceToken });
  return { ...server, directory, client };
}

export type TestShop = Awaited<ReturnType<typeof startTestShop>>;

/** Starts a shop that sells Test Oil at 12.50 (stock 3), with delivery at 5.00 and manual payment. */
export async function startOpenShop(options?: Parameters<typeof startTestShop>[0]) {
  const shop = await startTestShop(options);
  const { client } = shop;
  const product = await client.createProduct({ name: 'Test Oil', priceMinor: 1250, stock: 3 });
  await client.createDeliveryOption({ name: 'Post', priceMinor: 500 });
  await client.updatePaymentSettings({
    version: 1,
    manualEnabled: true,
    manualText: 'Pay to account 123.',
  });
  await client.updateProfile({ version: 1, name: 'Test Shop' });
  return { ...shop, product };
}
