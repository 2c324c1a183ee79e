import { z } from 'zod';
import { createTextSchema, idSchema, pageLimitSchema, timestampSchema } from './common.ts';
import { SEND_FAILURE_CODES } from './messenger.ts';
import { MESSAGE_STATUSES } from './orders.ts';

const MAX_REPLY_LENGTH = 2000;
const MIN_RETENTION_DAYS = 7;
const MAX_RETENTION_DAYS = 3650;

const attachmentSchema = z.object({
  kind: z.enum(['image', 'voice', 'file']),
  /** Null for a customer's attachment, which the shop does not store. */
  fileName: z.string().nullable(),
});
export type MessageAttachment = z.infer<typeof attachmentSchema>;

export const transcriptMessageSchema = z.object({
  /** Incoming and outgoing messages are numbered separately. */
  id: z.number(),
  author: z.enum(['customer', 'shop', 'owner']),
  text: z.string(),
  boldRanges: z.array(z.object({ start: z.number(), length: z.number() })),
  attachments: z.array(attachmentSchema),
  /** Null for a customer's message. */
  status: z.enum([...MESSAGE_STATUSES, 'discarded']).nullable(),
  failureCode: z.enum(SEND_FAILURE_CODES).nullable(),
  createdAt: timestampSchema,
});
export type TranscriptMessage = z.infer<typeof transcriptMessageSchema>;

export const conversationSchema = z.object({
  /** The customer's id. */
  id: z.string(),
  customerName: z.string(),
  isEscalated: z.boolean(),
  isAssistantPaused: z.boolean(),
  isBlocked: z.boolean(),
  isErased: z.boolean(),
  /** True from a safety number change until the owner confirms the person. */
  hasIdentityChanged: z.boolean(),
  hasUndeliveredMessage: z.boolean(),
  /** The latest message, shortened. In an escalated conversation, the customer's latest. */
  preview: transcriptMessageSchema.pick({ author: true, text: true, attachments: true }).nullable(),
  lastMessageAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationListQuerySchema = z.strictObject({
  cursor: z
    .string()
    .regex(/^(review|other):(\d{1,15}_[\w-]{1,64})?$/)
    .optional(),
  limit: pageLimitSchema,
});
export type ConversationListInput = z.input<typeof conversationListQuerySchema>;
export type ConversationListQuery = z.output<typeof conversationListQuerySchema>;

export const transcriptQuerySchema = z.strictObject({
  cursor: z
    .string()
    .regex(/^\d{1,16}_\d{1,16}$/)
    .optional(),
  limit: pageLimitSchema,
});
export type TranscriptInput = z.input<typeof transcriptQuerySchema>;
export type TranscriptQuery = z.output<typeof transcriptQuerySchema>;

/** A repeated request with the same `requestId` queues nothing, so a retry is safe. */
export const replySchema = z.strictObject({
  requestId: idSchema.optional(),
  text: createTextSchema(MAX_REPLY_LENGTH).min(1, 'Write a message.'),
});
export type ReplyInput = z.infer<typeof replySchema>;

export const updateConversationSchema = z.strictObject({
  isEscalated: z.boolean().optional(),
  isAssistantPaused: z.boolean().optional(),
});
export type UpdateConversationInput = z.infer<typeof updateConversationSchema>;

export const inboxSettingsSchema = z.strictObject({
  transcriptRetentionDays: z.int().min(MIN_RETENTION_DAYS).max(MAX_RETENTION_DAYS),
});
export type InboxSettings = z.infer<typeof inboxSettingsSchema>;
