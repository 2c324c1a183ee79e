import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { createOpenShop, createPaidOrder } from '../../test/shop.ts';
import { createKeyStore } from '../adapters/key-store/createKeyStore.ts';
import { getDatabasePath, openDatabase } from './openDatabase.ts';

async function createStoppedServer() {
  const server = await createTestServer();
  await server.stop();
  return server;
}

test('stores no customer data in plaintext', async () => {
  const shop = await createOpenShop();
  await createPaidOrder(shop);

  const contents = readdirSync(shop.dataDirectory).map((name) =>
    readFileSync(path.join(shop.dataDirectory, name), 'latin1'),
  );

  expect(contents.join('')).not.toMatch(/Marta|Alder Street|SQLite format|PRIVATE KEY/);
});

test.skipIf(process.platform === 'win32')('creates the key file with mode 0600', async () => {
  const { keyFile } = await createTestServer();

  expect(statSync(keyFile).mode & 0o777).toBe(0o600);
});

test('refuses an existing database whose key is missing', async () => {
  const server = await createStoppedServer();
  rmSync(server.keyFile);

  await expect(openDatabase(server.dataDirectory, createKeyStore(server))).rejects.toThrow(
    'its key is missing',
  );
  expect(existsSync(server.keyFile)).toBe(false);
});

test('refuses a wrong key and leaves the database unchanged', async () => {
  const server = await createStoppedServer();
  const databasePath = getDatabasePath(server.dataDirectory);
  const originalContent = readFileSync(databasePath);
  writeFileSync(server.keyFile, 'ab'.repeat(32));

  await expect(openDatabase(server.dataDirectory, createKeyStore(server))).rejects.toThrow(
    'does not open the shop database',
  );
  expect(readFileSync(databasePath).equals(originalContent)).toBe(true);
});

test.each([
  ['missing', rmSync],
  ['empty', (databasePath) => writeFileSync(databasePath, '')],
])('refuses a %s shop.db in a directory that has held a shop', async (_state, destroyFile) => {
  const server = await createStoppedServer();
  destroyFile(getDatabasePath(server.dataDirectory));

  await expect(openDatabase(server.dataDirectory, createKeyStore(server))).rejects.toThrow(
    'this directory has held a shop',
  );
});

test('refuses a database from a newer release', async () => {
  const server = await createTestServer();
  server.context.database.$client.exec(
    'update __drizzle_migrations set created_at = created_at + 1',
  );
  await server.stop();

  await expect(openDatabase(server.dataDirectory, createKeyStore(server))).rejects.toThrow(
    'from a newer release',
  );
});

test('refuses a pending migration when canMigrate is false', async () => {
  const server = await createTestServer();
  server.context.database.$client.exec(
    'update __drizzle_migrations set created_at = created_at - 1',
  );

  await expect(
    openDatabase(server.dataDirectory, createKeyStore(server), { canMigrate: false }),
  ).rejects.toThrow('An older release of the shop server is still running');
});

test('creates no database when the key store does not return the new key', async () => {
  const dataDirectory = createTemporaryDirectory();
  const keyStore = {
    location: 'a faulty store',
    readKey: async () => null,
    writeKey: async () => {},
  };

  await expect(openDatabase(dataDirectory, keyStore)).rejects.toThrow('could not be read back');
  expect(readdirSync(dataDirectory)).toEqual([]);
});

test('refuses a key file inside the data directory', () => {
  const dataDirectory = createTemporaryDirectory();

  expect(() => createKeyStore({ dataDirectory, keyFile: path.join(dataDirectory, 'key') })).toThrow(
    'inside the data directory',
  );
});
