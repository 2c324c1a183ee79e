import { blob, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const files = sqliteTable(
  'files',
  {
    id: text().primaryKey(),
    kind: text({ enum: ['photo', 'document'] }).notNull(),
    mimeType: text().notNull(),
    /** Null while a record refers to the file; otherwise the time from which it can be deleted. */
    expiresAt: integer(),
    content: blob({ mode: 'buffer' }).notNull(),
  },
  (table) => [index('files_expires_at').on(table.expiresAt)],
);
export type FileRow = typeof files.$inferSelect;
