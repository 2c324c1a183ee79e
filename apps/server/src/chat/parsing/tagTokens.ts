import type { Language } from '@shop/core/messages/languages';
import { groupBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { PhraseList, PhraseTag } from '../lexicon/Lexicon.ts';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { tokenizeText, type Token } from './tokenizeText.ts';

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

export type Tag = PhraseTag | 'number' | 'ordinal' | 'punctuation' | 'unknown';

interface Meaning {
  tag: Tag;
  /** Set for `number`, `one` and `ordinal`. */
  value?: number;
  /** Set for the `half a` of `half a dozen`. */
  isNumberPrefix?: boolean;
}

export type TaggedToken = Token & Meaning;

export function isUntaggedWord(
  token: TaggedToken | undefined,
): token is TaggedToken & { kind: 'word' } {
  return token?.tag === 'unknown' && token.kind === 'word';
}

/** Returns each phrase as normalized words, also as typed without apostrophes or umlauts. */
export const listPhrases = memoize((phraseList: PhraseList): string[] => {
  const spellings = phraseList
    .toLowerCase()
    .split(/,\s*/)
    .flatMap((phrase) => [
      phrase,
      phrase.replaceAll("'", ''),
      phrase.replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut] ?? umlaut),
    ]);
  return [...new Set(spellings)].map((spelling) => joinTokens(tokenizeText(spelling)));
});

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

const getMeaningsByPhrase = memoize((language: Language): Map<string, Meaning> => {
  const { phrases, numbers, ordinals } = LEXICONS[language];
  const meaningsByPhrase = new Map<string, Meaning>();
  function addPhrases(phraseList: PhraseList, meaning: Meaning): void {
    for (const phrase of listPhrases(phraseList)) meaningsByPhrase.set(phrase, meaning);
  }
  for (const [tag, list] of Object.entries(phrases)) addPhrases(list, { tag: tag as PhraseTag });
  for (const [value, list] of Object.entries(numbers))
    addPhrases(list, { tag: 'number', value: Number(value) });
  for (const [value, list] of Object.entries(ordinals))
    addPhrases(list, { tag: 'ordinal', value: Number(value) });
  addPhrases(phrases.one, { tag: 'one', value: 1 });
  return meaningsByPhrase;
});

export function findPhraseTag(phrase: string, language: Language): Tag | undefined {
  return getMeaningsByPhrase(language).get(phrase)?.tag;
}

const getCorrectableWordsByInitial = memoize((language: Language): Record<string, string[]> => {
  const words = [...getMeaningsByPhrase(language)]
    .filter(([, meaning]) => meaning.value === undefined && meaning.tag !== 'unit')
    .flatMap(([phrase]) => phrase.split(' '));
  return groupBy(uniq(words), (word) => word.charAt(0));
});

/** Returns the words that `typedWord` may be corrected to. Quantities and their units are not. */
export function listCorrectableWords(typedWord: string, language: Language): string[] {
  return getCorrectableWordsByInitial(language)[typedWord.charAt(0)] ?? [];
}

/** Maps each word to the word count of the longest phrase that starts with it. */
const getMaxPhraseLengths = memoize((language: Language): Map<string, number> => {
  const phrases = [...getMeaningsByPhrase(language).keys()].map((phrase) => phrase.split(' '));
  phrases.sort((first, second) => first.length - second.length);
  return new Map(phrases.map((words) => [words[0] ?? '', words.length]));
});

function tagLeadingPhrase(tokens: Token[], language: Language): TaggedToken[] {
  for (let length = tokens.length; length > 0; length--) {
    const phraseTokens = tokens.slice(0, length);
    const meaning = getMeaningsByPhrase(language).get(joinTokens(phraseTokens));
    if (!meaning) continue;
    // `half a dozen` is one quantity, so only its last word has the value.
    return phraseTokens.map((token, index) =>
      meaning.value === undefined || index === length - 1
        ? { ...token, ...meaning }
        : { ...token, tag: 'filler', isNumberPrefix: true },
    );
  }
  return tokens.slice(0, 1).map((token) => {
    if (token.kind === 'number') return { ...token, tag: 'number', value: Number(token.text) };
    return { ...token, tag: token.kind === 'punctuation' ? 'punctuation' : 'unknown' };
  });
}

/** Gives each token the tag of the longest phrase of `language` that it is part of. */
export function tagTokens(tokens: Token[], language: Language): TaggedToken[] {
  const taggedTokens: TaggedToken[] = [];
  for (const [index, token] of tokens.entries()) {
    if (index < taggedTokens.length) continue;
    const maxLength = getMaxPhraseLengths(language).get(token.text) ?? 1;
    taggedTokens.push(...tagLeadingPhrase(tokens.slice(index, index + maxLength), language));
  }
  return taggedTokens;
}
