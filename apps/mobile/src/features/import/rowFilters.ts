import type { ReviewedRow, RowStatus } from '@shop/core/import/reviewRows';
import { partition } from 'es-toolkit/array';
import type { Choice } from '../../ui/FilterChips.tsx';

export type RowFilter = 'all' | RowStatus | 'corrected' | 'skipped';

const LABEL_BY_FILTER: Record<RowFilter, string> = {
  all: 'All',
  invalid: 'To fix',
  new: 'New',
  update: 'Updates',
  corrected: 'Corrected',
  unchanged: 'No change',
  excluded: 'Left out',
  skipped: 'Skipped',
};

/** Lists the rows to fix first, and otherwise keeps the order of the file. */
export function filterRows(rows: ReviewedRow[], filter: RowFilter): ReviewedRow[] {
  if (filter === 'all') return partition(rows, ({ status }) => status === 'invalid').flat();
  if (filter === 'corrected') return rows.filter(({ draft }) => draft.warnings.length > 0);
  return rows.filter(({ status }) => status === filter);
}

/** Lists `all` and the filters that have a row. */
export function listFilterChoices(
  rows: ReviewedRow[],
  skippedRowCount: number,
): Choice<RowFilter>[] {
  return (Object.keys(LABEL_BY_FILTER) as RowFilter[])
    .map((value) => ({
      value,
      label: LABEL_BY_FILTER[value],
      count: value === 'skipped' ? skippedRowCount : filterRows(rows, value).length,
    }))
    .filter(({ value, count }) => value === 'all' || count > 0);
}
