import { MINUTE_MS } from './Clock.ts';
import { getZone } from './getZone.ts';

/** Formats a time as ISO 8601 with the UTC offset that `timeZone` had at that time. */
export function formatTimestamp(timeMs: number, timeZone: string): string {
  const zone = getZone(timeZone);
  if (!zone.isValid) {
    throw new RangeError(`Invalid timestamp: timeMs=${timeMs}, timeZone=${timeZone}`);
  }
  // A Luxon `DateTime` for each row would take several times as long in a list.
  const localTime = new Date(timeMs + zone.offset(timeMs) * MINUTE_MS).toISOString();
  return zone.name === 'UTC'
    ? localTime
    : localTime.slice(0, -1) + zone.formatOffset(timeMs, 'short');
}

export function formatOptionalTimestamp(timeMs: number | null, timeZone: string): string | null {
  return timeMs === null ? null : formatTimestamp(timeMs, timeZone);
}
