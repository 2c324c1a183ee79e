import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MARTA } from '../../test/chat.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { DAY_MS, MINUTE_MS } from '../runtime/Clock.ts';
import { advanceVerifiedTime, getVerifiedTime, startVerifiedTimeWorker } from './verifiedTime.ts';

const YEAR_MS = 365 * DAY_MS;

async function createServerWithClockAhead() {
  const server = await createTestServer();
  const initialTimeMs = getVerifiedTime(server.context);
  server.clock.advanceTime(YEAR_MS);
  return { ...server, initialTimeMs };
}

test('does not follow a clock jump', async () => {
  const { context, initialTimeMs } = await createServerWithClockAhead();

  advanceVerifiedTime(context, 0);

  expect(getVerifiedTime(context)).toBe(initialTimeMs);
});

test('advances by the monotonic time between two passes of its worker', async () => {
  const { context, initialTimeMs } = await createServerWithClockAhead();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const worker = startVerifiedTimeWorker(context);

  await yieldToEventLoop();
  vi.advanceTimersByTime(15 * MINUTE_MS);
  await yieldToEventLoop();
  await worker.stop();

  expect(getVerifiedTime(context)).toBe(initialTimeMs + 15 * MINUTE_MS);
});

test('advances to the senderTimestamp of the latest message', async () => {
  const { context, clock, messenger } = await createServerWithClockAhead();
  const senderTimestamp = clock.getTime();

  messenger.receiveMessage({ ...MARTA, text: 'hi', senderTimestamp });

  expect(getVerifiedTime(context)).toBe(senderTimestamp);
});

test('does not pass the clock for a senderTimestamp in the future', async () => {
  const { context, clock, messenger } = await createTestServer();

  messenger.receiveMessage({ ...MARTA, text: 'hi', senderTimestamp: clock.getTime() + YEAR_MS });

  expect(getVerifiedTime(context)).toBeLessThanOrEqual(clock.getTime());
});
