import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { minBy, uniq } from 'es-toolkit/array';
import { applyVocabulary, findVocabularyTag } from './applyVocabulary.ts';
import { combineNumbers } from './combineNumbers.ts';
import { correctTokens } from './correctTokens.ts';
import type { Word } from './elements.ts';
import { listEqualMeasures } from './measures.ts';
import { CONJUNCTION_TERM } from './NameEntry.ts';
import type { NameIndex, TermMatch } from './NameIndex.ts';
import { findPhraseTag, isUntaggedWord, tagTokens, type TaggedToken } from './tagTokens.ts';
import { tokenizeText, type Token } from './tokenizeText.ts';
import { untagNameWords } from './untagNameWords.ts';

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

function countUnknownWords(tokens: Token[], index: NameIndex, language: Language): number {
  return tagTokens(tokens, language).filter(
    (token) =>
      isUntaggedWord(token) &&
      !index.hasTerm(token.text) &&
      !findVocabularyTag(token.text, language),
  ).length;
}

/** Returns the language that leaves the fewest words unexplained, preferring `replyLanguage`. */
function detectLanguage(tokens: Token[], index: NameIndex, replyLanguage: Language): Language {
  const sample = tokens.slice(0, LANGUAGE_SAMPLE_TOKEN_COUNT);
  if (countUnknownWords(sample, index, replyLanguage) === 0) return replyLanguage;
  const languages = uniq<Language>([replyLanguage, ...LANGUAGES]);
  return (
    minBy(languages, (language) => countUnknownWords(sample, index, language)) ?? replyLanguage
  );
}

export function matchToken(
  token: TaggedToken,
  index: NameIndex,
  language: Language,
): TermMatch | null {
  if (isUntaggedWord(token)) return index.matchWordApproximately(token.text, language);
  if (token.kind === 'word' && token.text.length > 3) return index.matchWord(token.text, language);
  const spellings = uniq([
    token.text,
    ...listEqualMeasures(token.text),
    ...(token.tag === 'and' ? [CONJUNCTION_TERM] : []),
  ]);
  const terms = spellings.filter((term) => index.hasTerm(term));
  return terms.length === 0 ? null : { terms, quality: 'exact' };
}

/** People say `merci` or `please` in any language. */
function tagForeignCourtesy(word: Word): Word {
  if (!isUntaggedWord(word) || (word.match && word.match.quality !== 'doubtful')) return word;
  const tag = LANGUAGES.map((language) => findPhraseTag(word.text, language)).find(
    (foreignTag) => foreignTag === 'polite' || foreignTag === 'thanks' || foreignTag === 'greeting',
  );
  return tag ? { ...word, tag, match: null } : word;
}

/** Splits a message into words, each with its role in the sentence or its terms in `index`. */
export function readWords(
  text: string,
  index: NameIndex,
  replyLanguage: Language,
): { words: Word[]; language: Language } {
  const tokens = tokenizeText(APPROVAL_EMOJI_PATTERN.test(text) ? 'ok' : removeListMarkers(text));
  const language = detectLanguage(tokens, index, replyLanguage);
  const shouldCorrect = countUnknownWords(tokens, index, language) <= MAX_CORRECTED_WORD_COUNT;
  const findMatch = (token: TaggedToken): TermMatch | null =>
    isUntaggedWord(token) && !shouldCorrect
      ? index.matchWord(token.text, language)
      : matchToken(token, index, language);
  const correctedTokens = shouldCorrect ? correctTokens(tokens, index, language) : tokens;
  const words = combineNumbers(tagTokens(correctedTokens, language))
    .map((token) => ({ ...token, match: findMatch(token) }))
    .map(tagForeignCourtesy);
  return { words: untagNameWords(applyVocabulary(words, index, language), index), language };
}
