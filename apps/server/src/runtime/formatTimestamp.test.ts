import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { formatTimestamp } from './formatTimestamp.ts';

test.each([
  ['America/New_York', '2026-03-08T01:59:59.999-05:00'],
  ['America/New_York', '2026-03-08T03:00:00.000-04:00'],
  ['America/New_York', '2026-11-01T01:59:59.999-04:00'],
  ['America/New_York', '2026-11-01T01:00:00.000-05:00'],
  ['Australia/Lord_Howe', '2026-10-04T02:30:00.000+11:00'],
  ['Pacific/Apia', '2011-12-31T00:00:00.000+14:00'],
  ['UTC', '2026-03-08T07:00:00.000Z'],
])('formats a time in %s as %s', (timeZone, expected) => {
  expect(formatTimestamp(Date.parse(expected), timeZone)).toBe(expected);
});

test('agrees with an uncached zone', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const times = fc.integer({ min: 0, max: Date.UTC(2040, 0) });

  fc.assert(
    fc.property(timeZones, times, (zone, timeMs) => {
      expect(formatTimestamp(timeMs, zone)).toBe(DateTime.fromMillis(timeMs, { zone }).toISO());
    }),
  );
});

test('rejects an unknown time zone', () => {
  expect(() => formatTimestamp(0, 'Mars/Olympus')).toThrow('timeZone=Mars/Olympus');
});
