import type { Approval, ApprovalKind, ApprovalListQuery } from '@shop/core/api/approvals';
import type { Page } from '@shop/core/api/common';
import { and, count, desc, eq, lt, ne, type SQL } from 'drizzle-orm';
import { getCustomer } from '../customers/customers.ts';
import { createPage, mapPage } from '../db/createPage.ts';
import { approvals, type ApprovalRow } from '../db/schema/approvals.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getOrderRow } from '../orders/orderRows.ts';
import { getProfile } from '../profile/profile.ts';
import { requireRecord } from '../runtime/errors.ts';
import { formatOptionalTimestamp, formatTimestamp } from '../runtime/formatTimestamp.ts';

function serializeApproval(context: ShopContext, row: ApprovalRow): Approval {
  const { id, state, reason, payload, orderId, checkId } = row;
  const { timeZone } = getProfile(context);
  const commonFields = {
    id,
    state,
    reason,
    createdAt: formatTimestamp(row.createdAt, timeZone),
    decidedAt: formatOptionalTimestamp(row.decidedAt, timeZone),
  };
  if (payload.type === 'diff') {
    return {
      ...commonFields,
      kind: 'agent_change',
      customerId: null,
      checkId: null,
      payload,
      lookup: null,
    };
  }
  if (orderId === null || checkId === null) {
    throw new Error(`Incomplete check approval: id=${id}, orderId=${orderId}, checkId=${checkId}`);
  }
  const { number, totalMinor, currency, customerId } = getOrderRow(context, orderId);
  return {
    ...commonFields,
    kind: 'customer_check',
    customerId,
    customerName: getCustomer(context, customerId).displayName,
    checkId,
    order: { id: orderId, number: String(number), totalMinor, currency },
    payload,
    lookupState: row.lookupState,
    lookup: row.lookup,
  };
}

export function getApproval(context: ShopContext, approvalId: string): Approval {
  const row = context.database.select().from(approvals).where(eq(approvals.id, approvalId)).get();
  return serializeApproval(context, requireRecord(row, 'Approval', approvalId));
}

function buildStateCondition(state: ApprovalListQuery['state']): SQL | undefined {
  if (state === 'closed') return ne(approvals.state, 'pending');
  return state ? eq(approvals.state, state) : undefined;
}

/** Returns approvals newest first. */
export function listApprovals(
  context: ShopContext,
  { kind, state, customerId, cursor, limit }: ApprovalListQuery,
): Page<Approval> {
  const rows = context.database
    .select()
    .from(approvals)
    .where(
      and(
        buildStateCondition(state),
        kind ? eq(approvals.kind, kind) : undefined,
        customerId ? eq(approvals.customerId, customerId) : undefined,
        cursor ? lt(approvals.sequenceNumber, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(approvals.sequenceNumber))
    .limit(limit + 1)
    .all();

  const page = createPage(rows, limit, (row) => row.sequenceNumber);
  return mapPage(page, (row) => serializeApproval(context, row));
}

export function countPendingApprovals({ database }: ShopContext, kind: ApprovalKind): number {
  const row = database
    .select({ approvalCount: count() })
    .from(approvals)
    .where(and(eq(approvals.state, 'pending'), eq(approvals.kind, kind)))
    .get();
  return row?.approvalCount ?? 0;
}
