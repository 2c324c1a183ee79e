import type { FieldChange } from '@shop/core/api/agentChanges';
import type { ShopContext } from '../db/ShopContext.ts';
import { RECORD_TYPES, type RecordSubject } from './recordTypes.ts';

const SUBJECT_BY_LINK_FIELD: Partial<Record<string, RecordSubject>> = {
  productIds: 'product',
  checkIds: 'check',
  documentIds: 'document',
};

/** Returns an empty string for a missing record, and for the shop's settings. */
export function getRecordName(context: ShopContext, subject: RecordSubject, id: string): string {
  const { find, nameField } = RECORD_TYPES[subject];
  const name = nameField && find(context, id)?.[nameField];
  return typeof name === 'string' ? name : '';
}

/** Returns the name of each record that `changes` links or unlinks, keyed by its id. */
export function getLinkedNames(
  context: ShopContext,
  changes: FieldChange[],
): Record<string, string> {
  const entries = changes.flatMap(({ field, previousValue, proposedValue }) => {
    const subject = SUBJECT_BY_LINK_FIELD[field];
    if (!subject) return [];
    const ids = [previousValue, proposedValue].flat().filter((id) => typeof id === 'string');
    return ids.map((id) => [id, getRecordName(context, subject, id)] as const);
  });
  return Object.fromEntries(entries);
}
