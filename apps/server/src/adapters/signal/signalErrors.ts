import type { AccountOutcome } from '@shop/core/api/messenger';
import { JSONRPCErrorException } from 'json-rpc-2.0';
import { z } from 'zod';
import { SendError } from '../../messaging/Messenger.ts';
import { MINUTE_MS } from '../../runtime/Clock.ts';

export const ERROR_CODES = {
  /** Set by the JSON-RPC client after a timeout or an exit. */
  noResponse: 0,
  user: -1,
  io: -3,
  untrustedIdentity: -4,
  rateLimit: -5,
  captchaRejected: -6,
};

const TEMPORARY_ERROR_CODES = [
  ERROR_CODES.noResponse,
  ERROR_CODES.io,
  ERROR_CODES.untrustedIdentity,
];

const DEFAULT_RATE_LIMIT_DELAY_MS = 15 * MINUTE_MS;

// signal-cli can report HTTP status 429 as an unexpected error.
const RATE_LIMIT_PATTERN = /\b429\b|RateLimitException/;

const sendResultSchema = z.object({
  type: z.string(),
  retryAfterSeconds: z.number().nullish(),
  /** Present when Signal demands a captcha. */
  token: z.string().nullish(),
});
const sendResponseSchema = z.object({
  timestamp: z.number(),
  results: z.array(z.object({ type: z.literal('SUCCESS') })).optional(),
});
const sendErrorDataSchema = z.object({
  response: z.object({ results: z.array(sendResultSchema) }),
});

// These refusals share two error codes, so only the message tells them apart.
const OUTCOME_PATTERNS: [RegExp, AccountOutcome][] = [
  [/^Captcha required/, 'captcha_required'],
  [/^Invalid captcha/, 'captcha_invalid'],
  [RATE_LIMIT_PATTERN, 'rate_limited'],
  [/voice verification|verification method|transport/i, 'channel_unavailable'],
  [/invalid pin/i, 'pin_invalid'],
  [/\bpin\b/i, 'pin_required'],
  [/^Verify error/, 'code_invalid'],
];

export function isSignalError(error: unknown, code: number): boolean {
  return error instanceof JSONRPCErrorException && error.code === code;
}

export function findSendResult(
  error: JSONRPCErrorException,
): z.infer<typeof sendResultSchema> | undefined {
  return sendErrorDataSchema.safeParse(error.data).data?.response.results[0];
}

/** Throws unless `response` confirms a send, so that no notice counts as sent without proof. */
export function assertSendAccepted(response: unknown): void {
  if (!sendResponseSchema.safeParse(response).success) throw new SendError('rejected');
}

export function convertToSendError(error: JSONRPCErrorException): SendError {
  const options = { cause: error };
  const { type, retryAfterSeconds } = findSendResult(error) ?? {};
  if (error.code === ERROR_CODES.rateLimit || RATE_LIMIT_PATTERN.test(error.message)) {
    const delayMs = retryAfterSeconds ? retryAfterSeconds * 1000 : DEFAULT_RATE_LIMIT_DELAY_MS;
    return new SendError('rate_limited', delayMs, options);
  }
  if (type === 'UNREGISTERED_FAILURE') return new SendError('unregistered', 0, options);
  const isTemporary = type === 'NETWORK_FAILURE' || TEMPORARY_ERROR_CODES.includes(error.code);
  return new SendError(isTemporary ? 'unavailable' : 'rejected', 0, options);
}

export function convertToAccountOutcome(
  method: string,
  error: JSONRPCErrorException,
): AccountOutcome {
  if (error.code === ERROR_CODES.rateLimit) return 'rate_limited';
  if (error.code === ERROR_CODES.captchaRejected) return 'captcha_invalid';
  const match = OUTCOME_PATTERNS.find(([pattern]) => pattern.test(error.message));
  if (match) return match[1];
  return method === 'register' && error.code === ERROR_CODES.user
    ? 'number_invalid'
    : 'unavailable';
}
