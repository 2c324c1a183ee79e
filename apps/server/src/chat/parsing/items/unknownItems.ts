import { dropRightWhile, dropWhile } from 'es-toolkit/array';
import {
  containsTag,
  COURTESY_TAGS,
  hasTag,
  isMention,
  isQty,
  isUnknownWord,
  QTY_GAP_TAGS,
  type Element,
  type Word,
} from '../elements.ts';
import { followsConjunction, splitBefore, type Clause } from './splitClauses.ts';
import { REQUEST_TAGS } from './verbs.ts';

function isNounPhrase(elements: Element[]): boolean {
  return elements.every((element) =>
    hasTag(element, 'unknown', 'number', 'one', 'polite', 'with', 'health', ...QTY_GAP_TAGS),
  );
}

/** True for `2 unicorns`, `unicorn x2` and `unicorn 2`, but not for `passo alle 12`. */
function isCounted(elements: Element[]): boolean {
  const words = elements.filter((element) => !hasTag(element, ...COURTESY_TAGS));
  return (
    hasTag(words[0], 'number') ||
    (containsTag(words, 'number') && containsTag(words, ...REQUEST_TAGS, 'times')) ||
    (hasTag(words.at(-1), 'number') && isUnknownWord(words.at(-2)) && isNounPhrase(words))
  );
}

/** True for `…and 1 unicorn horn`, but not for `see you in 10 minutes`. */
export function isUnknownItem({ elements, separators }: Clause): boolean {
  if (elements.some(isMention) || !elements.some(isUnknownWord)) return false;
  const [firstWord] = dropWhile(elements, (element) => element.tag === 'greeting');
  const isListed =
    hasTag(firstWord, 'one', 'vague', 'another') &&
    (separators.length === 0 || containsTag(separators, 'and'));
  return isListed || isCounted(elements);
}

/** True when the clauses around it make an item of `clause`: `unicorn and a soap`, `unicorn: 2`. */
function isInList(clause: Clause, previous?: Clause, next?: Clause): boolean {
  const { elements } = clause;
  if (elements.some(isMention) || !elements.some(isUnknownWord)) return false;
  const followsProduct = followsConjunction(clause) && previous?.elements.some(isMention) === true;
  const precedesProduct = followsConjunction(next) && next?.elements.some(isMention) === true;
  const precedesQty = next?.elements.length === 1 && isQty(next.elements[0]);
  if (isNounPhrase(elements)) return followsProduct || precedesProduct || precedesQty;
  const hasQty = elements.some(isQty);
  const isRequest = containsTag(elements, ...REQUEST_TAGS);
  const sharesVerb = isRequest && !containsTag(next?.elements ?? [], ...REQUEST_TAGS);
  return (precedesProduct && (hasQty || sharesVerb)) || (followsProduct && hasQty && isRequest);
}

/** Returns the `1x unicorn` of `2x soap 1x unicorn`, a list without separators. */
function listRunOnItems({ elements }: Clause): Element[][] {
  if (!elements.some(isMention)) return [];
  return splitBefore(elements, (index) => isQty(elements[index]))
    .map((item) => dropRightWhile(item, (element) => hasTag(element, ...COURTESY_TAGS)))
    .filter((item) => isQty(item[0]) && isNounPhrase(item));
}

function quoteUnknownWords(elements: Element[]): string {
  const words = elements.filter((element) => !isMention(element));
  const isKnownWord = (word: Word): boolean => !isUnknownWord(word);
  return dropRightWhile(dropWhile(words, isKnownWord), isKnownWord)
    .map((word) => word.sourceText)
    .join(' ')
    .replaceAll("' ", "'");
}

/** Returns the ordered items that match no product, as the customer wrote them. */
export function listUnknownItems(clauses: Clause[]): string[] {
  return clauses
    .flatMap((clause, index) =>
      isUnknownItem(clause) || isInList(clause, clauses[index - 1], clauses[index + 1])
        ? [clause.elements]
        : listRunOnItems(clause),
    )
    .map(quoteUnknownWords)
    .filter((text) => text !== '');
}
