export type StorageFault = 'unwritable' | 'damaged';

const UNWRITABLE_CODE_PATTERN = /^(?:SQLITE_(?:FULL|IOERR|READONLY)|ENOSPC|EDQUOT|EFBIG|EROFS)/;
const DAMAGED_CODE_PATTERN = /^SQLITE_(?:CORRUPT|NOTADB)/;

/** Returns null for an error that neither the disk nor the database file has caused. */
export function classifyStorageError(error: unknown): StorageFault | null {
  if (!(error instanceof Error)) return null;
  const code = 'code' in error ? String(error.code) : '';
  if (UNWRITABLE_CODE_PATTERN.test(code)) return 'unwritable';
  if (DAMAGED_CODE_PATTERN.test(code)) return 'damaged';
  // The ORM wraps some of SQLite's errors.
  return classifyStorageError(error.cause);
}
