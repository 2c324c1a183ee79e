import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { outgoingMessages } from './messaging.ts';

/** The request ids of the owner's replies, which deduplicate a retried request. */
export const replyRequests = sqliteTable('reply_requests', {
  messageId: integer()
    .primaryKey()
    .references(() => outgoingMessages.id, { onDelete: 'cascade' }),
  requestId: text().notNull().unique(),
});

/** Holds one row once the owner has changed a setting. */
export const inboxSettings = sqliteTable('inbox_settings', {
  id: integer().primaryKey(),
  transcriptRetentionDays: integer().notNull(),
});
