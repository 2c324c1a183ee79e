import { DateTime } from 'luxon';
import { getZone } from './getZone.ts';

/** Formats a time as ISO 8601 with the UTC offset that `timeZone` had at that time. */
export function formatTimestamp(timeMs: number, timeZone: string): string {
  const timestamp = DateTime.fromMillis(timeMs, { zone: getZone(timeZone) }).toISO();
  if (timestamp === null) {
    throw new RangeError(`Invalid timestamp: timeMs=${timeMs}, timeZone=${timeZone}`);
  }
  return timestamp;
}

export function formatOptionalTimestamp(timeMs: number | null, timeZone: string): string | null {
  return timeMs === null ? null : formatTimestamp(timeMs, timeZone);
}
