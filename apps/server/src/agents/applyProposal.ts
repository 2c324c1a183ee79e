import type { AgentChange, FieldChange } from '@shop/core/api/agentChanges';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProposedValues } from './fieldChanges.ts';
import { applyImportRows } from './importProposals.ts';
import { getImportRows } from './proposalRows.ts';
import { RECORD_TYPES, runUseCase, type RecordTarget } from './recordTypes.ts';

/** The input is built from the diff, so nothing is written that the owner is not shown. */
export function applyRecordChange(
  context: ShopContext,
  target: RecordTarget,
  changes: FieldChange[],
): void {
  const input = getProposedValues(changes);
  if (target.action === 'update') {
    input.version = RECORD_TYPES[target.subject].find(context, target.recordId)?.version;
  }
  runUseCase(context, target, input);
}

/** Runs the use case that the owner's own edit would run. */
export function applyProposal(context: ShopContext, approvalId: string, change: AgentChange): void {
  const { subject, action, recordId, currency, changes } = change;
  if (subject === 'import') applyImportRows(context, currency, getImportRows(context, approvalId));
  else applyRecordChange(context, { subject, action, recordId }, changes);
}
