import type { Language } from '@shop/core/messages/languages';
import { findVocabularyTag } from './applyVocabulary.ts';
import { splitMeasures } from './measures.ts';
import type { NameIndex } from './NameIndex.ts';
import { isKeyingError } from './spelling.ts';
import { isUntaggedWord, listCorrectableWords, tagTokens, type TaggedToken } from './tagTokens.ts';
import type { Token } from './tokenizeText.ts';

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
  const lexiconWords = listCorrectableWords(text, language);
  if (
    !isUntaggedWord(token) ||
    index.matchWord(text, language) ||
    lexiconWords.includes(text) ||
    findVocabularyTag(text, language)
  ) {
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

/** Respells compounds as the names in `index` do, and corrects typos in the lexicon's words. */
export function correctTokens(tokens: Token[], index: NameIndex, language: Language): Token[] {
  const splitTokens = splitMeasures(tagTokens(tokens, language), index);
  return joinCompounds(tagTokens(splitTokens, language), index, language).flatMap((token) =>
    correctSpelling(token, index, language),
  );
}
