import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { StartupError } from '../runtime/errors.ts';
import type { Database } from './Database.ts';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
  migrationsTable: '__drizzle_migrations',
};

/** Returns the generation time of the newest applied migration, or 0 for a new database. */
function getSchemaVersion({ $client: connection }: Database): number {
  const { migrationsTable } = MIGRATION_CONFIG;
  const table = connection
    .prepare('select 1 from sqlite_schema where name = ?')
    .get(migrationsTable);
  if (!table) return 0;
  return Number(connection.prepare(`select max(created_at) from ${migrationsTable}`).pluck().get());
}

/** Applies the pending migrations. Refuses a database that a newer release has migrated. */
export function migrateDatabase(database: Database, canMigrate: boolean): void {
  const schemaVersion = getSchemaVersion(database);
  const releaseVersion = readMigrationFiles(MIGRATION_CONFIG).at(-1)?.folderMillis ?? 0;
  if (schemaVersion === releaseVersion) return;
  if (schemaVersion > releaseVersion) {
    throw new StartupError(
      'This shop’s data is from a newer release of the shop server. Update the server, then try again. Nothing was changed.',
    );
  }
  if (!canMigrate) {
    throw new StartupError(
      'An older release of the shop server is still running. Restart it, then try again.',
    );
  }
  migrate(database, MIGRATION_CONFIG);
}
