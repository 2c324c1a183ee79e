import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleUnpaidOrders } from '../customerOrders.ts';
import { containsQuestionMark, containsTag } from '../parsing/elements.ts';
import { hasOnlyLexiconWords, isWithdrawal } from '../parsing/messagePredicates.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { showCart } from './cart.ts';
import { applyCartChanges } from './cartChanges.ts';
import { startOrdering } from './commands.ts';
import { findListSelection } from './findListSelection.ts';
import { showMenu } from './menu.ts';
import { startCancellation } from './orders.ts';
import { repeatOpenQuestion } from './repeatOpenQuestion.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';
import { showProducts } from './showProducts.ts';
import { handleUnparsedMessage } from './unparsedMessage.ts';

/** Answers `how much is it?`, which can only be about what the customer has last been shown. */
function answerBareQuestion(turn: ChatTurn): void {
  const { conversation, prompt } = turn;
  if (prompt?.kind === 'product_detail') return showProducts(turn, [prompt.productId]);
  if (repeatOpenQuestion(turn)) return;
  if (conversation.cart.length > 0) showCart(turn);
  else showMenu(turn);
}

/** Asks whether to remove the last product from the cart, or to cancel the unpaid order. */
function answerWithdrawal(turn: ChatTurn, parsed: ParsedMessage): void {
  const { cart, currentProductId } = turn.conversation;
  const item = cart.find(({ productId }) => productId === currentProductId) ?? cart.at(-1);
  if (item)
    applyCartChanges(turn, [
      { operation: 'remove', candidateProductIds: [item.productId], qty: null, isUncertain: true },
    ]);
  else if (listVisibleUnpaidOrders(turn).length > 0) startCancellation(turn);
  else handleUnparsedMessage(turn, parsed);
}

function answerRemark(turn: ChatTurn, { words }: ParsedMessage): void {
  const { help, noActivePrompt } = turn.messages;
  if (!repeatOpenQuestion(turn))
    sendReply(turn, containsTag(words, 'number') ? help : noActivePrompt);
}

/** Handles a message that has neither a product nor a command. */
export function answerWithoutSubject(turn: ChatTurn, parsed: ParsedMessage): void {
  const { words } = parsed;
  if (isWithdrawal(parsed)) return answerWithdrawal(turn, parsed);
  const isPlainRequest =
    hasOnlyLexiconWords(parsed) &&
    !containsTag(words, 'negation', 'no', 'hesitation', 'past', 'interrogative');
  if (!isPlainRequest) return handleUnparsedMessage(turn, parsed);

  const selection = findListSelection(turn.prompt, words);
  if (selection) runIfShopOpen(turn, () => applyCartChanges(turn, selection));
  else if (containsTag(words, 'question')) runIfShopOpen(turn, () => answerBareQuestion(turn));
  else if (containsTag(words, 'want', 'add')) startOrdering(turn);
  else if (containsQuestionMark(words)) handleUnparsedMessage(turn, parsed);
  else answerRemark(turn, parsed);
}
