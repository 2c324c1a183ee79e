import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { formatNumberedList, joinParagraphs } from '@shop/core/messages/markup';
import type { MenuScope, Prompt } from '@shop/core/messages/Prompt';
import { findVisibleProduct } from '../../catalogue/productQueries.ts';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import { formatPrice, getWelcomeText, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { getCatalogueIndex } from '../getCatalogueIndex.ts';
import { findListPrompt } from '../prompts.ts';

const MENU_PAGE_SIZE = 15;

function formatProductList(turn: ChatTurn, products: ProductRow[], firstNumber = 1): string {
  const labels = products.map((product) => {
    const detail =
      getAvailableQty(product) === 0
        ? turn.messages.outOfStockLabel
        : formatPrice(turn, product.priceMinor);
    return `${product.name} · ${detail}`;
  });
  return formatNumberedList(labels, firstNumber);
}

function selectPage<Item>(
  items: Item[],
  requestedOffset: number,
): { pageItems: Item[]; firstNumber: number; hasNextPage: boolean } {
  const offset = requestedOffset < items.length ? requestedOffset : 0;
  const endOffset = offset + MENU_PAGE_SIZE;
  return {
    pageItems: items.slice(offset, endOffset),
    firstNumber: offset + 1,
    hasNextPage: endOffset < items.length,
  };
}

function showCategoryPage(turn: ChatTurn, offset: number, introduction?: string): void {
  const { messages } = turn;
  const { pageItems, firstNumber, hasNextPage } = selectPage(
    getCatalogueIndex(turn.context).categories,
    offset,
  );
  const list = formatNumberedList(
    pageItems.map((category) => category ?? messages.otherCategory),
    firstNumber,
  );
  sendReply(
    turn,
    joinParagraphs(
      introduction,
      messages.formatCategoryMenu(list),
      hasNextPage && messages.nextPageHint,
    ),
    {
      kind: 'category_menu',
      list: { firstNumber, options: pageItems },
    },
  );
}

export function showProductPage(
  turn: ChatTurn,
  scope: MenuScope,
  offset: number,
  introduction?: string,
): void {
  const { messages } = turn;
  const { productIds, productIdsByCategory } = getCatalogueIndex(turn.context);
  const scopeIds = scope === 'all' ? productIds : (productIdsByCategory.get(scope.category) ?? []);
  const { pageItems: pageIds, firstNumber, hasNextPage } = selectPage(scopeIds, offset);
  const pageItems = loadVisibleProducts(turn, pageIds);
  const exampleProduct = pageItems.find((product) => getAvailableQty(product) > 1) ?? pageItems[0];
  if (!exampleProduct) {
    sendReply(turn, joinParagraphs(messages.productUnavailable, messages.noActivePrompt));
    return;
  }
  const menu = messages.formatProductMenu(
    formatProductList(turn, pageItems, firstNumber),
    exampleProduct.name,
  );
  sendReply(turn, joinParagraphs(introduction, menu, hasNextPage && messages.nextPageHint), {
    kind: 'product_menu',
    scope,
    list: { firstNumber, options: pageItems.map((product) => product.id) },
  });
}

/** Lists the products, or their categories when the products do not fit on one page. */
export function showMenu(turn: ChatTurn, introduction?: string): void {
  const { productIds, categories } = getCatalogueIndex(turn.context);
  if (productIds.length > MENU_PAGE_SIZE && categories.length > 1) {
    showCategoryPage(turn, 0, introduction);
  } else {
    showProductPage(turn, 'all', 0, introduction);
  }
}

export function showWelcome(turn: ChatTurn): void {
  turn.conversation.isWelcomed = true;
  showMenu(turn, getWelcomeText(turn));
}

export function showNextMenuPage(turn: ChatTurn): void {
  const prompt = findListPrompt(turn.prompt);
  if (prompt?.kind !== 'category_menu' && prompt?.kind !== 'product_menu') {
    showMenu(turn);
    return;
  }
  const offset = prompt.list.firstNumber - 1 + prompt.list.options.length;
  if (prompt.kind === 'category_menu') showCategoryPage(turn, offset);
  else showProductPage(turn, prompt.scope, offset);
}

function showProductDetail(turn: ChatTurn, product: ProductRow, parentPrompt: Prompt | null): void {
  turn.conversation.currentProductId = product.id;
  sendReply(
    turn,
    turn.messages.formatProduct({
      ...product,
      price: formatPrice(turn, product.priceMinor),
      availableQty: getAvailableQty(product),
    }),
    { kind: 'product_detail', productId: product.id, parentPrompt },
    product.photoId === null ? [] : [{ fileId: product.photoId, fileName: product.name }],
  );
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

/** Shows the product, or asks which one. `parentPrompt` is the list that it was selected from. */
export function showProducts(
  turn: ChatTurn,
  productIds: string[],
  parentPrompt: Prompt | null = null,
): void {
  const products = loadListedProducts(turn, productIds);
  const [firstProduct] = products;
  if (!firstProduct) {
    showMenu(turn, turn.messages.productUnavailable);
  } else if (products.length === 1) {
    showProductDetail(turn, firstProduct, parentPrompt);
  } else {
    turn.conversation.currentProductId = null;
    sendReply(turn, formatProductChoice(turn, products, productIds.length), {
      kind: 'product_choice',
      productIds: products.map((product) => product.id),
    });
  }
}
