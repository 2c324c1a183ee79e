import type { FileReference } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { findFile } from '../files/storedFiles.ts';
import type { Attachment } from './Attachment.ts';

const EXTENSION_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

/** Returns a name that every file system accepts, with the extension of the file's real type. */
export function formatFileName(name: string, mimeType: string): string {
  const baseName = name.replace(/\.(pdf|jpe?g|png)$/i, '').replace(/[\p{Cc}/\\:*?"<>|]/gu, '-');
  return baseName + (EXTENSION_BY_MIME_TYPE[mimeType] ?? '');
}

/** Returns null when the file has been deleted. */
export function loadAttachment(
  context: ShopContext,
  { fileId, fileName }: FileReference,
): Attachment | null {
  const file = findFile(context, fileId);
  if (!file) return null;
  const { mimeType, content } = file;
  return { fileName: formatFileName(fileName, mimeType), mimeType, content };
}
