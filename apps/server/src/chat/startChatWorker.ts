import {
  findNextUnhandledMessage,
  listSendersWithUnhandledMessages,
  storeIncomingMessage,
} from '../messaging/incomingQueue.ts';
import type { MessagingContext } from '../messaging/Messenger.ts';
import type { Worker } from '../runtime/startPollingWorker.ts';
import { startQueueWorker } from '../runtime/startQueueWorker.ts';
import { WakeSignal } from '../runtime/WakeSignal.ts';
import { handleIncomingMessage } from './handleIncomingMessage.ts';

/** Starts the messenger, stores what it receives, and handles each sender's messages in order. */
export function startChatWorker(context: MessagingContext): Worker {
  const wakeSignal = new WakeSignal();
  const queueWorker = startQueueWorker({
    name: 'chat',
    logger: context.logger,
    intervalMs: 5_000,
    wakeSignal,
    listQueueKeys: () => listSendersWithUnhandledMessages(context),
    processNextItem(senderId) {
      const message = findNextUnhandledMessage(context, senderId);
      if (message) handleIncomingMessage(context, message);
      return Promise.resolve(message !== undefined);
    },
  });

  context.messenger.start({
    onMessage(message) {
      storeIncomingMessage(context, message);
      wakeSignal.notifyListener();
    },
  });

  return {
    async stop() {
      await context.messenger.stop();
      await queueWorker.stop();
    },
  };
}
