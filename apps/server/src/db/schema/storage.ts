import { blob, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Empty outside the transaction of `assertStorageWritable`. */
export const storageProbes = sqliteTable('storage_probes', {
  content: blob({ mode: 'buffer' }).notNull(),
});
