import { DateTime } from 'luxon';

/** An ISO timestamp with the phone's UTC offset, since the wallet does not depend on a shop. */
export function formatLocalTimestamp(timestampMs: number): string {
  return DateTime.fromMillis(timestampMs).toString();
}
