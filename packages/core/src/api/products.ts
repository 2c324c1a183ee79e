import { z } from 'zod';
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  priceMinorSchema,
  timestampSchema,
  versionSchema,
} from './common.ts';

export const MAX_PRODUCT_NAME_LENGTH = 120;
export const MAX_PRODUCT_DESCRIPTION_LENGTH = 2000;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_STOCK = 9_999_999;
const MAX_LINKED_ID_COUNT = 10_000;

/** One side of a product's links to checks or documents. Responses list the ids sorted. */
export const linkedIdsSchema = z.array(idSchema).max(MAX_LINKED_ID_COUNT);

export const productFieldsSchema = z.strictObject({
  name: createLineSchema(MAX_PRODUCT_NAME_LENGTH).min(1, 'Add a name.'),
  description: createTextSchema(MAX_PRODUCT_DESCRIPTION_LENGTH),
  priceMinor: priceMinorSchema,
  /** Null when stock is not tracked. */
  stock: z.int().min(0).max(MAX_STOCK, 'That is more stock than the shop can track.').nullable(),
  category: createLineSchema(MAX_CATEGORY_LENGTH).min(1).nullable(),
  photoId: idSchema.nullable(),
  isHidden: z.boolean(),
  checkIds: linkedIdsSchema,
  documentIds: linkedIdsSchema,
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

/** A repeated request with the same `id` returns the existing product, so a retry is safe. */
export const createProductSchema = productFieldsSchema
  .partial()
  .required({ name: true, priceMinor: true })
  .extend({ id: idSchema.optional(), currency: z.string().length(3).optional() });
export type CreateProductInput = z.infer<typeof createProductSchema>;

export const updateProductSchema = productFieldsSchema.partial().extend({ version: versionSchema });
export type UpdateProductInput = z.infer<typeof updateProductSchema>;

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  priceMinor: z.number(),
  currency: z.string(),
  stock: z.number().nullable(),
  /** Units held by unpaid orders. */
  reserved: z.number(),
  category: z.string().nullable(),
  photoId: z.string().nullable(),
  isHidden: z.boolean(),
  checkIds: z.array(z.string()),
  documentIds: z.array(z.string()),
  updatedAt: timestampSchema,
  version: z.number(),
});
export type Product = z.infer<typeof productSchema>;
