import type { Language } from '@shop/core/messages/languages';
import { dropWhile, takeWhile } from 'es-toolkit/array';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import { hasClass, hasTag, isVariant, type ClassifiedToken, type Word } from '../elements.ts';
import { memoizeByText } from '../memoizeByText.ts';
import { listWordClasses } from '../words/applyVocabulary.ts';
import { tagTokens } from '../words/tagTokens.ts';
import { tokenizeText } from '../words/tokenizeText.ts';
import { isStopWord, type NameEntry } from './NameEntry.ts';

/** The customer chooses among more candidates anyway, so their names are not analysed. */
export const MAX_ANALYSED_ENTRY_COUNT = 12;

const MIN_SHARED_ENDING_LENGTH = 3;
const QUALIFIER_START_PATTERN = /\(| (?:[-–—/|]|from) /;
/** The prepositions that put the content after its packaging: `Jar of honey`, not `Pot à miel`. */
const CONTENT_PREPOSITIONS = ['of', 'de', 'd', 'di'];

export const readName = memoizeByText((name: string, language: Language): ClassifiedToken[] => {
  const tokens = tagTokens(tokenizeText(name.replace(QUALIFIER_START_PATTERN, ', ')), language);
  return tokens.map((token) => ({ ...token, wordClasses: listWordClasses(token.text, language) }));
});

export function isPackagingNoun(token: ClassifiedToken): boolean {
  return token.tag === 'unit' || hasClass(token, 'container');
}

/** German has `Masala Chai` as well as `Rooibos Vanille`, and capitalizes only its nouns. */
function selectGermanHeads(words: ClassifiedToken[], name: string): ClassifiedToken[] {
  const nouns = words.filter(
    ({ sourceText }) => /^\p{Lu}/u.test(sourceText) && !name.includes(`${sourceText}-`),
  );
  return nouns.filter((noun, index) => index === 0 || !hasClass(noun, 'standalone'));
}

function selectHeads(
  tokens: ClassifiedToken[],
  name: string,
  language: Language,
): ClassifiedToken[] {
  const phrase = takeWhile(tokens, (token) => token.kind !== 'punctuation' && !isStopWord(token));
  const words = phrase.filter((token) => token.kind === 'word' && !hasTag(token, 'and', 'number'));
  // A unit is the product in `Canvas bag`, and its packaging in `Eggs 6 pack`.
  const hasPackSize = phrase.some((token) => hasTag(token, 'number'));
  const nouns = words.filter((word) => !isVariant(word) && !(hasPackSize && word.tag === 'unit'));
  const candidates = nouns.length > 0 ? nouns : words;
  const germanHeads = language === 'de' ? selectGermanHeads(candidates, name) : [];
  if (germanHeads.length > 0) return germanHeads;
  const heads =
    LEXICONS[language].headNounPosition === 'first' ? candidates.slice(0, 1) : candidates.slice(-1);
  const [preposition, ...content] = tokens.slice(phrase.length);
  const hasContent =
    CONTENT_PREPOSITIONS.includes(preposition?.text ?? '') || hasTag(content[0], 'number');
  return hasContent && heads.every(isPackagingNoun)
    ? [...heads, ...selectHeads(content, name, language)]
    : heads;
}

/** Returns the words that say what a product is: `balm` in `Honey lip balm`, both nouns in `Jar of honey`. */
export const listHeadNouns = memoizeByText(
  (name: string, language: Language): ClassifiedToken[] => {
    return selectHeads(dropWhile(readName(name, language), isStopWord), name, language);
  },
);

/** The head of a German compound is its end, so `Dinkel` does not stand for the noun `Dinkelmehl`. */
export function containsNoun(nameWords: Word[], nouns: ClassifiedToken[]): boolean {
  return nouns.some(({ text }) =>
    nameWords.some(
      ({ match }) => match?.terms.includes(text) && !match.prefixedTerms?.includes(text),
    ),
  );
}

export function containsHeadNoun(
  nameWords: Word[],
  { name }: NameEntry,
  language: Language,
): boolean {
  return containsNoun(nameWords, listHeadNouns(name, language));
}

/** True for two soaps, and for `Erdbeermarmelade` and `Aprikosenmarmelade`. */
export function hasSameHeadNoun(first: NameEntry, second: NameEntry, language: Language): boolean {
  const listKeys = (entry: NameEntry): string[] =>
    listHeadNouns(entry.name, language).map(({ text }) =>
      language === 'de' ? text.replace(/.*ol$/, 'ol').slice(-MIN_SHARED_ENDING_LENGTH) : text,
    );
  const secondKeys = listKeys(second);
  return listKeys(first).some((key) => secondKeys.includes(key));
}
