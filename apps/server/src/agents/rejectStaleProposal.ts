import type { AgentChange, ProposalConflict } from '@shop/core/api/agentChanges';
import type { ShopContext } from '../db/ShopContext.ts';
import { getProfile } from '../profile/profile.ts';
import { DomainError } from '../runtime/errors.ts';
import { applyProposal } from './applyProposal.ts';
import { findFieldConflict } from './fieldChanges.ts';
import { findImportConflict } from './importProposals.ts';
import { findPendingChange, getImportRows, markProposalObsolete } from './proposalRows.ts';
import { RECORD_TYPES } from './recordTypes.ts';
import { runAndRollBack } from './runAndRollBack.ts';

const CURRENCY_DEPENDENT_FIELDS = ['priceMinor', 'usdRate'];

function findCurrencyConflict(
  context: ShopContext,
  { subject, changes, currency }: AgentChange,
): ProposalConflict | undefined {
  const currentValue = getProfile(context).currency;
  const dependsOnCurrency =
    subject === 'import' || changes.some(({ field }) => CURRENCY_DEPENDENT_FIELDS.includes(field));
  if (!dependsOnCurrency || currency === currentValue) return undefined;
  return { cause: 'value_changed', field: 'currency', currentValue };
}

function findValueConflict(
  context: ShopContext,
  approvalId: string,
  { subject, action, recordId, changes }: AgentChange,
): ProposalConflict | undefined {
  if (subject === 'import') return findImportConflict(context, getImportRows(context, approvalId));
  const currentValues = RECORD_TYPES[subject].find(context, recordId);
  if (action === 'create') return currentValues && { cause: 'no_longer_valid' };
  return findFieldConflict(changes, currentValues);
}

function findRefusal(
  context: ShopContext,
  approvalId: string,
  change: AgentChange,
): ProposalConflict | undefined {
  try {
    runAndRollBack(context.database, () => applyProposal(context, approvalId, change));
    return undefined;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { cause: 'no_longer_valid', message: Object.values(error.fieldErrors ?? {})[0] };
  }
}

/**
 * Closes a pending proposal that cannot be applied as the owner is shown it, and then throws
 * `proposal_stale`. Call it outside a transaction, which the error would roll back.
 */
export function rejectStaleProposal(context: ShopContext, approvalId: string): void {
  const change = findPendingChange(context, approvalId);
  if (!change) return;
  const conflict =
    findCurrencyConflict(context, change) ??
    findValueConflict(context, approvalId, change) ??
    findRefusal(context, approvalId, change);
  if (!conflict) return;

  markProposalObsolete(context, approvalId, conflict);
  throw new DomainError(
    'proposal_stale',
    `Proposal was not applied: approvalId=${approvalId}, cause=${conflict.cause}`,
  );
}
