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
    // A timer runs only in a new iteration of the event loop, and the loop below makes it due.
    setTimeout(() => events.push('timer'));
    const dueMs = performance.now() + 5;
    while (performance.now() < dueMs);
  });

  await expect.poll(() => events).toEqual(['first', 'timer', 'second', 'timer']);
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
