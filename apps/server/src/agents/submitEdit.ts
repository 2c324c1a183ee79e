import type { AgentChange, ChangeAction, FieldChange } from '@shop/core/api/agentChanges';
import type { EditResult } from '@shop/core/api/agentViews';
import { runInTransaction } from '../db/Database.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { recordAgentActivity } from './agentActivity.ts';
import { getAgentName } from './agentTokens.ts';
import { applyRecordChange } from './applyProposal.ts';
import { diffFields, type FieldValues } from './fieldChanges.ts';
import { getLinkedNames, getRecordName } from './getLinkedNames.ts';
import { getOwnProposal } from './proposalQueries.ts';
import { createProposal } from './proposalRows.ts';
import { RECORD_TYPES, runUseCase, type RecordSubject } from './recordTypes.ts';
import { runAndRollBack } from './runAndRollBack.ts';

/**
 * An edit waits as a whole when it changes a guarded field. Creating or deleting a record changes
 * each of the rule's fields, from or to null.
 */
export interface EditRule {
  subject: RecordSubject;
  action: ChangeAction;
  directFields?: readonly string[];
  guardedFields?: readonly string[];
}

export interface Edit {
  tokenId: string;
  /** Empty for the shop's settings. */
  recordId: string;
  input: FieldValues;
}

/** A dry run of the owner's use case refuses what it would refuse, and fills in its defaults. */
function previewEdit(
  context: ShopContext,
  { subject, action, directFields = [], guardedFields = [] }: EditRule,
  { recordId, input }: Edit,
): { recordName: string; changes: FieldChange[] } {
  const { find } = RECORD_TYPES[subject];
  const previousValues = find(context, recordId);
  const previousName = getRecordName(context, subject, recordId);
  return runAndRollBack(context.database, () => {
    runUseCase(context, { subject, action, recordId }, input);
    return {
      recordName: previousName || getRecordName(context, subject, recordId),
      changes: diffFields(
        [...guardedFields, ...directFields],
        previousValues,
        find(context, recordId),
      ),
    };
  });
}

/** Applies and logs an agent's edit, or stores it as a proposal when it needs the owner's approval. */
export function submitEdit(context: ShopContext, rule: EditRule, edit: Edit): EditResult {
  return runInTransaction(context.database, (): EditResult => {
    const target = { subject: rule.subject, action: rule.action, recordId: edit.recordId };
    const { recordName, changes } = previewEdit(context, rule, edit);
    const changedFields = changes.map(({ field }) => field);
    const result = { approvalId: null, recordId: edit.recordId || null, changedFields };
    if (changes.length === 0) return { ...result, state: 'unchanged' };

    const change: AgentChange = {
      ...target,
      type: 'diff',
      agentName: getAgentName(context, edit.tokenId),
      recordName,
      currency: getProfile(context).currency,
      changes,
      nameById: getLinkedNames(context, changes),
    };
    if (changedFields.some((field) => !rule.directFields?.includes(field))) {
      const approvalId = createProposal(context, edit.tokenId, change);
      // A repeated request to create a record gets the id from the first request.
      const { recordId } = getOwnProposal(context, edit.tokenId, approvalId);
      return { ...result, state: 'pending', approvalId, recordId };
    }
    applyRecordChange(context, target, changes);
    recordAgentActivity(context, change);
    return { ...result, state: 'applied' };
  });
}
