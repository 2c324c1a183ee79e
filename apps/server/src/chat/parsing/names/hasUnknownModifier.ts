import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import {
  COURTESY_TAGS,
  findNeighbor,
  hasClass,
  hasTag,
  isItemBoundary,
  isMention,
  isNumberLabel,
  isQty,
  isUnknownWord,
  SIZE_TAGS,
  type Element,
  type ElementTag,
  type Mention,
} from '../elements.ts';
import { readName } from './headNouns.ts';
import { isFullName, isRedundantNoun } from './mentions.ts';
import { filterEntries, NUMBER_SIGN_TERM } from './NameEntry.ts';
import { isNamedApartFromSize } from './omittedTerms.ts';

const PHRASE_TAGS: ElementTag[] = ['connector', 'article', 'unit', 'praise', ...SIZE_TAGS];
const MAX_BARE_QTY = 12;
const INFINITIVE_PATTERN = /(?:[aei]r|re)$/;

function isNamedPrecisely({ entries: [entry], nameWords }: Mention): boolean {
  return entry !== undefined && isNamedApartFromSize(entry, nameWords);
}

/** Returns the elements of the item's own phrase on one side of it, with the one that ends it. */
function listPhraseElements(elements: Element[], index: number, step: 1 | -1): Element[] {
  const side = step === 1 ? elements.slice(index + 1) : elements.slice(0, index).reverse();
  const endIndex = side.findIndex((element, sideIndex) =>
    step === 1
      ? !hasTag(element, ...PHRASE_TAGS, 'with', 'list_number')
      : // The word before an article is a verb in `I love the soap`, but not in `a photo of the soap`.
        !hasTag(element, ...PHRASE_TAGS) ||
        (element.tag === 'article' && !hasTag(side[sideIndex + 1], 'connector')),
  );
  return endIndex === -1 ? side : side.slice(0, endIndex + 1);
}

/** True for a known word that can only continue the name: `vitamin A`, `bacon roll`, `size 45`. */
function hasUnknownSuffix(elements: Element[], index: number, language: Language): boolean {
  const [next, afterNext] = elements.slice(index + 1, index + 3);
  if (!next || isMention(next)) return false;
  if (next.tag === 'unit' && hasClass(next, 'standalone')) return true;
  const numberTags: ElementTag[] = ['connector', 'unit', 'list_number'];
  if (hasTag(next, ...numberTags))
    return hasTag(findNeighbor(elements, index, 1, numberTags), 'number');
  const isPreposition = next.tag === 'adjunct' && next.text === 'a';
  const isLetter =
    /^[a-w]$/.test(next.text) && !isPreposition && !hasTag(next, 'and', ...COURTESY_TAGS);
  const isMisplacedVerb = language !== 'de' && hasTag(next, 'want', 'menu', 'human');
  return (isLetter || isMisplacedVerb) && isItemBoundary(afterNext);
}

/** True for `hooks size 8` and `trail shoes 45`, whose number is more likely a size than a quantity. */
function mayHaveOtherSize(mention: Mention, elements: Element[], index: number): boolean {
  const number = elements[index + 1];
  if (!isQty(number) || isFullName(mention)) return false;
  const { entries, nameWords } = mention;
  const omitsNumber =
    filterEntries(entries, [NUMBER_SIGN_TERM]).length > 0 && !nameWords.some(isQty);
  return (
    omitsNumber ||
    isNumberLabel(nameWords.at(-1)) ||
    (number.value > MAX_BARE_QTY && !hasTag(elements[index + 2], 'unit', 'times', 'product'))
  );
}

/** Where the head noun comes first, a unit after it tells its kind: `sabão em barra`, `limpa vidros`. */
function hasTrailingUnit(elements: Element[], index: number): boolean {
  const unit = findNeighbor(elements, index, 1, ['connector']);
  return unit?.tag === 'unit' && isItemBoundary(elements[elements.indexOf(unit) + 1]);
}

/** True for `a soap that is vegan`. */
function hasRelativeClause(mention: Mention, elements: Element[], index: number): boolean {
  return (
    hasTag(elements[index - 1], 'one') &&
    hasClass(elements[index + 1], 'relative') &&
    !isNamedPrecisely(mention)
  );
}

/** True for `a case for samsung` and `a collar for my cat`, when the name says another kind. */
function hasOtherPurpose(
  mention: Mention,
  elements: Element[],
  index: number,
  language: Language,
): boolean {
  const [entry] = mention.entries;
  if (!hasTag(elements[index + 1], 'adjunct') || !entry || isNamedPrecisely(mention)) return false;
  const object = findNeighbor(elements, index + 1, 1, ['article', 'one', 'filler']);
  const word = isMention(object) ? object.words[0] : object;
  if (!isUnknownWord(word) || word.kind !== 'word') return false;
  if (hasClass(word, 'animal'))
    return readName(entry.name, language).some((token) => hasClass(token, 'animal'));
  const isPersonName = language !== 'de' && /^\p{Lu}\p{Ll}+$/u.test(word.sourceText);
  return (
    hasClass(elements[index + 1], 'purpose') &&
    object === elements[index + 2] &&
    !INFINITIVE_PATTERN.test(word.text) &&
    (!isPersonName || readName(entry.name, language).some((token) => hasClass(token, 'purpose')))
  );
}

/** `coconut oil` and `vitamin A` must not select the only oil or vitamin that the shop has. */
export function hasUnknownModifier(
  mention: Mention,
  elements: Element[],
  index: number,
  language: Language,
): boolean {
  const isHeadLast = LEXICONS[language].headNounPosition === 'last';
  const isOnHeadSide = (element: Element): boolean =>
    elements.indexOf(element) > index === isHeadLast;
  const isModifier = (element: Element): boolean =>
    isUnknownWord(element)
      ? !hasClass(element, 'copula') &&
        !(isOnHeadSide(element) && isRedundantNoun(element, mention, language))
      : // `fresh` praises a baguette, but `fresh mint` is not `Dried mint`.
        element.tag === 'praise' && hasClass(element, 'variant') && !isNamedPrecisely(mention);
  return (
    listPhraseElements(elements, index, -1).some(isModifier) ||
    listPhraseElements(elements, index, 1).some(isModifier) ||
    hasUnknownSuffix(elements, index, language) ||
    (!isHeadLast && hasTrailingUnit(elements, index) && !isNamedPrecisely(mention)) ||
    mayHaveOtherSize(mention, elements, index) ||
    hasOtherPurpose(mention, elements, index, language) ||
    hasRelativeClause(mention, elements, index)
  );
}
