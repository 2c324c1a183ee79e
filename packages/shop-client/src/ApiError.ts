import type { ErrorCode, ErrorResponse, FieldErrors } from '@shop/core/api/errors';

/** An error response from the shop server. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldErrors;

  constructor(status: number, response: ErrorResponse) {
    super(response.message);
    this.status = status;
    this.code = response.code;
    this.fieldErrors = response.fieldErrors ?? {};
  }
}
