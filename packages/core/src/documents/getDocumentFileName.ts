import type { ShopDocument } from '../api/documents.ts';
import { splitWords } from '../text/normalizeText.ts';

// At four bytes a character, this stays below the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name that is safe on any file system: `COA: Lavender` becomes `coa-lavender.pdf`. */
export function getDocumentFileName({ label, mime }: Pick<ShopDocument, 'label' | 'mime'>): string {
  const baseName = [...splitWords(label).join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName || 'document'}.${mime}`;
}
