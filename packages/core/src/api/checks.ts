import { z } from 'zod';
import { getHttpsHost } from '../text/getHttpsHost.ts';
import { createTextSchema, idSchema, timestampSchema, versionSchema } from './common.ts';
import { linkedIdsSchema } from './products.ts';

export const MAX_CHECK_MESSAGE_LENGTH = 1000;
export const MAX_PROVIDER_URL_LENGTH = 500;

/** In the order in which a customer is asked, so that the owner reviews only those who said yes. */
export const CHECK_TYPES = ['age', 'agreement', 'licence', 'id_link'] as const;
export type CheckType = (typeof CHECK_TYPES)[number];

export const CHECK_SCOPES = ['shop', 'products'] as const;
export type CheckScope = (typeof CHECK_SCOPES)[number];

const providerUrlSchema = createTextSchema(MAX_PROVIDER_URL_LENGTH).refine(
  (link) => getHttpsHost(link) !== null,
  'Enter a link that starts with https://.',
);

export const checkFieldsSchema = z.strictObject({
  type: z.enum(CHECK_TYPES),
  message: createTextSchema(MAX_CHECK_MESSAGE_LENGTH).min(1, 'Add a message.'),
  /** Required for an `id_link` check, and null for every other type. */
  providerUrl: providerUrlSchema.nullable(),
  scope: z.enum(CHECK_SCOPES),
  /** Has no effect while `scope` is `shop`. */
  productIds: linkedIdsSchema,
  enabled: z.boolean(),
});
export type CheckFields = z.infer<typeof checkFieldsSchema>;

/** What the customer is asked. Changing any of it ends the passes of the check. */
export type CheckWording = Pick<CheckFields, 'type' | 'message' | 'providerUrl'>;

/**
 * `scope` defaults to `products` when `productIds` has an entry, and to `shop` otherwise. A repeated
 * request with the same `id` returns the existing check.
 */
export const createCheckSchema = checkFieldsSchema
  .partial({ providerUrl: true, scope: true, productIds: true, enabled: true })
  .extend({ id: idSchema.optional() });
export type CreateCheckInput = z.infer<typeof createCheckSchema>;

export const updateCheckSchema = checkFieldsSchema.partial().extend({ version: versionSchema });
export type UpdateCheckInput = z.infer<typeof updateCheckSchema>;

export const checkSchema = z.object({
  id: z.string(),
  type: z.enum(CHECK_TYPES),
  message: z.string(),
  providerUrl: z.string().nullable(),
  scope: z.enum(CHECK_SCOPES),
  productIds: z.array(z.string()),
  enabled: z.boolean(),
  version: z.number(),
});
export type Check = z.infer<typeof checkSchema>;

/** A pass is `outdated` once its check is reworded or deleted, or a later pass replaces it. */
export const CHECK_PASS_STATES = ['valid', 'revoked', 'outdated'] as const;

export const checkPassSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  checkId: z.string(),
  checkType: z.enum(CHECK_TYPES),
  /** The message that the customer answered. */
  checkMessage: z.string(),
  state: z.enum(CHECK_PASS_STATES),
  /** True while an unconfirmed change of the customer's safety number suspends the pass. */
  isWithheld: z.boolean(),
  answeredAt: timestampSchema,
});
export type CheckPass = z.infer<typeof checkPassSchema>;
