import { PAYMENT_METHODS, type PaymentMethod } from '@shop/core/api/payments';
import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { uniq } from 'es-toolkit/array';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { containsTag, hasTag, isUnknownWord, type Word } from './elements.ts';
import { createNameEntry, type NamedRecord } from './NameEntry.ts';
import { NameIndex } from './NameIndex.ts';
import { matchToken } from './readWords.ts';
import { filterByRelativeSize, isRelativeSize } from './relativeSizes.ts';
import { listPhrases } from './tagTokens.ts';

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
  const idLists = words.flatMap((word) => {
    const match = hasTag(
      word,
      'article',
      'connector',
      'one',
      'filler',
      'and',
      'or',
      'adjunct',
      'with',
    )
      ? null
      : matchToken(word, index, language);
    if (!match) return isUnknownWord(word) || word.tag === 'number' ? [[]] : [];
    return [index.listEntries(match.terms).map((entry) => entry.id)];
  });
  const sizeWord = words.find(isRelativeSize);
  if (idLists.length === 0 && !sizeWord) return null;
  const namedEntries = entries.filter(({ id }) => idLists.every((ids) => ids.includes(id)));
  const isSizeNeeded = sizeWord !== undefined && namedEntries.length > 1;
  const entry = getOnlyItem(
    isSizeNeeded ? filterByRelativeSize(namedEntries, sizeWord) : namedEntries,
  );
  return entry?.id ?? null;
}
