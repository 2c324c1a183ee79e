import type { Approval, ApprovalDecision } from '@shop/core/api/approvals';
import { eq } from 'drizzle-orm';
import { applyProposal } from '../agents/applyProposal.ts';
import { rejectStaleProposal } from '../agents/rejectStaleProposal.ts';
import { runInTransaction } from '../db/Database.ts';
import { approvals } from '../db/schema/approvals.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError } from '../runtime/errors.ts';
import { applyCheckDecision } from './applyCheckDecision.ts';
import { getApproval } from './approvalQueries.ts';

/** Records the owner's decision and applies it. Repeating a decision does nothing, so a retry is safe. */
export function decideApproval(
  context: ShopContext,
  approvalId: string,
  decision: ApprovalDecision,
): Approval {
  if (decision.state === 'approved') rejectStaleProposal(context, approvalId);
  return runInTransaction(context.database, () => {
    const approval = getApproval(context, approvalId);
    if (approval.state === decision.state) return approval;
    if (approval.state !== 'pending') {
      throw new DomainError(
        'approval_closed',
        `Approval is not pending: approvalId=${approvalId}, state=${approval.state}`,
      );
    }

    context.database
      .update(approvals)
      .set({ ...decision, decidedAt: context.clock.getTime() })
      .where(eq(approvals.id, approvalId))
      .run();
    if (approval.kind === 'customer_check') applyCheckDecision(context, approval, decision);
    else if (decision.state === 'approved') applyProposal(context, approvalId, approval.payload);
    return getApproval(context, approvalId);
  });
}
