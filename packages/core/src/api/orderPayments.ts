import { z } from 'zod';
import { MAX_PRICE_MINOR } from '../money/limits.ts';
import { createTextSchema, idSchema, timestampSchema, versionSchema } from './common.ts';
import { chainNameSchema, cryptoInvoiceSchema } from './cryptoPayments.ts';
import { PAYMENT_METHODS } from './payments.ts';

export const MAX_REFUND_REASON_LENGTH = 500;

const tokenAmountSchema = z.object({
  chain: chainNameSchema,
  /** The symbol of a supported token or of its bridged variant. */
  token: z.string(),
  /** Hundredths of a token. Every token tracks the US dollar, so amounts add up across tokens. */
  amountCents: z.number(),
});
export type TokenAmount = z.infer<typeof tokenAmountSchema>;

/** Money that a customer has sent. For crypto, `amountMinor` is its value at the invoice's rate. */
const receivedMoneySchema = z.object({
  amountMinor: z.number(),
  currency: z.string(),
  /** Null unless the money is crypto. */
  tokenAmount: tokenAmountSchema.nullable(),
});
export type ReceivedMoney = z.infer<typeof receivedMoneySchema>;

const paymentSchema = receivedMoneySchema.extend({
  id: z.number(),
  method: z.enum(PAYMENT_METHODS),
  receivedAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const PAYMENT_EXCEPTION_KINDS = [
  'partial',
  'excess',
  'late',
  'duplicate',
  'wrong_chain',
  'wrong_amount',
  'wrong_method',
  'refund_refused',
] as const;
export type PaymentExceptionKind = (typeof PAYMENT_EXCEPTION_KINDS)[number];

/**
 * A `superseded` exception was a partial payment that a later transfer has added to. A `withdrawn`
 * one was manual money that the owner had recorded by mistake.
 */
export const PAYMENT_EXCEPTION_STATES = [
  'open',
  'accepted',
  'refunded',
  'superseded',
  'withdrawn',
] as const;

export const paymentExceptionSchema = receivedMoneySchema.extend({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  customerName: z.string(),
  method: z.enum(PAYMENT_METHODS),
  kind: z.enum(PAYMENT_EXCEPTION_KINDS),
  state: z.enum(PAYMENT_EXCEPTION_STATES),
  /** For a paid order: whether keeping this money raises the shop's totals. */
  canAddToTotals: z.boolean(),
  createdAt: timestampSchema,
});
export type PaymentException = z.infer<typeof paymentExceptionSchema>;

const restockItemsSchema = z.array(
  z.strictObject({ productId: idSchema, qty: z.int().positive() }),
);

export const REFUND_STATES = ['pending', 'succeeded', 'failed'] as const;

export const refundSchema = receivedMoneySchema.extend({
  id: z.string(),
  reason: z.string(),
  /** False when the owner has returned the money themselves. */
  isCardRefund: z.boolean(),
  restockItems: restockItemsSchema,
  /** Only a card refund can be `pending` or `failed`. */
  state: z.enum(REFUND_STATES),
  createdAt: timestampSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const orderPaymentsSchema = z.object({
  /** The link that the customer can pay with now. */
  cardLinkUrl: z.string().nullable(),
  cryptoInvoice: cryptoInvoiceSchema.nullable(),
  payments: z.array(paymentSchema),
  exceptions: z.array(paymentExceptionSchema),
  refunds: z.array(refundSchema),
  /** What counts as received for the order, before refunds. */
  receivedMinor: z.number(),
  /** The most that the next refund can return. */
  refundableMinor: z.number(),
  /** The card processor sends a `card` refund. The owner sends any other. */
  refundMethod: z.enum(PAYMENT_METHODS),
  /** The units that the order has taken from stock and that no refund has put back. */
  restockableItems: restockItemsSchema,
});
export type OrderPayments = z.infer<typeof orderPaymentsSchema>;

export const refundExceptionSchema = z.strictObject({
  /** Records the refund of a card payment without asking the card processor to make it. */
  isRecordOnly: z.boolean().optional(),
});
export type RefundExceptionInput = z.infer<typeof refundExceptionSchema>;

export const acceptExceptionSchema = z.strictObject({
  /** When given, the request fails if the order has changed since the owner saw it. */
  orderVersion: versionSchema.optional(),
});
export type AcceptExceptionInput = z.infer<typeof acceptExceptionSchema>;

const amountMinorSchema = z.int().positive('Enter an amount above zero.');

export const recordManualPaymentSchema = z.strictObject({
  /** Chosen by the client, so that a repeated request is recorded once. */
  id: idSchema.optional(),
  amountMinor: amountMinorSchema.max(MAX_PRICE_MINOR),
});
export type RecordManualPaymentInput = z.infer<typeof recordManualPaymentSchema>;

export const refundOrderSchema = refundExceptionSchema.extend({
  /** Chosen by the client, so that a repeated request refunds once. */
  id: idSchema.optional(),
  amountMinor: amountMinorSchema,
  /** The customer receives it. */
  reason: createTextSchema(MAX_REFUND_REASON_LENGTH).optional(),
  /** The units to put back in stock, out of `restockableItems`. */
  restockItems: restockItemsSchema.optional(),
});
export type RefundOrderInput = z.infer<typeof refundOrderSchema>;
