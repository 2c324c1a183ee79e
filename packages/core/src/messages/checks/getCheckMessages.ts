import type { Language } from '../languages.ts';
import type { CheckMessages } from './CheckMessages.ts';
import { germanCheckMessages } from './de.ts';
import { englishCheckMessages } from './en.ts';
import { spanishCheckMessages } from './es.ts';
import { frenchCheckMessages } from './fr.ts';
import { italianCheckMessages } from './it.ts';
import { portugueseCheckMessages } from './pt-BR.ts';

const MESSAGES_BY_LANGUAGE: Record<Language, CheckMessages> = {
  en: englishCheckMessages,
  es: spanishCheckMessages,
  fr: frenchCheckMessages,
  de: germanCheckMessages,
  it: italianCheckMessages,
  'pt-BR': portugueseCheckMessages,
};

export function getCheckMessages(language: Language): CheckMessages {
  return MESSAGES_BY_LANGUAGE[language];
}
