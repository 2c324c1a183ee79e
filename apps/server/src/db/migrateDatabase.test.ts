import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './migrateDatabase.ts';

// The ES module build of this API fails on its own `require` calls.
const drizzleKit = createRequire(import.meta.url)('drizzle-kit/api');

const FIRST_MIGRATION = [
  'create table orders (id integer primary key, note text)',
  'create table lines (order_id integer references orders on delete cascade)',
  'insert into orders values (1, null)',
  'insert into lines values (1)',
];

/** The statements that drizzle-kit generates to change the definition of the column `note`. */
function createTableRebuild(noteDefinition: string) {
  return [
    'PRAGMA foreign_keys=OFF',
    `create table __new_orders (id integer primary key, note ${noteDefinition})`,
    'insert into __new_orders select * from orders',
    'drop table orders',
    'alter table __new_orders rename to orders',
    'PRAGMA foreign_keys=ON',
  ];
}

function applyMigrations(database, migrations: string[][]) {
  const directory = createTemporaryDirectory();
  const entries = migrations.map((statements, index) => {
    const sql = statements.join('--> statement-breakpoint');
    writeFileSync(path.join(directory, `${index}.sql`), sql);
    return { tag: String(index), when: index + 1 };
  });
  mkdirSync(path.join(directory, 'meta'));
  writeFileSync(path.join(directory, 'meta/_journal.json'), JSON.stringify({ entries }));
  migrateDatabase(database, true, directory);
}

function createDatabaseAtFirstMigration() {
  const database = drizzle({ client: new Sqlite(':memory:') });
  onTestFinished(() => void database.$client.close());
  applyMigrations(database, [FIRST_MIGRATION]);
  return database;
}

function readLatestSnapshot() {
  const metaDirectory = path.join(MIGRATIONS_DIRECTORY, 'meta');
  const fileNames = readdirSync(metaDirectory).filter((name) => name.endsWith('_snapshot.json'));
  return JSON.parse(readFileSync(path.join(metaDirectory, fileNames.sort().at(-1)), 'utf8'));
}

test('has a migration for every change to src/db/schema', async () => {
  const schemaModules = Object.values(import.meta.glob('./schema/*.ts', { eager: true }));
  const schemaExports = Object.assign({}, ...schemaModules);
  const snapshot = await drizzleKit.generateSQLiteDrizzleJson(
    schemaExports,
    undefined,
    'snake_case',
  );

  const missingStatements = await drizzleKit.generateSQLiteMigration(
    readLatestSnapshot(),
    snapshot,
  );

  expect(missingStatements, 'Run "npm run generate-migration -w @shop/server"').toEqual([]);
});

test('keeps the child rows of a table that a migration rebuilds', () => {
  const database = createDatabaseAtFirstMigration();

  applyMigrations(database, [FIRST_MIGRATION, createTableRebuild('integer')]);

  expect(database.$client.prepare('select * from lines').all()).toEqual([{ order_id: 1 }]);
});

test('enforces foreign keys after a migration', () => {
  const { $client: connection } = createDatabaseAtFirstMigration();

  expect(() => connection.exec('insert into lines values (2)')).toThrow('FOREIGN KEY');
});

test('rolls back every pending migration when one fails', () => {
  const database = createDatabaseAtFirstMigration();
  const originalContent = database.$client.serialize();
  const migrations = [FIRST_MIGRATION, ['delete from lines'], createTableRebuild('text not null')];

  expect(() => applyMigrations(database, migrations)).toThrow(
    /could not be updated.*NOT NULL constraint failed.*Nothing was changed/,
  );
  expect(database.$client.serialize().equals(originalContent)).toBe(true);
});

test('leaves a database from a newer release unchanged', () => {
  const database = createDatabaseAtFirstMigration();
  applyMigrations(database, [FIRST_MIGRATION, createTableRebuild('integer')]);
  const originalContent = database.$client.serialize();

  expect(() => applyMigrations(database, [FIRST_MIGRATION])).toThrow('from a newer release');
  expect(database.$client.serialize().equals(originalContent)).toBe(true);
});
