import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Holds one row from an erasure until the database file has been rewritten. */
export const compactionRequest = sqliteTable('compaction_request', {
  id: integer().primaryKey(),
});
