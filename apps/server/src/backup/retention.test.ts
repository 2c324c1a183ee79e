import { difference } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../runtime/Clock.ts';
import { listExpiredBackupTimes } from './retention.ts';

test('keeps the last seven days and one backup for each of five weeks', () => {
  let backupTimes = [];
  for (const dayIndex of range(364)) {
    backupTimes.push(dayIndex * DAY_MS);
    backupTimes = difference(backupTimes, listExpiredBackupTimes(backupTimes));
  }

  expect(backupTimes.map((timeMs) => timeMs / DAY_MS)).toEqual([
    335,
    342,
    349,
    356,
    ...range(357, 364),
  ]);
});

test('keeps earlier days after many backups on one day', () => {
  const sameDayTimes = range(20).map((index) => DAY_MS + index * MINUTE_MS);

  expect(listExpiredBackupTimes([0, ...sameDayTimes])).toEqual(sameDayTimes.slice(0, -3));
});

test('expires nothing because of a year without backups', () => {
  expect(listExpiredBackupTimes([0, 1, 2, 3, 400].map((dayIndex) => dayIndex * DAY_MS))).toEqual(
    [],
  );
});
