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
