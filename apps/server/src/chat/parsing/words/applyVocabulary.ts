import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { getVocabularyIndex } from '../../vocabulary/getVocabularyIndex.ts';
import { VOCABULARIES } from '../../vocabulary/vocabularies.ts';
import type { WordClass } from '../../vocabulary/Vocabulary.ts';
import {
  COURTESY_TAGS,
  findNeighbor,
  hasClass,
  hasTag,
  isNameWord,
  isQty,
  QTY_GAP_TAGS,
  type ClassifiedToken,
  type Word,
} from '../elements.ts';
import { memoizeByText } from '../memoizeByText.ts';
import { isPackaging } from './containers.ts';
import { findPhraseTag, isUntaggedWord, type Tag } from './tagTokens.ts';
import { listCompoundEndings, listDiminutiveBases, listWordForms } from './wordForms.ts';

const MIN_VERB_LENGTH = 3;
const VERB_TAGS: Tag[] = ['want', 'order', 'add', 'remove', 'cancel', 'question', 'returns'];

export const listWordClasses = memoizeByText((text: string, language: Language): WordClass[] => {
  const { functionClassesByWord, contentClassesByWord } = getVocabularyIndex(language);
  const listContentClasses = (word: string): WordClass[] => contentClassesByWord.get(word) ?? [];
  return [
    ...(functionClassesByWord.get(text) ?? []),
    ...listWordForms(text, language).flatMap(listContentClasses),
    ...listDiminutiveBases(text, language)
      .flatMap(listContentClasses)
      .filter((wordClass) => wordClass === 'container' || wordClass === 'praise'),
  ];
});

/** True when one of `nouns` has `wordClass`, or is a compound whose last noun has it. */
export function containsNounOfClass(
  nouns: ClassifiedToken[],
  wordClass: WordClass,
  language: Language,
): boolean {
  const { contentClassesByWord } = getVocabularyIndex(language);
  return nouns.some(
    (noun) =>
      hasClass(noun, wordClass) ||
      listCompoundEndings(noun.text, language).some((ending) =>
        contentClassesByWord.get(ending)?.includes(wordClass),
      ),
  );
}

function findWordTag(text: string, language: Language): Tag | undefined {
  return findPhraseTag(text, language) ?? getVocabularyIndex(language).tagByWord.get(text);
}

/** Returns the tag of the verb in `pedirles`, or in `ordinarvi`, whose infinitive has lost its `e`. */
function findEncliticVerbTag(text: string, language: Language): Tag | undefined {
  const { encliticPattern } = VOCABULARIES[language];
  const verb = encliticPattern ? text.replace(encliticPattern, '') : text;
  if (verb === text || verb.length < MIN_VERB_LENGTH) return undefined;
  const tag = findWordTag(verb, language) ?? findWordTag(verb.replace(/r$/, 're'), language);
  return VERB_TAGS.find((verbTag) => verbTag === tag);
}

export function findVocabularyTag(text: string, language: Language): Tag | undefined {
  return getVocabularyIndex(language).tagByWord.get(text) ?? findEncliticVerbTag(text, language);
}

/** People say `merci` or `please` in any language. */
export function findForeignCourtesyTag(text: string): Tag | undefined {
  return LANGUAGES.map((language) => findPhraseTag(text, language)).find(
    (tag) => tag !== undefined && COURTESY_TAGS.includes(tag),
  );
}

/** Formal Italian marks a quantity as it marks a list number: `n. 3 vasetti di miele`. */
function isQtyMarker(words: Word[], index: number): boolean {
  const previous = findNeighbor(words, index, -1, ['connector', 'unit']);
  return (
    hasTag(words[index], 'list_number') &&
    isQty(words[index + 1]) &&
    !hasTag(previous, 'unknown', 'article', 'number', 'one') &&
    isNameWord(findNeighbor(words, index + 1, 1, ['unit', 'connector']))
  );
}

function findTag(word: Word, words: Word[], index: number, language: Language): Tag {
  if (language === 'it' && isQtyMarker(words, index)) return 'times';

  if (!isUntaggedWord(word) && word.tag !== 'filler') return word.tag;
  const neighbors = [words[index - 1], findNeighbor(words, index, 1, [...QTY_GAP_TAGS, 'filler'])];
  if (hasClass(word, 'praise') && neighbors.some(isNameWord)) return 'praise';
  if (word.tag === 'filler') return word.tag;
  if (isPackaging(words, index)) return 'unit';
  return (
    findVocabularyTag(word.text, language) ?? (hasClass(word, 'praise') ? 'praise' : 'unknown')
  );
}

/** Tags the everyday words that the lexicon lacks. */
export function applyVocabulary(words: Word[], language: Language): Word[] {
  const { pastTensePattern } = VOCABULARIES[language];
  const tags = words.map((word, index) => findTag(word, words, index, language));
  return words.map((word, index) => {
    const tag = tags[index] ?? word.tag;
    // After another verb, as in `je voudrais commandé`, the ending is a misspelled infinitive.
    const isPastTense =
      (tag === 'want' || tag === 'order') &&
      tags[index - 1] !== 'want' &&
      pastTensePattern?.test(word.sourceText);
    return { ...word, tag: isPastTense ? 'hesitation' : tag };
  });
}
