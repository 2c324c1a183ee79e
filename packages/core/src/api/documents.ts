import { z } from 'zod';
import { createLineSchema, idSchema, versionSchema } from './common.ts';
import { linkedIdsSchema } from './products.ts';

export const MAX_DOCUMENT_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_DOCUMENT_LABEL_LENGTH = 120;

export const DOCUMENT_FORMATS = ['pdf', 'png', 'jpeg'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

export const MIME_TYPE_BY_FORMAT: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpeg: 'image/jpeg',
};

/** An upload that no document refers to yet. */
export const documentFileSchema = z.object({ id: idSchema });
export type DocumentFile = z.infer<typeof documentFileSchema>;

export const documentFieldsSchema = z.strictObject({
  label: createLineSchema(MAX_DOCUMENT_LABEL_LENGTH).min(1, 'Add a label.'),
  productIds: linkedIdsSchema,
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

/** A repeated request with the same `id` returns the existing document. */
export const createDocumentSchema = documentFieldsSchema
  .partial({ productIds: true })
  .extend({ id: idSchema.optional(), fileId: idSchema });
export type CreateDocumentInput = z.infer<typeof createDocumentSchema>;

export const updateDocumentSchema = documentFieldsSchema
  .partial()
  .extend({ version: versionSchema });
export type UpdateDocumentInput = z.infer<typeof updateDocumentSchema>;

export const documentSchema = z.object({
  id: z.string(),
  label: z.string(),
  mime: z.enum(DOCUMENT_FORMATS),
  sizeBytes: z.number(),
  productIds: z.array(z.string()),
  version: z.number(),
});
export type ShopDocument = z.infer<typeof documentSchema>;
