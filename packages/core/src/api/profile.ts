import { z } from 'zod';
import { LANGUAGES } from '../messages/languages.ts';
import { isCurrencyCode } from '../money/currencies.ts';
import { createLineSchema, createTextSchema, idSchema, versionSchema } from './common.ts';
import { inviteSchema } from './invites.ts';

export const MAX_SHOP_NAME_LENGTH = 60;
export const MAX_SHOP_ABOUT_LENGTH = 140;
export const MAX_SHOP_TEXT_LENGTH = 1000;

export const ACCESS_MODES = ['open', 'invite'] as const;

// Signal's rule: a nickname, then optionally a dot and a number from 01 with no further leading zero.
const USERNAME_PATTERN = /^([A-Za-z_]\w{2,31}(\.(0[1-9]|[1-9]\d{1,8}))?)?$/;
const USERNAME_MESSAGE =
  'Use 3 to 32 letters, digits or underscores, starting with a letter. You can end with a dot and a number, such as my_shop.42.';

const ORDER_EXPIRY_MESSAGE = 'Enter a whole number of hours from 1 to 720.';

export const profileFieldsSchema = z.strictObject({
  name: createLineSchema(MAX_SHOP_NAME_LENGTH).min(1, 'Add your shop’s name.'),
  photoId: idSchema.nullable(),
  about: createTextSchema(MAX_SHOP_ABOUT_LENGTH),
  /** The requested Signal username. Signal appends a number when it has none. Empty for none. */
  username: z.string().trim().regex(USERNAME_PATTERN, USERNAME_MESSAGE),
  access: z.enum(ACCESS_MODES),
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

/** The profile as Signal has it. */
const messengerProfileSchema = z.object({
  syncState: z.enum(['synced', 'pending', 'username_unavailable']),
  username: z.string().nullable(),
  /** Opens a chat with the shop. */
  link: z.string().nullable(),
});
export type MessengerProfile = z.infer<typeof messengerProfileSchema>;

export const shopProfileSchema = z.object({
  ...profileFieldsSchema.shape,
  /** Empty until the owner names the shop. */
  name: z.string(),
  /** True from the first order on. */
  isCurrencyLocked: z.boolean(),
  /** The invites that are not revoked. */
  invites: z.array(inviteSchema),
  messengerProfile: messengerProfileSchema,
  version: versionSchema,
});
export type ShopProfile = z.infer<typeof shopProfileSchema>;
