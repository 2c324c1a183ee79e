import type { Language } from '@shop/core/messages/languages';
import { distance } from 'fastest-levenshtein';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { VOCABULARIES } from '../vocabulary/vocabularies.ts';
import { listSynonyms } from '../vocabulary/wordLists.ts';

/** A stem of one letter needs a long ending, as in `pães`. */
function hasEnding(word: string, ending: string): boolean {
  const minStemLength = ending.length >= 3 ? 1 : 2;
  return word.endsWith(ending) && word.length - ending.length >= minStemLength;
}

function listStems(word: string, endings: string[]): string[] {
  return endings
    .filter((ending) => hasEnding(word, ending))
    .map((ending) => word.slice(0, word.length - ending.length));
}

/** Returns `word` with each ending that it can have in `language`, with `oe` as `ö`, and its synonyms. */
export function listWordForms(word: string, language: Language): string[] {
  const spellings = new Set([word, word.replace(/([aou])e(?=.)/g, '$1')]);
  if (language === 'fr') spellings.add(word.replace(/^[dl](?=[aeiouh].{3})/, ''));
  const forms = new Set(spellings);
  for (const spelling of spellings) {
    for (const endings of LEXICONS[language].endingGroups) {
      for (const stem of listStems(spelling, endings))
        endings.forEach((ending) => forms.add(stem + ending));
    }
  }
  const { variants, nounSynonyms } = VOCABULARIES[language];
  const synonyms = [...forms].flatMap((form) => [
    ...listSynonyms(variants, form),
    ...listSynonyms(nounSynonyms, form),
  ]);
  return [...new Set([...forms, ...synonyms])];
}

/** Returns the spellings that sound like `word`, such as `vasos` for `vazos`. */
export function listHomophones(word: string, language: Language): string[] {
  return VOCABULARIES[language].homophones
    .split(' ')
    .flatMap((pair) => {
      const [first = '', second = ''] = pair.split('/');
      return [word.replace(first, second), word.replace(second, first)];
    })
    .filter((spelling) => spelling !== word);
}

function collapseRepeatedLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function isTransposition(typedWord: string, word: string): boolean {
  const index = typedWord
    .split('')
    .findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  const swappedLetters = typedWord.charAt(index + 1) + typedWord.charAt(index);
  return typedWord.slice(0, index) + swappedLetters + typedWord.slice(index + 2) === word;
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

/** True for swapped, doubled or omitted letters, which rarely turn one real word into another. */
export function isKeyingError(typedWord: string, word: string): boolean {
  if (!isComparable(typedWord, word)) return false;
  const isOmission =
    typedWord.length >= 5 && typedWord.length < word.length && isWithinDistance(typedWord, word, 1);
  return (
    isOmission ||
    isTransposition(typedWord, word) ||
    collapseRepeatedLetters(typedWord) === collapseRepeatedLetters(word)
  );
}

/** True when `typedWord` is too close to `word`, for its length, to be a different word. */
export function isMisspelling(typedWord: string, word: string): boolean {
  if (!isComparable(typedWord, word)) return false;
  return (
    typedWord.length >= 8 ||
    (typedWord.length >= 6 && isWithinDistance(typedWord, word, 1)) ||
    isKeyingError(typedWord, word)
  );
}

/** True when `typedWord` may be a misspelling of `word` or a word of its own, as `soup` is. */
export function isSimilarWord(typedWord: string, word: string): boolean {
  const hasSameStart =
    typedWord[0] === word[0] || (typedWord.length >= 5 && typedWord[1] === word[1]);
  return (
    hasSameStart &&
    typedWord.length >= 2 &&
    isWithinDistance(typedWord, word, typedWord.length >= 6 ? 2 : 1)
  );
}
