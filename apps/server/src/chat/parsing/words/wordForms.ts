import type { Language } from '@shop/core/messages/languages';
import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { LEXICONS } from '../../lexicon/lexicons.ts';
import { getVocabularyIndex } from '../../vocabulary/getVocabularyIndex.ts';
import { VOCABULARIES } from '../../vocabulary/vocabularies.ts';
import { memoizeByText } from '../memoizeByText.ts';

const MIN_NOUN_LENGTH = 3;
const MAX_NOUN_LENGTH = 12;

/** A stem of one letter needs a long ending, as in `pães`. */
function hasEnding(word: string, ending: string): boolean {
  const minStemLength = ending.length >= 3 ? 1 : 2;
  return word.endsWith(ending) && word.length - ending.length >= minStemLength;
}

function listInflections(word: string, language: Language): string[] {
  return LEXICONS[language].endingGroups.flatMap((endings) =>
    endings
      .filter((ending) => hasEnding(word, ending))
      .map((ending) => word.slice(0, word.length - ending.length))
      .flatMap((stem) => endings.map((ending) => stem + ending)),
  );
}

/** Undoes what a keyboard without diacritics or apostrophes makes of a word: `Oel`, `dhuile`, `missanga`. */
function restoreSpelling(word: string, language: Language): string {
  if (language === 'fr') return word.replace(/^[dl](?=[aeiouh].{3})/, '');
  if (language === 'pt-BR') return word.replace(/ss(?=[aou][^s])/, 'c');
  return word.replace(/([aou])e(?=.)/g, '$1');
}

/** Returns `word` with each ending that it can have in `language`, and its synonyms. */
export const listWordForms = memoizeByText((word: string, language: Language): string[] => {
  const spellings = uniq([word, restoreSpelling(word, language)]);
  const forms = spellings.flatMap((spelling) => [spelling, ...listInflections(spelling, language)]);
  const { synonymsByWord } = getVocabularyIndex(language);
  const synonyms = uniq(forms.flatMap((form) => synonymsByWord.get(form) ?? []));
  return uniq([...forms, ...synonyms.flatMap((synonym) => listInflections(synonym, language))]);
});

/** Returns the words that `word` may be a diminutive of. */
export function listDiminutiveBases(word: string, language: Language): string[] {
  return VOCABULARIES[language].diminutives
    .filter(([pattern]) => pattern.test(word))
    .map(([pattern, replacement]) => word.replace(pattern, replacement));
}

/** Returns what may be the last noun of a German compound, such as the `schuhe` of `hausschuhe`. */
export function listCompoundEndings(word: string, language: Language): string[] {
  if (language !== 'de') return [];
  return range(MIN_NOUN_LENGTH, Math.min(MAX_NOUN_LENGTH, word.length - MIN_NOUN_LENGTH) + 1).map(
    (length) => word.slice(-length),
  );
}
