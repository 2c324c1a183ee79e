import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  pairing_code_invalid: 403,
  not_found: 404,
  version_conflict: 409,
  approval_closed: 409,
  proposal_stale: 409,
  invalid_transition: 409,
  insufficient_stock: 409,
  customer_has_unsettled_order: 409,
  payload_too_large: 413,
  unsupported_file_type: 415,
  currency_locked: 422,
  price_not_representable: 422,
  card_key_rejected: 422,
  refund_rejected: 422,
  card_processor_unreachable: 424,
  rate_limited: 429,
  internal_error: 500,
  storage_damaged: 503,
  storage_unwritable: 507,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Messages keyed by the dotted path of the rejected field. */
export type FieldErrors = Record<string, string>;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
