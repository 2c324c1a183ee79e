import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { listEncryptionPragmas } from '../../../src/db/databaseKey.ts';
import { getDatabasePath } from '../../../src/db/openDatabase.ts';
import type { ServerProcess } from './ServerProcess.ts';

/** Reads the shop's database, or the backup at `filePath`, without the server's queries. */
export function queryDatabase(
  server: ServerProcess,
  sql: string,
  filePath = getDatabasePath(server.dataDirectory),
) {
  const connection = new Sqlite(filePath, { readonly: true });
  try {
    const key = readFileSync(server.keyFile, 'utf8').trim();
    for (const pragma of listEncryptionPragmas(key)) connection.pragma(pragma);
    return connection.prepare(sql).all();
  } finally {
    connection.close();
  }
}

export function listBackupPaths({ directory }: ServerProcess) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith('.backup'))
    .map((relativePath) => path.join(directory, relativePath));
}
