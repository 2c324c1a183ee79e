import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { minBy, uniq } from 'es-toolkit/array';
import type { Word } from '../elements.ts';
import type { NameIndex } from '../names/NameIndex.ts';
import {
  applyVocabulary,
  findForeignCourtesyTag,
  findVocabularyTag,
  listWordClasses,
} from './applyVocabulary.ts';
import { combineNumbers } from './combineNumbers.ts';
import { untagListedContainers } from './containers.ts';
import { correctTokens } from './correctTokens.ts';
import { matchToken, matchTokenExactly, matchWord, matchWordOrPart } from './matchToken.ts';
import { splitMeasures } from './splitMeasures.ts';
import { isUntaggedWord, tagTokens } from './tagTokens.ts';
import { tokenizeText, type Token } from './tokenizeText.ts';

const LANGUAGE_SAMPLE_TOKEN_COUNT = 40;
// Among more unknown words, a similar name is mostly a coincidence, and the search is slow.
const MAX_CORRECTED_WORD_COUNT = 20;
const APPROVAL_EMOJI_PATTERN = /^(?:[👍👌✅]\p{Emoji_Modifier}?\s*)+$/u;
const LIST_MARKER_PATTERN = /^[ \t]*(?:\d{1,2}[.)] +(?=\S)|[*•] )/gm;

function removeListMarkers(text: string): string {
  // One leading hyphen may be a minus sign, but one on each of several lines is a bullet.
  const hasHyphenBullets = (text.match(/^-/gm) ?? []).length > 1;
  return (hasHyphenBullets ? text.replace(/^-/gm, '') : text).replace(LIST_MARKER_PATTERN, '');
}

function listUnknownWords(tokens: Token[], index: NameIndex, language: Language): Token[] {
  return tagTokens(tokens, language).filter(
    (token) =>
      isUntaggedWord(token) &&
      !index.hasTerm(token.text) &&
      !findVocabularyTag(token.text, language),
  );
}

/** Returns the language that leaves the fewest words unexplained, preferring `replyLanguage`. */
function detectLanguage(tokens: Token[], index: NameIndex, replyLanguage: Language): Language {
  const sample = tokens.slice(0, LANGUAGE_SAMPLE_TOKEN_COUNT);
  function countUnknownWords(language: Language): number {
    // Any word can be a part of a German compound, so that is no evidence for German.
    const findMatch = language === replyLanguage ? matchWordOrPart : matchWord;
    return listUnknownWords(sample, index, language).filter(
      ({ text }) => !findMatch(text, index, language),
    ).length;
  }
  if (countUnknownWords(replyLanguage) === 0) return replyLanguage;
  return minBy(uniq<Language>([replyLanguage, ...LANGUAGES]), countUnknownWords) ?? replyLanguage;
}

function isReliableName({ kind, text, match }: Word): boolean {
  return kind !== 'number' && text.length > 1 && match !== null && match.quality !== 'doubtful';
}

function tagForeignCourtesy(word: Word): Word {
  const tag = isUntaggedWord(word) && !isReliableName(word) && findForeignCourtesyTag(word.text);
  return tag ? { ...word, tag, match: null } : word;
}

/** Splits a message into words, each with its role in the sentence and its terms in `index`. */
export function readWords(
  text: string,
  index: NameIndex,
  replyLanguage: Language,
): { words: Word[]; language: Language } {
  const tokens = tokenizeText(APPROVAL_EMOJI_PATTERN.test(text) ? 'ok' : removeListMarkers(text));
  const language = detectLanguage(tokens, index, replyLanguage);
  const shouldCorrect =
    listUnknownWords(tokens, index, language).length <= MAX_CORRECTED_WORD_COUNT;
  const findMatch = shouldCorrect ? matchToken : matchTokenExactly;
  const words = combineNumbers(
    shouldCorrect ? correctTokens(tokens, index, language) : tagTokens(tokens, language),
    index,
  )
    .map((token) => ({ ...token, wordClasses: listWordClasses(token.text, language) }))
    .map((token) => tagForeignCourtesy({ ...token, match: findMatch(token, index, language) }));
  return {
    words: words.some(isReliableName)
      ? splitMeasures(untagListedContainers(applyVocabulary(words, language)), index)
      : words,
    language,
  };
}
