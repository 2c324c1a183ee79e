import { randomUUID } from 'node:crypto';
import type { CheckPass } from '@shop/core/api/checks';
import type { Page } from '@shop/core/api/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { getCustomer } from '../customers/customers.ts';
import { predatesIdentityChange } from '../customers/predatesIdentityChange.ts';
import { cachePreparedQuery } from '../db/Database.ts';
import { checkPasses, type CheckPassRow, type CheckRow } from '../db/schema/checks.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { requireRecord } from '../runtime/errors.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';

const getCustomerPassesQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(checkPasses)
    .where(eq(checkPasses.customerId, sql.placeholder('customerId')))
    .orderBy(desc(sql`rowid`))
    .prepare(),
);

function serializePass(context: ShopContext, pass: CheckPassRow): CheckPass {
  return {
    ...pass,
    isWithheld: predatesIdentityChange(getCustomer(context, pass.customerId), pass.answeredAt),
    answeredAt: formatTimestamp(pass.answeredAt, getProfile(context).timeZone),
  };
}

/** Returns the customer's passes in every state, newest first. */
export function listCheckPasses(context: ShopContext, customerId: string): Page<CheckPass> {
  const customer = getCustomer(context, customerId);
  const passes = getCustomerPassesQuery(context.database).all({ customerId: customer.id });
  return { items: passes.map((pass) => serializePass(context, pass)), nextCursor: null };
}

export function listPassedCheckIds(context: ShopContext, customerId: string): string[] {
  const customer = getCustomer(context, customerId);
  return getCustomerPassesQuery(context.database)
    .all({ customerId })
    .filter((pass) => pass.state === 'valid' && !predatesIdentityChange(customer, pass.answeredAt))
    .map((pass) => pass.checkId);
}

/** Ends the valid passes of a check: one customer's, or without `customerId` everyone's. */
export function invalidateCheckPasses(
  { database }: ShopContext,
  checkId: string,
  customerId?: string,
): void {
  database
    .update(checkPasses)
    .set({ state: 'outdated' })
    .where(
      and(
        eq(checkPasses.checkId, checkId),
        eq(checkPasses.state, 'valid'),
        customerId === undefined ? undefined : eq(checkPasses.customerId, customerId),
      ),
    )
    .run();
}

export function recordCheckPass(
  context: ShopContext,
  customerId: string,
  check: CheckRow,
  answeredAt: number,
): void {
  invalidateCheckPasses(context, check.id, customerId);
  context.database
    .insert(checkPasses)
    .values({
      id: randomUUID(),
      customerId,
      checkId: check.id,
      checkType: check.type,
      checkMessage: check.message,
      answeredAt,
    })
    .run();
}

export function markPassRevoked(context: ShopContext, passId: string): CheckPass {
  const [pass] = context.database
    .update(checkPasses)
    .set({ state: 'revoked' })
    .where(eq(checkPasses.id, passId))
    .returning()
    .all();
  return serializePass(context, requireRecord(pass, 'Check pass', passId));
}
