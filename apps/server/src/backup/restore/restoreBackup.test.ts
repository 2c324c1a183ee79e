import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createShopClient } from '@shop/client';
import Sqlite from 'better-sqlite3';
import { omit } from 'es-toolkit/object';
import { expect, onTestFinished, test } from 'vitest';
import {
  createSignalAccountFiles,
  createTestBackup,
  restoreTestBackup,
  startRestoredServer,
} from '../../../test/backups.ts';
import { listSentTexts, TOM } from '../../../test/chat.ts';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory.ts';
import { createTestServer } from '../../../test/createTestServer.ts';
import { createTestDocument, TEST_PDF } from '../../../test/documents.ts';
import { createCardShop, createPaidCardOrder } from '../../../test/payments.ts';
import { createManualOrder, createOpenShop } from '../../../test/shop.ts';
import { FileKeyStore } from '../../adapters/key-store/FileKeyStore.ts';
import { lockDataDirectory } from '../../db/fileLocks.ts';
import { getDatabasePath, openDatabase } from '../../db/openDatabase.ts';
import { findCardLink } from '../../payments/card/cardLinks.ts';

// A restore changes the first three, and the card worker's polls change the last.
const VOLATILE_TABLE_NAMES = ['backup_state', 'order_sequence', 'restores', 'card_accounts'];

function readAllTables({ $client: connection }) {
  const tableNames = connection
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all();
  const entries = tableNames.map((name) => [
    name,
    connection.prepare(`select * from "${name}"`).all(),
  ]);
  return omit(Object.fromEntries(entries), VOLATILE_TABLE_NAMES);
}

async function openTestDatabase(dataDirectory, keyFile) {
  const database = await openDatabase(dataDirectory, new FileKeyStore(keyFile));
  onTestFinished(() => void database.$client.close());
  return database;
}

async function createStoppedShop() {
  const shop = await createOpenShop();
  await shop.stop();
  return shop;
}

test('restores every record of a shop in use into an empty directory', async () => {
  const shop = await createCardShop();
  const { linkId } = await createPaidCardOrder(shop);
  await createManualOrder(shop, { sender: TOM });
  await createTestDocument(shop);
  await listSentTexts(shop);
  await expect.poll(() => findCardLink(shop.context, linkId).state).toBe('closed');
  const directory = createTemporaryDirectory();

  await restoreTestBackup(await createTestBackup(shop), directory);

  const tables = readAllTables(
    await openTestDatabase(`${directory}/data`, `${directory}/database.key`),
  );
  expect(tables).toEqual(readAllTables(shop.context.database));
  expect(tables).toMatchObject({
    orders: [{ state: 'paid' }, { state: 'awaiting_payment' }],
    files: [{ content: TEST_PDF }],
    devices: [{ name: 'Test phone' }],
  });
});

test('restores a backup that was taken during writes', async () => {
  const shop = await createOpenShop();
  let isBackupRunning = true;
  const backup = createTestBackup(shop).finally(() => (isBackupRunning = false));
  let { product } = shop;
  while (isBackupRunning) {
    product = await shop.client.updateProduct(product.id, {
      version: product.version,
      stock: product.stock + 1,
    });
  }

  const { client } = await startRestoredServer(await backup);

  const { stock, version } = await client.getProduct(product.id);
  expect(stock - version).toBe(shop.product.stock - shop.product.version);
});

test('accepts the pin and token of a phone that was paired before the backup', async () => {
  const shop = await createOpenShop();

  const { address } = await startRestoredServer(await createTestBackup(shop));

  const client = createShopClient(shop.transport, {
    ...shop.address,
    port: address.port,
    token: shop.deviceToken,
  });
  expect(await client.getProduct(shop.product.id)).toMatchObject({ name: 'Test Oil' });
});

test('restores the Signal account, including its write-ahead log', async () => {
  const server = await createTestServer();
  createSignalAccountFiles(server);

  const { dataDirectory } = await startRestoredServer(await createTestBackup(server));

  const accountPath = path.join(dataDirectory, 'signal/data/123456');
  const connection = new Sqlite(`${accountPath}.d/account.db`);
  onTestFinished(() => void connection.close());
  expect(connection.prepare('select record from session').pluck().all()).toEqual([
    'session secret',
  ]);
  expect(readFileSync(accountPath, 'utf8')).toBe('{"password":"account secret"}');
});

test('restores a backup of a restored shop', async () => {
  const shop = await createOpenShop();
  const restoredServer = await startRestoredServer(await createTestBackup(shop));

  const { client } = await startRestoredServer(await createTestBackup(restoredServer));

  expect(await client.getProduct(shop.product.id)).toMatchObject({ name: 'Test Oil' });
});

test('restores into a data directory that has lost shop.db', async () => {
  const shop = await createOpenShop();
  const backup = await createTestBackup(shop);
  await shop.stop();
  rmSync(getDatabasePath(shop.dataDirectory));

  await restoreTestBackup(backup, shop.directory);

  const { client } = await createTestServer({ directory: shop.directory });
  expect(await client.getProduct(shop.product.id)).toMatchObject({ name: 'Test Oil' });
});

test('refuses an existing shop unless shouldReplace is true', async () => {
  const backup = await createTestBackup(await createTestServer());
  const { directory } = await createStoppedShop();

  await expect(restoreTestBackup(backup, directory)).rejects.toThrow('There is already a shop');
});

test('refuses another stored key unless shouldReplace is true', async () => {
  const backup = await createTestBackup(await createTestServer());
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'database.key'), 'ab'.repeat(32));

  await expect(restoreTestBackup(backup, directory)).rejects.toThrow('is not the one you entered');
});

test('archives a replaced shop with its key', async () => {
  const backup = await createTestBackup(await createTestServer());
  const { directory, keyFile } = await createStoppedShop();

  const { archiveDirectory } = await restoreTestBackup(backup, directory, { shouldReplace: true });

  const database = await openTestDatabase(
    archiveDirectory,
    `${keyFile}.${path.basename(archiveDirectory)}`,
  );
  expect(readAllTables(database).products).toMatchObject([{ name: 'Test Oil' }]);
});

test('refuses a backup from a newer release', async () => {
  const server = await createTestServer();
  server.context.database.$client.exec(
    'update __drizzle_migrations set created_at = created_at + 1',
  );
  const backup = await createTestBackup(server);

  await expect(restoreTestBackup(backup, createTemporaryDirectory())).rejects.toThrow(
    'from a newer release',
  );
});

test('refuses a locked data directory', async () => {
  const server = await createTestServer();
  const backup = await createTestBackup(server);
  onTestFinished(lockDataDirectory(server.dataDirectory).release);

  await expect(
    restoreTestBackup(backup, server.directory, { shouldReplace: true }),
  ).rejects.toThrow('already running');
});

test('stores no key when the entered key is wrong', async () => {
  const backup = await createTestBackup(await createTestServer());
  const directory = createTemporaryDirectory();

  await expect(
    restoreTestBackup(backup, directory, { readDatabaseKey: async () => 'ab'.repeat(32) }),
  ).rejects.toThrow('The recovery key does not open');
  expect(readdirSync(directory)).toEqual(['data']);
});

test.each([
  ['empty', () => ''],
  ['truncated', (content) => content.subarray(0, -4096)],
  ['partly overwritten', (content) => content.fill(0, content.length - 200, content.length - 100)],
])('leaves the existing shop unchanged when the backup is %s', async (_damage, damageContent) => {
  const backup = await createTestBackup(await createTestServer());
  writeFileSync(backup.backupPath, damageContent(readFileSync(backup.backupPath)));
  const { directory, product } = await createStoppedShop();

  await expect(restoreTestBackup(backup, directory, { shouldReplace: true })).rejects.toThrow(
    'damaged',
  );

  const { client } = await createTestServer({ directory });
  expect(await client.getProduct(product.id)).toMatchObject({ name: 'Test Oil' });
});
