import { pickBy } from 'es-toolkit/object';
import { ZodError } from 'zod';
import { ServiceError } from './errors.ts';

interface LoggedError {
  type: string;
  message?: string;
  issues?: string[];
  stackFrames?: string[];
  cause?: LoggedError;
  errors?: LoggedError[];
}

const SAFE_PROPERTY_NAMES = ['code', 'syscall', 'status', 'statusCode'];
const MAX_ISSUE_COUNT = 10;

// A message can span lines, so a frame is recognized by its position in a source file.
const STACK_FRAME_PATTERN = /(?<=^ {4}at ).*:\d+:\d+\)?$/gm;

/** SQLite's message for a constraint names the table and the columns, and never a value. */
function hasSafeMessage(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  return error instanceof ServiceError || code.startsWith('SQLITE_CONSTRAINT');
}

function listIssues({ issues }: ZodError): string[] {
  return issues.slice(0, MAX_ISSUE_COUNT).map(({ path, code }) => `${path.join('.')}: ${code}`);
}

/** Keeps only the facts that are known to be safe, because libraries quote parameters and URLs. */
export function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    // Many libraries subclass `Error` without setting `name`.
    type: error.name === 'Error' ? error.constructor.name : error.name,
    ...pickBy({ ...error }, (_value, name) => SAFE_PROPERTY_NAMES.includes(name)),
    message: hasSafeMessage(error) ? error.message : undefined,
    issues: error instanceof ZodError ? listIssues(error) : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
    errors: error instanceof AggregateError ? error.errors.map(serializeError) : undefined,
  };
}
