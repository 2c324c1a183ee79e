import type { ShopDocument } from '@shop/core/api/documents';
import type { DocumentTopic } from '@shop/core/messages/documents/DocumentMessages';
import { difference, intersection, isSubset } from 'es-toolkit/array';
import { parseDocumentText, splitTerms, type DocumentText } from './parseDocumentText.ts';

// A message with more unknown terms is about something else, such as the customer's own lab results.
const MAX_UNKNOWN_TERM_COUNT = 2;

const CERTIFICATE_TOPICS: (DocumentTopic | null)[] = ['certificate', 'analysis', 'source'];

type MatchableDocument = Pick<ShopDocument, 'label' | 'productIds'>;

interface NamedProduct {
  id: string;
  name: string;
}

export interface DocumentRequest<Document> extends DocumentText {
  /** The documents that the customer may receive. */
  documents: Document[];
  /** The products that the request may mean; empty when it names none. */
  products: NamedProduct[];
}

export type DocumentMatch<Document> =
  | { kind: 'found'; document: Document }
  | { kind: 'ambiguous'; documents: Document[] }
  /** `documents` are the nearest alternatives. */
  | { kind: 'missing'; documents: Document[] };

type Candidate<Document> = DocumentText & { document: Document };

function hasTopic(label: DocumentText, topic: DocumentTopic): boolean {
  if (topic === 'certificate') return CERTIFICATE_TOPICS.includes(label.topic);
  return topic === 'any' || topic === label.topic;
}

/** A document without linked products belongs to a product only when its label names it. */
function isAboutProducts(
  { document, subjectTerms: labelTerms }: Candidate<MatchableDocument>,
  products: NamedProduct[],
  productTerms: string[],
): boolean {
  if (products.length === 0) return true;
  if (document.productIds.length > 0) {
    return products.some((product) => document.productIds.includes(product.id));
  }
  return productTerms.length > 0 && isSubset(labelTerms, productTerms);
}

/** True when the document is right whichever product was meant, and no term suggests another. */
function isCertainMatch(
  { document, subjectTerms: labelTerms }: Candidate<MatchableDocument>,
  products: NamedProduct[],
  otherTerms: string[],
): boolean {
  const productIds = products.map((product) => product.id);
  const coversProducts =
    document.productIds.length === 0 || isSubset(document.productIds, productIds);
  return coversProducts && isSubset(labelTerms, otherTerms);
}

/** Returns null for a message that is not a document request. In doubt, the match is `ambiguous`. */
export function matchDocumentRequest<Document extends MatchableDocument>({
  topic,
  subjectTerms,
  documents,
  products,
}: DocumentRequest<Document>): DocumentMatch<Document> | null {
  const productTerms = intersection(
    subjectTerms,
    products.flatMap(({ name }) => splitTerms(name)),
  );
  const otherTerms = difference(subjectTerms, productTerms);
  const candidates = documents
    .map((document) => ({ ...parseDocumentText(document.label), document }))
    .filter((candidate) => isAboutProducts(candidate, products, productTerms));
  const unknownTerms = difference(
    otherTerms,
    candidates.flatMap((label) => label.subjectTerms),
  );
  if (unknownTerms.length > MAX_UNKNOWN_TERM_COUNT) return null;

  const topicMatches = candidates.filter((label) => hasTopic(label, topic ?? 'any'));
  const labelMatches = topicMatches.filter((label) => isSubset(label.subjectTerms, otherTerms));
  // Without a topic, only the words of a label make a request: `dilution guide`, but not `2 lavender`.
  const isLabelNamed =
    labelMatches.length > 0 && otherTerms.filter((term) => /\D/.test(term)).length > 1;
  if (topic === null && !isLabelNamed) return null;

  const matches = labelMatches.length > 0 ? labelMatches : topicMatches;
  const [firstMatch] = matches;
  const isSubjectUnknown = productTerms.length === 0 && unknownTerms.length > 0;
  if (!firstMatch || (isSubjectUnknown && products.length === 0)) {
    const alternatives = firstMatch ? matches : candidates;
    return { kind: 'missing', documents: alternatives.map(({ document }) => document) };
  }
  return matches.length === 1 && isCertainMatch(firstMatch, products, otherTerms)
    ? { kind: 'found', document: firstMatch.document }
    : { kind: 'ambiguous', documents: matches.map(({ document }) => document) };
}
