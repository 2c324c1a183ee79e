import type { ShopDocument } from '@shop/core/api/documents';
import type { DocumentTopic } from '@shop/core/messages/documents/DocumentMessages';
import { partition } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { parseDocumentText, splitTerms, type DocumentText } from './parseDocumentText.ts';

// With more unknown terms, an ambiguous phrase is about something else, such as the customer's health.
const MAX_UNKNOWN_TERM_COUNT = 2;
// Without a topic, a request is this many words of a label that name no product: `dilution guide`.
const MIN_LABEL_WORD_COUNT = 2;

const CERTIFICATE_TOPICS: (DocumentTopic | null)[] = ['certificate', 'analysis', 'source'];

type MatchableDocument = Pick<ShopDocument, 'label' | 'productIds'>;

interface NamedProduct {
  id: string;
  name: string;
}

interface DocumentRequest<Document> extends DocumentText {
  /** Returns the documents that the customer may receive. An ordinary order never calls it. */
  loadDocuments: () => Document[];
  /** The products that the request may mean; empty when it names none. */
  products: NamedProduct[];
}

type DocumentMatch<Document> =
  | { kind: 'found'; document: Document }
  | { kind: 'ambiguous'; documents: Document[] }
  /** `documents` are the nearest alternatives. */
  | { kind: 'missing'; documents: Document[] };

interface Candidate<Document> {
  document: Document;
  label: DocumentText;
}

const parseLabel = memoize(parseDocumentText);
const splitNameTerms = memoize(splitTerms);

function hasTerms(label: DocumentText, terms: string[]): boolean {
  return terms.every((term) => label.subjectTerms.includes(term));
}

function hasTopic(label: DocumentText, topic: DocumentTopic): boolean {
  if (topic === 'certificate') return CERTIFICATE_TOPICS.includes(label.topic);
  return topic === 'any' || topic === label.topic;
}

/** A document without linked products is in scope when its label holds one of `termGroups`. */
function filterByScope<Document extends MatchableDocument>(
  documents: Document[],
  products: NamedProduct[],
  termGroups: string[][],
): Document[] {
  if (products.length === 0) return documents;
  const requestedIds = new Set(products.map((product) => product.id));
  return documents.filter(({ label, productIds }) =>
    productIds.length > 0
      ? productIds.some((productId) => requestedIds.has(productId))
      : termGroups.some((terms) => terms.length > 0 && hasTerms(parseLabel(label), terms)),
  );
}

/** True when the document is right whichever product was meant, and no term suggests another. */
function isCertainMatch(
  { document, label }: Candidate<MatchableDocument>,
  { products, subjectTerms }: DocumentRequest<MatchableDocument>,
  otherTerms: string[],
): boolean {
  if (document.productIds.length === 0) return hasTerms(label, subjectTerms);
  const coversProducts = products.every((product) => document.productIds.includes(product.id));
  return coversProducts && hasTerms(label, otherTerms);
}

function listCandidateDocuments<Document>(candidates: Candidate<Document>[]): Document[] {
  return candidates.map((candidate) => candidate.document);
}

/** Returns null for a message that is not a document request. In doubt, the match is `ambiguous`. */
export function matchDocumentRequest<Document extends MatchableDocument>(
  request: DocumentRequest<Document>,
): DocumentMatch<Document> | null {
  const { topic, subjectTerms, products, loadDocuments } = request;
  const [productTerms, otherTerms] = partition(subjectTerms, (term) =>
    products.some((product) => splitNameTerms(product.name).includes(term)),
  );
  const otherWordCount = otherTerms.filter((term) => /\D/.test(term)).length;
  if (topic === null && otherWordCount < MIN_LABEL_WORD_COUNT) return null;

  const candidates = filterByScope(loadDocuments(), products, [productTerms, otherTerms]).map(
    (document) => ({ document, label: parseLabel(document.label) }),
  );
  const unknownTermCount = otherTerms.filter(
    (term) => !candidates.some(({ label }) => hasTerms(label, [term])),
  ).length;
  const topicMatches = candidates.filter(({ label }) => hasTopic(label, topic ?? 'any'));
  const labelMatches = topicMatches.filter(({ label }) => hasTerms(label, otherTerms));
  const isTopicRequested =
    request.isTopicCertain || (topic !== null && unknownTermCount <= MAX_UNKNOWN_TERM_COUNT);
  if (!isTopicRequested && labelMatches.length === 0) return null;

  const matches = labelMatches.length > 0 ? labelMatches : topicMatches;
  const [firstMatch] = matches;
  if (!firstMatch) return { kind: 'missing', documents: listCandidateDocuments(candidates) };
  if (matches.length === 1 && isCertainMatch(firstMatch, request, otherTerms)) {
    return { kind: 'found', document: firstMatch.document };
  }
  const isSubjectUnknown = products.length === 0 && unknownTermCount > 0;
  return {
    kind: isSubjectUnknown ? 'missing' : 'ambiguous',
    documents: listCandidateDocuments(matches),
  };
}
