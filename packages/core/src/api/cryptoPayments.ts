import { z } from 'zod';
import { CHAIN_NAMES, type EvmAddress } from '../chains/chains.ts';
import { findTokenContract, TOKEN_SYMBOLS } from '../chains/tokens.ts';
import { integerCursorSchema, pageLimitSchema } from './common.ts';

const MAX_SWEEP_AUTHORIZATION_COUNT = 200;

export const chainNameSchema = z.enum(CHAIN_NAMES);

function createHexSchema(sizeBytes: number): z.ZodType<`0x${string}`, `0x${string}`> {
  return z.templateLiteral(['0x', z.string().regex(new RegExp(`^[0-9a-fA-F]{${2 * sizeBytes}}$`))]);
}

export const evmAddressSchema: z.ZodType<EvmAddress, EvmAddress> = createHexSchema(20);

const pairShape = { chain: chainNameSchema, token: z.enum(TOKEN_SYMBOLS) };

export const cryptoPairSchema = z
  .strictObject(pairShape)
  .refine((pair) => findTokenContract(pair) !== undefined, 'That coin isn’t on that network.');

/** Refuses a private key or a recovery phrase, so the app can do so before sending anything. */
export const extendedPublicKeySchema = z
  .string()
  .trim()
  .refine((text) => !/\s|^[a-z]prv|^(0x)?[0-9a-f]{64}$/i.test(text), {
    message:
      'That looks like a recovery phrase or private key. Keep it secret, and paste the public key that starts with xpub.',
    abort: true,
  })
  .regex(/^xpub[1-9A-HJ-NP-Za-km-z]{107}$/, 'Paste the whole public key. It starts with xpub.');

export const receivingKeyInputSchema = z.strictObject({
  extendedPublicKey: extendedPublicKeySchema,
});
export type ReceivingKeyInput = z.infer<typeof receivingKeyInputSchema>;

export const receivingKeySchema = z.object({
  extendedPublicKey: z.string(),
  /** The address at index 0, which the owner compares with their wallet. */
  firstAddress: evmAddressSchema,
  firstPath: z.string(),
});
export type ReceivingKey = z.infer<typeof receivingKeySchema>;

const CRYPTO_INVOICE_STATUSES = ['waiting', 'seen', 'confirmed'] as const;

export const cryptoInvoiceSchema = z.object({
  ...pairShape,
  orderId: z.string(),
  address: evmAddressSchema,
  derivationPath: z.string(),
  /** In the token's base units. */
  amountMinor: z.string(),
  /** US dollars per unit of the shop's currency, fixed when the invoice was issued. */
  usdRate: z.string(),
  status: z.enum(CRYPTO_INVOICE_STATUSES),
});
export type CryptoInvoice = z.infer<typeof cryptoInvoiceSchema>;

export const fundedAddressSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  address: evmAddressSchema,
  chain: chainNameSchema,
  /** The symbol of a supported token or of its bridged variant. */
  token: z.string(),
  decimals: z.number(),
  extendedPublicKey: z.string(),
  derivationIndex: z.number(),
  derivationPath: z.string(),
  /** Everything that has been confirmed at the address, in base units. */
  creditedUnits: z.string(),
  /** The part of `creditedUnits` that is still at the address. */
  sweepableUnits: z.string(),
});
export type FundedAddress = z.infer<typeof fundedAddressSchema>;

export const fundedAddressListQuerySchema = z.strictObject({
  chain: chainNameSchema.optional(),
  token: z.enum(TOKEN_SYMBOLS).optional(),
  extendedPublicKey: extendedPublicKeySchema.optional(),
  cursor: integerCursorSchema,
  limit: pageLimitSchema,
});
export type FundedAddressListInput = z.input<typeof fundedAddressListQuerySchema>;
export type FundedAddressListQuery = z.output<typeof fundedAddressListQuerySchema>;

/** The EIP-3009 authorizations of one sweep transaction. */
export const registerSweepSchema = z.strictObject({
  ...pairShape,
  authorizations: z
    .array(
      z.strictObject({
        address: evmAddressSchema,
        amountUnits: z.string().regex(/^[1-9]\d{0,77}$/),
        nonce: createHexSchema(32),
      }),
    )
    .min(1)
    .max(MAX_SWEEP_AUTHORIZATION_COUNT),
});
export type RegisterSweepInput = z.infer<typeof registerSweepSchema>;
