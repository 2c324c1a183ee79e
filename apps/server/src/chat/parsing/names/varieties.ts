import type { Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import {
  containsTag,
  hasClass,
  hasTag,
  isMention,
  isQty,
  SIZE_TAGS,
  type Element,
  type Mention,
  type Word,
} from '../elements.ts';
import { containsNounOfClass } from '../words/applyVocabulary.ts';
import { containsHeadNoun, hasSameHeadNoun, listHeadNouns } from './headNouns.ts';
import { isPluralized } from './mentions.ts';
import type { NameEntry } from './NameEntry.ts';
import type { NameIndex } from './NameIndex.ts';
import { isWritten } from './omittedTerms.ts';

const COMPOUND_ENDING_LENGTH = 4;
const PRONOUNS = ['one', 'ones'];

/** The kind of `Erdbeermarmelade`, written as `Erdbeer`, is every compound that ends as it does. */
function listKindTerms(head: string, words: Word[], index: NameIndex): string[] {
  const ending = head.slice(-COMPOUND_ENDING_LENGTH);
  return isWritten(head, words)
    ? (index.matchCompoundPart(ending, [ending, ending.slice(1)])?.suffixedTerms ?? [])
    : [head];
}

/** Counts the other products with the head noun of `entry`. An accessory has no varieties. */
export function countOtherVarieties(
  entry: NameEntry,
  words: Word[],
  index: NameIndex,
  language: Language,
): number {
  const heads = listHeadNouns(entry.name, language);
  if (containsNounOfClass(heads, 'accessory', language)) return 0;
  return index
    .listEntries(heads.flatMap((head) => listKindTerms(head.text, words, index)))
    .filter(({ terms }) => !terms.some((term) => isWritten(term, words))).length;
}

/** True for `1 apricot` and `2 jars of apricot`, but not for `6 apricots` or `a jar of honey`. */
export function isUsedAsFlavour(
  mention: Mention,
  { name }: NameEntry,
  unit: Word | undefined,
  language: Language,
): boolean {
  const isFlavour = (word: Word): boolean =>
    (hasClass(word, 'flavour') || !hasClass(word, 'standalone')) &&
    !LEXICONS[language].pluralPattern.test(word.text);
  const fitsUnit =
    !hasClass(unit, 'produceUnit') &&
    containsNounOfClass(listHeadNouns(name, language), 'flavoured', language);
  return mention.nameWords.every(isFlavour) && !isPluralized(mention) && (!unit || fitsUnit);
}

/** True when the phrase shows that a noun is left out: `the honey one`, `una de miel`, `2 honey 100g`. */
export function isMarkedAsVariety(mention: Mention, elements: Element[], index: number): boolean {
  const [previous, next] = [elements[index - 1], elements[index + 1]];
  if (!isMention(next) && PRONOUNS.includes(next?.text ?? '')) return true;
  const followsQty = hasTag(previous, 'connector') && isQty(elements[index - 2]);
  const hasSize = mention.nameWords.some(
    (word) => word.kind !== 'word' || hasTag(word, ...SIZE_TAGS),
  );
  return !isPluralized(mention) && (followsQty || hasSize || containsTag(mention.words, 'and'));
}

/** True for `1 hazelnut, 1 chocolate`: two words that describe the same kind of product are no coincidence. */
export function isInListOfVarieties(
  mention: Mention,
  elements: Element[],
  language: Language,
): boolean {
  const [entry] = mention.entries;
  return elements.filter(isMention).some((other) => {
    const [otherEntry] = other.entries;
    if (!entry || !otherEntry || otherEntry === entry || [mention, other].some(isPluralized))
      return false;
    return (
      hasSameHeadNoun(entry, otherEntry, language) &&
      !containsHeadNoun(other.nameWords, otherEntry, language)
    );
  });
}
