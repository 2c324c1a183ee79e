import type { Language } from '../languages.ts';
import type { ChatMessages } from './ChatMessages.ts';
import { germanChatMessages } from './de.ts';
import { englishChatMessages } from './en.ts';
import { spanishChatMessages } from './es.ts';
import { frenchChatMessages } from './fr.ts';
import { italianChatMessages } from './it.ts';
import { portugueseChatMessages } from './pt-BR.ts';

export const CHAT_MESSAGES: Record<Language, ChatMessages> = {
  en: englishChatMessages,
  es: spanishChatMessages,
  fr: frenchChatMessages,
  de: germanChatMessages,
  it: italianChatMessages,
  'pt-BR': portugueseChatMessages,
};
