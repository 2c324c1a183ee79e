import { applyRowEdit, type RowEdit } from './applyRowEdit.ts';
import { getNameKey } from './getNameKey.ts';
import type { DraftRow, ReviewedRow } from './reviewRows.ts';

function getProductKey({ productId, name }: DraftRow): string {
  return productId ?? getNameKey(name);
}

/** Lists the other rows of the same product, when `edit` includes a duplicate without resolving it. */
export function listReplacedRows(
  rows: readonly ReviewedRow[],
  { id, draft, duplicateOf }: ReviewedRow,
  edit: RowEdit,
): ReviewedRow[] {
  const editedDraft = applyRowEdit(draft, edit);
  if (editedDraft.isExcluded || getProductKey(editedDraft) !== getProductKey(draft)) return [];
  return rows.filter(
    (row) => row.id !== id && (row.duplicateOf ?? row.draft.rowNumber) === duplicateOf,
  );
}
