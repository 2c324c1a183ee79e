import { randomUUID } from 'node:crypto';
import type { CheckSubmission } from '@shop/core/api/approvals';
import { and, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../db/Database.ts';
import { approvals } from '../db/schema/approvals.ts';
import type { OrderRow } from '../db/schema/orders.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { isRegisterNumber } from './LicenceRegister.ts';

const isPending = eq(approvals.state, 'pending');

const getPendingApprovalsQuery = cachePreparedQuery((database) =>
  database
    .select({ checkId: approvals.checkId })
    .from(approvals)
    .where(and(eq(approvals.customerId, sql.placeholder('customerId')), isPending))
    .prepare(),
);

/** Returns the checks for which the customer awaits the owner's decision. */
export function listPendingCheckIds({ database }: ShopContext, customerId: string): string[] {
  return getPendingApprovalsQuery(database)
    .all({ customerId })
    .flatMap((approval) => approval.checkId ?? []);
}

export function createCheckApproval(
  { database, clock }: ShopContext,
  order: OrderRow,
  checkId: string,
  payload: CheckSubmission,
): void {
  const hasLookup = payload.type === 'licence' && isRegisterNumber(payload.number);
  database
    .insert(approvals)
    .values({
      id: randomUUID(),
      kind: 'customer_check',
      customerId: order.customerId,
      orderId: order.id,
      checkId,
      payload,
      lookupState: hasLookup ? 'pending' : 'not_applicable',
      createdAt: clock.getTime(),
    })
    .run();
}

/** Closes the pending approvals of a check: one customer's, or without `customerId` everyone's. */
export function markApprovalsObsolete(
  { database, clock }: ShopContext,
  checkId: string,
  customerId?: string,
): void {
  const isForCustomer = customerId === undefined ? undefined : eq(approvals.customerId, customerId);
  database
    .update(approvals)
    .set({ state: 'obsolete', decidedAt: clock.getTime() })
    .where(and(isPending, eq(approvals.checkId, checkId), isForCustomer))
    .run();
}
