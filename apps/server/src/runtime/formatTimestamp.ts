import { memoize } from 'es-toolkit/function';
import { FixedOffsetZone } from 'luxon';
import { MINUTE_MS } from './Clock.ts';
import { getZone } from './getZone.ts';

const formatOffset = memoize((offsetMinutes: number) =>
  FixedOffsetZone.instance(offsetMinutes).formatOffset(0, 'short'),
);

/** Formats a time as ISO 8601 with the UTC offset that `timeZone` had at that time. */
export function formatTimestamp(timeMs: number, timeZone: string): string {
  // A Luxon `DateTime` for each row would take several times as long in a list.
  const offsetMinutes = getZone(timeZone).offset(timeMs);
  const localTime = new Date(timeMs + offsetMinutes * MINUTE_MS).toISOString();
  return localTime.replace('Z', formatOffset(offsetMinutes));
}

export function formatOptionalTimestamp(timeMs: number | null, timeZone: string): string | null {
  return timeMs === null ? null : formatTimestamp(timeMs, timeZone);
}
