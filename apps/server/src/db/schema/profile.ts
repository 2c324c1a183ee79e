import { LANGUAGES } from '@shop/core/messages/languages';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds one row. */
export const shopProfile = sqliteTable('shop_profile', {
  id: integer().primaryKey(),
  name: text().notNull().default(''),
  currency: text().notNull().default('USD'),
  timeZone: text().notNull(),
  isOpen: integer({ mode: 'boolean' }).notNull().default(true),
  orderExpiryHours: integer().notNull().default(24),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  welcome: text().notNull().default(''),
  deliveryPolicy: text().notNull().default(''),
  returnsPolicy: text().notNull().default(''),
  version: integer().notNull().default(1),
});
export type ProfileRow = typeof shopProfile.$inferSelect;
