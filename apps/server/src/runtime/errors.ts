import type { ErrorCode, FieldErrors } from '@shop/core/api/errors';

/** A refusal that the API reports to its caller under `code`. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: ErrorCode;
  readonly fieldErrors: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** A failure that stops a command. Its message tells the user what to do, without a stack trace. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}

/** A failure of an external service. Its message is logged, so it holds no customer data or secret. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
}

export function requireRecord<Row>(
  row: Row | undefined,
  recordType: string,
  id: string | number,
): Row {
  if (row === undefined) throw new DomainError('not_found', `${recordType} not found: id=${id}`);
  return row;
}

export function assertCurrentVersion(
  recordType: string,
  currentVersion: number,
  version: number,
): void {
  if (version !== currentVersion) {
    throw new DomainError(
      'version_conflict',
      `Stale ${recordType} update: version=${version}, currentVersion=${currentVersion}`,
    );
  }
}

/** Tests the `code` of a Node system error or an SQLite error. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
