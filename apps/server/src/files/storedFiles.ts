import { randomUUID } from 'node:crypto';
import { MIME_TYPE_BY_FORMAT } from '@shop/core/api/documents';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { filetypemime } from 'magic-bytes.js';
import { files, type FileRow } from '../db/schema/files.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getVerifiedTime } from '../db/verifiedTime.ts';
import { DAY_MS } from '../runtime/Clock.ts';
import { DomainError } from '../runtime/errors.ts';

// An unreferenced file is kept this long, for a form that is not saved yet or a queued message.
const UNREFERENCED_FILE_RETENTION_MS = DAY_MS;

type FileKind = FileRow['kind'];

const MIME_TYPES_BY_KIND: Record<FileKind, string[]> = {
  photo: ['image/jpeg', 'image/png'],
  document: Object.values(MIME_TYPE_BY_FORMAT),
};

/** Stores an upload, whose type is read from its bytes. It expires unless a record refers to it. */
export function storeFile(
  { database, clock }: ShopContext,
  content: Buffer,
  kind: FileKind,
): Pick<FileRow, 'id' | 'mimeType'> {
  const allowedMimeTypes = MIME_TYPES_BY_KIND[kind];
  const mimeType = filetypemime(content).find((type) => allowedMimeTypes.includes(type));
  if (mimeType === undefined) {
    throw new DomainError(
      'unsupported_file_type',
      `Unsupported file content: allowedMimeTypes=${allowedMimeTypes.join(',')}`,
    );
  }
  const id = randomUUID();
  const expiresAt = clock.getTime() + UNREFERENCED_FILE_RETENTION_MS;
  database.insert(files).values({ id, kind, mimeType, expiresAt, content }).run();
  return { id, mimeType };
}

export function findFile({ database }: ShopContext, fileId: string): FileRow | undefined {
  return database.select().from(files).where(eq(files.id, fileId)).get();
}

export function findPhoto({ database }: ShopContext, photoId: string): FileRow | undefined {
  return database
    .select()
    .from(files)
    .where(and(eq(files.id, photoId), eq(files.kind, 'photo')))
    .get();
}

/** Stops an upload from expiring, because a record now refers to it. Only one record may. */
export function retainFile(
  { database }: ShopContext,
  fileId: string,
  kind: FileKind,
): { mimeType: string; sizeBytes: number } {
  const [file] = database
    .update(files)
    .set({ expiresAt: null })
    .where(and(eq(files.id, fileId), eq(files.kind, kind), isNotNull(files.expiresAt)))
    .returning({ mimeType: files.mimeType, sizeBytes: sql<number>`length(${files.content})` })
    .all();
  if (!file) {
    throw new DomainError(
      'validation_failed',
      `File is unknown or belongs to another record: fileId=${fileId}, kind=${kind}`,
    );
  }
  return file;
}

/** Lets a file expire, because its record no longer refers to it. */
export function releaseFile({ database, clock }: ShopContext, fileId: string): void {
  const expiresAt = clock.getTime() + UNREFERENCED_FILE_RETENTION_MS;
  database.update(files).set({ expiresAt }).where(eq(files.id, fileId)).run();
}

/** Restarts the retention period of an unreferenced file. A referenced one is left unchanged. */
export function postponeFileExpiry({ database, clock }: ShopContext, fileId: string): void {
  database
    .update(files)
    .set({ expiresAt: clock.getTime() + UNREFERENCED_FILE_RETENTION_MS })
    .where(and(eq(files.id, fileId), isNotNull(files.expiresAt)))
    .run();
}

/** Moves a record's reference from one photo to another. */
export function replacePhotoReference(
  context: ShopContext,
  previousPhotoId: string | null,
  nextPhotoId: string | null,
): void {
  if (previousPhotoId === nextPhotoId) return;
  if (nextPhotoId !== null) retainFile(context, nextPhotoId, 'photo');
  if (previousPhotoId !== null) releaseFile(context, previousPhotoId);
}

export function deleteExpiredFiles(context: ShopContext): void {
  const isExpired = lte(files.expiresAt, getVerifiedTime(context));
  context.database.delete(files).where(isExpired).run();
}
