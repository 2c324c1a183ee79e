import { randomUUID } from 'node:crypto';
import {
  DOCUMENT_FORMATS,
  MIME_TYPE_BY_FORMAT,
  type CreateDocumentInput,
  type DocumentFormat,
  type ShopDocument,
  type UpdateDocumentInput,
} from '@shop/core/api/documents';
import { eq } from 'drizzle-orm';
import { productsOfDocument } from '../catalogue/productLinks.ts';
import { runInTransaction } from '../db/Database.ts';
import { documents } from '../db/schema/documents.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { releaseFile, retainFile } from '../files/storedFiles.ts';
import { assertCurrentVersion } from '../runtime/errors.ts';
import { findDocument, getDocument } from './documentQueries.ts';

function getDocumentFormat(mimeType: string): DocumentFormat {
  const format = DOCUMENT_FORMATS.find((candidate) => MIME_TYPE_BY_FORMAT[candidate] === mimeType);
  if (!format) throw new Error(`Stored document has an unsupported type: mimeType=${mimeType}`);
  return format;
}

export function createDocument(context: ShopContext, input: CreateDocumentInput): ShopDocument {
  const { id = randomUUID(), label, fileId, productIds = [] } = input;
  return runInTransaction(context.database, () => {
    const existingDocument = findDocument(context, id);
    if (existingDocument) return existingDocument;

    const { mimeType, sizeBytes } = retainFile(context, fileId, 'document');
    const mime = getDocumentFormat(mimeType);
    context.database.insert(documents).values({ id, label, fileId, mime, sizeBytes }).run();
    productsOfDocument.replaceLinkedIds(context, id, productIds);
    return getDocument(context, id);
  });
}

export function updateDocument(
  context: ShopContext,
  documentId: string,
  { version, label, productIds }: UpdateDocumentInput,
): ShopDocument {
  return runInTransaction(context.database, () => {
    assertCurrentVersion('document', getDocument(context, documentId).version, version);
    context.database
      .update(documents)
      .set({ label, version: version + 1 })
      .where(eq(documents.id, documentId))
      .run();
    if (productIds) productsOfDocument.replaceLinkedIds(context, documentId, productIds);
    return getDocument(context, documentId);
  });
}

export function deleteDocument(context: ShopContext, documentId: string): void {
  runInTransaction(context.database, () => {
    releaseFile(context, getDocument(context, documentId).fileId);
    context.database.delete(documents).where(eq(documents.id, documentId)).run();
  });
}
