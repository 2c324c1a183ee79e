import { formatDay, formatTime, formatTimeOrDate } from './dates.ts';

const LOS_ANGELES_TIMESTAMP = '2026-03-08T23:30:00.000-07:00';

test.each([
  ['2026-03-09T06:45Z', 'Today'],
  ['2026-03-09T07:15Z', 'Yesterday'],
  ['2026-06-01T00:00Z', 'Sun 8 Mar'],
  ['2027-06-01T00:00Z', '8 Mar 2026'],
])('at %s names the shop’s calendar day as %s', (now, expected) => {
  expect(formatDay(LOS_ANGELES_TIMESTAMP, Date.parse(now))).toBe(expected);
});

test('formats the time at the shop’s offset', () => {
  expect(formatTime(LOS_ANGELES_TIMESTAMP)).toBe('23:30');
});

test.each([
  ['2026-03-09T06:45Z', '23:30'],
  ['2026-06-01T00:00Z', '8 Mar'],
  ['2027-06-01T00:00Z', '8 Mar 2026'],
])('at %s shortens the timestamp to %s', (now, expected) => {
  expect(formatTimeOrDate(LOS_ANGELES_TIMESTAMP, Date.parse(now))).toBe(expected);
});
