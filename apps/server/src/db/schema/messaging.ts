import { SEND_FAILURE_CODES } from '@shop/core/api/messenger';
import type { TextRange } from '@shop/core/messages/markup';
import type { Prompt } from '@shop/core/messages/Prompt';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const incomingMessages = sqliteTable(
  'incoming_messages',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    senderId: text().notNull(),
    senderName: text().notNull(),
    senderTimestamp: integer().notNull(),
    text: text().notNull(),
    attachmentKind: text({ enum: ['image', 'voice', 'file'] }),
    receivedAt: integer().notNull(),
    handledAt: integer(),
  },
  (table) => [
    uniqueIndex('incoming_messages_sender').on(table.senderId, table.senderTimestamp),
    index('incoming_messages_transcript').on(table.senderId),
    index('incoming_messages_unhandled')
      .on(table.senderId)
      .where(sql`handled_at is null`),
  ],
);
export type IncomingMessageRow = typeof incomingMessages.$inferSelect;

export interface FileReference {
  fileId: string;
  fileName: string;
}

export const outgoingMessages = sqliteTable(
  'outgoing_messages',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    recipientId: text().notNull(),
    text: text().notNull(),
    boldRanges: text({ mode: 'json' }).$type<TextRange[]>().notNull(),
    attachments: text({ mode: 'json' }).$type<FileReference[]>().notNull(),
    prompt: text({ mode: 'json' }).$type<Prompt>(),
    /** `owner` for a reply that the owner typed, `shop` for an automatic message. */
    author: text({ enum: ['shop', 'owner'] })
      .notNull()
      .default('shop'),
    createdAt: integer().notNull(),
    sentAt: integer(),
    failureCount: integer().notNull().default(0),
    failureCode: text({ enum: SEND_FAILURE_CODES }),
    retryAt: integer(),
    /** The length of the delay that ends at `retryAt`. */
    retryDelayMs: integer().notNull().default(0),
    /** True when an attempt before the one at `sentAt` may have reached the recipient. */
    hasUnconfirmedAttempt: integer({ mode: 'boolean' }).notNull().default(false),
    /** A suspended message is not attempted and does not block the recipient's later messages. */
    isSuspended: integer({ mode: 'boolean' }).notNull().default(false),
    /** When the owner cancelled this undelivered message. It then stays suspended. */
    discardedAt: integer(),
  },
  (table) => [
    index('outgoing_messages_recipient').on(table.recipientId),
    index('outgoing_messages_prompts')
      .on(table.recipientId, table.sentAt)
      .where(sql`prompt is not null`),
    index('outgoing_messages_failed')
      .on(table.id)
      .where(sql`failure_code is not null`),
    index('outgoing_messages_unsent')
      .on(table.recipientId)
      .where(sql`sent_at is null`),
  ],
);
export type OutgoingMessageRow = typeof outgoingMessages.$inferSelect;
