import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import {
  findNeighbor,
  hasClass,
  hasTag,
  isVariant,
  SIZE_TAGS,
  type Element,
  type Mention,
  type Word,
} from '../elements.ts';
import { containsNounOfClass, listWordClasses } from '../words/applyVocabulary.ts';
import { containsHeadNoun, isPackagingNoun, listHeadNouns, readName } from './headNouns.ts';
import { filterEntries, isStopWord, type NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { isNamedApartFromSize, isWritten } from './omittedTerms.ts';
import {
  countOtherVarieties,
  isInListOfVarieties,
  isMarkedAsVariety,
  isUsedAsFlavour,
} from './varieties.ts';

const MIN_OTHER_FLAVOUR_COUNT = 2;
/** The words for 1 that are not also an indefinite article. */
const NUMERALS = ['one', 'einmal'];
const FRUITS = ['apple', 'cherry', 'fig', 'lemon', 'lime', 'orange', 'peach', 'pear', 'plum'];

/** True when `agua con gas` has matched `Agua sin gas`. */
function omitsNegation({ name }: NameEntry, nameWords: Word[], language: Language): boolean {
  return readName(name, language).some(
    ({ tag, text }, index, tokens) =>
      tag === 'negation' &&
      !isWritten(text, nameWords) &&
      isWritten(tokens[index + 1]?.text, nameWords),
  );
}

/** True for `honey` when it matches `Honey lip balm`, and false when it matches `Raw honey`. */
function isStandaloneModifier(entry: NameEntry, words: Word[], messageLanguage: Language): boolean {
  // The names need not be in the language of the message.
  const language = [messageLanguage, ...LANGUAGES].find((candidate) =>
    words.every(({ text }) => listWordClasses(text, candidate).includes('standalone')),
  );
  return language !== undefined && !containsHeadNoun(words, entry, language);
}

/** A long name that ends with a fruit is a plant, a scent or a flavour: `Fiddle leaf fig`. */
function isNamedAfterFruit(mention: Mention, { name }: NameEntry): boolean {
  if (mention.nameWords.length > 1 || !FRUITS.some((fruit) => isWritten(fruit, mention.nameWords)))
    return false;
  const words = readName(name, 'en').filter(
    (token) => token.tag === 'unknown' && !isVariant(token),
  );
  return words.length > 2 && FRUITS.includes(words.at(-1)?.text ?? '');
}

/** Where the head noun comes first, only a word after a preposition is another noun. */
function mayBeNoun(word: Word, { name }: NameEntry, language: Language): boolean {
  if (LEXICONS[language].headNounPosition === 'last') return true;
  return readName(name, language).some(
    (token, index, tokens) => isStopWord(token) && isWritten(tokens[index + 1]?.text, [word]),
  );
}

/** True for `a guitar` and `2 guitars`, and false for `2 rosehip`, whose word is only a label. */
function isCountedNoun(
  { nameWords }: Mention,
  entry: NameEntry,
  previous: Element | undefined,
  language: Language,
): boolean {
  const words = nameWords.filter((word) => !isVariant(word));
  const noun = words.at(LEXICONS[language].headNounPosition === 'first' ? 0 : -1);
  const hasCode = nameWords.some((word) => word.kind !== 'word');
  if (!noun || hasCode || !mayBeNoun(noun, entry, language)) return false;
  const hasArticle = previous?.tag === 'one' && !NUMERALS.includes(previous.text);
  return LEXICONS[language].pluralPattern.test(noun.text) || (hasArticle && words.length === 1);
}

/**
 * True when the customer has left out what the product is, and may mean the thing that only
 * describes it: `2 honey` or `a jar of propolis` for a balm, `a guitar` for guitar strings.
 */
export function mayNameOtherGoods(
  mention: Mention,
  elements: Element[],
  index: number,
  names: NameIndex,
  language: Language,
): boolean {
  const { entries, nameWords, isEllipsis } = mention;
  const [entry] = entries;
  const words = nameWords.filter((word) => word.kind === 'word' && !hasTag(word, ...SIZE_TAGS));
  if (!entry || words.length === 0 || entries.length > 1 || isNamedApartFromSize(entry, nameWords))
    return false;
  if (omitsNegation(entry, nameWords, language)) return true;

  const previous = findNeighbor(elements, index, -1, ['connector']);
  const unit = previous?.tag === 'unit' ? previous : undefined;
  const isPackagingInName =
    filterEntries([entry], unit?.match?.terms).length > 0 ||
    (nameWords.length > 1 && nameWords.some(isPackagingNoun));
  const isVariety =
    isMarkedAsVariety(mention, elements, index) || isInListOfVarieties(mention, elements, language);
  if (isPackagingInName || isVariety || (isEllipsis && !unit)) return false;
  const varietyCount = countOtherVarieties(entry, words, names, language);
  if (varietyCount >= MIN_OTHER_FLAVOUR_COUNT && isUsedAsFlavour(mention, entry, unit, language))
    return false;
  if (isStandaloneModifier(entry, words, language) || isNamedAfterFruit(mention, entry))
    return true;

  if (isEllipsis || containsHeadNoun(nameWords, entry, language)) return false;
  // Other names have this packaging, so `3 packs of Pokémon` are not the `Pokémon box`.
  if (unit?.match && nameWords.length === 1) return true;
  const isHeadImplied = listHeadNouns(entry.name, language).every(
    (head) => isPackagingNoun(head) || hasClass(head, 'generic'),
  );
  if (isHeadImplied) return false;
  if (hasClass(unit, 'container') && nameWords.length === 1)
    return words.some((word) => mayBeNoun(word, entry, language));
  // Among several pizzas, `a margherita` is one of them.
  return isCountedNoun(mention, entry, elements[index - 1], language) && varietyCount === 0;
}

/** True for `a piece of lemon cake`, unless the name says that the cake is sold by the piece. */
export function mayMeanSlice(
  mention: Mention,
  elements: Element[],
  index: number,
  language: Language,
): boolean {
  const isSlice = ({ name }: NameEntry): boolean =>
    readName(name, language).some((token) => hasClass(token, 'slice'));
  return (
    hasClass(findNeighbor(elements, index, -1, ['connector', 'article']), 'slice') &&
    containsNounOfClass(mention.nameWords, 'cake', language) &&
    !mention.entries.slice(0, 1).some(isSlice)
  );
}
