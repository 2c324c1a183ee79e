import type { Language } from '@shop/core/messages/languages';
import { memoize } from 'es-toolkit/function';
import { normalizeSpelling } from '../parsing/words/tokenizeText.ts';
import { VOCABULARIES } from './vocabularies.ts';
import type { VocabularyTag, WordClass, WordList } from './Vocabulary.ts';

interface VocabularyIndex {
  tagByWord: Map<string, VocabularyTag>;
  functionClassesByWord: Map<string, WordClass[]>;
  contentClassesByWord: Map<string, WordClass[]>;
  synonymsByWord: Map<string, string[]>;
}

/** Returns each word of `lists` with the key of its list. */
function listWords<Key extends string>(lists: Record<Key, WordList>): [word: string, key: Key][] {
  return (Object.keys(lists) as Key[]).flatMap((key) =>
    normalizeSpelling(lists[key])
      .split(/[\s/]+/)
      .map((word): [string, Key] => [word, key]),
  );
}

function groupClasses(words: [word: string, wordClass: WordClass][]): Map<string, WordClass[]> {
  const classesByWord = new Map<string, WordClass[]>();
  for (const [word, wordClass] of words)
    classesByWord.set(word, [...(classesByWord.get(word) ?? []), wordClass]);
  return classesByWord;
}

function groupSynonyms(wordList: WordList): Map<string, string[]> {
  const groups = normalizeSpelling(wordList)
    .split(/\s+/)
    .map((group) => group.split('/'))
    .filter((group) => group.length > 1);
  return new Map(groups.flatMap((group) => group.map((word) => [word, group])));
}

export const getVocabularyIndex = memoize((language: Language): VocabularyIndex => {
  const { tags, functionWords, contentWords, synonyms } = VOCABULARIES[language];
  return {
    tagByWord: new Map(listWords(tags)),
    functionClassesByWord: groupClasses(listWords(functionWords)),
    contentClassesByWord: groupClasses(listWords(contentWords)),
    synonymsByWord: groupSynonyms(`${contentWords.variant} ${synonyms}`),
  };
});
