import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { difference, uniqBy } from 'es-toolkit/array';
import { DateTime } from 'luxon';
import { DAY_MS } from '../runtime/Clock.ts';

/**
 * Each rule keeps the newest backup of its `count` latest periods that have one. Periods without a
 * backup do not count, so a long time switched off deletes nothing.
 */
const RETENTION_RULES = [
  { periodMs: 1, count: 3 },
  { periodMs: DAY_MS, count: 7 },
  { periodMs: 7 * DAY_MS, count: 5 },
];

const FORMAT_OPTIONS = { zone: 'utc', locale: 'en-US' };

function getFileNameFormat(shopId: string): string {
  return `'shop-${shopId}-'yyyy-MM-dd-HHmmss'.backup'`;
}

export function formatBackupFileName(shopId: string, createdAt: number): string {
  return DateTime.fromMillis(createdAt, FORMAT_OPTIONS).toFormat(getFileNameFormat(shopId));
}

export function listExpiredBackupTimes(backupTimes: number[]): number[] {
  const newestFirst = [...backupTimes].sort((first, second) => second - first);
  const retainedTimes = RETENTION_RULES.flatMap(({ periodMs, count }) =>
    uniqBy(newestFirst, (timeMs) => Math.floor(timeMs / periodMs)).slice(0, count),
  );
  return difference(backupTimes, retainedTimes);
}

/**
 * Deletes this shop's expired backups and no other file. Files dated after `latestBackupAt` stem
 * from a wrong clock, and must not displace the real ones.
 */
export async function pruneBackups(
  directory: string,
  shopId: string,
  latestBackupAt: number,
): Promise<void> {
  const backupTimes = (await readdir(directory))
    .map((fileName) => DateTime.fromFormat(fileName, getFileNameFormat(shopId), FORMAT_OPTIONS))
    .filter((dateTime) => dateTime.isValid)
    .map((dateTime) => dateTime.toMillis())
    .filter((timeMs) => timeMs <= latestBackupAt);
  for (const timeMs of listExpiredBackupTimes(backupTimes)) {
    await rm(path.join(directory, formatBackupFileName(shopId, timeMs)), { force: true });
  }
}
