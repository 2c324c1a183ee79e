import type { ServerStatus } from '@shop/core/api/status';
import { getLanguageModelStatus, type LanguageModelContext } from '../chat/model/LanguageModel.ts';
import { getStorageState } from '../db/storageState.ts';
import type { MessagingContext } from '../messaging/Messenger.ts';
import { countUndeliveredMessages } from '../messaging/undeliveredMessages.ts';
import { getPaymentStatus } from '../payments/getPaymentStatus.ts';

export function getServerStatus(context: MessagingContext & LanguageModelContext): ServerStatus {
  return {
    messenger: context.messenger.getStatus(),
    languageModel: getLanguageModelStatus(context),
    payments: getPaymentStatus(context),
    storage: getStorageState(context),
    undeliveredMessageCount: countUndeliveredMessages(context),
  };
}
