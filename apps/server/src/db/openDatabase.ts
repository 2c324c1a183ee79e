import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { hasErrorCode, StartupError } from '../runtime/errors.ts';
import type { Database } from './Database.ts';
import type { KeyStore } from './KeyStore.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CACHE_SIZE_KIB = 64 * 1024;

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'shop.db');
}

async function createKey(keyStore: KeyStore): Promise<string> {
  const key = randomBytes(32).toString('hex');
  await keyStore.writeKey(key);
  if ((await keyStore.readKey()) !== key) {
    throw new StartupError(
      `A new database key could not be read back from ${keyStore.location}, so no shop was created. Set SHOP_KEY_FILE to keep the key in a file.`,
    );
  }
  return key;
}

async function loadKey(databasePath: string, keyStore: KeyStore): Promise<string> {
  const key = await keyStore.readKey();
  if (key === null && existsSync(databasePath)) {
    throw new StartupError(
      `The shop database ${databasePath} exists, but its key is missing from ${keyStore.location}. Put the key back, or set SHOP_KEY_FILE to a file that holds it. Nothing was changed.`,
    );
  }
  if (key !== null && !/^[0-9a-f]{64}$/i.test(key)) {
    throw new StartupError(
      `The database key in ${keyStore.location} is not 64 hexadecimal digits. Nothing was changed.`,
    );
  }
  return key ?? createKey(keyStore);
}

function configureConnection(connection: Sqlite.Database, key: string): void {
  connection.pragma(`key = "raw:${key}"`);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Without it, deleted messages stay readable in free pages.
  connection.pragma('secure_delete = ON');
  connection.pragma(`cache_size = -${CACHE_SIZE_KIB}`);
  // SQLite does not encrypt its temporary files.
  connection.pragma('temp_store = MEMORY');
}

/** Opens and migrates the shop's encrypted database. A first start creates it and its key. */
export async function openDatabase(dataDirectory: string, keyStore: KeyStore): Promise<Database> {
  const databasePath = getDatabasePath(dataDirectory);
  const key = await loadKey(databasePath, keyStore);
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });

  const connection = new Sqlite(databasePath);
  try {
    configureConnection(connection, key);
    const database = drizzle({ client: connection, casing: 'snake_case' });
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    return database;
  } catch (error) {
    connection.close();
    if (!hasErrorCode(error, 'SQLITE_NOTADB')) throw error;
    throw new StartupError(
      `The key in ${keyStore.location} does not open the shop database ${databasePath}. Check that it is this shop's key and that the file is not damaged. Nothing was changed.`,
    );
  }
}
