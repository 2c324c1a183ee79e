import { recordIdentityChange } from '../customers/recordIdentityChange.ts';
import { isPausedAfterRestore } from '../db/isPausedAfterRestore.ts';
import { recordStorageFault } from '../db/storageState.ts';
import {
  findNextUnhandledMessage,
  listSendersWithUnhandledMessages,
  storeIncomingMessage,
} from '../messaging/incomingQueue.ts';
import { startPollingWorker, type Worker } from '../runtime/startPollingWorker.ts';
import { startQueueWorker } from '../runtime/startQueueWorker.ts';
import { WakeSignal } from '../runtime/WakeSignal.ts';
import type { ChatContext } from './ChatContext.ts';
import { refreshCatalogueIndex } from './getCatalogueIndex.ts';
import { handleIncomingMessage } from './handleIncomingMessage.ts';
import { warmUpParser } from './warmUpParser.ts';

/** Starts the messenger, stores what it receives, and handles each sender's messages in order. */
export function startChatWorker(context: ChatContext): Worker {
  const wakeSignal = new WakeSignal();
  const queueWorker = startQueueWorker({
    name: 'chat',
    logger: context.logger,
    intervalMs: 5_000,
    wakeSignal,
    listQueueKeys: () =>
      isPausedAfterRestore(context) ? [] : listSendersWithUnhandledMessages(context),
    async processNextItem(senderId) {
      const message = findNextUnhandledMessage(context, senderId);
      if (message) await handleIncomingMessage(context, message);
      return message !== undefined;
    },
  });

  const indexWorker = startPollingWorker({
    name: 'catalogue-index',
    logger: context.logger,
    intervalMs: 1_000,
    async runPass() {
      await refreshCatalogueIndex(context);
      await warmUpParser();
    },
  });

  context.messenger.start({
    onMessage(message) {
      try {
        storeIncomingMessage(context, message);
      } catch (error) {
        recordStorageFault(context.database, error);
        throw error;
      }
      wakeSignal.notifyListener();
    },
    onIdentityChange: (messengerHandle) => recordIdentityChange(context, messengerHandle),
  });

  return {
    async stop() {
      await context.messenger.stop();
      await queueWorker.stop();
      await indexWorker.stop();
    },
  };
}
