import type { ImportRow, ImportValues, RowIssue } from './ImportRow.ts';
import type { DraftRow } from './reviewRows.ts';

export type RowEdit = Partial<ImportValues> & Pick<DraftRow, 'isExcluded' | 'productId'>;

/** Replaces the edited values, and drops the parser's errors and warnings about them. */
export function applyRowEdit(row: ImportRow, edit: RowEdit | undefined): DraftRow {
  if (!edit) return row;
  const isUnedited = ({ field }: RowIssue): boolean => !(field in edit);
  return {
    ...row,
    ...edit,
    errors: row.errors.filter(isUnedited),
    warnings: row.warnings.filter(isUnedited),
  };
}
