import type { Language } from '@shop/core/messages/languages';
import { takeWhile } from 'es-toolkit/array';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { hasTag, type Word } from './elements.ts';
import { tagTokens } from './tagTokens.ts';
import { tokenizeText } from './tokenizeText.ts';
import { isInWordClass } from './wordClasses.ts';

const QUALIFIER_START_PATTERN = /\(| (?:[-–—/|]|i[mn]|aus|from) /;

/** Returns the word that says what a product is: the `balm` of `Honey lip balm, 10 g`. */
export function findHeadNoun(name: string, language: Language): string {
  const tokens = tagTokens(tokenizeText(name.replace(QUALIFIER_START_PATTERN, ',')), language);
  const words = takeWhile(tokens, (token) => !hasTag(token, 'punctuation', 'with', 'adjunct'));
  // A unit is the product in `Canvas bag`, and its packaging in `Eggs 6 pack` or `Box of 6 eggs`.
  const hasPackSize = words.some((word) => hasTag(word, 'number'));
  const nouns = words.filter(
    (word) =>
      word.kind === 'word' &&
      word.text.length > 1 &&
      !hasTag(word, 'article', 'connector', 'small', 'medium', 'large') &&
      !(hasPackSize && hasTag(word, 'unit')) &&
      !isInWordClass(word.text, 'variants', language),
  );
  // German capitalizes its nouns, so `Senf mittelscharf` ends with an adjective.
  const capitalizedNoun = nouns.findLast(({ sourceText }) => /^\p{Lu}/u.test(sourceText));
  if (language === 'de' && capitalizedNoun) return capitalizedNoun.text;
  return nouns.at(LEXICONS[language].headNounPosition === 'first' ? 0 : -1)?.text ?? '';
}

export function containsTerm(words: Word[], term: string): boolean {
  return words.some(({ match }) => match?.terms.includes(term));
}
