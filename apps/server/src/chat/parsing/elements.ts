import { takeWhile } from 'es-toolkit/array';
import type { NameEntry } from './NameEntry.ts';
import type { TermMatch } from './NameIndex.ts';
import type { Tag, TaggedToken } from './tagTokens.ts';

export interface Word extends TaggedToken {
  /** The terms of product names that the word can stand for. */
  match: TermMatch | null;
}

/** A run of words that names a product, or one of several. */
export interface Mention {
  tag: 'product';
  productIds: string[];
  words: Word[];
  /** The names that the words matched, unless they name a category or a list number. */
  entries?: NameEntry[];
  /** Set when the words are the name of a category. */
  category?: string;
  /** Set when the words take their noun from another item: `2 red mugs and 1 blue`. */
  isEllipsis?: boolean;
  /** `partial`: the customer may mean a product that the shop lacks. `doubtful`: they may mean none. */
  confidence: 'certain' | 'partial' | 'doubtful';
}

export type Element = Word | Mention;
export type ElementTag = Tag | Mention['tag'];

/** With one of these, a quantity replaces the one in the cart and is not added to it. */
export const CORRECTION_TAGS: ElementTag[] = ['correction', 'only', 'no', 'instead'];

export function hasTag(element: Pick<Element, 'tag'> | undefined, ...tags: ElementTag[]): boolean {
  return element !== undefined && tags.includes(element.tag);
}

export function containsTag(elements: Element[], ...tags: ElementTag[]): boolean {
  return elements.some((element) => tags.includes(element.tag));
}

export function isMention(element: Element | undefined): element is Mention {
  return element?.tag === 'product';
}

export function isQty(element: Element | undefined): element is Word & { value: number } {
  return hasTag(element, 'number', 'one');
}

export function isUnknownWord(element: Element | undefined): element is Word & { tag: 'unknown' } {
  return element?.tag === 'unknown';
}

/** True for a word that has no role in the sentence and occurs in a name. */
export function isNameWord(word: Word | undefined): word is Word & { match: TermMatch } {
  return word?.tag === 'unknown' && word.match !== null;
}

/** Returns the nearest element after `index`, or before it if `step` is -1, with none of `skippedTags`. */
export function findNeighbor<Item extends Element>(
  elements: Item[],
  index: number,
  step: 1 | -1,
  skippedTags: ElementTag[],
): Item | undefined {
  let neighborIndex = index + step;
  while (hasTag(elements[neighborIndex], ...skippedTags)) neighborIndex += step;
  return elements[neighborIndex];
}

/** True for `I'm 17`, `it's 14` and `at 5`, whose number is no quantity unless a verb makes it one. */
export function hasIncidentalNumber(elements: Element[]): boolean {
  return takeWhile(elements, (element) => !isQty(element)).some(
    (element) =>
      !isMention(element) &&
      !element.isNumberPrefix &&
      hasTag(element, 'filler', 'adjunct', 'connector', 'article'),
  );
}

/** True when `element`, which follows a product's name, cannot continue that name. */
export function isNameBoundary(element: Element | undefined): boolean {
  return (
    element === undefined || hasTag(element, 'punctuation', 'and', 'polite', 'thanks', 'times')
  );
}

export function containsQuestionMark(words: Word[]): boolean {
  return words.some((word) => word.text === '?');
}
