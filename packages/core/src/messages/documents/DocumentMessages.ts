/** `certificate` is any certificate, and `any` is any document. */
export const DOCUMENT_TOPICS = [
  'analysis',
  'safety',
  'product_sheet',
  'source',
  'certificate',
  'any',
] as const;
export type DocumentTopic = (typeof DOCUMENT_TOPICS)[number];

/** How a customer asks for a document, and what the shop answers. */
export interface DocumentMessages {
  /** The phrases, separated by commas, that name each topic in a request or in a label. */
  topicPhrases: Record<DocumentTopic, string>;
  /** The topic phrases that can also mean something of the customer's own, such as a blood test. */
  ambiguousPhrases: string;
  /** The words of a request, separated by spaces, that name neither a product nor a document. */
  stopWords: string;
  notFound: string;
  choiceQuestion: string;
  alternativesIntroduction: string;
  choiceInstruction: string;
  /** Follows a list that leaves documents out. */
  narrowingHint: string;
  formatNotFoundForProduct(productName: string): string;
}
