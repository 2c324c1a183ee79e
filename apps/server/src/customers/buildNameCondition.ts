import { and, like, sql, type SQL } from 'drizzle-orm';
import { customers } from '../db/schema/customers.ts';

/** Matches customers whose names contain all `words`, which come from `splitWords`. */
export function buildNameCondition(words: string[]): SQL {
  // Normalized words hold only letters and digits, so they contain no LIKE wildcard.
  return and(...words.map((word) => like(customers.searchText, `%${word}%`))) ?? sql`false`;
}
