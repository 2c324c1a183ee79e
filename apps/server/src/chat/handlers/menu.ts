import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { formatNumberedList, joinParagraphs } from '@shop/core/messages/markup';
import type { MenuScope, Prompt } from '@shop/core/messages/Prompt';
import { findVisibleProduct, listVisibleProducts } from '../../catalogue/productQueries.ts';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import { formatPrice, sendReply, type ChatTurn } from '../ChatTurn.ts';

export const MENU_PAGE_SIZE = 15;

/** Returns the list that a number still selects from after a product or the cart has been shown. */
export function findListPrompt(prompt: Prompt | null): Prompt | null {
  if (prompt?.kind === 'product_detail' || prompt?.kind === 'cart') return prompt.parentPrompt;
  const isList =
    prompt?.kind === 'category_menu' ||
    prompt?.kind === 'product_menu' ||
    prompt?.kind === 'product_choice';
  return isList ? prompt : null;
}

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

/** Returns the categories in alphabetical order, with null for "no category" last. */
function listCategories(products: ProductRow[]): (string | null)[] {
  const categories = new Set(products.map((product) => product.category));
  const names = [...categories]
    .filter((category) => category !== null)
    .sort((first, second) => first.localeCompare(second));
  return categories.has(null) ? [...names, null] : names;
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
    listCategories(listVisibleProducts(turn.context)),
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
  const products = listVisibleProducts(turn.context).filter(
    (product) => scope === 'all' || product.category === scope.category,
  );
  const { pageItems, firstNumber, hasNextPage } = selectPage(products, offset);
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
  const products = listVisibleProducts(turn.context);
  if (products.length > MENU_PAGE_SIZE && listCategories(products).length > 1) {
    showCategoryPage(turn, 0, introduction);
  } else {
    showProductPage(turn, 'all', 0, introduction);
  }
}

export function showWelcome(turn: ChatTurn): void {
  showMenu(turn, turn.profile.welcome || turn.messages.formatWelcome(turn.profile.name));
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

function showProductDetail(turn: ChatTurn, product: ProductRow): void {
  turn.conversation.currentProductId = product.id;
  sendReply(
    turn,
    turn.messages.formatProduct({
      ...product,
      price: formatPrice(turn, product.priceMinor),
      availableQty: getAvailableQty(product),
    }),
    { kind: 'product_detail', productId: product.id, parentPrompt: findListPrompt(turn.prompt) },
    product.photoId === null ? [] : [{ fileId: product.photoId, fileName: product.name }],
  );
}

/** Returns the first page of the products that are still for sale. */
export function loadListedProducts(turn: ChatTurn, productIds: string[]): ProductRow[] {
  return productIds
    .slice(0, MENU_PAGE_SIZE)
    .flatMap((productId) => findVisibleProduct(turn.context, productId) ?? []);
}

/** Shows the product, or asks which one when there are several. */
export function showProducts(turn: ChatTurn, productIds: string[]): void {
  const products = loadListedProducts(turn, productIds);
  const [firstProduct] = products;
  if (!firstProduct) {
    showMenu(turn, turn.messages.productUnavailable);
  } else if (products.length === 1) {
    showProductDetail(turn, firstProduct);
  } else {
    sendReply(turn, turn.messages.formatWhichProduct(formatProductList(turn, products)), {
      kind: 'product_choice',
      productIds: products.map((product) => product.id),
    });
  }
}
