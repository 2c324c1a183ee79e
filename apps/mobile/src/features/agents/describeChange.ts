import type {
  AgentChange,
  ChangeAction,
  ChangeSubject,
  ProposalConflict,
} from '@shop/core/api/agentChanges';
import { formatFieldValue, getFieldLabel } from './describeFields.ts';
import type { ValueContext } from './fieldDefinitions.ts';

/** A change without an entry is titled with its record's name. */
const TITLES: Record<ChangeSubject, Partial<Record<ChangeAction, string>>> = {
  product: { create: 'New product', delete: 'Delete product' },
  delivery_option: { create: 'New delivery option', delete: 'Delete delivery option' },
  check: { create: 'New check', delete: 'Delete check' },
  document: { create: 'New document', delete: 'Deleted document' },
  invite: { create: 'New invite', delete: 'Revoke invite' },
  profile: { update: 'Shop profile' },
  payments: { update: 'Payments' },
  receiving_key: { update: 'Crypto receiving key' },
  import: { create: 'Price list import' },
};

const WARNING_BY_FIELD: Partial<Record<string, string>> = {
  manualText:
    'Customers pay as these instructions say. Check every account number before you approve.',
  extendedPublicKey:
    'New crypto payments go to this key. Approve only if you find its first address in your own wallet.',
  currency: 'Your prices keep their numbers. They aren’t converted.',
};

export function getChangeTitle({ subject, action, recordName }: AgentChange): string {
  return TITLES[subject][action] ?? (subject === 'check' ? `Check: ${recordName}` : recordName);
}

export function findChangeWarning({ changes }: AgentChange): string | undefined {
  return changes.map(({ field }) => WARNING_BY_FIELD[field]).find(Boolean);
}

export function describeDecline(change: AgentChange): string {
  const priceChange = change.changes.find(({ field }) => field === 'priceMinor');
  const effect =
    priceChange && change.action === 'update'
      ? `The price stays at ${formatFieldValue('priceMinor', priceChange.previousValue, change)}.`
      : 'Nothing in your shop changes.';
  return `${effect} The agent sees your reason.`;
}

export function describeConflict(
  { cause, productName, field = '', currentValue, message }: ProposalConflict,
  context: ValueContext,
): string {
  switch (cause) {
    case 'token_revoked':
      return 'You revoked this agent’s access.';
    case 'record_deleted':
      return `${productName ?? 'This'} was deleted after the agent asked.`;
    case 'no_longer_valid':
      return `Your shop changed after the agent asked, so this no longer fits. ${message ?? 'Ask the agent to try again.'}`;
    case 'value_changed': {
      const subject = `“${getFieldLabel(field)}”${productName ? ` of ${productName}` : ''}`;
      const newValue =
        typeof currentValue === 'number'
          ? ` to ${formatFieldValue(field, currentValue, context)}`
          : '';
      return `${subject} changed${newValue} after the agent asked.`;
    }
  }
}
