import type { MessagingContext } from '../messaging/Messenger.ts';
import type { PaymentContext } from '../payments/PaymentContext.ts';
import type { LanguageModelContext } from './model/LanguageModel.ts';

/** The union of what the chat's handlers need. */
export type ChatContext = MessagingContext & LanguageModelContext & PaymentContext;
