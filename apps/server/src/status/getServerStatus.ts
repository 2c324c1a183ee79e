import type { ServerStatus } from '@shop/core/api/status';
import type { MessagingContext } from '../messaging/Messenger.ts';
import { countUndeliveredMessages } from '../messaging/undeliveredMessages.ts';

export function getServerStatus(context: MessagingContext): ServerStatus {
  return {
    messenger: context.messenger.getStatus(),
    undeliveredMessageCount: countUndeliveredMessages(context),
  };
}
