import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { formatNumberedList, joinParagraphs } from '@shop/core/messages/markup';
import { findVisibleProduct } from '../../catalogue/productQueries.ts';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import { formatPrice, type ChatTurn } from '../ChatTurn.ts';

export const MENU_PAGE_SIZE = 15;

export function formatProductList(turn: ChatTurn, products: ProductRow[], firstNumber = 1): string {
  const labels = products.map((product) => {
    const detail =
      getAvailableQty(product) === 0
        ? turn.messages.outOfStockLabel
        : formatPrice(turn, product.priceMinor);
    return `${product.name} · ${detail}`;
  });
  return formatNumberedList(labels, firstNumber);
}

export function loadVisibleProducts({ context }: ChatTurn, productIds: string[]): ProductRow[] {
  return productIds.flatMap((productId) => findVisibleProduct(context, productId) ?? []);
}

/** Returns the first page of the products that are still for sale. */
export function loadListedProducts(turn: ChatTurn, productIds: string[]): ProductRow[] {
  return loadVisibleProducts(turn, productIds.slice(0, MENU_PAGE_SIZE));
}

export function formatProductChoice(
  turn: ChatTurn,
  products: ProductRow[],
  matchCount: number,
): string {
  return joinParagraphs(
    turn.messages.formatWhichProduct(formatProductList(turn, products)),
    matchCount > MENU_PAGE_SIZE && turn.messages.formatOmittedMatches(matchCount - products.length),
  );
}
