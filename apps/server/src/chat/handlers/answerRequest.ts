import { uniq } from 'es-toolkit/array';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleRecentOrders } from '../customerOrders.ts';
import type { Command } from '../lexicon/Lexicon.ts';
import { findNeighbor, hasTag, type Mention, type Word } from '../parsing/elements.ts';
import { findMainCommand } from '../parsing/findMainCommand.ts';
import { isQuestion } from '../parsing/messagePredicates.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { answerWithoutSubject } from './answerWithoutSubject.ts';
import { applyCartChanges } from './cartChanges.ts';
import { startCheckout } from './checkout.ts';
import { COMMAND_HANDLERS } from './commands.ts';
import { escalateConversation } from './escalateConversation.ts';
import { showProductPage } from './menu.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';
import { showProducts } from './showProducts.ts';

function answerInquiries(turn: ChatTurn, inquiries: Mention[]): void {
  const category = inquiries.length === 1 ? inquiries[0]?.category : undefined;
  if (category === undefined)
    showProducts(turn, uniq(inquiries.flatMap((mention) => mention.productIds)));
  else showProductPage(turn, { category }, 0);
  if (inquiries.some((mention) => mention.confidence !== 'certain'))
    sendReply(turn, turn.messages.interpretationHint);
}

/** True for `the usual and a candle`, and false for `a candle, same as last time`. */
function isRepeatAnItem(words: Word[]): boolean {
  const index = words.findIndex((word) => word.tag === 'repeat');
  return ([-1, 1] as const).some((step) =>
    hasTag(findNeighbor(words, index, step, ['repeat', 'article', 'punctuation', 'polite']), 'and'),
  );
}

/** Finds what else a message asks besides its order, such as `and how much is delivery?`. */
function findSideCommand(parsed: ParsedMessage): Command | undefined {
  const sideCommands: Command[] = ['complaint', 'paid', 'human'];
  if (isRepeatAnItem(parsed.words)) sideCommands.push('repeat');
  if (isQuestion(parsed)) sideCommands.push('health', 'delivery', 'returns', 'status');
  return parsed.commands.find((command) => sideCommands.includes(command));
}

/** With an empty cart, `remove the soap` is about an order, which only the owner can change. */
function isAboutPlacedOrder(turn: ChatTurn, { changes }: ParsedMessage): boolean {
  return (
    turn.conversation.cart.length === 0 &&
    changes.every((change) => change.operation === 'remove') &&
    listVisibleRecentOrders(turn, 1).some(
      ({ state }) => state !== 'fulfilled' && state !== 'cancelled',
    )
  );
}

/** A name in reply to `Which one do you mean?` narrows that choice and keeps its quantity. */
function answerProductName(turn: ChatTurn, parsed: ParsedMessage): void {
  const { prompt } = turn;
  const [mention] = parsed.inquiries;
  const isChoice =
    prompt?.kind === 'cart_change' &&
    prompt.question === 'product' &&
    parsed.inquiries.length === 1;
  if (!isChoice && parsed.impliedChanges.length > 0)
    return answerOrder(turn, { ...parsed, changes: parsed.impliedChanges, inquiries: [] });
  if (!isChoice || !mention || isQuestion(parsed)) return answerInquiries(turn, parsed.inquiries);
  const change = { ...prompt.change, candidateProductIds: mention.productIds, isUncertain: true };
  applyCartChanges(turn, [change, ...prompt.remainingChanges]);
}

function answerOrder(turn: ChatTurn, parsed: ParsedMessage): void {
  const { conversation, messages, prompt } = turn;
  if (isAboutPlacedOrder(turn, parsed)) return escalateConversation(turn, messages.escalated);
  if (parsed.commands.includes('clear_cart')) conversation.cart = [];
  const earlierChanges = prompt?.kind === 'cart_change' ? prompt.remainingChanges : [];
  const notes = parsed.unknownItems.map((text) => messages.formatProductNotFound(text));
  const isComplete = applyCartChanges(turn, [...parsed.changes, ...earlierChanges], notes);

  const sideCommand = findSideCommand(parsed);
  if (sideCommand) COMMAND_HANDLERS[sideCommand](turn, parsed);
  else if (parsed.hasOpenQuestion) escalateConversation(turn, messages.questionForwarded);
  if (!isComplete) return;
  if (parsed.inquiries.length > 0) answerInquiries(turn, parsed.inquiries);
  else if (parsed.commands.includes('checkout')) startCheckout(turn);
}

/** Handles a message that answers no prompt. */
export function answerRequest(turn: ChatTurn, parsed: ParsedMessage): void {
  const command = findMainCommand(parsed);
  if (command) COMMAND_HANDLERS[command](turn, parsed);
  else if (parsed.changes.length > 0) runIfShopOpen(turn, () => answerOrder(turn, parsed));
  else if (parsed.inquiries.length > 0) runIfShopOpen(turn, () => answerProductName(turn, parsed));
  else answerWithoutSubject(turn, parsed);
}
