export interface Clock {
  /** Returns the current time in milliseconds since the Unix epoch. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * True while the time is within the `durationMs` before `endsAt`. A time before that period means
 * that the clock was set back, which must not prolong a delay or the life of a code.
 */
export function isPeriodRunning(clock: Clock, endsAt: number, durationMs: number): boolean {
  const remainingMs = endsAt - clock.getTime();
  return remainingMs > 0 && remainingMs <= durationMs;
}
