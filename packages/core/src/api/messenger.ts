import { z } from 'zod';
import { idSchema, pageLimitSchema, timestampSchema } from './common.ts';

export const MIN_SIGNAL_CLI_VERSION = '0.14.11';

export const messengerStatusSchema = z.object({
  /** `signed_out`: Signal has ended a registration that worked before. */
  state: z.enum([
    'connected',
    'connecting',
    'not_installed',
    'not_registered',
    'signed_out',
    'disconnected',
  ]),
  /** The version of signal-cli, once it has answered. */
  version: z.string().nullable(),
  /** True when the version is below the minimum, or Signal refuses it. */
  isOutdated: z.boolean(),
  phoneNumber: z.string().nullable(),
  /** True while Signal limits sending until a captcha is solved. */
  isCaptchaRequired: z.boolean(),
});
export type MessengerStatus = z.infer<typeof messengerStatusSchema>;

const phoneNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/\(0\)|[\s().-]/g, ''))
  .regex(/^\+[1-9]\d{6,14}$/, 'Enter the number with its country code, such as +1 555 010 0199.');

const captchaSchema = z
  .string()
  .trim()
  .regex(
    /^signalcaptcha:\/\/\S{1,20000}$/,
    'Copy the “Open Signal” link. It starts with signalcaptcha://',
  );

export const requestVerificationCodeSchema = z.strictObject({
  phoneNumber: phoneNumberSchema,
  channel: z.enum(['sms', 'voice']),
  captcha: captchaSchema.optional(),
});
export type RequestVerificationCodeInput = z.infer<typeof requestVerificationCodeSchema>;

export const verifyPhoneNumberSchema = z.strictObject({
  phoneNumber: phoneNumberSchema,
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits that Signal sent.'),
  /** The registration lock PIN, for a number that has one. */
  pin: z.string().trim().min(4, 'A Signal PIN has at least 4 characters.').max(100).optional(),
});
export type VerifyPhoneNumberInput = z.infer<typeof verifyPhoneNumberSchema>;

export const submitCaptchaSchema = z.strictObject({ captcha: captchaSchema });
export type SubmitCaptchaInput = z.infer<typeof submitCaptchaSchema>;

/** Signal's answer to a registration step or a captcha. Most refusals lead to a further step. */
export const accountResultSchema = z.object({
  outcome: z.enum([
    'accepted',
    'already_registered',
    'captcha_required',
    'captcha_invalid',
    'number_invalid',
    'channel_unavailable',
    'code_invalid',
    'pin_required',
    'pin_invalid',
    'rate_limited',
    'unavailable',
  ]),
});
export type AccountResult = z.infer<typeof accountResultSchema>;
export type AccountOutcome = AccountResult['outcome'];

/**
 * - `unavailable`, `rate_limited`: temporary, and retried without limit.
 * - `unregistered`: the recipient has left Signal.
 * - `rejected`: signal-cli failed on this particular message.
 * - `identity_changed`: withheld until the owner confirms the recipient.
 */
export const SEND_FAILURE_CODES = [
  'unavailable',
  'rate_limited',
  'unregistered',
  'rejected',
  'identity_changed',
] as const;
export type SendFailureCode = (typeof SEND_FAILURE_CODES)[number];

const messageIdSchema = z.string().regex(/^\d{1,15}$/);
export const messageIdParamsSchema = z.strictObject({ id: messageIdSchema });

export const undeliveredMessageSchema = z.object({
  id: messageIdSchema,
  /** Null when the recipient is not a customer, as for an order alert. */
  customerId: idSchema.nullable(),
  recipientName: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
  failureCode: z.enum(SEND_FAILURE_CODES),
  /** True when the shop makes no further attempt by itself. */
  isSuspended: z.boolean(),
});
export type UndeliveredMessage = z.infer<typeof undeliveredMessageSchema>;

export const undeliveredMessagesQuerySchema = z.strictObject({
  cursor: messageIdSchema.optional(),
  limit: pageLimitSchema,
});
export type UndeliveredMessagesQuery = z.infer<typeof undeliveredMessagesQuerySchema>;
