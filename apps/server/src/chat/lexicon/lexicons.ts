import type { Language } from '@shop/core/messages/languages';
import { germanLexicon } from './de.ts';
import { englishLexicon } from './en.ts';
import { spanishLexicon } from './es.ts';
import { frenchLexicon } from './fr.ts';
import { italianLexicon } from './it.ts';
import type { Lexicon } from './Lexicon.ts';
import { portugueseLexicon } from './pt-BR.ts';

export const LEXICONS: Record<Language, Lexicon> = {
  en: englishLexicon,
  es: spanishLexicon,
  fr: frenchLexicon,
  de: germanLexicon,
  it: italianLexicon,
  'pt-BR': portugueseLexicon,
};
