import { intersection, isSubset } from 'es-toolkit/array';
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
import type { ChatTurn } from '../ChatTurn.ts';
import { findMentionedProductIds } from '../findMentionedProductIds.ts';
import { getCatalogueIndex } from '../getCatalogueIndex.ts';
import type { NamedRecord } from '../parsing/names/NameEntry.ts';

// Without a topic, every term of a request must be in one label.
const MAX_LABEL_TERM_COUNT = 12;

export interface DocumentLookup {
  match: NonNullable<ReturnType<typeof matchDocumentRequest<StoredDocument>>>;
  /** The products that the request may be about. */
  products: NamedRecord[];
}

/** In a shop that sells one, `gift certificate` is a product, but `lavender certificate` is not. */
function isTopicInProductName({ context }: ChatTurn, text: string, topicTerms: string[]): boolean {
  const messageTerms = splitTerms(text);
  const entries = getCatalogueIndex(context).productNames.listEntries(topicTerms.slice(0, 1));
  return entries.some(({ name }) => {
    const sharedTerms = intersection(splitTerms(name), messageTerms);
    return isSubset(sharedTerms, topicTerms) && sharedTerms.length > topicTerms.length;
  });
}

function mayBeDocumentRequest(turn: ChatTurn, text: string, request: DocumentText): boolean {
  if (request.topic !== null) return !isTopicInProductName(turn, text, request.topicTerms);
  return request.subjectTerms.length <= MAX_LABEL_TERM_COUNT && hasAnyDocument(turn.context);
}

/** A bare `lab report` is about `impliedProductIds`, and a bare `documents` is about the shop. */
function listRequestedProductIds(
  turn: ChatTurn,
  { topic, subjectTerms }: DocumentText,
  impliedProductIds: string[],
): string[] {
  if (subjectTerms.length > 0) return findMentionedProductIds(turn, subjectTerms.join(' '));
  return topic === 'any' ? [] : impliedProductIds;
}

/** Returns null when `text` asks for no document. */
export function lookUpDocument(
  turn: ChatTurn,
  text: string,
  impliedProductIds: string[],
): DocumentLookup | null {
  const request = parseDocumentText(text);
  if (!mayBeDocumentRequest(turn, text, request)) return null;
  const { entryByProductId } = getCatalogueIndex(turn.context);
  const products = listRequestedProductIds(turn, request, impliedProductIds).flatMap(
    (productId) => entryByProductId.get(productId) ?? [],
  );
  const loadDocuments = (): StoredDocument[] => listVisibleDocuments(turn.context);
  const match = matchDocumentRequest({ ...request, products, loadDocuments });
  return match && { match, products };
}
