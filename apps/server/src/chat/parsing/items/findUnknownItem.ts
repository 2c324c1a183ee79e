import { dropRightWhile, dropWhile } from 'es-toolkit/array';
import { containsTag, hasTag, isMention, isUnknownWord, type Word } from '../elements.ts';
import type { Clause } from './splitClauses.ts';

/** Finds the `unicorn horn` of `…and 1 unicorn horn`, but not the `minutes` of `see you in 10 minutes`. */
export function findUnknownItem({ elements, separators }: Clause): string[] {
  const words = elements.filter((element) => !isMention(element));
  const isListed =
    hasTag(words[0], 'one', 'vague') && (separators.length === 0 || containsTag(separators, 'and'));
  const isCounted =
    containsTag(words, 'number') &&
    (hasTag(words[0], 'number') || containsTag(words, 'want', 'order', 'add', 'times'));
  if (words.length < elements.length || !(isListed || isCounted)) return [];
  const isKnownWord = (word: Word): boolean => !isUnknownWord(word);
  const nameWords = dropRightWhile(dropWhile(words, isKnownWord), isKnownWord);
  const name = nameWords.map((word) => word.sourceText).join(' ');
  return name === '' ? [] : [name.replaceAll("' ", "'")];
}
