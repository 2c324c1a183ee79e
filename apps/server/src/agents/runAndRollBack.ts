import { runInTransaction, type Database } from '../db/Database.ts';

/** Runs `operation` for its result or its error, and undoes its writes. */
export function runAndRollBack<Result>(database: Database, operation: () => Result): Result {
  return runInTransaction(database, () => {
    database.$client.exec('SAVEPOINT dry_run');
    const result = operation();
    database.$client.exec('ROLLBACK TO dry_run');
    return result;
  });
}
