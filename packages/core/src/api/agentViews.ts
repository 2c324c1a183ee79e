import { z } from 'zod';
import { CHANGE_ACTIONS, CHANGE_SUBJECTS, OBSOLETE_CAUSES } from './agentChanges.ts';
import { APPROVAL_STATES } from './approvals.ts';
import { checkSchema } from './checks.ts';
import { timestampSchema } from './common.ts';
import { deliveryOptionSchema } from './delivery.ts';
import { documentSchema } from './documents.ts';
import { homeSummarySchema } from './home.ts';
import { addressSchema, orderSchema } from './orders.ts';
import { paymentSettingsSchema } from './payments.ts';
import { productSchema } from './products.ts';
import { shopProfileSchema } from './profile.ts';

// Each view names the fields that an agent may read, so a field that is added to the owner's
// response stays withheld.

export const productViewSchema = productSchema.pick({
  id: true,
  name: true,
  description: true,
  priceMinor: true,
  currency: true,
  stock: true,
  reserved: true,
  category: true,
  photoId: true,
  isHidden: true,
  checkIds: true,
  documentIds: true,
  updatedAt: true,
  version: true,
});

export const deliveryOptionViewSchema = deliveryOptionSchema
  .pick({ id: true, name: true, priceMinor: true, isPickup: true, version: true })
  .extend({ currency: z.string() });

export const checkViewSchema = checkSchema.pick({
  id: true,
  type: true,
  message: true,
  providerUrl: true,
  scope: true,
  productIds: true,
  enabled: true,
  version: true,
});

export const documentViewSchema = documentSchema.pick({
  id: true,
  label: true,
  mime: true,
  sizeBytes: true,
  productIds: true,
  version: true,
});

export const uploadViewSchema = z.object({ id: z.string() });

export const profileViewSchema = shopProfileSchema.pick({
  name: true,
  about: true,
  username: true,
  welcome: true,
  deliveryPolicy: true,
  returnsPolicy: true,
  photoId: true,
  access: true,
  currency: true,
  isCurrencyLocked: true,
  timeZone: true,
  isOpen: true,
  orderExpiryHours: true,
  language: true,
  version: true,
});

export const paymentsViewSchema = paymentSettingsSchema
  .pick({
    manualEnabled: true,
    manualText: true,
    cardEnabled: true,
    cardConnected: true,
    cryptoEnabled: true,
    cryptoPairs: true,
    usdRate: true,
    version: true,
  })
  .extend({ hasReceivingKey: z.boolean() });

const WITHHELD_DESCRIPTION = 'Absent unless the owner shares delivery details with agents.';

export const inviteViewSchema = z.object({
  id: z.string(),
  label: z.string().optional().describe(WITHHELD_DESCRIPTION),
  used: z.boolean(),
  isRevoked: z.boolean(),
});

export const orderSummaryViewSchema = orderSchema
  .pick({
    id: true,
    number: true,
    state: true,
    paymentMethod: true,
    totalMinor: true,
    refundedMinor: true,
    currency: true,
    isTestPayment: true,
    isOverdue: true,
    createdAt: true,
  })
  .extend({ customerName: z.string().optional().describe(WITHHELD_DESCRIPTION) });

export const orderViewSchema = orderSummaryViewSchema.extend({
  lines: z.array(
    orderSchema.shape.lines.element.pick({
      productId: true,
      nameSnapshot: true,
      unitPriceMinor: true,
      qty: true,
    }),
  ),
  ...orderSchema.pick({
    deliveryName: true,
    deliveryPriceMinor: true,
    isPickup: true,
    cancelReason: true,
    paidAt: true,
    fulfilledAt: true,
  }).shape,
  address: addressSchema.nullish().describe(WITHHELD_DESCRIPTION),
  trackingText: z.string().nullish().describe(WITHHELD_DESCRIPTION),
});

export const totalsViewSchema = z.object({
  totals: homeSummarySchema.shape.totals.pick({
    currency: true,
    today: true,
    last7Days: true,
    last30Days: true,
    days: true,
  }),
});

/** Holds no field values, because a previous value can be one that is withheld from agents. */
export const proposalViewSchema = z.object({
  id: z.string(),
  state: z.enum(APPROVAL_STATES).describe('An obsolete proposal was closed and never applied.'),
  subject: z.enum(CHANGE_SUBJECTS),
  action: z.enum(CHANGE_ACTIONS),
  recordId: z.string().nullable(),
  changedFields: z.array(z.string()),
  reason: z.string().nullable().describe('What the owner wrote with the decision.'),
  obsoleteCause: z.enum(OBSOLETE_CAUSES).nullable(),
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type ProposalView = z.infer<typeof proposalViewSchema>;

export const editResultSchema = z.object({
  state: z
    .enum(['applied', 'pending', 'unchanged'])
    .describe('While an edit is pending, no part of it is in effect.'),
  approvalId: z.string().nullable().describe('The id of the proposal, when the edit is pending.'),
  recordId: z.string().nullable().describe('The id that the record has, or will have.'),
  changedFields: z.array(z.string()),
});
export type EditResult = z.infer<typeof editResultSchema>;
