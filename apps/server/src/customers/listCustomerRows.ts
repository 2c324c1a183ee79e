import type { Page } from '@shop/core/api/common';
import type { CustomerListQuery } from '@shop/core/api/customers';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { createPage } from '../db/createPage.ts';
import { customers, type CustomerRow } from '../db/schema/customers.ts';
import type { ShopContext } from '../db/ShopContext.ts';

function buildCursorCondition(cursor: string): SQL {
  const [lastMessageAt, customerId] = cursor.split('_');
  return sql`(${customers.lastMessageAt}, ${customers.id}) < (${Number(lastMessageAt)}, ${customerId})`;
}

/** Pages the customers that match `condition` and are not erased, latest message first. */
export function listCustomerRows(
  { database }: ShopContext,
  condition: SQL | undefined,
  { cursor, limit }: Pick<CustomerListQuery, 'cursor' | 'limit'>,
): Page<CustomerRow> {
  const isAfterCursor = cursor ? buildCursorCondition(cursor) : undefined;
  const rows = database
    .select()
    .from(customers)
    .where(and(eq(customers.isErased, false), isAfterCursor, condition))
    .orderBy(desc(customers.lastMessageAt), desc(customers.id))
    .limit(limit + 1)
    .all();
  return createPage(rows, limit, (row) => `${row.lastMessageAt}_${row.id}`);
}
