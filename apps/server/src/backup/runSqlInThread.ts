import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

interface SqlStatement {
  sql: string;
  parameters?: (string | number | Uint8Array)[];
}

export interface SqlThreadData {
  databasePath: string;
  key: string;
  statements: SqlStatement[];
}

/**
 * Runs statements on a connection in a worker thread, so that a long one does not stall the shop.
 * Resolves to the first value of the last query.
 */
export async function runSqlInThread(
  databasePath: string,
  key: string,
  statements: SqlStatement[],
): Promise<unknown> {
  const thread = new Worker(new URL('../../run.js', import.meta.url), {
    argv: ['src/backup/sqlThread.ts'],
    workerData: { databasePath, key, statements } satisfies SqlThreadData,
  });
  const messages: unknown[] = await once(thread, 'message');
  return messages[0];
}
