import { generateMnemonic, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english';
import { formatCount } from '../../../format/numbers.ts';

const PHRASE_WORD_COUNTS = [12, 24];
const MAX_SUGGESTION_COUNT = 3;
const TRAILING_WORD_PATTERN = /\p{L}+$/u;

type ParsedPhrase = { isValid: true; phrase: string } | { isValid: false; message: string };

/** Returns 12 words from the platform's secure random source. */
export function generatePhraseWords(): string[] {
  return generateMnemonic(wordlist, 128).split(' ');
}

/** Ignores case, numbering, punctuation and line breaks. */
export function splitPhraseWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

function describeUnknownWord(words: string[]): string | undefined {
  const index = words.findIndex((word) => !wordlist.includes(word));
  if (index === -1) return undefined;
  return `Word ${index + 1}, “${words[index]}”, isn’t a recovery word. Check its spelling.`;
}

/** Names the first unknown word, apart from the one that is still being typed. */
export function describeTypingError(text: string): string | undefined {
  return describeUnknownWord(splitPhraseWords(text.replace(TRAILING_WORD_PATTERN, '')));
}

function describePhraseError(words: string[]): string | undefined {
  if (!PHRASE_WORD_COUNTS.includes(words.length)) {
    return `A recovery phrase has 12 or 24 words. You entered ${formatCount(words.length, 'word')}.`;
  }
  return validateMnemonic(words.join(' '), wordlist)
    ? undefined
    : 'These words fail the phrase’s checksum. Check each word and their order.';
}

export function parsePhrase(text: string): ParsedPhrase {
  const words = splitPhraseWords(text);
  const message = describeUnknownWord(words) ?? describePhraseError(words);
  return message === undefined
    ? { isValid: true, phrase: words.join(' ') }
    : { isValid: false, message };
}

/** Returns completions for the word that is being typed at the end of `text`. */
export function suggestWords(text: string): string[] {
  const prefix = TRAILING_WORD_PATTERN.exec(text)?.[0].toLowerCase();
  if (prefix === undefined) return [];
  return wordlist.filter((word) => word.startsWith(prefix)).slice(0, MAX_SUGGESTION_COUNT);
}

export function completeTrailingWord(text: string, word: string): string {
  return text.replace(TRAILING_WORD_PATTERN, `${word} `);
}
