import type { LanguageModelContext } from '../chat/model/LanguageModel.ts';
import type { LicenceRegisterContext } from '../checks/LicenceRegister.ts';
import type { MessagingContext } from '../messaging/Messenger.ts';
import type { LocalHostNameContext } from '../pairing/getLocalHostName.ts';
import type { PaymentContext } from '../payments/PaymentContext.ts';

/** The union of what every domain needs. */
export type ServerContext = LicenceRegisterContext &
  MessagingContext &
  LanguageModelContext &
  LocalHostNameContext &
  PaymentContext;
