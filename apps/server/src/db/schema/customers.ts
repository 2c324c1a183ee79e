import type { Address } from '@shop/core/api/orders';
import { LANGUAGES } from '@shop/core/messages/languages';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const customers = sqliteTable('customers', {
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
  /** When the safety number changed; null once the owner has confirmed the person. */
  identityChangedAt: integer(),
  createdAt: integer().notNull(),
});
export type CustomerRow = typeof customers.$inferSelect;
