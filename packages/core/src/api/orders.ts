import { z } from 'zod';
import { ORDER_STATES, ORDER_TRANSITION_NAMES } from '../orders/transitions.ts';
import {
  createTextSchema,
  idSchema,
  integerCursorSchema,
  pageLimitSchema,
  timestampSchema,
} from './common.ts';
import { PAYMENT_METHODS } from './payments.ts';

export const MAX_TRACKING_TEXT_LENGTH = 500;
export const MAX_CANCEL_NOTE_LENGTH = 500;

export const addressSchema = z.object({
  name: z.string(),
  lines: z.array(z.string()),
  postcode: z.string(),
  country: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

export const CANCEL_REASONS = ['owner', 'customer', 'expired', 'check_failed'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const ORDER_EVENT_TYPES = [
  'create',
  'remind',
  'detect_transfer',
  'drop_transfer',
  'raise_payment_exception',
  'refund',
  'withdraw_payment',
  ...ORDER_TRANSITION_NAMES,
] as const;
export type OrderEventType = (typeof ORDER_EVENT_TYPES)[number];

const orderLineSchema = z.object({
  productId: z.string(),
  nameSnapshot: z.string(),
  unitPriceMinor: z.number(),
  qty: z.number(),
  /** Units that were not in stock when the order was paid. */
  shortageQty: z.number(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const MESSAGE_STATUSES = ['queued', 'sent', 'undelivered'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

const orderEventSchema = z.object({
  id: z.number(),
  type: z.enum(ORDER_EVENT_TYPES),
  /** The order's payment method after the event. */
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  /** Status of the message that tells the customer; null when there is none. */
  noticeStatus: z.enum(MESSAGE_STATUSES).nullable(),
  createdAt: timestampSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  state: z.enum(ORDER_STATES),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  totalMinor: z.number(),
  refundedMinor: z.number(),
  isFullyRefunded: z.boolean(),
  /** True when the card link or payment is in the processor's test mode, so no money moves. */
  isTestPayment: z.boolean(),
  currency: z.string(),
  /** True for a manual order that has awaited payment for 72 hours. */
  isOverdue: z.boolean(),
  createdAt: timestampSchema,
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  /** 1 for the customer's first order, 2 for the second, and so on. */
  customerOrderOrdinal: z.number(),
  lines: z.array(orderLineSchema),
  deliveryOptionId: z.string(),
  deliveryName: z.string(),
  deliveryPriceMinor: z.number(),
  isPickup: z.boolean(),
  address: addressSchema.nullable(),
  trackingText: z.string().nullable(),
  /** The owner's note, which the customer never sees. */
  privateNote: z.string(),
  isCustomerErased: z.boolean(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  confirmedAt: timestampSchema.nullable(),
  paidAt: timestampSchema.nullable(),
  fulfilledAt: timestampSchema.nullable(),
  /** Oldest first. */
  timeline: z.array(orderEventSchema),
  version: z.number(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderListQuerySchema = z.strictObject({
  /** The start of an order number, or parts of the customer's name. */
  query: z.string().max(200).optional(),
  /** An empty value matches every state. */
  state: z.enum([...ORDER_STATES, '']).optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
  customerId: idSchema.optional(),
  cursor: integerCursorSchema,
  limit: pageLimitSchema,
});
export type OrderListInput = z.input<typeof orderListQuerySchema>;
export type OrderListQuery = z.output<typeof orderListQuerySchema>;

export const fulfilOrderSchema = z.strictObject({
  trackingText: createTextSchema(MAX_TRACKING_TEXT_LENGTH).optional(),
});
export type FulfilOrderInput = z.infer<typeof fulfilOrderSchema>;

export const cancelOrderSchema = z.strictObject({
  /** An explanation that the customer receives. */
  note: createTextSchema(MAX_CANCEL_NOTE_LENGTH).optional(),
});
export type CancelOrderInput = z.infer<typeof cancelOrderSchema>;
