import { z } from 'zod';
import { createLineSchema, idSchema, priceMinorSchema, versionSchema } from './common.ts';

export const MAX_DELIVERY_NAME_LENGTH = 80;

export const deliveryOptionFieldsSchema = z.strictObject({
  name: createLineSchema(MAX_DELIVERY_NAME_LENGTH).min(1, 'Add a name.'),
  priceMinor: priceMinorSchema,
  /** A pickup needs no address. */
  isPickup: z.boolean(),
});
export type DeliveryOptionFields = z.infer<typeof deliveryOptionFieldsSchema>;

/** A repeated request with the same `id` returns the existing option, so a retry is safe. */
export const createDeliveryOptionSchema = deliveryOptionFieldsSchema
  .partial({ isPickup: true })
  .extend({ id: idSchema.optional() });
export type CreateDeliveryOptionInput = z.infer<typeof createDeliveryOptionSchema>;

export const updateDeliveryOptionSchema = deliveryOptionFieldsSchema
  .partial()
  .extend({ version: versionSchema });
export type UpdateDeliveryOptionInput = z.infer<typeof updateDeliveryOptionSchema>;

export const deliveryOptionSchema = z.object({
  ...deliveryOptionFieldsSchema.shape,
  id: idSchema,
  version: versionSchema,
});
export type DeliveryOption = z.infer<typeof deliveryOptionSchema>;
