import { splitWords } from '@shop/core/text/normalizeText';
import { between, inArray, or, sql, type SQL } from 'drizzle-orm';
import { buildNameCondition } from '../customers/buildNameCondition.ts';
import type { Database } from '../db/Database.ts';
import { customers } from '../db/schema/customers.ts';
import { orders } from '../db/schema/orders.ts';

const MAX_ORDER_NUMBER_LENGTH = 9;

/** Matches numbers that start with `digits` as key ranges: 104, 1040–1049, 10400–10499 and so on. */
function buildNumberPrefixCondition(digits: string): SQL {
  const ranges: SQL[] = [];
  for (let length = digits.length; length <= MAX_ORDER_NUMBER_LENGTH; length++) {
    ranges.push(
      between(
        orders.number,
        Number(digits.padEnd(length, '0')),
        Number(digits.padEnd(length, '9')),
      ),
    );
  }
  return or(...ranges) ?? sql`false`;
}

/**
 * Matches orders by the start of their number when `query` is a number, and otherwise by every word
 * of `query` occurring in the customer's names. Case, accents and punctuation are ignored.
 */
export function buildSearchCondition(database: Database, query: string): SQL {
  const words = splitWords(query);
  if (words.length === 0) return sql`false`;

  const normalizedQuery = words.join(' ');
  if (/^[1-9]\d*$/.test(normalizedQuery)) return buildNumberPrefixCondition(normalizedQuery);

  return inArray(
    orders.customerId,
    database.select({ id: customers.id }).from(customers).where(buildNameCondition(words)),
  );
}
