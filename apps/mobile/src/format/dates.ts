import { DateTime } from 'luxon';

// The server sends each timestamp with the shop's UTC offset, and these functions keep that offset,
// so times read as in the shop wherever the phone is. The `en-US` locale makes Luxon use its
// built-in English names instead of `Intl` methods that Hermes lacks.
function parseTimestamp(timestamp: string): DateTime {
  return DateTime.fromISO(timestamp, { setZone: true, locale: 'en-US' });
}

/** `9:32` */
export function formatTime(timestamp: string): string {
  return parseTimestamp(timestamp).toFormat('H:mm');
}

/** `4 Jan 2025`, from a timestamp or a `YYYY-MM-DD` date. */
export function formatFullDate(timestamp: string): string {
  return parseTimestamp(timestamp).toFormat('d LLL yyyy');
}

/** `Today`, `Yesterday`, `Mon 4 Jan`, or `4 Jan 2025` in another year. */
export function formatDay(timestamp: string, nowMs = Date.now()): string {
  const dateTime = parseTimestamp(timestamp);
  const now = DateTime.fromMillis(nowMs, { zone: dateTime.zone });
  if (dateTime.hasSame(now, 'day')) return 'Today';
  if (dateTime.hasSame(now.minus({ days: 1 }), 'day')) return 'Yesterday';
  return dateTime.hasSame(now, 'year') ? dateTime.toFormat('ccc d LLL') : formatFullDate(timestamp);
}

/** `Today 9:32` */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)} ${formatTime(timestamp)}`;
}

/** `4 Jan`, from a timestamp or a `YYYY-MM-DD` date. */
export function formatShortDate(timestamp: string): string {
  return parseTimestamp(timestamp).toFormat('d LLL');
}

/** `Mon`, from a timestamp or a `YYYY-MM-DD` date. */
export function formatWeekday(timestamp: string): string {
  return parseTimestamp(timestamp).toFormat('ccc');
}

/** `9:32` today, `4 Jan` this year, and `4 Jan 2025` in another year. */
export function formatTimeOrDate(timestamp: string, nowMs = Date.now()): string {
  const dateTime = parseTimestamp(timestamp);
  const now = DateTime.fromMillis(nowMs, { zone: dateTime.zone });
  if (dateTime.hasSame(now, 'day')) return formatTime(timestamp);
  return dateTime.hasSame(now, 'year') ? formatShortDate(timestamp) : formatFullDate(timestamp);
}
