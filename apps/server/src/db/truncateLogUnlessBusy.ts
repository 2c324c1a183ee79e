import type { Database } from './Database.ts';

/**
 * Empties the write-ahead log. Waiting for a backup that is reading the database would stall the
 * shop, so this does not wait, and the backup empties the log after its copy.
 */
export function truncateLogUnlessBusy({ $client: connection }: Database): void {
  const busyTimeoutMs = Number(connection.pragma('busy_timeout', { simple: true }));
  connection.pragma('busy_timeout = 0');
  try {
    connection.pragma('wal_checkpoint(TRUNCATE)');
  } finally {
    connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}
