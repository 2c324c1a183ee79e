import { getDocumentFileName } from '@shop/core/documents/getDocumentFileName';
import { getDocumentMessages } from '@shop/core/messages/documents/getDocumentMessages';
import { formatNumberedList, joinParagraphs } from '@shop/core/messages/markup';
import { intersection, isSubset } from 'es-toolkit/array';
import { findVisibleProduct } from '../../catalogue/productQueries.ts';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import {
  hasAnyDocument,
  listVisibleDocuments,
  type StoredDocument,
} from '../../documents/documentQueries.ts';
import { matchDocumentRequest } from '../../documents/matchDocumentRequest.ts';
import {
  parseDocumentText,
  splitTerms,
  type DocumentText,
} from '../../documents/parseDocumentText.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { findMentionedProductIds } from '../findMentionedProductIds.ts';
import { advanceCheckout } from './checkout.ts';
import { repeatCheckQuestion } from './checks.ts';

const MAX_LISTED_DOCUMENT_COUNT = 15;
const MAX_NAMED_PRODUCT_COUNT = 2;

function loadVisibleProducts({ context }: ChatTurn, productIds: string[]): ProductRow[] {
  return productIds.flatMap((productId) => findVisibleProduct(context, productId) ?? []);
}

/** Names the document's products, so that the customer cannot take it for another product's. */
function formatDocumentTitle(turn: ChatTurn, { label, productIds }: StoredDocument): string {
  const names = loadVisibleProducts(turn, productIds).map((product) => product.name);
  if (names.length === 0) return label;
  const ellipsis = names.length > MAX_NAMED_PRODUCT_COUNT ? '; …' : '';
  return `${label} (${names.sort().slice(0, MAX_NAMED_PRODUCT_COUNT).join('; ')}${ellipsis})`;
}

function sendDocument(turn: ChatTurn, document: StoredDocument): void {
  const attachment = { fileId: document.fileId, fileName: getDocumentFileName(document) };
  sendReply(turn, formatDocumentTitle(turn, document), undefined, [attachment]);
}

function sendDocumentList(turn: ChatTurn, introduction: string, documents: StoredDocument[]): void {
  const messages = getDocumentMessages(turn.language);
  const listedDocuments = documents.slice(0, MAX_LISTED_DOCUMENT_COUNT);
  const titles = listedDocuments.map((document) => formatDocumentTitle(turn, document));
  const text = joinParagraphs(
    `${introduction}\n${formatNumberedList(titles)}`,
    messages.choiceInstruction,
    documents.length > listedDocuments.length && messages.narrowingHint,
  );
  sendReply(turn, text, {
    kind: 'document_choice',
    documentIds: listedDocuments.map(({ id }) => id),
  });
}

function sendNotFound(
  turn: ChatTurn,
  products: ProductRow[],
  alternatives: StoredDocument[],
): void {
  const messages = getDocumentMessages(turn.language);
  const [product] = products;
  const text =
    product && products.length === 1
      ? messages.formatNotFoundForProduct(product.name)
      : messages.notFound;
  if (alternatives.length === 0) sendReply(turn, text);
  else sendDocumentList(turn, `${text} ${messages.alternativesIntroduction}`, alternatives);
}

/** A bare `lab report` is about the product in hand, and a bare `documents` is about the shop. */
function findRequestedProducts(
  turn: ChatTurn,
  { topic, subjectTerms }: DocumentText,
): ProductRow[] {
  const { currentProductId } = turn.conversation;
  if (subjectTerms.length > 0) {
    return loadVisibleProducts(turn, findMentionedProductIds(turn, subjectTerms.join(' ')));
  }
  return currentProductId === null || topic === 'any'
    ? []
    : loadVisibleProducts(turn, [currentProductId]);
}

/** In a shop that sells one, `gift certificate` is a product, but `lavender certificate` is not. */
function isTopicInProductName(turn: ChatTurn, { topicTerms }: DocumentText): boolean {
  const { text } = turn.message;
  const messageTerms = splitTerms(text);
  return loadVisibleProducts(turn, findMentionedProductIds(turn, text)).some(({ name }) => {
    const sharedTerms = intersection(splitTerms(name), messageTerms);
    return isSubset(sharedTerms, topicTerms) && sharedTerms.length > topicTerms.length;
  });
}

/** Handles the message if it asks for a document. */
export function answerDocumentRequest(turn: ChatTurn): boolean {
  const request = parseDocumentText(turn.message.text);
  if (request.topic === null && !hasAnyDocument(turn.context)) return false;
  if (request.topic !== null && isTopicInProductName(turn, request)) return false;

  const products = findRequestedProducts(turn, request);
  const loadDocuments = (): StoredDocument[] => listVisibleDocuments(turn.context);
  const match = matchDocumentRequest({ ...request, products, loadDocuments });
  if (match === null) return false;

  if (match.kind === 'found') sendDocument(turn, match.document);
  else if (match.kind === 'missing') sendNotFound(turn, products, match.documents);
  else sendDocumentList(turn, getDocumentMessages(turn.language).choiceQuestion, match.documents);
  return true;
}

/** Sends the chosen document, then asks again whatever question the list of documents replaced. */
export function selectDocument(turn: ChatTurn, documentId: string): void {
  const document = listVisibleDocuments(turn.context).find(({ id }) => id === documentId);
  if (document) sendDocument(turn, document);
  else sendNotFound(turn, [], []);

  if (turn.conversation.checkout) advanceCheckout(turn, {});
  else repeatCheckQuestion(turn);
}
