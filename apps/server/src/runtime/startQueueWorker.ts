import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  startPollingWorker,
  type PollingWorkerOptions,
  type Worker,
} from './startPollingWorker.ts';

interface QueueWorkerOptions extends Omit<PollingWorkerOptions, 'runPass'> {
  /** Returns the keys of the queues that hold items. */
  listQueueKeys: () => string[];
  /** Processes the head of one queue, and resolves to false when that queue cannot advance now. */
  processNextItem: (queueKey: string) => Promise<boolean>;
}

/** Drains each queue in order and different queues concurrently, so a slow one delays no other. */
export function startQueueWorker({
  listQueueKeys,
  processNextItem,
  ...options
}: QueueWorkerOptions): Worker {
  const drainByQueueKey = new Map<string, Promise<void>>();
  let isStopped = false;
  let lastIteration = Promise.resolve();

  /** Gives each caller its own iteration of the event loop, so requests are served between items. */
  function waitForOwnIteration(): Promise<void> {
    lastIteration = lastIteration.then(() => yieldToEventLoop());
    return lastIteration;
  }

  async function drainQueue(queueKey: string): Promise<void> {
    try {
      do {
        await waitForOwnIteration();
      } while (!isStopped && (await processNextItem(queueKey)));
    } catch (error) {
      options.logger.error({ err: error, worker: options.name }, 'Queue item failed');
    } finally {
      drainByQueueKey.delete(queueKey);
    }
  }

  const poller = startPollingWorker({
    ...options,
    runPass() {
      for (const queueKey of listQueueKeys()) {
        if (!drainByQueueKey.has(queueKey)) drainByQueueKey.set(queueKey, drainQueue(queueKey));
      }
    },
  });

  return {
    async stop() {
      isStopped = true;
      await poller.stop();
      await Promise.all(drainByQueueKey.values());
    },
  };
}
