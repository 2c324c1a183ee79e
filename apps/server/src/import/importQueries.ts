import { eq, sql, type SQL } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { products, type ProductRow } from '../db/schema/catalogue.ts';

/** Returns a placeholder whose value is encoded as the column requires. */
function createPlaceholder(field: keyof ProductRow): SQL {
  return sql`${sql.param(sql.placeholder(field), products[field])}`;
}

const IMPORTED_VALUES = {
  description: createPlaceholder('description'),
  priceMinor: createPlaceholder('priceMinor'),
  stock: createPlaceholder('stock'),
  category: createPlaceholder('category'),
  isHidden: createPlaceholder('isHidden'),
  updatedAt: createPlaceholder('updatedAt'),
};

export const getInsertQuery = cachePreparedQuery((database) =>
  database
    .insert(products)
    .values({
      ...IMPORTED_VALUES,
      id: createPlaceholder('id'),
      name: createPlaceholder('name'),
      normalizedName: createPlaceholder('normalizedName'),
    })
    .prepare(),
);

export const getUpdateQuery = cachePreparedQuery((database) =>
  database
    .update(products)
    .set({ ...IMPORTED_VALUES, version: sql`${products.version} + 1` })
    .where(eq(products.id, createPlaceholder('id')))
    .prepare(),
);
