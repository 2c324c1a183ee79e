import { and, sql, type Column, type SQL } from 'drizzle-orm';
import { customerNames, customers } from '../db/schema/customers.ts';
import type { ShopContext } from '../db/ShopContext.ts';

const TRIGRAM_PATTERN = /.{3}/u;

/** Matches customers whose names contain all `words`, which come from `splitWords`. */
export function buildNameCondition(words: string[], column: Column = customers.searchText): SQL {
  return and(...words.map((word) => sql`instr(${column}, ${word})`)) ?? sql`false`;
}

/** Returns up to `limit` of the customers that `buildNameCondition` matches, in any order. */
export function findCustomerIds(
  { database }: ShopContext,
  words: string[],
  limit: number,
): string[] {
  // A word has only letters and digits, so it cannot end its quotes.
  const trigramQuery = words
    .filter((word) => TRIGRAM_PATTERN.test(word))
    .map((word) => `"${word}"`)
    .join(' ');
  const source = trigramQuery ? customerNames : customers;
  const hasTrigrams = trigramQuery ? sql`${customerNames} match ${trigramQuery}` : undefined;
  return database
    .select({ id: source.id })
    .from(source)
    .where(and(hasTrigrams, buildNameCondition(words, source.searchText)))
    .limit(limit)
    .all()
    .map((row) => row.id);
}
