import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { files } from './files.ts';

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** `normalizeText(name)`, for sorting and matching. */
    normalizedName: text().notNull(),
    description: text().notNull().default(''),
    priceMinor: integer().notNull(),
    stock: integer(),
    /** Units in unpaid orders. It is counted for untracked stock too, so tracking can start later. */
    reserved: integer().notNull().default(0),
    category: text(),
    photoId: text().references(() => files.id),
    isHidden: integer({ mode: 'boolean' }).notNull().default(false),
    updatedAt: integer().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('products_normalized_name').on(table.normalizedName),
    check('products_quantities', sql`stock >= 0 and reserved >= 0`),
  ],
);
export type ProductRow = typeof products.$inferSelect;

export const deliveryOptions = sqliteTable('delivery_options', {
  id: text().primaryKey(),
  name: text().notNull(),
  priceMinor: integer().notNull(),
  isPickup: integer({ mode: 'boolean' }).notNull().default(false),
  version: integer().notNull().default(1),
});
