import { z } from 'zod';
import { orderSummarySchema } from './orders.ts';

const periodTotalSchema = z.object({
  totalMinor: z.number(),
  /** The total of the preceding period of the same length. */
  previousTotalMinor: z.number(),
});
export type PeriodTotal = z.infer<typeof periodTotalSchema>;

const dailyTotalSchema = z.object({
  /** A calendar day in the shop's time zone, as `YYYY-MM-DD`. */
  date: z.string(),
  totalMinor: z.number(),
});
export type DailyTotal = z.infer<typeof dailyTotalSchema>;

const paidTotalsSchema = z.object({
  currency: z.string(),
  today: periodTotalSchema,
  last7Days: periodTotalSchema,
  last30Days: periodTotalSchema,
  /** The last 30 days, ending today. */
  days: z.array(dailyTotalSchema),
});
export type PaidTotals = z.infer<typeof paidTotalsSchema>;

const pendingActionCountsSchema = z.object({
  customerApprovals: z.number(),
  agentChanges: z.number(),
  ordersToFulfil: z.number(),
  manualPaymentsDue: z.number(),
  paymentExceptions: z.number(),
  conversationsToReview: z.number(),
  failedBackups: z.number(),
  unmatchedPayments: z.number(),
});
export type PendingActionCounts = z.infer<typeof pendingActionCountsSchema>;

const shopReadinessSchema = z.object({
  hasProduct: z.boolean(),
  hasDeliveryOption: z.boolean(),
  hasPaymentMethod: z.boolean(),
  /** True when the three conditions hold, the open switch is on and no restore awaits review. */
  isAcceptingOrders: z.boolean(),
});
export type ShopReadiness = z.infer<typeof shopReadinessSchema>;

const openOrderCountsSchema = z.object({
  awaiting_checks: z.number(),
  confirmed: z.number(),
  awaiting_payment: z.number(),
  paid: z.number(),
});
export type OpenOrderCounts = z.infer<typeof openOrderCountsSchema>;

export const homeSummarySchema = z.object({
  totals: paidTotalsSchema,
  pendingActionCounts: pendingActionCountsSchema,
  openOrderCounts: openOrderCountsSchema,
  recentOrders: z.array(orderSummarySchema),
  readiness: shopReadinessSchema,
  isRecoveryKeyStored: z.boolean(),
  isPausedAfterRestore: z.boolean(),
});
export type HomeSummary = z.infer<typeof homeSummarySchema>;
