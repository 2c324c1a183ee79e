import type { Language } from '@shop/core/messages/languages';
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { PhraseList, PhraseTag } from '../../lexicon/Lexicon.ts';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import { joinTokens, mergeTokens, tokenizeText, type Token } from './tokenizeText.ts';

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

export type Tag = PhraseTag | 'praise' | 'number' | 'ordinal' | 'punctuation' | 'unknown';

interface Meaning {
  tag: Tag;
  /** Set for `number`, `one` and `ordinal`. */
  value?: number;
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
  return joinTokens(tokenizeText(uniq(spellings).join(', '))).split(' , ');
});

export const getMeaningsByPhrase = memoize((language: Language): Map<string, Meaning> => {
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

/** Maps each word to the word count of the longest phrase that starts with it. */
const getMaxPhraseLengths = memoize((language: Language): Map<string, number> => {
  const phrases = [...getMeaningsByPhrase(language).keys()].map((phrase) => phrase.split(' '));
  phrases.sort((first, second) => first.length - second.length);
  return new Map(phrases.map((words) => [words[0] ?? '', words.length]));
});

interface Phrase {
  tokens: Token[];
  meaning: Meaning;
}

function findLeadingPhrase(leadingTokens: Token[], language: Language): Phrase | null {
  for (let length = leadingTokens.length; length > 0; length--) {
    const tokens = leadingTokens.slice(0, length);
    const meaning = getMeaningsByPhrase(language).get(joinTokens(tokens));
    if (meaning) return { tokens, meaning };
  }
  return null;
}

function tagPhrase({ tokens, meaning }: Phrase): TaggedToken[] {
  const isOneNumber = meaning.value !== undefined && tokens.length > 1;
  return (isOneNumber ? [mergeTokens(tokens)] : tokens).map((token) => ({ ...token, ...meaning }));
}

function tagUnlistedToken(token: Token): TaggedToken {
  if (token.kind === 'number') return { ...token, tag: 'number', value: Number(token.text) };
  return { ...token, tag: token.kind === 'punctuation' ? 'punctuation' : 'unknown' };
}

/** Gives each token the tag of the longest phrase of `language` that it is part of. */
export function tagTokens(tokens: Token[], language: Language): TaggedToken[] {
  const taggedTokens: TaggedToken[] = [];
  let endIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < endIndex) continue;
    const maxLength = getMaxPhraseLengths(language).get(token.text) ?? 1;
    const phrase = findLeadingPhrase(tokens.slice(index, index + maxLength), language);
    taggedTokens.push(...(phrase ? tagPhrase(phrase) : [tagUnlistedToken(token)]));
    endIndex = index + (phrase?.tokens.length ?? 1);
  }
  return taggedTokens;
}
