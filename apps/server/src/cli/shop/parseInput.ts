import type { z } from 'zod';
import { CommandError } from '../../runtime/errors.ts';

// On a command line every value is text, so zod's "received string" would explain nothing.
const MESSAGE_BY_EXPECTED_TYPE: Partial<Record<string, string>> = {
  number: 'Use a whole number.',
  boolean: 'Use true or false.',
  array: 'Use a JSON array.',
};

function findIssueMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'invalid_type') return MESSAGE_BY_EXPECTED_TYPE[issue.expected];
  const isInvalidId = issue.code === 'invalid_format' && issue.format === 'uuid';
  return isInvalidId ? 'Use an id from the ID column of a list command.' : undefined;
}

/** Throws a `CommandError` with one line for each issue: its field, message and field description. */
export function parseInput<Schema extends z.ZodObject>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: findIssueMessage });
  if (result.success) return result.data;
  const shape: Partial<Record<string, z.ZodType>> = schema.shape;
  const lines = result.error.issues.map(({ path, message, code }) => {
    const description = code === 'invalid_type' ? shape[String(path[0])]?.description : undefined;
    return `${path.join('.')}: ${message} ${description ?? ''}`.trimEnd();
  });
  throw new CommandError(lines.join('\n'));
}
