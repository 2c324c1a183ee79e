import { z } from 'zod';
import { LANGUAGES } from '../messages/languages.ts';
import { isCurrencyCode } from '../money/currencies.ts';
import { createTextSchema, versionSchema } from './common.ts';

export const MAX_SHOP_NAME_LENGTH = 60;
export const MAX_SHOP_TEXT_LENGTH = 1000;

const ORDER_EXPIRY_MESSAGE = 'Enter a whole number of hours from 1 to 720.';

export const profileFieldsSchema = z.strictObject({
  name: createTextSchema(MAX_SHOP_NAME_LENGTH).min(1, 'Add your shop’s name.'),
  currency: z.string().refine(isCurrencyCode, 'Choose a currency from the list.'),
  /** An IANA time zone name. */
  timeZone: z.string().min(1).max(64),
  /** The owner's "Open for orders" switch. */
  isOpen: z.boolean(),
  orderExpiryHours: z
    .int(ORDER_EXPIRY_MESSAGE)
    .min(1, ORDER_EXPIRY_MESSAGE)
    .max(720, ORDER_EXPIRY_MESSAGE),
  language: z.enum(LANGUAGES),
  welcome: createTextSchema(MAX_SHOP_TEXT_LENGTH),
  deliveryPolicy: createTextSchema(MAX_SHOP_TEXT_LENGTH),
  returnsPolicy: createTextSchema(MAX_SHOP_TEXT_LENGTH),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const updateProfileSchema = profileFieldsSchema.partial().extend({ version: versionSchema });
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;

export const shopProfileSchema = z.object({
  ...profileFieldsSchema.shape,
  /** Empty until the owner names the shop. */
  name: z.string(),
  /** True from the first order on. */
  isCurrencyLocked: z.boolean(),
  version: versionSchema,
});
export type ShopProfile = z.infer<typeof shopProfileSchema>;
