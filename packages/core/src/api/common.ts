import { z } from 'zod';
import { MAX_PRICE_MINOR } from '../money/limits.ts';

export const idSchema = z.uuid();
export const idParamsSchema = z.strictObject({ id: idSchema });

/** ISO 8601 with the shop's UTC offset at that instant, such as `2026-03-08T23:30:00.000-07:00`. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const versionSchema = z.int().positive();

export const priceMinorSchema = z.int().min(0).max(MAX_PRICE_MINOR);

// Matches text without control characters other than tab, line feed and carriage return.
// eslint-disable-next-line no-control-regex -- JSON Schema validators in other languages lack `\p{Cc}`.
const PRINTABLE_TEXT_PATTERN = /^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]*$/;

/** Trimmed text that the owner types. The messages are shown beside the form field. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .regex(PRINTABLE_TEXT_PATTERN, 'Remove the invisible characters, or type the text again.');
}

/** Like `createTextSchema`, for a name in a list. Pasted line breaks and tabs become spaces. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) =>
    text
      .replace(/\u200b/g, '')
      .replace(/[\t\n\r]+/g, ' ')
      .trim(),
  );
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const pageLimitSchema = z.coerce.number<number>().int().min(1).max(200).default(50);

/** The cursor of a list that is ordered by one integer. An empty value selects the first page. */
export const integerCursorSchema = z
  .string()
  .regex(/^\d{0,15}$/)
  .optional();
