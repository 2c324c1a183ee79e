import type { Language } from '../languages.ts';
import { germanPaymentMessages } from './de.ts';
import { englishPaymentMessages } from './en.ts';
import { spanishPaymentMessages } from './es.ts';
import { frenchPaymentMessages } from './fr.ts';
import { italianPaymentMessages } from './it.ts';
import type { PaymentMessages } from './PaymentMessages.ts';
import { portuguesePaymentMessages } from './pt-BR.ts';

const MESSAGES_BY_LANGUAGE: Record<Language, PaymentMessages> = {
  en: englishPaymentMessages,
  es: spanishPaymentMessages,
  fr: frenchPaymentMessages,
  de: germanPaymentMessages,
  it: italianPaymentMessages,
  'pt-BR': portuguesePaymentMessages,
};

export function getPaymentMessages(language: Language): PaymentMessages {
  return MESSAGES_BY_LANGUAGE[language];
}
