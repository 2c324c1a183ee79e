import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished } from 'vitest';
import { FileKeyStore } from '../src/adapters/key-store/FileKeyStore.ts';
import { createBackup } from '../src/backup/createBackup.ts';
import { restoreBackup } from '../src/backup/restore/restoreBackup.ts';
import { getDatabaseKey } from '../src/db/openDatabase.ts';
import { createTemporaryDirectory } from './createTemporaryDirectory.ts';
import { createTestServer, type TestServer } from './createTestServer.ts';

/** Lays out signal-cli's files. The database stays open, with its row in the write-ahead log. */
export function createSignalAccountFiles({ dataDirectory }: TestServer) {
  const accountPath = path.join(dataDirectory, 'signal/data/123456');
  mkdirSync(`${accountPath}.d`, { recursive: true });
  writeFileSync(accountPath, '{"password":"account secret"}');
  const connection = new Sqlite(`${accountPath}.d/account.db`);
  onTestFinished(() => void connection.close());
  connection.pragma('journal_mode = WAL');
  connection.exec("create table session (record); insert into session values ('session secret')");
}

export async function createTestBackup({ context }: TestServer) {
  const result = await createBackup(context);
  expect(result).toEqual({ filePath: expect.any(String) });
  return {
    backupPath: result.filePath,
    readDatabaseKey: async () => getDatabaseKey(context.database),
    createContext: (database) => ({ ...context, database }),
  };
}

/** Restores into the layout that `createTestServer` uses for `directory`. */
export function restoreTestBackup(backup, directory: string, overrides = {}) {
  return restoreBackup({
    ...backup,
    dataDirectory: path.join(directory, 'data'),
    keyStore: new FileKeyStore(path.join(directory, 'database.key')),
    shouldReplace: false,
    ...overrides,
  });
}

/** Restores into an empty directory, as on another computer, and starts a server on it. */
export async function startRestoredServer(backup, overrides = {}) {
  const directory = createTemporaryDirectory();
  await restoreTestBackup(backup, directory);
  return createTestServer({ directory, ...overrides });
}
