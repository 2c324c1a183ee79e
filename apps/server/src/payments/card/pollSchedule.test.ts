import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../runtime/Clock.ts';
import { addReads, isPollDue } from './pollSchedule.ts';

const ACCOUNT = { state: 'connected', pollAttemptedAt: DAY_MS, readCount: 0, readDayIndex: 1 };

test('polls after 15 seconds while a link is new', () => {
  expect(isPollDue(ACCOUNT, DAY_MS, DAY_MS + 15_000)).toBe(true);
});

test('waits 10 minutes without an open link', () => {
  expect(isPollDue(ACCOUNT, null, DAY_MS + 9 * MINUTE_MS)).toBe(false);
});

test('polls after the clock was set back', () => {
  expect(isPollDue(ACCOUNT, null, 0)).toBe(true);
});

test('stays under 10,000 reads in 30 days of new links that nobody pays', () => {
  let account = ACCOUNT;
  let readCount = 0;

  for (let nowMs = DAY_MS; nowMs < 31 * DAY_MS; nowMs += 15_000) {
    if (!isPollDue(account, nowMs, nowMs)) continue;
    account = { ...account, ...addReads(account, 1, nowMs), pollAttemptedAt: nowMs };
    readCount++;
  }

  expect(readCount).toBeLessThan(10_000);
});
