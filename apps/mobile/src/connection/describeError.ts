import { ApiError, TransportError, type TransportErrorCode } from '@shop/client';
import type { ErrorCode } from '@shop/core/api/errors';

const MESSAGE_BY_ERROR_CODE: Record<ErrorCode | TransportErrorCode, string> = {
  unreachable: 'The shop server isn’t reachable. Check that it’s running and on the same Wi-Fi.',
  timeout: 'The shop server didn’t answer in time. Check your Wi-Fi, then try again.',
  pin_mismatch: 'We can’t verify this server, so nothing was sent.',
  validation_failed: 'The shop didn’t accept that. Check what you entered and try again.',
  unauthorized: 'This device is no longer paired. Pair it again.',
  forbidden: 'This device isn’t allowed to do that.',
  pairing_code_invalid:
    'That code has expired or was already used. Get a new one on your computer.',
  not_found: 'This no longer exists. It may have been deleted on another device.',
  version_conflict: 'This changed in the meantime. Check it and try again.',
  approval_closed: 'This was already decided, or no longer needs a decision.',
  proposal_stale: 'Your shop changed after the agent asked, so nothing was applied.',
  invalid_transition: 'This order changed in the meantime. It now shows its current state.',
  insufficient_stock: 'There isn’t enough stock for that.',
  customer_has_unsettled_order: 'This customer has an open order or payment. Settle it first.',
  payload_too_large: 'That file is too large. Choose a smaller one.',
  unsupported_file_type: 'That kind of file can’t be used here. Choose another one.',
  currency_locked: 'The currency can’t change after the first order.',
  price_not_representable: 'One of your prices doesn’t fit that currency. Change the price first.',
  card_key_rejected:
    'Stripe didn’t accept the key. Copy a current one that can create payment links.',
  refund_rejected: 'Stripe refused this refund. Check the payment in your Stripe dashboard.',
  card_processor_unreachable:
    'Stripe isn’t reachable. Check your computer’s internet, then try again.',
  rate_limited: 'Too many attempts. Wait a minute, then try again.',
  storage_unwritable:
    'The shop couldn’t save that. Free some space on your computer, then try again.',
  storage_damaged: 'Part of your shop’s data is damaged. Restore a backup on your computer.',
  internal_error: 'Something went wrong on the shop server. Try again.',
};

export function isApiError(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the owner's wording for a failure. */
export function describeError(error: unknown): string {
  const isKnownError = error instanceof ApiError || error instanceof TransportError;
  return (isKnownError && MESSAGE_BY_ERROR_CODE[error.code]) || 'Something went wrong. Try again.';
}
