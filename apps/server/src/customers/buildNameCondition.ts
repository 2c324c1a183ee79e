import { and, sql, type SQL } from 'drizzle-orm';
import { customers } from '../db/schema/customers.ts';

/** Matches customers whose names contain all `words`, which come from `splitWords`. */
export function buildNameCondition(words: string[]): SQL {
  const conditions = words.map((word) => sql`instr(${customers.searchText}, ${word})`);
  return and(...conditions) ?? sql`false`;
}
