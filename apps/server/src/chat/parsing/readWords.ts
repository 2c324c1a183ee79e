import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { minBy, uniq } from 'es-toolkit/array';
import type { Word } from './elements.ts';
import { CONJUNCTION_TERM, type NameIndex, type TermMatch } from './NameIndex.ts';
import { isKeyingError } from './spelling.ts';
import { findPhraseTag, listCorrectableWords, tagTokens, type TaggedToken } from './tagTokens.ts';
import { tokenize, type Token } from './tokenize.ts';
import { untagNameWords } from './untagNameWords.ts';

const LIST_MARKER_PATTERN = /^[ \t]*(?:\d{1,2}[.)] +(?=\S)|[*•] )/gm;

function isUntaggedWord(token: TaggedToken | undefined): token is TaggedToken & { kind: 'word' } {
  return token?.tag === 'unknown' && token.kind === 'word';
}

function removeListMarkers(text: string): string {
  // One leading hyphen may be a minus sign, but one on each of several lines is a bullet.
  const hasHyphenBullets = (text.match(/^-/gm) ?? []).length > 1;
  return (hasHyphenBullets ? text.replace(/^-/gm, '') : text).replace(LIST_MARKER_PATTERN, '');
}

/** Returns the language that leaves the fewest words unexplained, preferring `replyLanguage`. */
function detectLanguage(tokens: Token[], index: NameIndex, replyLanguage: Language): Language {
  const countUnknownWords = (language: Language): number =>
    tagTokens(tokens, language).filter(
      (token) => isUntaggedWord(token) && !index.hasTerm(token.text),
    ).length;
  if (countUnknownWords(replyLanguage) === 0) return replyLanguage;
  return minBy(uniq<Language>([replyLanguage, ...LANGUAGES]), countUnknownWords) ?? replyLanguage;
}

/** Reads `rose hip` as `rosehip` when a name spells it so. */
function joinCompounds(tokens: TaggedToken[], index: NameIndex, language: Language): TaggedToken[] {
  const joinedTokens: TaggedToken[] = [];
  for (const token of tokens) {
    const previous = joinedTokens.at(-1);
    if (
      isUntaggedWord(previous) &&
      isUntaggedWord(token) &&
      token.text.length > 1 &&
      !index.hasTermPair([previous.text], [token.text]) &&
      index.matchWord(previous.text + token.text, language)
    ) {
      previous.text += token.text;
      previous.sourceText += ` ${token.sourceText}`;
    } else {
      joinedTokens.push({ ...token });
    }
  }
  return joinedTokens;
}

/** Reads `teatree` as `tea tree` when the names spell it so. */
function splitCompound(word: string, index: NameIndex, language: Language): string[] | null {
  for (let length = 3; length <= word.length - 2; length++) {
    const parts = [word.slice(0, length), word.slice(length)];
    if (parts.every((part) => index.matchWord(part, language))) return parts;
  }
  return null;
}

function correctSpelling(token: TaggedToken, index: NameIndex, language: Language): Token[] {
  const { kind, text, sourceText } = token;
  const lexiconWords = listCorrectableWords(language);
  if (!isUntaggedWord(token) || index.matchWord(text, language) || lexiconWords.includes(text)) {
    return [{ kind, text, sourceText }];
  }
  const parts = splitCompound(text, index, language);
  if (parts) return parts.map((part) => ({ kind, text: part, sourceText: part }));
  const correction = lexiconWords.find((word) => isKeyingError(text, word));
  const isCorrected =
    correction !== undefined &&
    index.matchWordApproximately(text, language)?.quality !== 'approximate';
  return [{ kind, text: isCorrected ? correction : text, sourceText }];
}

export function matchToken(
  token: TaggedToken,
  index: NameIndex,
  language: Language,
): TermMatch | null {
  if (isUntaggedWord(token)) return index.matchWordApproximately(token.text, language);
  if (token.kind === 'word' && token.text.length > 3) return index.matchWord(token.text, language);
  const spellings = [token.text, ...(token.tag === 'and' ? [CONJUNCTION_TERM] : [])];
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
  const tokens = tokenize(removeListMarkers(text));
  const language = detectLanguage(tokens, index, replyLanguage);
  const correctedTokens = joinCompounds(tagTokens(tokens, language), index, language).flatMap(
    (token) => correctSpelling(token, index, language),
  );
  const words = tagTokens(correctedTokens, language)
    .map((token) => ({ ...token, match: matchToken(token, index, language) }))
    .map(tagForeignCourtesy);
  return { words: untagNameWords(words, index), language };
}
