import { PAYMENT_METHODS, type PaymentMethod } from '@shop/core/api/payments';
import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { containsTag, hasTag, isUnknownWord, type Word } from './elements.ts';
import { NameIndex } from './NameIndex.ts';
import { matchToken } from './readWords.ts';
import { isRelativeSize, selectByRelativeSize } from './relativeSizes.ts';
import { listPhrases } from './tagTokens.ts';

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

/** Reads `by card` or `con tarjeta`. */
export function findNamedPaymentMethod(words: Word[]): PaymentMethod | null {
  if (containsTag(words, 'negation', 'no', 'paid', 'complaint', 'number', 'returns')) return null;
  const methods = PAYMENT_METHODS.filter((method) =>
    LANGUAGES.some((language) =>
      words.some((word) =>
        listPhrases(LEXICONS[language].paymentMethods[method]).includes(word.text),
      ),
    ),
  );
  return words.filter(isUnknownWord).length <= 2 ? getOnlyItem(methods) : null;
}

/** Returns the id of the one option that the message names, as `express` or `the 30ml one` do. */
export function findNamedOption(
  words: Word[],
  language: Language,
  options: { id: string; name: string }[],
): string | null {
  if (containsTag(words, 'negation', 'no', 'question', 'remove')) return null;
  const index = new NameIndex(options);
  const idLists = words.flatMap((word) => {
    const match = hasTag(word, 'article', 'connector', 'one', 'filler', 'and')
      ? null
      : matchToken(word, index, language);
    if (!match) return isUnknownWord(word) || word.tag === 'number' ? [[]] : [];
    return [index.listEntries(match.terms).map((entry) => entry.id)];
  });
  const sizeWord = words.find(isRelativeSize);
  if (idLists.length === 0)
    return (sizeWord && selectByRelativeSize(index.entries, sizeWord)?.id) ?? null;
  return (
    getOnlyItem(options.filter(({ id }) => idLists.every((ids) => ids.includes(id))))?.id ?? null
  );
}
