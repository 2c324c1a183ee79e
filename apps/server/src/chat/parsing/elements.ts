import type { WordClass } from '../vocabulary/Vocabulary.ts';
import type { NameEntry } from './names/NameEntry.ts';
import type { TermMatch } from './names/NameIndex.ts';
import type { Tag, TaggedToken } from './words/tagTokens.ts';

export interface ClassifiedToken extends TaggedToken {
  wordClasses: WordClass[];
}

export interface Word extends ClassifiedToken {
  /** The terms of product names that the word can stand for. */
  match: TermMatch | null;
}

/** A run of words that names a product, or one of several. */
export interface Mention {
  tag: 'product';
  productIds: string[];
  words: Word[];
  /** `words` without those that only link them, such as `of the`. */
  nameWords: Word[];
  /** The names that the words matched. Empty for a category or a list number. */
  entries: NameEntry[];
  /** Set when the words are the name of a category. */
  category?: string;
  /** Set when the words take their noun from another item: `2 red mugs and 1 blue`. */
  isEllipsis?: boolean;
  /** `partial`: the customer may mean a product that the shop lacks. `doubtful`: they may mean none. */
  confidence: 'certain' | 'partial' | 'doubtful';
}

export type Element = Word | Mention;
export type ElementTag = Tag | Mention['tag'];

export const SIZE_TAGS: ElementTag[] = ['small', 'medium', 'large'];
export const COURTESY_TAGS: ElementTag[] = ['polite', 'thanks', 'greeting'];

/** The words that can stand between a quantity and its product: `2 more large jars of the honey`. */
export const QTY_GAP_TAGS: ElementTag[] = [
  'times',
  'unit',
  'connector',
  'article',
  'praise',
  'more',
  'another',
  'each',
  'only',
  ...SIZE_TAGS,
];

export function hasTag(element: Pick<Element, 'tag'> | undefined, ...tags: ElementTag[]): boolean {
  return element !== undefined && tags.includes(element.tag);
}

export function containsTag(elements: Element[], ...tags: ElementTag[]): boolean {
  return elements.some((element) => tags.includes(element.tag));
}

export function hasClass(
  element: ClassifiedToken | Mention | undefined,
  wordClass: WordClass,
): boolean {
  return (
    element !== undefined && element.tag !== 'product' && element.wordClasses.includes(wordClass)
  );
}

export function containsClass(elements: Element[], wordClass: WordClass): boolean {
  return elements.some((element) => hasClass(element, wordClass));
}

export function isMention(element: Element | undefined): element is Mention {
  return element?.tag === 'product';
}

export function isQty(element: Element | undefined): element is Word & { value: number } {
  return hasTag(element, 'number', 'one');
}

/** True for `size` and `number`, after which a number counts nothing. */
export function isNumberLabel(element: Element | undefined): boolean {
  return (
    hasTag(element, 'list_number') || (hasTag(element, 'unit') && hasClass(element, 'variant'))
  );
}

export function isUnknownWord(element: Element | undefined): element is Word & { tag: 'unknown' } {
  return element?.tag === 'unknown';
}

/** True for a word that has no role in the sentence and occurs in a name. */
export function isNameWord(word: Word | undefined): word is Word & { match: TermMatch } {
  return word?.tag === 'unknown' && word.match !== null;
}

/** True for a colour, a size or a code, which tells the variants of one product apart. */
export function isVariant(word: ClassifiedToken): boolean {
  return (
    word.kind !== 'word' ||
    word.text.length === 1 ||
    hasTag(word, ...SIZE_TAGS) ||
    hasClass(word, 'variant')
  );
}

export function isPunctuation(element: Element | undefined, marks: string): boolean {
  return element?.tag === 'punctuation' && marks.includes(element.text);
}

/** Returns the nearest element after `index`, or before it if `step` is -1, with none of `skippedTags`. */
export function findNeighbor<Item extends Element>(
  elements: Item[],
  index: number,
  step: 1 | -1,
  skippedTags: ElementTag[],
): Item | undefined {
  let neighborIndex = index + step;
  let neighbor = elements[neighborIndex];
  while (neighbor && skippedTags.includes(neighbor.tag)) {
    neighborIndex += step;
    neighbor = elements[neighborIndex];
  }
  return neighbor;
}

/** True when `element`, which follows an item, cannot continue that item. */
export function isItemBoundary(element: Element | undefined): boolean {
  return (
    element === undefined ||
    hasTag(element, 'punctuation', 'and', 'times', 'adjunct', ...COURTESY_TAGS)
  );
}

export function containsQuestionMark(words: Word[]): boolean {
  return words.some((word) => word.text === '?');
}
