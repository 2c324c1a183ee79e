import type Sqlite from 'better-sqlite3';
import type { BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/**
 * Runs `operation` in one transaction, or in a savepoint when a transaction is already open.
 * `operation` must be synchronous: a write after an `await` would be outside the transaction.
 */
export function runInTransaction<Result>(database: Database, operation: () => Result): Result {
  return database.$client.transaction(operation).immediate();
}

/** Wraps a query builder so that each connection prepares the query once. */
export function cachePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
