import type { Language } from '../languages.ts';
import { germanOrderMessages } from './de.ts';
import { englishOrderMessages } from './en.ts';
import { spanishOrderMessages } from './es.ts';
import { frenchOrderMessages } from './fr.ts';
import { italianOrderMessages } from './it.ts';
import type { OrderMessages } from './OrderMessages.ts';
import { portugueseOrderMessages } from './pt-BR.ts';

export const ORDER_MESSAGES: Record<Language, OrderMessages> = {
  en: englishOrderMessages,
  es: spanishOrderMessages,
  fr: frenchOrderMessages,
  de: germanOrderMessages,
  it: italianOrderMessages,
  'pt-BR': portugueseOrderMessages,
};
