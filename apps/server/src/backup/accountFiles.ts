import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { hasErrorCode } from '../runtime/errors.ts';
import { BackupError } from './BackupError.ts';

export const ACCOUNT_DIRECTORY_NAME = 'signal';

/** Downloads and envelopes in transit, which the account works without. */
const CACHE_DIRECTORY_NAMES = ['attachments', 'avatars', 'stickers', 'msg-cache'];
const SQLITE_SIDECAR_PATTERN = /\.db-(wal|shm|journal)$/;

/** A file of signal-cli's account directory. */
export interface AccountFile {
  /** With `/` as the separator on every operating system. */
  relativePath: string;
  content: Uint8Array;
}

/** A plain copy of a database in use can be torn, and lacks what is in its write-ahead log. */
function serializeDatabase(databasePath: string): Buffer {
  const connection = new Sqlite(databasePath, { fileMustExist: true });
  try {
    return connection.transaction(() => connection.serialize())();
  } finally {
    connection.close();
  }
}

function readDirectoryFiles(accountDirectory: string, relativeDirectory: string): AccountFile[] {
  const entries = readdirSync(path.join(accountDirectory, relativeDirectory), {
    withFileTypes: true,
  });
  return entries
    .filter(({ name }) => !CACHE_DIRECTORY_NAMES.includes(name))
    .filter(({ name }) => !SQLITE_SIDECAR_PATTERN.test(name))
    .flatMap((entry) => {
      const relativePath = path.posix.join(relativeDirectory, entry.name);
      if (entry.isDirectory()) return readDirectoryFiles(accountDirectory, relativePath);
      const filePath = path.join(accountDirectory, relativePath);
      const isDatabase = entry.name.endsWith('.db');
      return {
        relativePath,
        content: isDatabase ? serializeDatabase(filePath) : readFileSync(filePath),
      };
    });
}

/** Reads into memory, so that no unencrypted copy reaches a disk. */
export function readAccountFiles(dataDirectory: string): AccountFile[] {
  const accountDirectory = path.join(dataDirectory, ACCOUNT_DIRECTORY_NAME);
  try {
    return existsSync(accountDirectory) ? readDirectoryFiles(accountDirectory, '') : [];
  } catch (error) {
    if (!hasErrorCode(error, 'EBUSY')) throw error;
    throw new BackupError('account_files_locked', 'signal-cli holds a lock on an account file');
  }
}

export function writeAccountFiles(dataDirectory: string, files: AccountFile[]): void {
  const accountDirectory = path.join(dataDirectory, ACCOUNT_DIRECTORY_NAME, path.sep);
  mkdirSync(accountDirectory, { mode: 0o700 });
  for (const { relativePath, content } of files) {
    const filePath = path.join(accountDirectory, relativePath);
    if (!filePath.startsWith(accountDirectory)) {
      throw new Error(`Account file is outside its directory: relativePath=${relativePath}`);
    }
    mkdirSync(path.dirname(filePath), { recursive: true, mode: 0o700 });
    writeFileSync(filePath, content, { mode: 0o600, flush: true });
  }
}
