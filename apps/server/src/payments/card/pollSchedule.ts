import { clamp } from 'es-toolkit/math';
import type { CardAccountRow } from '../../db/schema/cardPayments.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../runtime/Clock.ts';

/** A payment page expires 24 hours after it was opened. The extra hour is a margin. */
export const MAX_CHECKOUT_DURATION_MS = 25 * HOUR_MS;

const MIN_INTERVAL_MS = 15_000;
const MAX_INTERVAL_MS = 10 * MINUTE_MS;
const UNREACHABLE_INTERVAL_MS = MINUTE_MS;
// Most customers pay soon after they get the link, so the interval grows with the link's age.
const INTERVAL_FRACTION_OF_LINK_AGE = 0.1;

// Stripe allows 500 reads per payment and at least 10,000 a month. Without a payment, 30 days take
// at most 30 × (160 + 144 at the longest interval) = 9,120.
const DAILY_READ_BUDGET = 160;
export const READS_EARNED_PER_PAYMENT = 100;

type ReadBudget = Pick<CardAccountRow, 'readCount' | 'readDayIndex'>;

/** Returns the budget after `readCount` more reads. A negative count adds to what is left today. */
export function addReads(budget: ReadBudget, readCount: number, nowMs: number): ReadBudget {
  const readDayIndex = Math.floor(nowMs / DAY_MS);
  const earlierCount = budget.readDayIndex === readDayIndex ? budget.readCount : 0;
  return { readDayIndex, readCount: earlierCount + readCount };
}

type PollState = ReadBudget & Pick<CardAccountRow, 'state' | 'pollAttemptedAt'>;

function getPollInterval(account: PollState, linkSentAt: number | null, nowMs: number): number {
  if (addReads(account, 1, nowMs).readCount > DAILY_READ_BUDGET) return MAX_INTERVAL_MS;
  if (account.state === 'unreachable') return UNREACHABLE_INTERVAL_MS;
  if (account.state === 'key_rejected' || linkSentAt === null) return MAX_INTERVAL_MS;
  const intervalMs = (nowMs - linkSentAt) * INTERVAL_FRACTION_OF_LINK_AGE;
  return clamp(intervalMs, MIN_INTERVAL_MS, MAX_INTERVAL_MS);
}

/** `linkSentAt` is when the account's newest open link was sent, or null when it has none. */
export function isPollDue(account: PollState, linkSentAt: number | null, nowMs: number): boolean {
  // The absolute value keeps polls going after the clock was set back.
  return Math.abs(nowMs - account.pollAttemptedAt) >= getPollInterval(account, linkSentAt, nowMs);
}
