import { isDeepStrictEqual } from 'node:util';
import type { FieldChange, ProposalConflict } from '@shop/core/api/agentChanges';

export type FieldValues = Record<string, unknown>;

/** Lists those of `fields` that differ. A missing record has null in every field. */
export function diffFields(
  fields: readonly string[],
  previousValues: FieldValues | undefined,
  proposedValues: FieldValues | undefined,
): FieldChange[] {
  return fields
    .map((field) => ({
      field,
      previousValue: previousValues?.[field] ?? null,
      proposedValue: proposedValues?.[field] ?? null,
    }))
    .filter((change) => !isDeepStrictEqual(change.previousValue, change.proposedValue));
}

export function getProposedValues(changes: FieldChange[]): FieldValues {
  return Object.fromEntries(changes.map(({ field, proposedValue }) => [field, proposedValue]));
}

/** Compares the proposed fields alone, so a sale that changes stock leaves a new price valid. */
export function findFieldConflict(
  changes: FieldChange[],
  currentValues: FieldValues | undefined,
): ProposalConflict | undefined {
  if (!currentValues) return { cause: 'record_deleted' };
  for (const { field, previousValue } of changes) {
    const currentValue = currentValues[field] ?? null;
    if (!isDeepStrictEqual(currentValue, previousValue)) {
      return { cause: 'value_changed', field, currentValue };
    }
  }
  return undefined;
}
