import type { ApprovalListQuery } from '@shop/core/api/approvals';
import { and, eq, lt, ne, type SQL } from 'drizzle-orm';
import { approvals } from './schema/approvals.ts';

function buildStateCondition(state: ApprovalListQuery['state']): SQL | undefined {
  if (state === 'closed') return ne(approvals.state, 'pending');
  return state ? eq(approvals.state, state) : undefined;
}

/** The filter of the owner's list of approvals and of an agent's list of proposals. */
export function buildApprovalCondition({
  kind,
  state,
  customerId,
  cursor,
}: ApprovalListQuery): SQL | undefined {
  return and(
    buildStateCondition(state),
    kind ? eq(approvals.kind, kind) : undefined,
    customerId ? eq(approvals.customerId, customerId) : undefined,
    cursor ? lt(approvals.sequenceNumber, Number(cursor)) : undefined,
  );
}
