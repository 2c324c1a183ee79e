import {
  DOCUMENT_TOPICS,
  type DocumentTopic,
} from '@shop/core/messages/documents/DocumentMessages';
import { getDocumentMessages } from '@shop/core/messages/documents/getDocumentMessages';
import { LANGUAGES } from '@shop/core/messages/languages';
import { splitWords } from '@shop/core/text/normalizeText';
import { groupBy, sortBy, uniq } from 'es-toolkit/array';

/** Also splits at apostrophes and after digits, so `l’huile 30ml` gives four terms. */
export function splitTerms(text: string): string[] {
  return splitWords(text.replace(/['’]|(?<=\d)(?=\p{L})/gu, ' '));
}

/** Pads with spaces, so that `includes` finds only whole terms. */
function joinTerms(text: string): string {
  return ` ${splitTerms(text).join(' ')} `;
}

// Every language applies to every shop, because a label and a request can be in different ones.
const VOCABULARIES = LANGUAGES.map(getDocumentMessages);

const STOP_WORDS = new Set(VOCABULARIES.flatMap(({ stopWords }) => splitTerms(stopWords)));

/** The most specific topic first, and within a topic the longest phrase. */
const TOPIC_PHRASES = DOCUMENT_TOPICS.flatMap((topic) => {
  const phrases = VOCABULARIES.flatMap(({ topicPhrases }) => topicPhrases[topic].split(','));
  const entries = phrases.map((phrase) => ({ topic, phrase: joinTerms(phrase) }));
  return sortBy(entries, [({ phrase }) => -phrase.length]);
}).map((entry, rank) => ({ ...entry, rank }));

const TOPIC_PHRASES_BY_FIRST_TERM = new Map(
  Object.entries(groupBy(TOPIC_PHRASES, ({ phrase }) => splitTerms(phrase)[0] ?? '')),
);

const AMBIGUOUS_PHRASES = new Set(
  VOCABULARIES.flatMap(({ ambiguousPhrases }) => ambiguousPhrases.split(',').map(joinTerms)),
);

export interface DocumentText {
  topic: DocumentTopic | null;
  /** True when the text names a topic in words that can only mean a shop's document. */
  isTopicCertain: boolean;
  /** The terms of the phrase that names the topic. */
  topicTerms: string[];
  /** The remaining terms, without stop words. They name a product or tell documents apart. */
  subjectTerms: string[];
}

/** Reads a customer's request or a document's label. */
export function parseDocumentText(text: string): DocumentText {
  const paddedText = joinTerms(text);
  const matches = uniq(paddedText.split(' '))
    .flatMap((term) => TOPIC_PHRASES_BY_FIRST_TERM.get(term) ?? [])
    .filter(({ phrase }) => paddedText.includes(phrase))
    .sort((first, second) => first.rank - second.rank);
  const subject = matches.reduce((rest, { phrase }) => rest.replaceAll(phrase, ' '), paddedText);
  return {
    topic: matches[0]?.topic ?? null,
    isTopicCertain: matches.some(({ phrase }) => !AMBIGUOUS_PHRASES.has(phrase)),
    topicTerms: matches[0]?.phrase.trim().split(' ') ?? [],
    subjectTerms: subject.split(' ').filter((term) => term !== '' && !STOP_WORDS.has(term)),
  };
}
