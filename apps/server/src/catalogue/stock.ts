import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import type { CartItem } from '@shop/core/orders/OrderQuote';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { products } from '../db/schema/catalogue.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError, requireRecord } from '../runtime/errors.ts';
import { findProductRow } from './productQueries.ts';

const isProduct = eq(products.id, sql.placeholder('productId'));

const getAdjustReservedQuery = cachePreparedQuery((database) =>
  database
    .update(products)
    .set({ reserved: sql`max(0, ${products.reserved} + ${sql.placeholder('qtyDelta')})` })
    .where(isProduct)
    .prepare(),
);

// A sale increments `version`, so an editor that still shows the old stock cannot write it back.
const getAdjustStockQuery = cachePreparedQuery((database) =>
  database
    .update(products)
    .set({
      stock: sql`max(0, ${products.stock} + ${sql.placeholder('qtyDelta')})`,
      version: sql`${products.version} + 1`,
    })
    .where(isProduct)
    .prepare(),
);

export function reserveStock(context: ShopContext, { productId, qty }: CartItem): void {
  const product = requireRecord(findProductRow(context, productId), 'Product', productId);
  const availableQty = getAvailableQty(product);
  if (qty > availableQty) {
    throw new DomainError(
      'insufficient_stock',
      `Insufficient stock: productId=${productId}, qty=${qty}, availableQty=${availableQty}`,
    );
  }
  getAdjustReservedQuery(context.database).run({ productId, qtyDelta: qty });
}

export function releaseStock({ database }: ShopContext, { productId, qty }: CartItem): void {
  getAdjustReservedQuery(database).run({ productId, qtyDelta: -qty });
}

/** Puts refunded units back in stock. A deleted or untracked product is left unchanged. */
export function incrementStock({ database }: ShopContext, { productId, qty }: CartItem): void {
  getAdjustStockQuery(database).run({ productId, qtyDelta: qty });
}

/** Takes sold units out of stock, stopping at 0, and returns the number of units that were missing. */
export function decrementStock(context: ShopContext, { productId, qty }: CartItem): number {
  const stock = findProductRow(context, productId)?.stock ?? null;
  if (stock === null) return 0;
  getAdjustStockQuery(context.database).run({ productId, qtyDelta: -qty });
  return Math.max(0, qty - stock);
}
