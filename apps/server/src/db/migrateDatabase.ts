import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles, type MigrationConfig } from 'drizzle-orm/migrator';
import { classifyStorageError } from '../runtime/classifyStorageError.ts';
import { CommandError } from '../runtime/errors.ts';
import type { Database } from './Database.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = '__drizzle_migrations';

/** Returns the generation time of the newest applied migration, or 0 for a new database. */
function getSchemaVersion({ $client: connection }: Database): number {
  const table = connection
    .prepare('select 1 from sqlite_schema where name = ?')
    .get(MIGRATIONS_TABLE);
  if (!table) return 0;
  return Number(
    connection.prepare(`select max(created_at) from ${MIGRATIONS_TABLE}`).pluck().get(),
  );
}

/** Drizzle applies all pending migrations in one transaction. */
function applyPendingMigrations(database: Database, config: MigrationConfig): void {
  // A migration changes a column by copying and dropping its table, which would cascade to the
  // child rows. Its own `PRAGMA foreign_keys=OFF` has no effect inside the transaction.
  database.$client.pragma('foreign_keys = OFF');
  try {
    migrate(database, config);
  } catch (error) {
    if (!(error instanceof Error) || classifyStorageError(error)) throw error;
    const { message } = error.cause instanceof Error ? error.cause : error;
    throw new CommandError(
      `The shop’s data could not be updated for this release (${message}). Nothing was changed, so the previous release still runs it.`,
    );
  } finally {
    database.$client.pragma('foreign_keys = ON');
  }
}

/** Applies the pending migrations. Refuses a database that a newer release has migrated. */
export function migrateDatabase(
  database: Database,
  canMigrate: boolean,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): void {
  const config = { migrationsFolder: migrationsDirectory, migrationsTable: MIGRATIONS_TABLE };
  const schemaVersion = getSchemaVersion(database);
  const releaseVersion = readMigrationFiles(config).at(-1)?.folderMillis ?? 0;
  if (schemaVersion === releaseVersion) return;
  if (schemaVersion > releaseVersion) {
    throw new CommandError(
      'This shop’s data is from a newer release of the shop server. Update the server, then try again. Nothing was changed.',
    );
  }
  if (!canMigrate) {
    throw new CommandError(
      'An older release of the shop server is still running. Restart it, then try again.',
    );
  }
  applyPendingMigrations(database, config);
}
