import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { uniq } from 'es-toolkit/array';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import { hasTag, type ClassifiedToken } from '../elements.ts';
import type { NameIndex, TermMatch } from '../names/NameIndex.ts';
import { findVocabularyTag } from './applyVocabulary.ts';
import { listEqualMeasures } from './measures.ts';
import { listPhrases } from './tagTokens.ts';
import { listDiminutiveBases, listWordForms } from './wordForms.ts';

/** The international letter and the Brazilian one. */
const SIZE_LETTERS = { small: ['s', 'p'], medium: ['m'], large: ['l', 'g'] };
const MIN_INFLECTED_LEXICON_WORD_LENGTH = 4;

/** The names need not be in the language of the message. */
function listSizeSpellings(tag: keyof typeof SIZE_LETTERS): string[] {
  const words = LANGUAGES.flatMap((language) => listPhrases(LEXICONS[language].phrases[tag]));
  return uniq([...SIZE_LETTERS[tag], ...words]);
}

/** Matches a correctly spelled word in any inflection. */
export function matchWord(text: string, index: NameIndex, language: Language): TermMatch | null {
  return index.matchForms(text, listWordForms(text, language));
}

/** Also matches a part of a German compound: `Lavendel` and `Seife` both name `Lavendelseife`. */
export function matchWordOrPart(
  text: string,
  index: NameIndex,
  language: Language,
): TermMatch | null {
  return language === 'de'
    ? index.matchCompoundPart(text, listWordForms(text, language))
    : matchWord(text, index, language);
}

/** Returns the terms of `index` that a correctly spelled token stands for. */
export function matchTokenExactly(
  token: ClassifiedToken,
  index: NameIndex,
  language: Language,
): TermMatch | null {
  const { kind, tag, text, sourceText, value } = token;
  if (kind === 'punctuation' || sourceText.endsWith("'")) return null;
  if (kind === 'measure' || tag === 'number') {
    const amountTerms = index.listAmountTerms(value ?? Number(text));
    const numberWords = listPhrases(LEXICONS[language].numbers[value ?? NaN] ?? '');
    return index.matchSpellings(
      uniq([text, ...listEqualMeasures(text), ...amountTerms, ...numberWords]),
    );
  }
  if (tag === 'small' || tag === 'medium' || tag === 'large')
    return index.matchSpellings(listSizeSpellings(tag));
  const isNoun = hasTag(token, 'unknown', 'unit', 'cart') && !findVocabularyTag(text, language);
  if (isNoun) return matchWordOrPart(text, index, language);
  return text.length < MIN_INFLECTED_LEXICON_WORD_LENGTH
    ? index.matchSpellings([text])
    : matchWord(text, index, language);
}

/** Also matches a word that may be misspelled, abbreviated or a diminutive. */
export function matchToken(
  token: ClassifiedToken,
  index: NameIndex,
  language: Language,
): TermMatch | null {
  const { kind, tag, text, wordClasses } = token;
  const exactMatch = matchTokenExactly(token, index, language);
  if (exactMatch || kind !== 'word' || tag !== 'unknown' || findVocabularyTag(text, language))
    return exactMatch;
  const baseTerms = listDiminutiveBases(text, language).flatMap(
    (base) => matchWord(base, index, language)?.terms ?? [],
  );
  if (baseTerms.length > 0) return { terms: baseTerms, quality: 'probable' };
  const match = index.matchMisspelling(text, listWordForms(text, language));
  // A word that the vocabulary knows is no misspelling: `rosa` is not `roja`.
  return match && wordClasses.length > 0 ? { ...match, quality: 'doubtful' } : match;
}
