import { memoize } from 'es-toolkit/function';
import { deburr } from 'es-toolkit/string';

/** Words separated by white space, with `/` between synonyms. Case and accents are ignored. */
export type WordList = string;

const getSynonymsByWord = memoize((wordList: WordList): Map<string, string[]> => {
  const normalizedList = deburr(wordList).toLowerCase().replaceAll("'", '');
  const groups = normalizedList.split(/\s+/).map((group) => group.split('/'));
  return new Map(groups.flatMap((group) => group.map((word) => [word, group])));
});

export function containsWord(wordList: WordList, ...words: string[]): boolean {
  const synonymsByWord = getSynonymsByWord(wordList);
  return words.some((word) => synonymsByWord.has(word));
}

/** Returns the synonyms of `word`, including itself, or none if `wordList` lacks it. */
export function listSynonyms(wordList: WordList, word: string): string[] {
  return getSynonymsByWord(wordList).get(word) ?? [];
}

/** Returns each of `stems` with each of `endings`. */
export function inflectStems(stems: WordList, endings: WordList): WordList {
  return stems
    .split(/\s+/)
    .flatMap((stem) => endings.split(/\s+/).map((ending) => stem + ending))
    .join(' ');
}
