import {
  containsClass,
  containsTag,
  COURTESY_TAGS,
  hasTag,
  QTY_GAP_TAGS,
  type ElementTag,
  type Word,
} from '../elements.ts';
import { isFullName, isPluralized } from '../names/mentions.ts';
import { isSingular } from './createCartChange.ts';
import type { Item } from './Item.ts';
import type { Clause } from './splitClauses.ts';

const BARE_NAME_TAGS: ElementTag[] = [
  'product',
  'one',
  'yes',
  'filler',
  ...QTY_GAP_TAGS,
  ...COURTESY_TAGS,
];

function hasOnlyNames({ elements, isQuestion }: Clause): boolean {
  return (
    !isQuestion &&
    !containsClass(elements, 'copula') &&
    !containsClass(elements, 'possessive') &&
    elements.every((element) => hasTag(element, ...BARE_NAME_TAGS))
  );
}

/** True for `the soap please` and `just the soap`, which have neither a verb nor a quantity. */
export function isImpliedOrder(item: Item, words: Word[], clauses: Clause[]): boolean {
  const { mention, clause } = item;
  if (item.verb !== null || clause.isHedged || !hasOnlyNames(clause) || mention.category)
    return false;
  // In `the soap, price please`, the `please` belongs to another request.
  const hasPlease = clauses.some(
    (other) => containsClass(other.elements, 'please') && hasOnlyNames(other),
  );
  if (hasPlease) return !isPluralized(mention);
  // `Olive soap, thanks` is an order, but `got it, the olive soap, thanks` is not.
  const hasOnlyThanks =
    containsTag(words, 'thanks') &&
    words.every(
      (word) =>
        mention.words.includes(word) || hasTag(word, 'article', 'punctuation', ...COURTESY_TAGS),
    );
  if (isSingular(item)) return hasOnlyThanks || containsTag(words, 'only');
  return hasOnlyThanks && isFullName(mention) && !isPluralized(mention);
}
