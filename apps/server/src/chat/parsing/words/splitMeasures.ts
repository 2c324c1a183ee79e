import {
  findNeighbor,
  hasTag,
  isItemBoundary,
  isNameWord,
  isQty,
  isVariant,
  type Word,
} from '../elements.ts';
import { filterEntries } from '../names/NameEntry.ts';
import type { NameIndex } from '../names/NameIndex.ts';
import type { Token } from './tokenizeText.ts';

const WHOLE_MEASURE_PATTERN = /^(\d{1,2})(kg|lb|[glm])$/;

function createWord(kind: Token['kind'], text: string, fields: Partial<Word>): Word {
  return { kind, text, sourceText: text, tag: 'unknown', wordClasses: [], match: null, ...fields };
}

/** Returns the word after the measure, or the earlier name that the `1 L` of `2 tees M and 1 L` continues. */
function findCountedName(words: Word[], wordIndex: number): Word | undefined {
  const nextWord = findNeighbor(words, wordIndex, 1, ['connector', 'article', 'praise']);
  return hasTag(words[wordIndex - 1], 'and', 'punctuation') && isItemBoundary(nextWord)
    ? words.slice(0, wordIndex).findLast((word) => isNameWord(word) && !isVariant(word))
    : nextWord;
}

function splitMeasure(words: Word[], wordIndex: number, index: NameIndex): Word[] | null {
  const word = words[wordIndex];
  const [, amount, unit] = WHOLE_MEASURE_PATTERN.exec(word?.text ?? '') ?? [];
  if (!word || amount === undefined || unit === undefined) return null;
  const previous = findNeighbor(words, wordIndex, -1, ['connector', 'unit', 'times']);
  const followsName = isNameWord(previous);
  const nameWord = followsName ? words[wordIndex - 1] : findCountedName(words, wordIndex);
  if (isQty(previous) || previous?.tag === 'article' || !isNameWord(nameWord)) return null;

  const entries = index.listEntries(nameWord.match.terms);
  const isInName = (terms: string[] = []): boolean => filterEntries(entries, terms).length > 0;
  const isSizeLetter = !followsName && word.sourceText.toLowerCase() === `${amount} ${unit}`;
  const term = [`1${unit}`, ...(isSizeLetter ? [unit] : [])].find((size) => isInName([size]));
  if (term === undefined || isInName(word.match?.terms)) return null;
  const qty = createWord('number', amount, { tag: 'number', value: Number(amount) });
  const size = createWord('measure', term, { match: index.matchSpellings([term]) });
  return followsName ? [size, qty] : [qty, size];
}

/** Reads a measure that its product lacks as a quantity: `2 L hoodies`, `3 kg of rice` sold by 1 kg. */
export function splitMeasures(words: Word[], index: NameIndex): Word[] {
  return words.flatMap((word, wordIndex) => splitMeasure(words, wordIndex, index) ?? word);
}
