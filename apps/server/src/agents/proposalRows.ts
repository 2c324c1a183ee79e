import { createHash, randomUUID } from 'node:crypto';
import type { AgentChange, ImportRowChange, ProposalConflict } from '@shop/core/api/agentChanges';
import { and, eq } from 'drizzle-orm';
import { agentProposals } from '../db/schema/agents.ts';
import { approvals } from '../db/schema/approvals.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { DomainError, requireRecord } from '../runtime/errors.ts';

export const MAX_PENDING_PROPOSALS_PER_TOKEN = 50;
const MAX_CHANGE_SIZE_BYTES = 256 * 1024;
const MAX_IMPORT_ROWS_SIZE_BYTES = 4 * 1024 * 1024;

function assertSize(value: object, maxSizeBytes: number): void {
  const sizeBytes = Buffer.byteLength(JSON.stringify(value));
  if (sizeBytes > maxSizeBytes) {
    throw new DomainError(
      'payload_too_large',
      `Proposal is too large; split it: sizeBytes=${sizeBytes}, maxSizeBytes=${maxSizeBytes}`,
    );
  }
}

function hashEdit(change: AgentChange, importRows: ImportRowChange[]): string {
  // Each attempt to create a record generates another id for it.
  const recordId = change.action === 'create' ? '' : change.recordId;
  return createHash('sha256')
    .update(JSON.stringify([{ ...change, recordId }, importRows]))
    .digest('hex');
}

export function listPendingProposals(
  { database }: ShopContext,
  tokenId: string,
): { approvalId: string; editHash: string }[] {
  return database
    .select({ approvalId: approvals.id, editHash: agentProposals.editHash })
    .from(approvals)
    .innerJoin(agentProposals, eq(agentProposals.approvalId, approvals.id))
    .where(and(eq(approvals.state, 'pending'), eq(agentProposals.tokenId, tokenId)))
    .all();
}

/** Returns the approval's id. Repeating a pending proposal returns that one, so a retry is safe. */
export function createProposal(
  context: ShopContext,
  tokenId: string,
  change: AgentChange,
  importRows: ImportRowChange[] = [],
): string {
  assertSize(change, MAX_CHANGE_SIZE_BYTES);
  assertSize(importRows, MAX_IMPORT_ROWS_SIZE_BYTES);
  const editHash = hashEdit(change, importRows);
  const pendingProposals = listPendingProposals(context, tokenId);
  const duplicate = pendingProposals.find((proposal) => proposal.editHash === editHash);
  if (duplicate) return duplicate.approvalId;
  if (pendingProposals.length >= MAX_PENDING_PROPOSALS_PER_TOKEN) {
    throw new DomainError(
      'rate_limited',
      `Too many pending proposals; wait for the owner's decisions: limit=${MAX_PENDING_PROPOSALS_PER_TOKEN}`,
    );
  }

  const { database, clock } = context;
  const approvalId = randomUUID();
  database
    .insert(approvals)
    .values({ id: approvalId, kind: 'agent_change', payload: change, createdAt: clock.getTime() })
    .run();
  database.insert(agentProposals).values({ approvalId, tokenId, editHash, importRows }).run();
  return approvalId;
}

/** Returns undefined unless the approval is a pending `agent_change`. */
export function findPendingChange(
  { database }: ShopContext,
  approvalId: string,
): AgentChange | undefined {
  const row = database.select().from(approvals).where(eq(approvals.id, approvalId)).get();
  return row?.state === 'pending' && row.payload.type === 'diff' ? row.payload : undefined;
}

export function getImportRows({ database }: ShopContext, approvalId: string): ImportRowChange[] {
  const isProposal = eq(agentProposals.approvalId, approvalId);
  const row = database.select().from(agentProposals).where(isProposal).get();
  return requireRecord(row, 'Proposal', approvalId).importRows;
}

export function markProposalObsolete(
  context: ShopContext,
  approvalId: string,
  conflict: ProposalConflict,
): void {
  const change = requireRecord(findPendingChange(context, approvalId), 'Proposal', approvalId);
  context.database
    .update(approvals)
    .set({
      state: 'obsolete',
      payload: { ...change, conflict },
      decidedAt: context.clock.getTime(),
    })
    .where(eq(approvals.id, approvalId))
    .run();
}
