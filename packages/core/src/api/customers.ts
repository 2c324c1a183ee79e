import { z } from 'zod';
import { pageLimitSchema, timestampSchema } from './common.ts';
import { addressSchema } from './orders.ts';

export const customerSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  isBlocked: z.boolean(),
  orderCount: z.number(),
  /** The sum of paid orders, net of refunds and without test payments. */
  totalSpentMinor: z.number(),
  currency: z.string(),
});
export type CustomerSummary = z.infer<typeof customerSummarySchema>;

export const customerSchema = customerSummarySchema.extend({
  /** The customer's Signal UUID. */
  messengerHandle: z.string(),
  savedAddress: addressSchema.nullable(),
  isErased: z.boolean(),
  /** True while an order, a payment exception or a refund is open, which prevents erasure. */
  hasUnsettledOrder: z.boolean(),
  createdAt: timestampSchema,
});
export type Customer = z.infer<typeof customerSchema>;

export const customerCountSchema = z.object({ customerCount: z.number() });
export type CustomerCount = z.infer<typeof customerCountSchema>;

export const customerListQuerySchema = z.strictObject({
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\w-]{1,64}$/)
    .optional(),
  limit: pageLimitSchema,
  /** Parts of any name that the customer has used. */
  query: z.string().max(200).optional(),
});
export type CustomerListInput = z.input<typeof customerListQuerySchema>;
export type CustomerListQuery = z.output<typeof customerListQuerySchema>;

export const updateCustomerSchema = z.strictObject({ isBlocked: z.boolean() });
export type UpdateCustomerInput = z.infer<typeof updateCustomerSchema>;
