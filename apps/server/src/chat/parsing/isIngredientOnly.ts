import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { isNameWord, type Mention, type Word } from './elements.ts';
import { containsTerm, findHeadNoun } from './headNouns.ts';
import type { NameEntry } from './NameEntry.ts';
import { listWordForms } from './spelling.ts';
import { listPhrases } from './tagTokens.ts';

// The customer chooses among more candidates anyway. Between two, `small` or `large` may choose.
const MAX_CANDIDATE_COUNT = 2;

export function isIngredient(text: string, language: Language): boolean {
  const ingredients = listPhrases(LEXICONS[language].ingredients);
  return listWordForms(text, language).some((form) => ingredients.includes(form));
}

function isHeadNoun(word: Word, { name, terms }: NameEntry, language: Language): boolean {
  const headNoun = findHeadNoun(name, language);
  if (listWordForms(word.text, language).some((form) => headNoun.endsWith(form))) return true;
  // A German word also matches the start of a compound, but only its end is the head: `Dinkelmehl`.
  return language === 'de'
    ? terms.some((term) => term !== word.text && term.endsWith(word.text))
    : containsTerm([word], headNoun);
}

/**
 * True for `honey` when it matches `Honey lip balm`, and false when it matches `Raw honey`. With
 * `isInFoodContainer`, as in `a jar of propolis`, one word is an ingredient without being listed.
 */
export function isIngredientOnly(
  mention: Mention,
  isInFoodContainer: boolean,
  messageLanguage: Language,
): boolean {
  const { entries = [] } = mention;
  const words = mention.words.filter((word) => isNameWord(word) && word.kind === 'word');
  if (words.length === 0 || entries.length > MAX_CANDIDATE_COUNT) return false;
  // The names need not be in the language of the message.
  const language = [messageLanguage, ...LANGUAGES].find(
    (candidate) =>
      (isInFoodContainer && words.length === 1) ||
      words.every(({ text }) => isIngredient(text, candidate)),
  );
  if (language === undefined) return false;
  return entries.some((entry) => !words.some((word) => isHeadNoun(word, entry, language)));
}
