import { PAYMENT_METHODS, type PaymentMethod } from '@shop/core/api/payments';
import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { uniq } from 'es-toolkit/array';
import { LEXICONS } from '../lexicon/lexicons.ts';
import {
  containsTag,
  hasTag,
  isUnknownWord,
  SIZE_TAGS,
  type ElementTag,
  type Word,
} from './elements.ts';
import { createNameEntry, filterEntries, type NamedRecord } from './names/NameEntry.ts';
import { NameIndex } from './names/NameIndex.ts';
import { findEntryBySize } from './names/relativeSizes.ts';
import { matchToken } from './words/matchToken.ts';
import { listPhrases } from './words/tagTokens.ts';

const FUNCTION_TAGS: ElementTag[] = [
  'article',
  'connector',
  'one',
  'filler',
  'and',
  'or',
  'adjunct',
  'with',
];
const MAX_METHOD_UNKNOWN_WORD_COUNT = 2;

function getOnlyItem<Item>(items: Item[]): Item | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}

/** Reads `español` or `do you speak German?`, but not `French soap`. */
export function findRequestedLanguage(words: Word[]): Language | null {
  const word = getOnlyItem(words.filter(isUnknownWord));
  if (!word || containsTag(words, 'number', 'one', 'negation', 'no', 'delivery')) return null;
  return (
    LANGUAGES.find((language) =>
      listPhrases(LEXICONS[language].languageNames).includes(word.text),
    ) ?? null
  );
}

export function findPaymentMethodOfWord({ text }: Word): PaymentMethod | undefined {
  return PAYMENT_METHODS.find((method) =>
    LANGUAGES.some((language) =>
      listPhrases(LEXICONS[language].paymentMethods[method]).includes(text),
    ),
  );
}

/** Drops the `no,` of `no, by card`, which rejects the earlier choice and not the new one. */
function dropLeadingRejection(words: Word[]): Word[] {
  const commaIndex = words.findIndex(
    (word, index) => word.tag === 'punctuation' && hasTag(words[index - 1], 'no'),
  );
  return words.slice(commaIndex + 1);
}

/** Reads `by card` or `con tarjeta`. */
export function findNamedPaymentMethod(allWords: Word[]): PaymentMethod | null {
  const words = dropLeadingRejection(allWords);
  if (containsTag(words, 'negation', 'no', 'paid', 'complaint', 'number', 'returns')) return null;
  if (words.filter(isUnknownWord).length > MAX_METHOD_UNKNOWN_WORD_COUNT) return null;
  return getOnlyItem(uniq(words.flatMap((word) => findPaymentMethodOfWord(word) ?? [])));
}

/** Returns the id of the one option that the message names, as `express` or `the 30ml one` do. */
export function findNamedOption(
  allWords: Word[],
  language: Language,
  options: NamedRecord[],
): string | null {
  const words = dropLeadingRejection(allWords);
  if (containsTag(words, 'negation', 'no', 'question', 'remove')) return null;
  const entries = options.map(createNameEntry);
  const index = new NameIndex(entries);
  const namedEntries = words
    .filter((word) => !hasTag(word, ...FUNCTION_TAGS))
    .reduce((candidates, word) => {
      const match = matchToken(word, index, language);
      const isSignificant = match !== null || hasTag(word, 'unknown', 'number');
      return isSignificant ? filterEntries(candidates, match?.terms) : candidates;
    }, entries);
  const sizeWord = words.find((word) => hasTag(word, ...SIZE_TAGS));
  if (sizeWord && namedEntries.length > 1)
    return findEntryBySize(namedEntries, sizeWord.tag)?.id ?? null;
  return namedEntries === entries ? null : (getOnlyItem(namedEntries)?.id ?? null);
}
