import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { formatNumberedList, joinParagraphs } from '@shop/core/messages/markup';
import type { MenuScope } from '@shop/core/messages/Prompt';
import { getWelcomeText, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { getCatalogueIndex } from '../getCatalogueIndex.ts';
import { findListPrompt } from '../prompts.ts';
import { formatProductList, loadVisibleProducts, MENU_PAGE_SIZE } from './productLists.ts';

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
