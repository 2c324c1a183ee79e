import { DOCUMENT_FORMATS } from '@shop/core/api/documents';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { products } from './catalogue.ts';
import { files } from './files.ts';

export const documents = sqliteTable('documents', {
  id: text().primaryKey(),
  label: text().notNull(),
  fileId: text()
    .notNull()
    .references(() => files.id),
  mime: text({ enum: DOCUMENT_FORMATS }).notNull(),
  sizeBytes: integer().notNull(),
  version: integer().notNull().default(1),
});
export type DocumentRow = typeof documents.$inferSelect;

export const productDocuments = sqliteTable(
  'product_documents',
  {
    productId: text()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    targetId: text('document_id')
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.targetId] }),
    index('product_documents_document').on(table.targetId),
  ],
);
