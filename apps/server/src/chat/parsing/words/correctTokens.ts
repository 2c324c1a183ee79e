import type { Language } from '@shop/core/messages/languages';
import { groupBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { filterEntries } from '../names/NameEntry.ts';
import type { NameIndex } from '../names/NameIndex.ts';
import { findVocabularyTag, listWordClasses } from './applyVocabulary.ts';
import { matchWord, matchWordOrPart } from './matchToken.ts';
import { isKeyingError } from './spelling.ts';
import { getMeaningsByPhrase, isUntaggedWord, tagTokens, type TaggedToken } from './tagTokens.ts';
import { normalizeSpelling, type Token } from './tokenizeText.ts';

const MIN_FIRST_PART_LENGTH = 3;
const MIN_LAST_PART_LENGTH = 2;
const MAX_COMPOUND_LENGTH = 40;

/** The lexicon's words by their first letter, without the quantities and their units. */
const getCorrectableWords = memoize((language: Language): Record<string, string[]> => {
  const words = [...getMeaningsByPhrase(language)]
    .filter(([, meaning]) => meaning.value === undefined && meaning.tag !== 'unit')
    .flatMap(([phrase]) => phrase.split(' '));
  return groupBy(uniq(words), (word) => word.charAt(0));
});

/** Reads `rose hip` as `rosehip` when a name spells it so. */
function joinCompounds(tokens: Token[], index: NameIndex, language: Language): Token[] {
  const joinedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = joinedTokens.at(-1);
    const isCompound =
      previous !== undefined &&
      [previous, token].every(({ kind, text }) => kind === 'word' && text.length > 1) &&
      previous.text.length >= MIN_FIRST_PART_LENGTH &&
      matchWord(previous.text + token.text, index, language)?.terms.some(
        (term) => term.length > previous.text.length + 1,
      ) &&
      filterEntries(index.listEntries([previous.text]), [token.text]).length === 0;
    if (isCompound) {
      previous.text += token.text;
      previous.sourceText += ` ${token.sourceText}`;
    } else {
      joinedTokens.push({ ...token });
    }
  }
  return joinedTokens;
}

/** Reads `teatree` as `tea tree`, and `fiordilatte` as `fior latte`, when a name has both parts. */
function splitCompound(word: string, index: NameIndex, language: Language): string[] | null {
  if (word.length > MAX_COMPOUND_LENGTH) return null;
  const listTerms = (part: string): string[] => matchWordOrPart(part, index, language)?.terms ?? [];
  for (let length = MIN_FIRST_PART_LENGTH; length <= word.length - MIN_LAST_PART_LENGTH; length++) {
    const [firstPart, rest] = [word.slice(0, length), word.slice(length)];
    const entries = index.listEntries(listTerms(firstPart));
    if (entries.length === 0) continue;
    const lastPart = [rest, rest.replace(/^d[eio]/, '')].find(
      (part) => filterEntries(entries, listTerms(part)).length > 0,
    );
    if (lastPart !== undefined) return [firstPart, lastPart];
  }
  return null;
}

function correctSpelling(token: TaggedToken, index: NameIndex, language: Language): Token[] {
  const { kind, text } = token;
  const isKnown =
    !isUntaggedWord(token) ||
    matchWordOrPart(text, index, language) !== null ||
    findVocabularyTag(text, language) !== undefined ||
    listWordClasses(text, language).length > 0;
  if (isKnown) return [token];
  const parts = splitCompound(text, index, language);
  if (parts) return parts.map((part) => ({ kind, text: part, sourceText: part }));
  const lexiconWords = getCorrectableWords(language)[text.charAt(0)] ?? [];
  const correction = lexiconWords.find((word) => isKeyingError(text, word));
  if (correction === undefined || lexiconWords.includes(text)) return [token];
  const isMisspelledName = index.matchMisspelling(text, [text])?.quality === 'approximate';
  return [isMisspelledName ? token : { ...token, text: correction }];
}

/** Directly after a possible name, only `please` is corrected: `water tanks` is not `water, thanks`. */
function isFalseCorrection(token: TaggedToken, previous: TaggedToken | undefined): boolean {
  const isCorrected =
    token.kind === 'word' &&
    !token.sourceText.includes(' ') &&
    token.text !== normalizeSpelling(token.sourceText);
  const mayContinueName =
    isUntaggedWord(previous) &&
    token.tag !== 'polite' &&
    token.sourceText.length < token.text.length;
  return isCorrected && (token.tag === 'unknown' || mayContinueName);
}

/** Tags `tokens`, after respelling compounds as the names do and correcting typos of the lexicon. */
export function correctTokens(
  tokens: Token[],
  index: NameIndex,
  language: Language,
): TaggedToken[] {
  const correctedTokens = tagTokens(joinCompounds(tokens, index, language), language).flatMap(
    (token) => correctSpelling(token, index, language),
  );
  return tagTokens(correctedTokens, language).map((token, tokenIndex, taggedTokens) =>
    isFalseCorrection(token, taggedTokens[tokenIndex - 1])
      ? { ...token, text: normalizeSpelling(token.sourceText), tag: 'unknown' }
      : token,
  );
}
