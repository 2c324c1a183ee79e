import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { takeWhile } from 'es-toolkit/array';
import { LEXICONS } from '../lexicon/lexicons.ts';
import { hasTag, isNameWord, type Mention, type Word } from './elements.ts';
import { listWordForms } from './spelling.ts';
import { listPhrases, tagTokens } from './tagTokens.ts';
import { tokenizeText } from './tokenizeText.ts';

// The customer chooses among more candidates anyway. Between two, `small` or `large` may choose.
const MAX_CANDIDATE_COUNT = 2;

function isIngredient({ text }: Word, language: Language): boolean {
  const ingredients = listPhrases(LEXICONS[language].ingredients);
  return listWordForms(text, language).some((form) => ingredients.includes(form));
}

/** Returns the word that says what a product is: the `balm` of `Honey lip balm, 10 g`. */
function findHeadNoun(name: string, language: Language): string {
  const tokens = tagTokens(tokenizeText(name.replace(/\(| [-–] /, ',')), language);
  const nouns = takeWhile(
    tokens,
    (token) => !hasTag(token, 'punctuation', 'with', 'adjunct'),
  ).filter((token) => token.kind === 'word' && token.text.length > 1 && !hasTag(token, 'article'));
  return nouns.at(LEXICONS[language].headNounPosition === 'first' ? 0 : -1)?.text ?? '';
}

/** True for `honey` when it matches `Honey lip balm`, and false when it matches `Raw honey`. */
export function isIngredientOnly(mention: Mention, messageLanguage: Language): boolean {
  const { entries = [] } = mention;
  const words = mention.words.filter((word) => isNameWord(word) && word.kind === 'word');
  if (words.length === 0 || entries.length > MAX_CANDIDATE_COUNT) return false;
  // The names need not be in the language of the message.
  const language = [messageLanguage, ...LANGUAGES].find((candidate) =>
    words.every((word) => isIngredient(word, candidate)),
  );
  if (language === undefined) return false;
  const forms = words.flatMap((word) => listWordForms(word.text, language));
  return entries.some(({ name }) => {
    const headNoun = findHeadNoun(name, language);
    return !forms.some((form) => headNoun.endsWith(form));
  });
}
