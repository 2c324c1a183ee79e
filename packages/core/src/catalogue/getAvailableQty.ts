import type { Product } from '../api/products.ts';

/** Returns the units that a new order can reserve; `Infinity` when stock is not tracked. */
export function getAvailableQty(product: Pick<Product, 'stock' | 'reserved'>): number {
  return product.stock === null ? Infinity : Math.max(0, product.stock - product.reserved);
}
