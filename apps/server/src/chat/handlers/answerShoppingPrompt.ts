import { formatBold } from '@shop/core/messages/markup';
import type { CartChange, PromptOf } from '@shop/core/messages/Prompt';
import { findVisibleProduct } from '../../catalogue/productQueries.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { containsTag } from '../parsing/elements.ts';
import type { Answer } from '../parsing/parseAnswer.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { findListPrompt, findProductList } from '../prompts.ts';
import { applyCartChanges } from './cartChanges.ts';
import { startCheckout } from './checkout.ts';
import { showProductPage } from './menu.ts';
import { selectOption } from './selectOption.ts';
import { showProducts } from './showProducts.ts';

type ShoppingPrompt = PromptOf<
  'category_menu' | 'product_menu' | 'product_choice' | 'product_detail' | 'cart' | 'cart_change'
>;

function answerList(turn: ChatTurn, answer: Answer): void {
  const prompt = findListPrompt(turn.prompt);
  const productList = findProductList(prompt);
  if (answer === 'no' || prompt === null) {
    sendReply(turn, turn.messages.noActivePrompt);
  } else if (prompt.kind === 'category_menu') {
    selectOption(turn, answer, prompt.list, (category) => showProductPage(turn, { category }, 0));
  } else if (productList) {
    selectOption(turn, answer, productList, (productId) => showProducts(turn, [productId], prompt));
  }
}

/** A digit selects another product while the customer is browsing a list, and is a quantity otherwise. */
function answerProductDetail(
  turn: ChatTurn,
  productId: string,
  answer: Answer,
  { words }: ParsedMessage,
): void {
  const addProduct = (qty: number | null): void => {
    applyCartChanges(turn, [
      { operation: 'add', candidateProductIds: [productId], qty, isUncertain: false },
    ]);
  };
  if (answer === 'no') return sendReply(turn, turn.messages.noActivePrompt);
  // `ok` may only acknowledge the details.
  if (answer === 'yes')
    return addProduct(words.some((word) => word.text.startsWith('ok')) ? null : 1);
  if (containsTag(words, 'list_number', 'ordinal', 'article')) return answerList(turn, answer);

  const list = findProductList(turn.prompt);
  const listedId = list?.options[answer - list.firstNumber];
  const isBareDigit = words.every((word) => word.kind !== 'word');
  if (!isBareDigit || listedId === undefined || listedId === productId) return addProduct(answer);
  answerList(turn, answer);
  const product = findVisibleProduct(turn.context, productId);
  if (product && !turn.conversation.hasSeenQtyHint) {
    turn.conversation.hasSeenQtyHint = true;
    sendReply(turn, turn.messages.formatQtyHint(formatBold(`${answer} ${product.name}`)));
  }
}

function answerCart(turn: ChatTurn, answer: Answer, { changes }: ParsedMessage): void {
  if (answer === 'yes' && turn.conversation.cart.length > 0) startCheckout(turn);
  else if (typeof answer !== 'number') sendReply(turn, turn.messages.noActivePrompt);
  else if (findListPrompt(turn.prompt) === null && changes.length > 0)
    applyCartChanges(turn, changes);
  else answerList(turn, answer);
}

function answerCartChange(
  turn: ChatTurn,
  { question, change, remainingChanges }: PromptOf<'cart_change'>,
  answer: Answer,
): void {
  const applyAnswer = (fields: Partial<CartChange>): void => {
    applyCartChanges(turn, [{ ...change, isUncertain: false, ...fields }, ...remainingChanges]);
  };
  if (answer === 'no') {
    turn.conversation.currentProductId = null;
    applyCartChanges(turn, remainingChanges, [turn.messages.changeDeclined]);
  } else if (question === 'product') {
    selectOption(turn, answer, change.candidateProductIds, (productId) =>
      applyAnswer({ candidateProductIds: [productId] }),
    );
  } else if (answer === 'yes' || answer === change.qty) {
    applyAnswer({});
  } else {
    applyAnswer({ qty: answer, isUncertain: change.isUncertain && change.qty !== null });
  }
}

/** Applies an answer to a prompt from before the checkout. */
export function answerShoppingPrompt(
  turn: ChatTurn,
  prompt: ShoppingPrompt,
  answer: Answer,
  parsed: ParsedMessage,
): void {
  const isFarewell = typeof answer !== 'number' && parsed.commands.includes('thanks');
  if (prompt.kind === 'cart_change') answerCartChange(turn, prompt, answer);
  else if (isFarewell) sendReply(turn, turn.messages.acknowledgement);
  else if (prompt.kind === 'product_detail')
    answerProductDetail(turn, prompt.productId, answer, parsed);
  else if (prompt.kind === 'cart') answerCart(turn, answer, parsed);
  else answerList(turn, answer);
}
