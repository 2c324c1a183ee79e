import { getDocumentFileName } from '@shop/core/documents/getDocumentFileName';
import { getDocumentMessages } from '@shop/core/messages/documents/getDocumentMessages';
import { formatNumberedList, joinParagraphs } from '@shop/core/messages/markup';
import { listVisibleDocuments, type StoredDocument } from '../../documents/documentQueries.ts';
import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import type { NamedRecord } from '../parsing/names/NameEntry.ts';
import { advanceCheckout } from './checkout.ts';
import { repeatCheckQuestion } from './checks.ts';
import type { DocumentLookup } from './lookUpDocument.ts';
import { loadVisibleProducts } from './productLists.ts';

const MAX_LISTED_DOCUMENT_COUNT = 15;
const MAX_NAMED_PRODUCT_COUNT = 2;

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
  products: NamedRecord[],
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

export function sendDocumentMatch(turn: ChatTurn, { match, products }: DocumentLookup): void {
  if (match.kind === 'found') sendDocument(turn, match.document);
  else if (match.kind === 'missing') sendNotFound(turn, products, match.documents);
  else sendDocumentList(turn, getDocumentMessages(turn.language).choiceQuestion, match.documents);
}

/** Sends the chosen document, then asks again whatever question the list of documents replaced. */
export function selectDocument(turn: ChatTurn, documentId: string): void {
  const document = listVisibleDocuments(turn.context).find(({ id }) => id === documentId);
  if (document) sendDocument(turn, document);
  else sendNotFound(turn, [], []);

  if (turn.conversation.checkout) advanceCheckout(turn, {});
  else repeatCheckQuestion(turn);
}
