import { CHECK_TYPES, type Check } from '@shop/core/api/checks';
import type { Page } from '@shop/core/api/common';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array';
import { productsOfCheck } from '../catalogue/productLinks.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { checks, type CheckRow } from '../db/schema/checks.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { requireRecord } from '../runtime/errors.ts';

const getChecksQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(checks)
    .orderBy(sql`rowid`)
    .prepare(),
);

/** Returns every check, in the order in which a customer is asked. */
export function listCheckRows({ database }: ShopContext): CheckRow[] {
  return sortBy(getChecksQuery(database).all(), [(check) => CHECK_TYPES.indexOf(check.type)]);
}

export function findCheckRow(context: ShopContext, checkId: string): CheckRow | undefined {
  return listCheckRows(context).find((check) => check.id === checkId);
}

export function getCheckRow(context: ShopContext, checkId: string): CheckRow {
  return requireRecord(findCheckRow(context, checkId), 'Check', checkId);
}

function serializeCheck(context: ShopContext, check: CheckRow): Check {
  return { ...check, productIds: productsOfCheck.listLinkedIds(context, check.id) };
}

export function getCheck(context: ShopContext, checkId: string): Check {
  return serializeCheck(context, getCheckRow(context, checkId));
}

export function listChecks(context: ShopContext): Page<Check> {
  const items = listCheckRows(context).map((check) => serializeCheck(context, check));
  return { items, nextCursor: null };
}
