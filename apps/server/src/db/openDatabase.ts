import { existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { CommandError, hasErrorCode } from '../runtime/errors.ts';
import type { Database } from './Database.ts';
import { listEncryptionPragmas, loadKey } from './databaseKey.ts';
import type { KeyStore } from './KeyStore.ts';
import { migrateDatabase } from './migrateDatabase.ts';

export const DATABASE_FILE_NAME = 'shop.db';
/** An empty file that records that its directory has held a shop. */
const MARKER_FILE_NAME = 'shop.created';
const CACHE_SIZE_KIB = 16 * 1024;

// Not a property of the database, so that no log or serialized context can contain a key.
const keyByDatabase = new WeakMap<Database, string>();

interface OpenOptions {
  /** False beside a running server, whose queries a migration could break. */
  canMigrate?: boolean;
}

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, DATABASE_FILE_NAME);
}

export function getDataDirectory(database: Database): string {
  return path.dirname(database.$client.name);
}

export function getDatabaseKey(database: Database): string {
  const key = keyByDatabase.get(database);
  if (key === undefined) throw new Error(`Database has no key: path=${database.$client.name}`);
  return key;
}

export function writeShopMarker(dataDirectory: string): void {
  writeFileSync(path.join(dataDirectory, MARKER_FILE_NAME), '');
}

/** SQLite would turn a missing or empty file into a new, empty shop. */
export function assertDatabaseNotLost(dataDirectory: string): void {
  const databasePath = getDatabasePath(dataDirectory);
  const sizeBytes = statSync(databasePath, { throwIfNoEntry: false })?.size ?? 0;
  if (sizeBytes === 0 && existsSync(path.join(dataDirectory, MARKER_FILE_NAME))) {
    throw new CommandError(
      `The shop database ${databasePath} is missing or empty, but this directory has held a shop. Put the file back, or run "npm run admin -- restore BACKUP_FILE". For a new shop, set SHOP_DATA_DIRECTORY to another directory.`,
    );
  }
}

function configureConnection(connection: Sqlite.Database, key: string): void {
  for (const pragma of listEncryptionPragmas(key)) connection.pragma(pragma);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Without it, deleted messages stay readable in free pages.
  connection.pragma('secure_delete = ON');
  connection.pragma(`cache_size = -${CACHE_SIZE_KIB}`);
}

/** Opens and migrates a database file. Returns null when `key` does not decrypt it. */
export function tryOpenDatabaseFile(
  databasePath: string,
  key: string,
  { canMigrate = true }: OpenOptions = {},
): Database | null {
  const connection = new Sqlite(databasePath);
  try {
    configureConnection(connection, key);
    const database = drizzle({ client: connection, casing: 'snake_case' });
    migrateDatabase(database, canMigrate);
    keyByDatabase.set(database, key);
    return database;
  } catch (error) {
    connection.close();
    if (hasErrorCode(error, 'SQLITE_NOTADB') || hasErrorCode(error, 'SQLITE_CORRUPT')) return null;
    throw error;
  }
}

/** Opens and migrates the shop's encrypted database. A first start creates it and its key. */
export async function openDatabase(
  dataDirectory: string,
  keyStore: KeyStore,
  options?: OpenOptions,
): Promise<Database> {
  assertDatabaseNotLost(dataDirectory);
  const databasePath = getDatabasePath(dataDirectory);
  const key = await loadKey(databasePath, keyStore);
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });

  const database = tryOpenDatabaseFile(databasePath, key, options);
  if (!database) {
    throw new CommandError(
      `The key in ${keyStore.location} does not open the shop database ${databasePath}. If it is another shop’s key, run "npm run admin -- restore-key". If the file is damaged, restore a backup. Nothing was changed.`,
    );
  }
  writeShopMarker(dataDirectory);
  return database;
}
