import type { Language } from '@shop/core/messages/languages';
import { germanVocabulary } from './de.ts';
import { englishVocabulary } from './en.ts';
import { spanishVocabulary } from './es.ts';
import { frenchVocabulary } from './fr.ts';
import { italianVocabulary } from './it.ts';
import { portugueseVocabulary } from './pt-BR.ts';
import type { Vocabulary } from './Vocabulary.ts';

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en: englishVocabulary,
  es: spanishVocabulary,
  fr: frenchVocabulary,
  de: germanVocabulary,
  it: italianVocabulary,
  'pt-BR': portugueseVocabulary,
};
