import type { Language } from '@shop/core/messages/languages';
import { admitMessage, MAX_MESSAGE_LENGTH } from './admitMessage.ts';
import type { ChatTurn } from './ChatTurn.ts';
import { collectAddress } from './handlers/address.ts';
import { answerDocumentRequest } from './handlers/answerDocumentRequest.ts';
import { answerPaymentMention } from './handlers/answerPaymentMention.ts';
import { answerPrompt } from './handlers/answerPrompt.ts';
import { answerRequest } from './handlers/answerRequest.ts';
import { resumeCheckout } from './handlers/checkout.ts';
import { answerDeliveryChange } from './handlers/checkoutChanges.ts';
import { answerCheckQuestion } from './handlers/checks.ts';
import { COMMAND_HANDLERS } from './handlers/commands.ts';
import { escalateConversation } from './handlers/escalateConversation.ts';
import { findAnswer } from './handlers/findAnswer.ts';
import { changeLanguage, offerLanguage } from './handlers/language.ts';
import { startOrderAction } from './handlers/orders.ts';
import type { Command } from './lexicon/Lexicon.ts';
import { parseTurnText } from './parseTurnText.ts';
import { findMainCommand } from './parsing/findMainCommand.ts';
import { hasOnlyLexiconWords, isProductRequest } from './parsing/messagePredicates.ts';
import { findRequestedLanguage } from './parsing/namedOptions.ts';
import type { Answer } from './parsing/parseAnswer.ts';
import type { ParsedMessage } from './parsing/parseMessage.ts';
import { tokenizeText } from './parsing/words/tokenizeText.ts';

/** Enough for a list of the 50 products that an order can have. */
const MAX_TOKEN_COUNT = 300;

/** These work at every prompt, when the message says nothing else. */
const GLOBAL_COMMANDS: Command[] = [
  'menu',
  'cart',
  'status',
  'pay',
  'cancel',
  'help',
  'human',
  'language',
  'pause',
];

/** A `yes` after the owner has written may answer the owner, so it decides nothing. */
function handleReplyToOwner(turn: ChatTurn, answer: Answer): boolean {
  const { conversation, ownerMessageAt, prompt } = turn;
  if (ownerMessageAt === null) return false;
  if (prompt?.kind === 'order_summary') resumeCheckout(turn);
  else if (prompt?.kind === 'cancel_confirmation') startOrderAction(turn, 'cancel', prompt.orderId);
  else if (prompt?.kind === 'check') startOrderAction(turn, 'pay', prompt.orderId);
  else if (typeof answer === 'number') return false;
  conversation.isEscalated = true;
  return true;
}

function findGlobalCommand(parsed: ParsedMessage): Command | undefined {
  const command = findMainCommand(parsed);
  return command && GLOBAL_COMMANDS.includes(command) && hasOnlyLexiconWords(parsed)
    ? command
    : undefined;
}

function routeAnswer(turn: ChatTurn, parsed: ParsedMessage, answer: Answer): void {
  const isHandled =
    handleReplyToOwner(turn, answer) ||
    answerCheckQuestion(turn) ||
    collectAddress(turn, parsed, answer);
  if (!isHandled) answerPrompt(turn, answer, parsed);
}

/** The first handler that accepts the message answers it. */
function routeFreeText(turn: ChatTurn, parsed: ParsedMessage): void {
  const command = findGlobalCommand(parsed);
  if (command) return COMMAND_HANDLERS[command](turn, parsed);
  const isHandled =
    answerCheckQuestion(turn) ||
    answerDocumentRequest(turn, parsed) ||
    answerPaymentMention(turn, parsed) ||
    answerDeliveryChange(turn, parsed) ||
    collectAddress(turn, parsed, null);
  if (!isHandled) answerRequest(turn, parsed);
}

/** To a customer who already reads English, `English` is the breakfast tea. */
function findLanguageChange(turn: ChatTurn, parsed: ParsedMessage): Language | null {
  const language = findRequestedLanguage(parsed.words);
  const isProductName =
    parsed.changes.length > 0 || (language === turn.language && parsed.inquiries.length > 0);
  return isProductName ? null : language;
}

function isNewCustomer({ conversation, prompt }: ChatTurn): boolean {
  return !conversation.isWelcomed && prompt === null;
}

function hasRequest(parsed: ParsedMessage): boolean {
  return findMainCommand(parsed) !== undefined || isProductRequest(parsed);
}

/** True for an invite code, or a first message such as `👋`, that asks for nothing. */
function isIntroduction(turn: ChatTurn, parsed: ParsedMessage): boolean {
  if (hasRequest(parsed)) return false;
  const hasNoContent = parsed.words.length <= 1 && parsed.unknownWordCount === 0;
  return turn.hasInviteCode || (isNewCustomer(turn) && hasNoContent);
}

/** The language of a message is certain only when all of its words are known. */
function shouldOfferLanguage(turn: ChatTurn, parsed: ParsedMessage): boolean {
  if (parsed.unknownWordCount > 0) return false;
  return findMainCommand(parsed) === 'greeting' || (isNewCustomer(turn) && hasRequest(parsed));
}

function routeText(turn: ChatTurn): void {
  const parsed = parseTurnText(turn, turn.message.text);
  const language = findLanguageChange(turn, parsed);
  if (language) return changeLanguage(turn, language);

  // Evaluated first, because any reply marks the customer as welcomed.
  const isLanguageOffered = shouldOfferLanguage(turn, parsed);
  const answer = findAnswer(turn, parsed);
  if (isIntroduction(turn, parsed)) COMMAND_HANDLERS.greeting(turn, parsed);
  else if (answer === null) routeFreeText(turn, parsed);
  else routeAnswer(turn, parsed, answer);
  if (isLanguageOffered) offerLanguage(turn, parsed.language);
}

function isTooLong(text: string): boolean {
  return text.length > MAX_MESSAGE_LENGTH || tokenizeText(text).length > MAX_TOKEN_COUNT;
}

export function routeMessage(turn: ChatTurn): void {
  if (!admitMessage(turn)) return;
  const { message, messages } = turn;
  if (isTooLong(message.text)) return escalateConversation(turn, messages.messageTooLong);
  if (message.attachmentKind !== null) {
    if (message.text === '') return escalateConversation(turn, messages.attachmentReceived);
    escalateConversation(turn, messages.captionedAttachmentReceived);
  }
  routeText(turn);
}
