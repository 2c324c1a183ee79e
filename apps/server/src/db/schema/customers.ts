import type { Address } from '@shop/core/api/orders';
import { LANGUAGES } from '@shop/core/messages/languages';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';

export const customers = sqliteTable(
  'customers',
  {
    id: text().primaryKey(),
    /** The Signal UUID. */
    messengerHandle: text().notNull().unique(),
    displayName: text().notNull(),
    /** The normalized words of every name that the customer has used, separated by spaces. */
    searchText: text().notNull(),
    /** Null follows the shop's reply language. */
    language: text({ enum: LANGUAGES }),
    savedAddress: text({ mode: 'json' }).$type<Address>(),
    /** A blocked customer's messages are ignored. */
    isBlocked: integer({ mode: 'boolean' }).notNull().default(false),
    /** An erased customer has no personal data left, and cannot be sent a message. */
    isErased: integer({ mode: 'boolean' }).notNull().default(false),
    /** When the safety number changed; null once the owner has confirmed the person. */
    identityChangedAt: integer(),
    lastMessageAt: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('customers_search').on(table.id, table.searchText),
    index('customers_last_message').on(table.lastMessageAt, table.id),
    index('customers_identity_changed')
      .on(table.identityChangedAt)
      .where(sql`identity_changed_at is not null`),
  ],
);
export type CustomerRow = typeof customers.$inferSelect;

/** The trigram index of `customers.searchText`: an FTS5 table that a custom migration creates. */
export const customerNames = sqliteView('customer_names', {
  id: text('id').notNull(),
  searchText: text('search_text').notNull(),
}).existing();
