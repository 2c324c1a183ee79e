import { distance } from 'fastest-levenshtein';

/** Spellings that sound alike in one of the languages, so that customers write one for the other. */
const HOMOPHONES: [pattern: RegExp, replacement: string][] = [
  [/ph/g, 'f'],
  [/c(?=[ei])|z/g, 's'],
  [/g(?=[ei])/g, 'j'],
  [/ch/g, 'x'],
  [/c|qu/g, 'k'],
  [/v/g, 'b'],
  [/y|ll(?=[aeiou])/g, 'i'],
  [/^h/g, ''],
];

function collapseRepeatedLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** Returns the same key for words that sound alike, such as `vasos` and `vazos`. */
export function getPhoneticKey(word: string): string {
  return collapseRepeatedLetters(
    HOMOPHONES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word),
  );
}

/** Compares the lengths first, because that is far cheaper than the edit distance. */
function isWithinDistance(typedWord: string, word: string, maxDistance: number): boolean {
  return (
    Math.abs(typedWord.length - word.length) <= maxDistance &&
    distance(typedWord, word) <= maxDistance
  );
}

function isComparable(typedWord: string, word: string): boolean {
  return typedWord.length >= 3 && typedWord[0] === word[0] && isWithinDistance(typedWord, word, 2);
}

function isTransposition(typedWord: string, word: string): boolean {
  const index = typedWord
    .split('')
    .findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  const swappedLetters = typedWord.charAt(index + 1) + typedWord.charAt(index);
  return typedWord.slice(0, index) + swappedLetters + typedWord.slice(index + 2) === word;
}

export function isOmission(typedWord: string, word: string): boolean {
  return typedWord.length < word.length && isWithinDistance(typedWord, word, 1);
}

/** True for swapped, doubled or omitted letters, which rarely turn one real word into another. */
export function isKeyingError(typedWord: string, word: string): boolean {
  if (!isComparable(typedWord, word)) return false;
  return (
    (typedWord.length >= 5 && isOmission(typedWord, word)) ||
    isTransposition(typedWord, word) ||
    collapseRepeatedLetters(typedWord) === collapseRepeatedLetters(word)
  );
}

/** True when `typedWord` is too close to `word`, for its length, to be a different word. */
export function isMisspelling(typedWord: string, word: string): boolean {
  if (!isComparable(typedWord, word)) return false;
  return (
    (typedWord.length >= 8 && Math.abs(typedWord.length - word.length) <= 1) ||
    (typedWord.length >= 6 && isWithinDistance(typedWord, word, 1)) ||
    isKeyingError(typedWord, word)
  );
}

/** True when `typedWord` may be a misspelling of `word` or a word of its own, as `soup` is. */
export function isSimilarWord(typedWord: string, word: string): boolean {
  const minLength = typedWord[0] === word[0] ? 2 : 4;
  return (
    (typedWord.length >= minLength &&
      isWithinDistance(typedWord, word, typedWord.length >= 6 ? 2 : 1)) ||
    isKeyingError(typedWord, word)
  );
}
