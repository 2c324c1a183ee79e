import { stat, statfs } from 'node:fs/promises';
import type { Database } from '../db/Database.ts';
import { getDatabaseKey } from '../db/openDatabase.ts';
import type { AccountFile } from './accountFiles.ts';
import { BackupError } from './BackupError.ts';
import { runSqlInThread } from './runSqlInThread.ts';

/** What a snapshot holds besides the shop's own tables. */
interface SnapshotExtras {
  createdAt: number;
  accountFiles: AccountFile[];
}

/** A copy that fills the disk would also fail the shop's own writes. */
async function assertSpaceForCopy(databasePath: string): Promise<void> {
  const { bavail, bsize } = await statfs(databasePath);
  const freeBytes = bavail * bsize;
  const { size: sizeBytes } = await stat(databasePath);
  if (freeBytes < sizeBytes) {
    throw new BackupError(
      'disk_full',
      `No space for a snapshot: freeBytes=${freeBytes}, sizeBytes=${sizeBytes}`,
    );
  }
}

/**
 * Writes and verifies the content of a backup file: a consistent copy of the database, encrypted
 * with the same key, with two more tables for the extras.
 */
export async function writeSnapshot(
  database: Database,
  snapshotPath: string,
  { createdAt, accountFiles }: SnapshotExtras,
): Promise<void> {
  await assertSpaceForCopy(database.$client.name);
  const key = getDatabaseKey(database);
  await runSqlInThread(database.$client.name, key, [
    { sql: 'vacuum into ?', parameters: [snapshotPath] },
  ]);
  // A customer's erasure during the copy could not remove the old pages that the copy was reading.
  database.$client.pragma('wal_checkpoint(TRUNCATE)');

  const checkResult = await runSqlInThread(snapshotPath, key, [
    { sql: 'create table snapshot_info (created_at integer not null)' },
    { sql: 'insert into snapshot_info values (?)', parameters: [createdAt] },
    { sql: 'create table snapshot_files (relative_path text primary key, content blob)' },
    ...accountFiles.map(({ relativePath, content }) => ({
      sql: 'insert into snapshot_files values (?, ?)',
      parameters: [relativePath, content],
    })),
    { sql: 'pragma integrity_check' },
  ]);
  if (checkResult !== 'ok') {
    throw new BackupError('verification_failed', `integrity_check failed: ${String(checkResult)}`);
  }
}

/** Removes the extras from a snapshot and returns them. Returns null for any other database. */
export function extractSnapshotExtras({ $client: connection }: Database): SnapshotExtras | null {
  if (!connection.prepare("select 1 from sqlite_schema where name = 'snapshot_info'").get()) {
    return null;
  }
  const createdAt = Number(
    connection.prepare('select created_at from snapshot_info').pluck().get(),
  );
  const accountFiles = connection
    .prepare<[], AccountFile>('select relative_path as relativePath, content from snapshot_files')
    .all();
  connection.exec('drop table snapshot_info; drop table snapshot_files');
  return { createdAt, accountFiles };
}
