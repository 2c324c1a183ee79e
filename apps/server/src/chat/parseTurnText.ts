import type { ChatTurn } from './ChatTurn.ts';
import { getCatalogueIndex } from './getCatalogueIndex.ts';
import { parseMessage, type ParsedMessage } from './parsing/parseMessage.ts';
import { findProductList } from './prompts.ts';

/** Parses `text` against the catalogue and what the customer has last been shown. */
export function parseTurnText(
  { context, conversation, language, prompt }: ChatTurn,
  text: string,
): ParsedMessage {
  const { currentProductId } = conversation;
  const isShown =
    prompt?.kind === 'product_detail' ||
    (prompt?.kind === 'cart_change' && prompt.question !== 'product');
  return parseMessage(text, {
    catalogue: getCatalogueIndex(context),
    replyLanguage: language,
    currentProduct: currentProductId === null ? null : { id: currentProductId, isShown },
    productList: findProductList(prompt),
  });
}
