import { partition, uniq } from 'es-toolkit/array';
import { getCustomerAccess } from '../../access/customerAccess.ts';
import { parseDocumentText } from '../../documents/parseDocumentText.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { parseTurnText } from '../parseTurnText.ts';
import { containsTag } from '../parsing/elements.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { answerRequest } from './answerRequest.ts';
import { sendDocumentMatch } from './documents.ts';
import { lookUpDocument } from './lookUpDocument.ts';

/** Matches the position after punctuation or before a conjunction, so that a split loses no text. */
const PART_BOUNDARY_PATTERN =
  /(?<=[\n;?!]|[,.] )|(?= (?:and|with|plus|y|con|et|avec|und|mit|e|com|\+|&) )/i;

/** In a shop that sells one, `gift certificate` is a product. */
function hasOnlyProductNames({ mentions, unknownWordCount }: ParsedMessage): boolean {
  return (
    unknownWordCount === 0 &&
    mentions.length > 0 &&
    mentions.every(({ confidence, words }) => confidence === 'certain' && words.length > 1)
  );
}

function isPlainOrder(text: string, { changes, unknownWordCount }: ParsedMessage): boolean {
  return changes.length > 0 && unknownWordCount === 0 && parseDocumentText(text).topic === null;
}

/** Splits `2 lavender oil and the COA`. Returns null for `the lavender and rosehip COAs`. */
function separateOrder(turn: ChatTurn): { order: ParsedMessage; documentText: string } | null {
  const { text } = turn.message;
  if (parseDocumentText(text).topic === null) return null;
  const [documentParts, orderParts] = partition(
    text.split(PART_BOUNDARY_PATTERN),
    (part) => parseDocumentText(part).topic !== null,
  );
  const documentText = documentParts.join('');
  const order = parseTurnText(turn, orderParts.join(''));
  const hasQty =
    containsTag(order.words, 'number') ||
    (containsTag(order.words, 'one') && parseDocumentText(documentText).subjectTerms.length === 0);
  const isOrder = hasQty && order.mentions.length > 0 && order.changes.length > 0;
  return isOrder ? { order, documentText } : null;
}

function answerOrderWithDocument(
  turn: ChatTurn,
  order: ParsedMessage,
  documentText: string,
): boolean {
  const orderedIds = uniq(order.changes.flatMap((change) => change.candidateProductIds));
  const lookup = lookUpDocument(turn, documentText, orderedIds);
  if (!lookup) return false;
  const needsChoice = lookup.match.kind !== 'found' && lookup.match.documents.length > 0;
  if (!needsChoice) sendDocumentMatch(turn, lookup);
  answerRequest(turn, order);
  if (!needsChoice) return true;
  // A list of documents would replace a question about the order.
  if (turn.queuedPrompt?.kind === 'cart_change') sendReply(turn, turn.messages.documentDeferred);
  else sendDocumentMatch(turn, lookup);
  return true;
}

/** Handles the message if it asks for a document, together with any order in it. */
export function answerDocumentRequest(turn: ChatTurn, parsed: ParsedMessage): boolean {
  const { context, customer, conversation, message } = turn;
  if (hasOnlyProductNames(parsed) || isPlainOrder(message.text, parsed)) return false;
  if (getCustomerAccess(context, customer.id) !== 'admitted') return false;
  const parts = separateOrder(turn);
  if (parts) return answerOrderWithDocument(turn, parts.order, parts.documentText);

  const { currentProductId } = conversation;
  const lookup = lookUpDocument(turn, message.text, currentProductId ? [currentProductId] : []);
  if (lookup) sendDocumentMatch(turn, lookup);
  return lookup !== null;
}
