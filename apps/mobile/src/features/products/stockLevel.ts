import type { Product } from '@shop/core/api/products';
import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import type { BadgeProps } from '../../ui/Badge.tsx';

const LOW_STOCK_QTY = 5;

export function isOutOfStock(product: Product): boolean {
  return getAvailableQty(product) === 0;
}

export function isLowOnStock(product: Product): boolean {
  return !isOutOfStock(product) && getAvailableQty(product) <= LOW_STOCK_QTY;
}

/** Describes the units that customers can still order. */
export function getStockBadge(product: Product): BadgeProps {
  if (product.stock === null) return { label: 'Not tracked', tone: 'neutral' };
  if (isOutOfStock(product)) return { label: 'Out of stock', tone: 'critical' };
  const availableQty = getAvailableQty(product).toLocaleString('en');
  return isLowOnStock(product)
    ? { label: `${availableQty} left`, tone: 'attention' }
    : { label: `${availableQty} in stock`, tone: 'neutral' };
}
