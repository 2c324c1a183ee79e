import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
  type ErrorResponse,
  type FieldErrors,
} from '@shop/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  type ZodFastifySchemaValidationError,
} from 'fastify-type-provider-zod';
import { classifyStorageError } from '../runtime/classifyStorageError.ts';
import { DomainError } from '../runtime/errors.ts';

// An import can have an issue in each of its fields.
const MAX_FIELD_ERROR_COUNT = 100;
const MAX_MESSAGE_LENGTH = 2_000;

const ERROR_CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  415: 'unsupported_file_type',
  429: 'rate_limited',
};

function collectFieldErrors(issues: ZodFastifySchemaValidationError[]): FieldErrors {
  const entries = issues
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map(
      (issue) => [issue.instancePath.slice(1).replaceAll('/', '.'), issue.message ?? ''] as const,
    )
    .filter(([fieldPath]) => fieldPath !== '');
  return Object.fromEntries(entries);
}

function describeError(error: FastifyError | DomainError): ErrorResponse {
  const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
  if (error instanceof DomainError) {
    return { code: error.code, message, fieldErrors: error.fieldErrors };
  }
  const { statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return {
      code: 'validation_failed',
      message,
      fieldErrors: collectFieldErrors(error.validation),
    };
  }
  if (statusCode < 500) {
    return { code: ERROR_CODE_BY_FRAMEWORK_STATUS[statusCode] ?? 'validation_failed', message };
  }
  const storageFault = classifyStorageError(error);
  if (storageFault) {
    return {
      code: `storage_${storageFault}`,
      message: `Storage is ${storageFault}: code=${error.code}`,
    };
  }
  return { code: 'internal_error', message: 'Internal error; the server log has the cause' };
}

/** Maps every failure to `{code, message, fieldErrors?}`, and hides the details of unexpected ones. */
export function handleRequestError(
  error: FastifyError | DomainError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = describeError(error);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[response.code];
  if (statusCode >= 500) {
    // The route pattern is logged instead of the URL, whose query can hold a customer's name.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route }, 'Request failed');
  }
  // Fastify closes the connection on a rejected body, and a client still uploading would then see
  // a network error instead of this response.
  reply.removeHeader('connection');
  void reply.code(statusCode).send(response);
}
