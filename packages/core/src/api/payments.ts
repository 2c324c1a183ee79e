import { z } from 'zod';
import { TOKEN_CONTRACTS } from '../chains/tokens.ts';
import { createTextSchema, versionSchema } from './common.ts';
import { chainNameSchema, cryptoPairSchema, receivingKeySchema } from './cryptoPayments.ts';

export const PAYMENT_METHODS = ['manual', 'card', 'crypto'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const MAX_MANUAL_TEXT_LENGTH = 1000;

/** US dollars per unit of the shop's currency, as a positive decimal. Empty when it is not set. */
export const usdRateSchema = z
  .string()
  .regex(/^((?=.*[1-9])\d{1,4}(\.\d{1,10})?)?$/, 'Enter a number above zero, like 1.08.');

export const paymentSettingsFieldsSchema = z.strictObject({
  manualEnabled: z.boolean(),
  manualText: createTextSchema(MAX_MANUAL_TEXT_LENGTH),
  cardEnabled: z.boolean(),
  cryptoEnabled: z.boolean(),
  cryptoPairs: z.array(cryptoPairSchema).max(TOKEN_CONTRACTS.length),
  usdRate: usdRateSchema,
});
export type PaymentSettingsFields = z.infer<typeof paymentSettingsFieldsSchema>;

export const updatePaymentSettingsSchema = paymentSettingsFieldsSchema
  .partial()
  .extend({ version: versionSchema });
export type UpdatePaymentSettingsInput = z.infer<typeof updatePaymentSettingsSchema>;

export const CARD_STATES = ['connected', 'unreachable', 'key_rejected'] as const;
export type CardState = (typeof CARD_STATES)[number];

const cardConnectionSchema = z.object({
  state: z.enum(CARD_STATES),
  isTestMode: z.boolean(),
  /** The last four characters of the secret key. */
  keySuffix: z.string(),
  hasWebhookSecret: z.boolean(),
});
export type CardConnection = z.infer<typeof cardConnectionSchema>;

export const paymentSettingsSchema = z.object({
  ...paymentSettingsFieldsSchema.shape,
  cardConnected: z.boolean(),
  cardConnection: cardConnectionSchema.nullable(),
  receivingKey: receivingKeySchema.nullable(),
  version: versionSchema,
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

export const connectCardSchema = z.strictObject({
  secretKey: z
    .string()
    .trim()
    .regex(
      /^[sr]k_(test|live)_\w{4,250}$/,
      'Paste a secret or restricted key. It starts with sk_ or rk_.',
    ),
});
export type ConnectCardInput = z.infer<typeof connectCardSchema>;

export const webhookSecretInputSchema = z.strictObject({
  /** An empty value removes the secret. */
  webhookSecret: z
    .string()
    .trim()
    .regex(/^(whsec_[!-~]{4,250})?$/, 'Paste the signing secret. It starts with whsec_.'),
});
export type WebhookSecretInput = z.infer<typeof webhookSecretInputSchema>;

const chainStatusSchema = z.object({
  chain: chainNameSchema,
  /** A chain is `idle` until an invoice makes the server read it. */
  state: z.enum(['connected', 'unreachable', 'idle']),
});
export type ChainStatus = z.infer<typeof chainStatusSchema>;

export const paymentStatusSchema = z.object({
  card: cardConnectionSchema.nullable(),
  /** The chains that customers can choose. */
  chains: z.array(chainStatusSchema),
});
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;
