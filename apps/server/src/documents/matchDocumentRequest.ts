import type { ShopDocument } from '@shop/core/api/documents';
import type { DocumentTopic } from '@shop/core/messages/documents/DocumentMessages';
import { difference, isSubset, partition } from 'es-toolkit/array';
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

type Candidate<Document> = DocumentText & { document: Document };

const parseLabel = memoize(parseDocumentText);

function hasTopic(label: DocumentText, topic: DocumentTopic): boolean {
  if (topic === 'certificate') return CERTIFICATE_TOPICS.includes(label.topic);
  return topic === 'any' || topic === label.topic;
}

/** A document without linked products is in scope when its label holds one of `termGroups`. */
function isInScope(
  { document, subjectTerms: labelTerms }: Candidate<MatchableDocument>,
  products: NamedProduct[],
  termGroups: string[][],
): boolean {
  if (products.length === 0) return true;
  if (document.productIds.length > 0) {
    return products.some((product) => document.productIds.includes(product.id));
  }
  return termGroups.some((terms) => terms.length > 0 && isSubset(labelTerms, terms));
}

/** True when the document is right whichever product was meant, and no term suggests another. */
function isCertainMatch(
  { document, subjectTerms: labelTerms }: Candidate<MatchableDocument>,
  { products, subjectTerms }: DocumentRequest<MatchableDocument>,
  otherTerms: string[],
): boolean {
  if (document.productIds.length === 0) return isSubset(labelTerms, subjectTerms);
  const coversProducts = products.every((product) => document.productIds.includes(product.id));
  return coversProducts && isSubset(labelTerms, otherTerms);
}

function listCandidateDocuments<Document>(candidates: Candidate<Document>[]): Document[] {
  return candidates.map((candidate) => candidate.document);
}

/** Returns null for a message that is not a document request. In doubt, the match is `ambiguous`. */
export function matchDocumentRequest<Document extends MatchableDocument>(
  request: DocumentRequest<Document>,
): DocumentMatch<Document> | null {
  const { topic, subjectTerms, products, loadDocuments } = request;
  const nameTerms = products.flatMap((product) => splitTerms(product.name));
  const [productTerms, otherTerms] = partition(subjectTerms, (term) => nameTerms.includes(term));
  const otherWordCount = otherTerms.filter((term) => /\D/.test(term)).length;
  if (topic === null && otherWordCount < MIN_LABEL_WORD_COUNT) return null;

  const candidates = loadDocuments()
    .map((document) => ({ ...parseLabel(document.label), document }))
    .filter((candidate) => isInScope(candidate, products, [productTerms, otherTerms]));
  const labelTerms = candidates.flatMap((label) => label.subjectTerms);
  const unknownTermCount = difference(otherTerms, labelTerms).length;
  const topicMatches = candidates.filter((label) => hasTopic(label, topic ?? 'any'));
  const labelMatches = topicMatches.filter((label) => isSubset(label.subjectTerms, otherTerms));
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
