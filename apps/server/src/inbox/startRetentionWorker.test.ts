import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sendCustomerMessage } from '../../test/chat.ts';
import { createOpenShop } from '../../test/shop.ts';
import { incomingMessages } from '../db/schema/messaging.ts';
import { DAY_MS, HOUR_MS } from '../runtime/Clock.ts';
import { startRetentionWorker } from './startRetentionWorker.ts';

test.each([
  [1, 1],
  [2, 0],
])(
  'after a jump of the clock, pass %i leaves messageCount=%i',
  async (passCount, expectedCount) => {
    const shop = await createOpenShop();
    await sendCustomerMessage(shop, 'help');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const worker = startRetentionWorker(shop.context);

    shop.clock.advanceTime(3_650 * DAY_MS);
    for (let passIndex = 0; passIndex < passCount; passIndex++) {
      await yieldToEventLoop();
      vi.advanceTimersByTime(HOUR_MS);
      await yieldToEventLoop();
    }
    await worker.stop();

    expect(shop.context.database.select().from(incomingMessages).all()).toHaveLength(expectedCount);
  },
);
