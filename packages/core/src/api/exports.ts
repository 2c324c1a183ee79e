import { z } from 'zod';

const dateSchema = z.iso.date('Write the date as year-month-day, such as 2026-03-31.');

/** Calendar days in the shop's time zone. Both are included. */
export const dateRangeSchema = z
  .strictObject({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day can’t be before the first day.',
    when: ({ issues }) => issues.length === 0,
  });
export type DateRange = z.infer<typeof dateRangeSchema>;
