import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { getDatabasePath } from '../../src/db/openDatabase.ts';
import { MINUTE_MS } from '../../src/runtime/Clock.ts';
import { LAUNCHER_PATH } from '../entryProcesses.ts';
import { getOrderState } from '../payments.ts';
import { ADDRESS_TEXT, createCustomer, exchangeMessages, placeOrder } from './harness/customers.ts';
import { listBackupPaths, queryDatabase } from './harness/databaseFiles.ts';
import { listPlaintextLeaks } from './harness/listPlaintextLeaks.ts';
import { payAsInstructed, startShopProcess, waitForStatus } from './harness/startShopProcess.ts';

const PAGE_SIZE_BYTES = 4096;

/** At 0, every write of the server process to a file fails, including those to its log. */
function setFileSizeLimit({ child }, sizeBytes: 0 | 'unlimited') {
  execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${sizeBytes}:`]);
}

function overwritePage({ dataDirectory }, pageNumber: number) {
  const databasePath = getDatabasePath(dataDirectory);
  const endOffset = pageNumber * PAGE_SIZE_BYTES;
  writeFileSync(
    databasePath,
    readFileSync(databasePath).fill(0x5a, endOffset - PAGE_SIZE_BYTES, endOffset),
  );
}

async function stopAndDamageOrders(server) {
  const [{ rootpage }] = queryDatabase(
    server,
    "select rootpage from sqlite_schema where name = 'orders'",
  );
  await server.stop();
  overwritePage(server, rootpage);
}

function runAdminCommand({ environment }, commandArguments: string[], input?: Buffer) {
  return execFileSync(
    process.execPath,
    [LAUNCHER_PATH, 'src/cli/admin/main.ts', ...commandArguments],
    {
      env: environment,
      input,
      stdio: 'pipe',
    },
  );
}

describe.runIf(process.platform === 'linux')('a full disk', () => {
  test('refuses a write, keeps serving reads, and recovers without a restart', async () => {
    const shop = await startShopProcess();
    const { server } = shop;
    const order = await placeOrder(shop, 'manual');

    setFileSizeLimit(server, 0);
    await expect(server.client.markOrderPaid(order.id)).rejects.toMatchObject({
      code: 'storage_unwritable',
    });
    await server.advanceTime(90 * MINUTE_MS);
    await waitForStatus(shop, { storage: 'unwritable' });
    expect(await getOrderState(server, order)).toBe('awaiting_payment');
    setFileSizeLimit(server, 'unlimited');

    await waitForStatus(shop, { storage: 'ok' });
    expect((await server.client.markOrderPaid(order.id)).state).toBe('paid');
  });

  test('refuses to start, and names the remedy', async () => {
    const { server } = await startShopProcess();
    await server.stop();
    const command = [process.execPath, LAUNCHER_PATH, ...server.launcherArguments];

    const { stderr } = spawnSync('prlimit', ['--fsize=100000', ...command], {
      env: server.environment,
      timeout: 60_000,
    });

    expect(String(stderr)).toMatch(/^The shop’s data can’t be saved/);
  });

  test('handles the messages that arrive meanwhile once each', async () => {
    const shop = await startShopProcess();
    const { server, signal } = shop;
    const customers = [createCustomer(), createCustomer()];
    for (const customer of customers) {
      await exchangeMessages(shop, customer, ['1 test oil', 'checkout', ADDRESS_TEXT]);
    }

    setFileSizeLimit(server, 0);
    const deliveredMessage = signal.acceptMessage(customers[0], 'yes');
    await waitForStatus(shop, { storage: 'unwritable', messenger: { state: 'disconnected' } });
    const waitingMessage = signal.acceptMessage(customers[1], 'yes');
    setFileSizeLimit(server, 'unlimited');
    for (const message of [deliveredMessage, waitingMessage]) await server.waitForReplies(message);

    expect((await server.client.listOrders()).items).toHaveLength(2);
    expect(
      customers.map(({ senderId }) => signal.countSentTexts(senderId, 'is confirmed')),
    ).toEqual([1, 1]);
  });

  test('records the payments that arrive meanwhile', async () => {
    const shop = await startShopProcess();
    const { server } = shop;
    const orders = [await placeOrder(shop, 'card'), await placeOrder(shop, 'crypto')];

    setFileSizeLimit(server, 0);
    for (const { instructions } of orders) await payAsInstructed(shop, instructions);
    await server.advanceTime(MINUTE_MS);
    await waitForStatus(shop, { storage: 'unwritable' });
    setFileSizeLimit(server, 'unlimited');

    for (const order of orders) await expect.poll(() => getOrderState(server, order)).toBe('paid');
  });
});

describe('a corrupt database', () => {
  test.each([
    ['an overwritten first page', (server) => overwritePage(server, 1)],
    ['a truncated file', (server) => truncateSync(getDatabasePath(server.dataDirectory), 10_000)],
    ['an empty file', (server) => truncateSync(getDatabasePath(server.dataDirectory), 0)],
  ])(
    'refuses to start on %s, names the remedy and changes nothing',
    async (_description, damageFile) => {
      const { server } = await startShopProcess();
      await server.stop();
      damageFile(server);
      const readContent = () => readFileSync(getDatabasePath(server.dataDirectory), 'base64');
      const damagedContent = readContent();

      await expect(server.start()).rejects.toThrow(/restore (a backup|BACKUP_FILE)/);

      expect(readContent()).toBe(damagedContent);
    },
  );

  test('reports a damaged table and keeps serving the others', async () => {
    const shop = await startShopProcess();
    const { server } = shop;
    await placeOrder(shop, 'manual');
    await stopAndDamageOrders(server);

    await server.start();

    await expect(server.client.listOrders()).rejects.toMatchObject({ code: 'storage_damaged' });
    await waitForStatus(shop, { storage: 'damaged' });
    expect((await server.client.getProduct(shop.product.id)).name).toBe('Test Oil');
  });

  test('serves the orders again after a restore', async () => {
    const shop = await startShopProcess();
    const { server } = shop;
    const order = await placeOrder(shop, 'manual');
    await server.client.createBackup();
    await stopAndDamageOrders(server);

    const recoveryKey = runAdminCommand(server, ['show-recovery-key']);
    runAdminCommand(server, ['restore', listBackupPaths(server)[0], '--replace'], recoveryKey);
    expect(listPlaintextLeaks(server)).toEqual([]);
    await server.start();

    expect(await getOrderState(server, order)).toBe('awaiting_payment');
  });
});
