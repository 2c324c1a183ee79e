import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { startQueueWorker } from './startQueueWorker.ts';

function startWorker(processItem: (queueKey: string) => unknown) {
  const worker = startQueueWorker({
    name: 'test',
    logger: pino({ enabled: false }),
    intervalMs: 60_000,
    listQueueKeys: () => ['first', 'second'],
    async processNextItem(queueKey) {
      await processItem(queueKey);
      return false;
    },
  });
  onTestFinished(worker.stop);
}

test('runs the event loop between the items of different queues', async () => {
  const events: string[] = [];

  startWorker((queueKey) => {
    events.push(queueKey);
    // This callback runs in the next iteration of the event loop.
    setImmediate(() => events.push('immediate'));
  });

  await expect.poll(() => events).toEqual(['first', 'immediate', 'second', 'immediate']);
});

test('advances one queue while an item of another is pending', async () => {
  const finishedKeys: string[] = [];
  let resolveFirstItem;

  startWorker(async (queueKey) => {
    if (queueKey === 'first') await new Promise((resolve) => (resolveFirstItem = resolve));
    else resolveFirstItem();
    finishedKeys.push(queueKey);
  });

  await expect.poll(() => finishedKeys).toEqual(['second', 'first']);
});
