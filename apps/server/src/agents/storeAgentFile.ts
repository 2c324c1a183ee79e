import { count, sql } from 'drizzle-orm';
import { files, type FileRow } from '../db/schema/files.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { storeFile } from '../files/storedFiles.ts';
import { DomainError } from '../runtime/errors.ts';

export const MAX_STORED_FILE_COUNT = 20_000;
const MAX_STORED_SIZE_BYTES = 2 * 1024 ** 3;

/** Uploads need no approval, so the limits keep an agent in a loop from filling the disk. */
export function storeAgentFile(
  context: ShopContext,
  content: Buffer,
  kind: FileRow['kind'],
): Pick<FileRow, 'id'> {
  const { fileCount = 0, sizeBytes = 0 } =
    context.database
      .select({ fileCount: count(), sizeBytes: sql<number>`total(length(${files.content}))` })
      .from(files)
      .get() ?? {};
  if (fileCount >= MAX_STORED_FILE_COUNT || sizeBytes + content.length > MAX_STORED_SIZE_BYTES) {
    throw new DomainError(
      'payload_too_large',
      `Stored files exceed the limit for agent uploads: fileCount=${fileCount}, sizeBytes=${sizeBytes}`,
    );
  }
  return storeFile(context, content, kind);
}
