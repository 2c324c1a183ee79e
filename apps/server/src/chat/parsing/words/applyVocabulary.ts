import { LANGUAGES, type Language } from '@shop/core/messages/languages';
import { getVocabularyIndex } from '../../vocabulary/getVocabularyIndex.ts';
import { VOCABULARIES } from '../../vocabulary/vocabularies.ts';
import type { WordClass } from '../../vocabulary/Vocabulary.ts';
import {
  COURTESY_TAGS,
  findNeighbor,
  hasClass,
  isItemBoundary,
  isNameWord,
  isPunctuation,
  isQty,
  QTY_GAP_TAGS,
  type Word,
} from '../elements.ts';
import { memoizeByText } from '../memoizeByText.ts';
import { findPhraseTag, isUntaggedWord, type Tag } from './tagTokens.ts';
import { listDiminutiveBases, listWordForms } from './wordForms.ts';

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

/** True for the `cups` of `2 cups of rice` and `rice, 2 cups`, but not of `2 coffee cups`. */
function isPackaging(words: Word[], index: number): boolean {
  if (!hasClass(words[index], 'container') || isUntaggedWord(words[index - 1])) return false;
  const followsName = isNameWord(words[index - 3]) && isPunctuation(words[index - 2], ',');
  return (
    isNameWord(findNeighbor(words, index, 1, QTY_GAP_TAGS)) ||
    (isQty(words[index - 1]) &&
      isItemBoundary(words[index + 1]) &&
      (followsName || !isNameWord(words[index])))
  );
}

function findTag(word: Word, words: Word[], index: number, language: Language): Tag {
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
