import type { Language } from '@shop/core/messages/languages';
import { VOCABULARIES } from '../vocabulary/vocabularies.ts';
import { containsWord } from '../vocabulary/wordLists.ts';
import { listWordForms } from './spelling.ts';

type WordClass = 'praiseWords' | 'containers' | 'foodContainers' | 'genericNouns' | 'variants';

/** True when the vocabulary lists any inflection of `text` under `wordClass`. */
export function isInWordClass(text: string, wordClass: WordClass, language: Language): boolean {
  return containsWord(VOCABULARIES[language][wordClass], ...listWordForms(text, language));
}
