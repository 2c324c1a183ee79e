// The entry of the thread that `runSqlInThread` starts.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { listEncryptionPragmas } from '../db/databaseKey.ts';
import type { SqlThreadData } from './runSqlInThread.ts';

function runStatements({ databasePath, key, statements }: SqlThreadData): unknown {
  const connection = new Sqlite(databasePath, { fileMustExist: true });
  try {
    for (const pragma of listEncryptionPragmas(key)) connection.pragma(pragma);
    let lastValue: unknown;
    for (const { sql, parameters = [] } of statements) {
      const statement = connection.prepare(sql);
      if (statement.reader) lastValue = statement.pluck().get(parameters);
      else statement.run(parameters);
    }
    return lastValue;
  } finally {
    connection.close();
  }
}

try {
  parentPort?.postMessage(runStatements(workerData as SqlThreadData));
} catch (error) {
  if (!(error instanceof Sqlite.SqliteError)) throw error;
  // An SqliteError is not a native error, and would reach the main thread without its message.
  throw Object.assign(new Error(error.message), { code: error.code });
}
