import { dropRightWhile, dropWhile } from 'es-toolkit/array';
import {
  findNeighbor,
  hasTag,
  isNameBoundary,
  isNameWord,
  type ElementTag,
  type Word,
} from './elements.ts';
import { filterEntries } from './matchName.ts';
import type { NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { isRelativeSize } from './relativeSizes.ts';
import { isVariantWord } from './variantWords.ts';

const FUNCTION_TAGS: ElementTag[] = [
  'and',
  'or',
  'article',
  'connector',
  'one',
  'adjunct',
  'with',
  'times',
];

function getTerms(word: Word | undefined): string[] {
  return word?.match?.terms ?? [];
}

/** Groups the words into runs in which each word follows the one before it in some name. */
function splitIntoRuns(words: Word[], index: NameIndex): Word[][] {
  const runs: Word[][] = [];
  for (const word of words) {
    const run = runs.at(-1);
    if (run && index.hasTermPair(getTerms(run.at(-1)), getTerms(word))) run.push(word);
    else runs.push([word]);
  }
  return runs;
}

function listEntriesStartingWith(run: Word[], index: NameIndex): NameEntry[] {
  return index
    .listEntries(getTerms(run[0]))
    .filter(({ terms }) =>
      run.every((word, wordIndex) => getTerms(word).includes(terms[wordIndex] ?? '')),
    );
}

/** Drops the words at either end that more likely belong to the sentence, such as a quantity. */
function trimRun(run: Word[], nextWord: Word | undefined, index: NameIndex): Word[] {
  const startsWithNumericName =
    hasTag(run[0], 'number') && listEntriesStartingWith(run.slice(0, 3), index).length > 0;
  const words = startsWithNumericName
    ? run
    : dropWhile(run, (word) => hasTag(word, 'number', ...FUNCTION_TAGS));
  const endsWithLetter = run.at(-1)?.text.length === 1 && isNameBoundary(nextWord);
  return endsWithLetter ? words : dropRightWhile(words, (word) => hasTag(word, ...FUNCTION_TAGS));
}

function isPartOfName(run: Word[], index: NameIndex): boolean {
  if (run.some(isNameWord)) return true;
  const hasOnlyNouns = run.every((word) => hasTag(word, 'unit', 'filler', 'health'));
  const isWholeName = listEntriesStartingWith(run, index).some(
    ({ terms }) => terms.length === run.length,
  );
  return run.length === 1 ? hasOnlyNouns && isWholeName : hasOnlyNouns || isWholeName;
}

/** In `2 bags`, with no product beside it, the unit may itself be the product. */
function isUnitUsedAsName(words: Word[], wordIndex: number): boolean {
  const skippedTags: ElementTag[] = [
    'connector',
    'article',
    'number',
    'one',
    'punctuation',
    'filler',
  ];
  return (
    hasTag(words[wordIndex], 'unit') &&
    !hasTag(words[wordIndex + 1], 'number') &&
    !isNameWord(findNeighbor(words, wordIndex, 1, ['connector', 'article', 'filler'])) &&
    !isNameWord(findNeighbor(words, wordIndex, -1, skippedTags))
  );
}

/** True for the `pots` of `12cm pots` or the `panier` of `panier en osier`, if one name has both words. */
function isNounInName(words: Word[], wordIndex: number, index: NameIndex): boolean {
  const word = words[wordIndex];
  if (!word || !hasTag(word, 'unit', 'cart', 'menu')) return false;
  const nextWord = findNeighbor(words, wordIndex, 1, ['connector', 'article', 'filler']);
  // Before a name, a unit is its packaging.
  if (word.tag === 'unit' && isNameWord(nextWord)) return false;
  return [words[wordIndex - 1], nextWord]
    .filter(isNameWord)
    .some(({ match }) => filterEntries(index.listEntries(match.terms), word).length > 0);
}

/** Removes the tags of words that belong to a name, as in `Salt and Pepper` or `Omega 3`. */
export function untagNameWords(words: Word[], index: NameIndex): Word[] {
  let endIndex = 0;
  const nameWords = new Set(
    splitIntoRuns(words, index).flatMap((run) => {
      endIndex += run.length;
      const trimmedRun = trimRun(run, words[endIndex], index);
      if (!isPartOfName(trimmedRun, index)) return [];
      // Names differ in their articles and prepositions, so those stay optional.
      return trimmedRun.filter(
        (word) => word === trimmedRun.at(-1) || !hasTag(word, 'connector', 'article', 'with'),
      );
    }),
  );
  // Beside a name, `large` is that product's size, even if another name has the word.
  const hasNameWord = words.some(isNameWord);
  return words.map((word, wordIndex) => {
    if (word.match === null) return word;
    if (
      nameWords.has(word) ||
      (isRelativeSize(word) && !hasNameWord) ||
      isVariantWord(words, wordIndex, index) ||
      isNounInName(words, wordIndex, index)
    )
      return { ...word, tag: 'unknown', value: undefined };
    if (!isUnitUsedAsName(words, wordIndex)) return word;
    return { ...word, tag: 'unknown', match: { ...word.match, quality: 'doubtful' } };
  });
}
