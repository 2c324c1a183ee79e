import type { Page } from '@shop/core/api/common';
import type { ShopDocument } from '@shop/core/api/documents';
import { desc, eq, sql } from 'drizzle-orm';
import { productsOfDocument } from '../catalogue/productLinks.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { products } from '../db/schema/catalogue.ts';
import { documents, type DocumentRow } from '../db/schema/documents.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { requireRecord } from '../runtime/errors.ts';

const getDocumentsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(documents)
    .orderBy(desc(sql`rowid`))
    .prepare(),
);

/** A document with its server-only columns, which the response schemas strip. */
export type StoredDocument = DocumentRow & Pick<ShopDocument, 'productIds'>;

export function findDocument(context: ShopContext, documentId: string): StoredDocument | undefined {
  const row = context.database.select().from(documents).where(eq(documents.id, documentId)).get();
  return row && { ...row, productIds: productsOfDocument.listLinkedIds(context, documentId) };
}

export function getDocument(context: ShopContext, documentId: string): StoredDocument {
  return requireRecord(findDocument(context, documentId), 'Document', documentId);
}

/** Returns every document as one page, newest first. */
export function listDocuments(context: ShopContext): Page<StoredDocument> {
  const productIdsByDocumentId = productsOfDocument.groupLinkedIds(context);
  const items = getDocumentsQuery(context.database)
    .all()
    .map((row) => Object.assign(row, { productIds: productIdsByDocumentId.get(row.id) ?? [] }));
  return { items, nextCursor: null };
}

export function hasAnyDocument({ database }: ShopContext): boolean {
  return getDocumentsQuery(database).get() !== undefined;
}

/** Returns the documents that customers may receive: those of hidden products are left out. */
export function listVisibleDocuments(context: ShopContext): StoredDocument[] {
  const hiddenProducts = context.database
    .select({ id: products.id })
    .from(products)
    .where(eq(products.isHidden, true))
    .all();
  const hiddenIds = new Set(hiddenProducts.map((product) => product.id));
  return listDocuments(context).items.filter(
    ({ productIds }) => productIds.length === 0 || productIds.some((id) => !hiddenIds.has(id)),
  );
}
