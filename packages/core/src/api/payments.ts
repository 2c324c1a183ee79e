import { z } from 'zod';
import { createTextSchema, versionSchema } from './common.ts';

export const PAYMENT_METHODS = ['manual', 'card', 'crypto'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const MAX_MANUAL_TEXT_LENGTH = 1000;

export const paymentSettingsFieldsSchema = z.strictObject({
  manualEnabled: z.boolean(),
  manualText: createTextSchema(MAX_MANUAL_TEXT_LENGTH),
});
export type PaymentSettingsFields = z.infer<typeof paymentSettingsFieldsSchema>;

export const updatePaymentSettingsSchema = paymentSettingsFieldsSchema
  .partial()
  .extend({ version: versionSchema });
export type UpdatePaymentSettingsInput = z.infer<typeof updatePaymentSettingsSchema>;

export const paymentSettingsSchema = z.object({
  ...paymentSettingsFieldsSchema.shape,
  version: versionSchema,
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;
