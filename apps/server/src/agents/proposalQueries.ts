import type { ImportRowChange } from '@shop/core/api/agentChanges';
import type { PageQuery } from '@shop/core/api/agents';
import type { ProposalView } from '@shop/core/api/agentViews';
import type { ApprovalListQuery } from '@shop/core/api/approvals';
import type { Page } from '@shop/core/api/common';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { buildApprovalCondition } from '../db/buildApprovalCondition.ts';
import { createPage, mapPage } from '../db/createPage.ts';
import { agentProposals } from '../db/schema/agents.ts';
import { approvals, type ApprovalRow } from '../db/schema/approvals.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { requireRecord } from '../runtime/errors.ts';
import { formatOptionalTimestamp, formatTimestamp } from '../runtime/formatTimestamp.ts';
import { getImportRows } from './proposalRows.ts';

function selectOwnApprovals(
  { database }: ShopContext,
  tokenId: string,
  condition: SQL | undefined,
  limit: number,
): ApprovalRow[] {
  return database
    .select(getTableColumns(approvals))
    .from(approvals)
    .innerJoin(agentProposals, eq(agentProposals.approvalId, approvals.id))
    .where(and(eq(agentProposals.tokenId, tokenId), condition))
    .orderBy(desc(approvals.sequenceNumber))
    .limit(limit)
    .all();
}

function serializeProposal(context: ShopContext, row: ApprovalRow): ProposalView {
  const { id, state, reason, payload } = row;
  if (payload.type !== 'diff') throw new Error(`Proposal has no diff: approvalId=${id}`);
  const { timeZone } = getProfile(context);
  return {
    id,
    state,
    subject: payload.subject,
    action: payload.action,
    recordId: payload.recordId || null,
    changedFields: payload.changes.map(({ field }) => field),
    reason,
    obsoleteCause: payload.conflict?.cause ?? null,
    createdAt: formatTimestamp(row.createdAt, timeZone),
    decidedAt: formatOptionalTimestamp(row.decidedAt, timeZone),
  };
}

export function getOwnProposal(
  context: ShopContext,
  tokenId: string,
  approvalId: string,
): ProposalView {
  const [row] = selectOwnApprovals(context, tokenId, eq(approvals.id, approvalId), 1);
  return serializeProposal(context, requireRecord(row, 'Proposal', approvalId));
}

/** Returns the proposals that were made with the token, newest first. */
export function listOwnProposals(
  context: ShopContext,
  tokenId: string,
  listQuery: ApprovalListQuery,
): Page<ProposalView> {
  const { limit } = listQuery;
  const rows = selectOwnApprovals(context, tokenId, buildApprovalCondition(listQuery), limit + 1);
  const page = createPage(rows, limit, (row) => row.sequenceNumber);
  return mapPage(page, (row) => serializeProposal(context, row));
}

/** The cursor is a row index, because the rows of a proposal never change. */
export function listImportRows(
  context: ShopContext,
  approvalId: string,
  { cursor = 0, limit }: PageQuery,
): Page<ImportRowChange> {
  const rows = getImportRows(context, approvalId);
  const endIndex = cursor + limit;
  return {
    items: rows.slice(cursor, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
