import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { CommandError, hasErrorCode } from '../runtime/errors.ts';

// Outlasts the moment for which `isDataDirectoryLocked` holds the lock.
const DATA_DIRECTORY_LOCK_TIMEOUT_MS = 500;

export interface FileLock {
  release: () => void;
}

/**
 * Returns null when the lock is held elsewhere. Node has no file locks, so this uses SQLite's. The
 * operating system releases it however the process ends, so it is never stale.
 */
export function tryAcquireFileLock(lockPath: string, timeoutMs = 0): FileLock | null {
  const connection = new Sqlite(lockPath, { timeout: timeoutMs });
  try {
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
    return { release: () => connection.close() };
  } catch (error) {
    connection.close();
    if (hasErrorCode(error, 'SQLITE_BUSY')) return null;
    throw error;
  }
}

function getLockPath(dataDirectory: string): string {
  return path.join(dataDirectory, 'server.lock');
}

/** Excludes every other server and restore, until the lock is released or the process ends. */
export function lockDataDirectory(dataDirectory: string): FileLock {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const lock = tryAcquireFileLock(getLockPath(dataDirectory), DATA_DIRECTORY_LOCK_TIMEOUT_MS);
  if (!lock) {
    throw new CommandError(
      `A shop server or a restore is already running in ${dataDirectory}. Stop it first.`,
    );
  }
  // The listener also keeps the connection, and with it the lock, from being garbage collected.
  process.once('exit', lock.release);
  return {
    release() {
      process.off('exit', lock.release);
      lock.release();
    },
  };
}

export function isDataDirectoryLocked(dataDirectory: string): boolean {
  const lockPath = getLockPath(dataDirectory);
  if (!existsSync(lockPath)) return false;
  const lock = tryAcquireFileLock(lockPath);
  lock?.release();
  return lock === null;
}
