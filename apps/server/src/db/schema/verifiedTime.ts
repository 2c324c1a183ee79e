import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Holds one row: the last result of `advanceVerifiedTime`. */
export const verifiedTime = sqliteTable('verified_time', {
  id: integer().primaryKey(),
  timeMs: integer().notNull(),
});
