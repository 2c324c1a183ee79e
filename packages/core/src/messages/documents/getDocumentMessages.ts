import type { Language } from '../languages.ts';
import { germanDocumentMessages } from './de.ts';
import type { DocumentMessages } from './DocumentMessages.ts';
import { englishDocumentMessages } from './en.ts';
import { spanishDocumentMessages } from './es.ts';
import { frenchDocumentMessages } from './fr.ts';
import { italianDocumentMessages } from './it.ts';
import { portugueseDocumentMessages } from './pt-BR.ts';

const MESSAGES_BY_LANGUAGE: Record<Language, DocumentMessages> = {
  en: englishDocumentMessages,
  es: spanishDocumentMessages,
  fr: frenchDocumentMessages,
  de: germanDocumentMessages,
  it: italianDocumentMessages,
  'pt-BR': portugueseDocumentMessages,
};

export function getDocumentMessages(language: Language): DocumentMessages {
  return MESSAGES_BY_LANGUAGE[language];
}
