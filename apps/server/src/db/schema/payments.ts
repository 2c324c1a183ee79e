import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds one row. */
export const paymentSettings = sqliteTable('payment_settings', {
  id: integer().primaryKey(),
  manualEnabled: integer({ mode: 'boolean' }).notNull().default(false),
  manualText: text().notNull().default(''),
  version: integer().notNull().default(1),
});
