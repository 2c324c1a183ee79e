import type { Approval, ApprovalKind, ApprovalListQuery } from '@shop/core/api/approvals';
import type { Page } from '@shop/core/api/common';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { getCustomer } from '../customers/customers.ts';
import { buildApprovalCondition } from '../db/buildApprovalCondition.ts';
import { createPage, mapPage } from '../db/createPage.ts';
import { cachePreparedQuery } from '../db/Database.ts';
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

/** Returns approvals newest first. */
export function listApprovals(context: ShopContext, listQuery: ApprovalListQuery): Page<Approval> {
  const rows = context.database
    .select()
    .from(approvals)
    .where(buildApprovalCondition(listQuery))
    .orderBy(desc(approvals.sequenceNumber))
    .limit(listQuery.limit + 1)
    .all();

  const page = createPage(rows, listQuery.limit, (row) => row.sequenceNumber);
  return mapPage(page, (row) => serializeApproval(context, row));
}

const getPendingCountQuery = cachePreparedQuery((database) =>
  database
    .select({ approvalCount: count() })
    .from(approvals)
    .where(and(eq(approvals.state, 'pending'), eq(approvals.kind, sql.placeholder('kind'))))
    .prepare(),
);

export function countPendingApprovals({ database }: ShopContext, kind: ApprovalKind): number {
  return getPendingCountQuery(database).get({ kind })?.approvalCount ?? 0;
}
