import { uniq } from 'es-toolkit/array';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleRecentOrders } from '../customerOrders.ts';
import type { Command } from '../lexicon/Lexicon.ts';
import { containsTag, type Mention } from '../parsing/elements.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { showCart } from './cart.ts';
import { applyCartChanges } from './cartChanges.ts';
import { resumeCheckout, startCheckout } from './checkout.ts';
import { COMMAND_HANDLERS, startOrdering } from './commands.ts';
import { escalateConversation } from './escalateConversation.ts';
import { showMenu, showProductPage, showProducts } from './menu.ts';
import { runIfShopOpen } from './runIfShopOpen.ts';
import { handleUnparsedMessage } from './unparsedMessage.ts';

/** Commands that are only the frame of a question about a product, as in `hi, is there soap?`. */
const FRAMING_COMMANDS: Command[] = ['greeting', 'thanks', 'order', 'menu', 'more', 'help'];

function isCourtesy(command: Command): boolean {
  return command === 'greeting' || command === 'thanks';
}

function hasQuestionMark({ words }: ParsedMessage): boolean {
  return words.some((word) => word.text === '?');
}

function isQuestion(parsed: ParsedMessage): boolean {
  return hasQuestionMark(parsed) || containsTag(parsed.words, 'question');
}

function answerInquiries(turn: ChatTurn, inquiries: Mention[]): void {
  const category = inquiries.length === 1 ? inquiries[0]?.category : undefined;
  if (category === undefined)
    showProducts(turn, uniq(inquiries.flatMap((mention) => mention.productIds)));
  else showProductPage(turn, { category }, 0);
  if (inquiries.some((mention) => mention.confidence !== 'certain'))
    sendReply(turn, turn.messages.interpretationHint);
}

/** Finds what else a message asks besides its order, such as `and how much is delivery?`. */
function findSideCommand(parsed: ParsedMessage): Command | undefined {
  const sideCommands: Command[] = ['complaint', 'paid', 'human', 'repeat'];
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

/** Answers `how much is it?`, which can only be about what the customer has in front of them. */
function answerBareQuestion(turn: ChatTurn): void {
  const { conversation, prompt } = turn;
  runIfShopOpen(turn, () => {
    if (prompt?.kind === 'product_detail') showProducts(turn, [prompt.productId]);
    else if (conversation.checkout) resumeCheckout(turn);
    else if (conversation.cart.length > 0) showCart(turn);
    else showMenu(turn);
  });
}

/** Handles a message that has neither a product nor a command. */
function answerWithoutSubject(turn: ChatTurn, parsed: ParsedMessage): void {
  const { words, mentions, unknownWordCount } = parsed;
  const isFullyRead =
    unknownWordCount === 0 &&
    mentions.length === 0 &&
    !containsTag(words, 'negation', 'no', 'hesitation', 'past');
  if (!isFullyRead) handleUnparsedMessage(turn, parsed);
  else if (containsTag(words, 'question')) answerBareQuestion(turn);
  else if (containsTag(words, 'want', 'add')) startOrdering(turn);
  else if (hasQuestionMark(parsed)) handleUnparsedMessage(turn, parsed);
  else if (turn.conversation.checkout) resumeCheckout(turn);
  else
    sendReply(
      turn,
      containsTag(words, 'number') ? turn.messages.help : turn.messages.noActivePrompt,
    );
}

/** Returns the command that the message is about. A greeting before other text is not that. */
export function findMainCommand(parsed: ParsedMessage): Command | undefined {
  const [command] = parsed.commands;
  if (command === undefined || parsed.changes.length > 0) return undefined;
  if (parsed.inquiries.length > 0 && FRAMING_COMMANDS.includes(command)) return undefined;
  // One unknown word after a greeting is usually a name.
  const maxUnknownWordCount = hasQuestionMark(parsed) ? 0 : 1;
  const hasOtherText =
    parsed.unknownWordCount > maxUnknownWordCount ||
    parsed.mentions.length > 0 ||
    containsTag(parsed.words, 'negation');
  return isCourtesy(command) && hasOtherText ? undefined : command;
}

/** Handles a message that answers no prompt. */
export function answerRequest(turn: ChatTurn, parsed: ParsedMessage): void {
  const command = findMainCommand(parsed);
  if (command) COMMAND_HANDLERS[command](turn, parsed);
  else if (parsed.changes.length > 0) runIfShopOpen(turn, () => answerOrder(turn, parsed));
  else if (parsed.inquiries.length > 0) runIfShopOpen(turn, () => answerProductName(turn, parsed));
  else answerWithoutSubject(turn, parsed);
}
