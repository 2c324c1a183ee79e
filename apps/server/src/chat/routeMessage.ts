import { getCustomerAccess } from '../access/customerAccess.ts';
import { admitMessage, MAX_MESSAGE_LENGTH } from './admitMessage.ts';
import type { ChatTurn } from './ChatTurn.ts';
import { collectAddress } from './handlers/address.ts';
import { answerPrompt } from './handlers/answerPrompt.ts';
import { answerRequest, findMainCommand } from './handlers/answerRequest.ts';
import { resumeCheckout } from './handlers/checkout.ts';
import { answerCheckQuestion } from './handlers/checks.ts';
import { COMMAND_HANDLERS } from './handlers/commands.ts';
import { answerDocumentRequest } from './handlers/documents.ts';
import { escalateConversation } from './handlers/escalateConversation.ts';
import { findAnswer } from './handlers/findAnswer.ts';
import { changeLanguage, offerLanguage } from './handlers/language.ts';
import { startOrderAction } from './handlers/orders.ts';
import type { Command } from './lexicon/Lexicon.ts';
import { parseTurnText } from './parseTurnText.ts';
import { findRequestedLanguage } from './parsing/namedOptions.ts';
import type { Answer } from './parsing/parseAnswer.ts';
import type { ParsedMessage } from './parsing/parseMessage.ts';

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
];

/** A `yes` after the owner has written may answer the owner, so it decides nothing. */
function handleReplyToOwner(turn: ChatTurn, answer: Answer | null): boolean {
  const { conversation, ownerMessageAt, prompt } = turn;
  if (ownerMessageAt === null || answer === null) return false;
  if (prompt?.kind === 'order_summary') resumeCheckout(turn);
  else if (prompt?.kind === 'cancel_confirmation') startOrderAction(turn, 'cancel', prompt.orderId);
  else if (prompt?.kind === 'check') startOrderAction(turn, 'pay', prompt.orderId);
  else if (typeof answer === 'number') return false;
  conversation.isEscalated = true;
  return true;
}

function canRequestDocument(
  { context, customer }: ChatTurn,
  { mentions, unknownWordCount }: ParsedMessage,
): boolean {
  // In a shop that sells one, `gift certificate` is a product.
  const namesOnlyProducts =
    unknownWordCount === 0 &&
    mentions.length > 0 &&
    mentions.every(({ confidence, words }) => confidence === 'certain' && words.length > 1);
  return !namesOnlyProducts && getCustomerAccess(context, customer.id) === 'admitted';
}

/** Reads text as a global command, then as an answer to the open prompt, then as a request. */
function routeText(turn: ChatTurn, parsed: ParsedMessage): void {
  const command = findMainCommand(parsed);
  const answer = findAnswer(turn, parsed);
  const isWholeMessage =
    answer === null && parsed.unknownWordCount === 0 && parsed.mentions.length === 0;
  if (command && isWholeMessage && GLOBAL_COMMANDS.includes(command))
    return COMMAND_HANDLERS[command](turn, parsed);

  if (handleReplyToOwner(turn, answer) || answerCheckQuestion(turn)) return;
  if (answer === null && canRequestDocument(turn, parsed) && answerDocumentRequest(turn)) return;
  if (collectAddress(turn, answer)) return;
  if (answer === null) answerRequest(turn, parsed);
  else answerPrompt(turn, answer, parsed);
}

function handleText(turn: ChatTurn): void {
  const isNewcomer = !turn.conversation.isWelcomed && turn.prompt === null;
  const parsed = parseTurnText(turn, turn.message.text);
  const language = findRequestedLanguage(parsed.words);
  // To a customer who already reads English, `English` is the breakfast tea.
  const isProductName =
    parsed.changes.length > 0 || (language === turn.language && parsed.inquiries.length > 0);
  if (language && !isProductName) return changeLanguage(turn, language);

  const command = findMainCommand(parsed);
  const hasRequest =
    command !== undefined || parsed.changes.length > 0 || parsed.inquiries.length > 0;
  const isIntroduction =
    !hasRequest &&
    (turn.hasInviteCode ||
      (isNewcomer && parsed.words.length <= 1 && parsed.unknownWordCount === 0));
  if (isIntroduction) COMMAND_HANDLERS.greeting(turn, parsed);
  else routeText(turn, parsed);
  if (parsed.unknownWordCount === 0 && hasRequest && (isNewcomer || command === 'greeting'))
    offerLanguage(turn, parsed.language);
}

export function routeMessage(turn: ChatTurn): void {
  if (!admitMessage(turn)) return;
  const { message, messages } = turn;
  if (message.text.length > MAX_MESSAGE_LENGTH)
    return escalateConversation(turn, messages.messageTooLong);
  if (message.attachmentKind !== null) {
    if (message.text === '') return escalateConversation(turn, messages.attachmentReceived);
    escalateConversation(turn, messages.captionedAttachmentReceived);
  }
  handleText(turn);
}
