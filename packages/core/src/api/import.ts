import { z } from 'zod';
import { MAX_IMPORT_ROW_COUNT } from '../import/limits.ts';
import { idSchema, versionSchema } from './common.ts';
import { productFieldsSchema } from './products.ts';

const { name, description, priceMinor, stock, category, isHidden } = productFieldsSchema.shape;

const importChangesSchema = z
  .strictObject({ description, priceMinor, stock, category, isHidden })
  .partial();
export type ImportChanges = z.infer<typeof importChangesSchema>;

const newProductSchema = importChangesSchema.extend({ name, priceMinor });
export type ImportedProduct = z.infer<typeof newProductSchema>;

const updateSchema = importChangesSchema.extend({ productId: idSchema, version: versionSchema });
export type ImportedUpdate = z.infer<typeof updateSchema>;

export const commitImportSchema = z
  .strictObject({
    /** The currency that the prices were read in, which must still be the shop's. */
    currency: z.string().length(3),
    newProducts: z.array(newProductSchema),
    updates: z.array(updateSchema),
  })
  .refine(
    ({ newProducts, updates }) => newProducts.length + updates.length <= MAX_IMPORT_ROW_COUNT,
    `newProducts and updates must have at most ${MAX_IMPORT_ROW_COUNT} items in total`,
  );
export type CommitImportInput = z.infer<typeof commitImportSchema>;

export const importResultSchema = z.object({ createdCount: z.number(), updatedCount: z.number() });
export type ImportResult = z.infer<typeof importResultSchema>;
