import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { filetypemime } from 'magic-bytes.js';
import { files, type FileRow } from '../db/schema/files.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { DomainError } from '../runtime/errors.ts';

// An unreferenced file is kept this long, for a form that is not saved yet or a queued message.
const UNREFERENCED_FILE_RETENTION_MS = DAY_MS;

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];

/** Stores an upload, whose type is read from its bytes. It expires unless a record refers to it. */
export function storeFile(
  { database, clock }: ShopContext,
  content: Buffer,
  allowedMimeTypes: readonly string[],
): Pick<FileRow, 'id' | 'mimeType'> {
  const mimeType = filetypemime(content).find((type) => allowedMimeTypes.includes(type));
  if (mimeType === undefined) {
    throw new DomainError(
      'unsupported_file_type',
      `Unsupported file content: allowedMimeTypes=${allowedMimeTypes.join(',')}`,
    );
  }
  const id = randomUUID();
  const expiresAt = clock.getTime() + UNREFERENCED_FILE_RETENTION_MS;
  database.insert(files).values({ id, mimeType, expiresAt, content }).run();
  return { id, mimeType };
}

export function findFile({ database }: ShopContext, fileId: string): FileRow | undefined {
  return database.select().from(files).where(eq(files.id, fileId)).get();
}

/** Moves a record's reference from one file to another. A file belongs to at most one record. */
export function replaceFileReference(
  { database, clock }: ShopContext,
  previousFileId: string | null,
  nextFileId: string | null,
): void {
  if (previousFileId === nextFileId) return;
  if (nextFileId !== null) {
    const { changes } = database
      .update(files)
      .set({ expiresAt: null })
      .where(and(eq(files.id, nextFileId), isNotNull(files.expiresAt)))
      .run();
    if (changes === 0) {
      throw new DomainError(
        'validation_failed',
        `File is unknown or belongs to another record: fileId=${nextFileId}`,
      );
    }
  }
  if (previousFileId !== null) {
    const expiresAt = clock.getTime() + UNREFERENCED_FILE_RETENTION_MS;
    database.update(files).set({ expiresAt }).where(eq(files.id, previousFileId)).run();
  }
}

export function deleteExpiredFiles({ database, clock }: ShopContext): void {
  database.delete(files).where(lte(files.expiresAt, clock.getTime())).run();
}
