import { ACCESS_MODES } from '@shop/core/api/profile';
import { LANGUAGES } from '@shop/core/messages/languages';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds one row. */
export const shopProfile = sqliteTable('shop_profile', {
  id: integer().primaryKey(),
  name: text().notNull().default(''),
  photoId: text(),
  about: text().notNull().default(''),
  username: text().notNull().default(''),
  access: text({ enum: ACCESS_MODES }).notNull().default('open'),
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

/** Holds one row: the values that were last written to the Signal account. */
export const syncedProfile = sqliteTable('synced_profile', {
  id: integer().primaryKey(),
  name: text().notNull().default(''),
  about: text().notNull().default(''),
  photoId: text(),
  username: text().notNull().default(''),
  usernameLink: text(),
  /** The requested username that Signal refused. */
  unavailableUsername: text(),
});
export type SyncedProfileRow = typeof syncedProfile.$inferSelect;
