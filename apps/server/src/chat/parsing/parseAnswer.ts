import { containsTag, hasTag, type Word } from './elements.ts';

/** A reply to a prompt: a number, or yes or no. */
export type Answer = number | 'yes' | 'no';

/** Matches the whole message apart from its courtesies, so `yes but not today` is not a yes. */
export function parseAnswer(allWords: Word[]): Answer | null {
  const words = allWords.filter(
    (word) => !hasTag(word, 'polite', 'thanks', 'greeting', 'punctuation'),
  );
  if (words.length === 0) return null;
  if (words.every((word) => word.tag === 'yes'))
    return allWords.some((word) => word.text === '?') ? null : 'yes';
  if (words.every((word) => word.tag === 'no' || word.text === 'n')) return 'no';

  // In `the second one`, `one` is a pronoun.
  const hasOrdinal = containsTag(words, 'ordinal');
  const [number, ...otherWords] = words.filter(
    (word) => !hasTag(word, 'article', 'list_number') && !(hasOrdinal && word.tag === 'one'),
  );
  return otherWords.length === 0 ? (number?.value ?? null) : null;
}
