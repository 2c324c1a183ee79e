import type { Product } from '@shop/core/api/products';
import { applyRowEdit, type RowEdit } from '@shop/core/import/applyRowEdit';
import { listReplacedRows } from '@shop/core/import/listReplacedRows';
import {
  parsePriceList,
  type ParseOptions,
  type PriceList,
} from '@shop/core/import/parsePriceList';
import { reviewRows, type ReviewedRow } from '@shop/core/import/reviewRows';
import type { Table } from '@shop/core/import/Table';
import { useCallback, useMemo, useState } from 'react';

export interface ImportReviewState {
  priceList: PriceList;
  options: ParseOptions;
  changeOptions: (changes: ParseOptions) => void;
  rows: ReviewedRow[];
  editRow: (rowNumber: number, edit: RowEdit) => void;
  /** Applies the row editor's result, and excludes the duplicates that the row replaces. */
  submitRow: (row: ReviewedRow, edit: RowEdit) => void;
  hasEdits: boolean;
}

/** Edits are kept apart from the parsed rows, so they survive a new mapping or a changed catalogue. */
export function useImportReview(
  table: Table,
  products: Product[],
  currency: string,
): ImportReviewState {
  const [options, setOptions] = useState<ParseOptions>({});
  const [editByRowNumber, setEditByRowNumber] = useState<ReadonlyMap<number, RowEdit>>(new Map());
  const priceList = useMemo(
    () => parsePriceList(table, currency, options),
    [table, currency, options],
  );
  const rows = useMemo(() => {
    const drafts = priceList.rows.map((row) =>
      applyRowEdit(row, editByRowNumber.get(row.rowNumber)),
    );
    return reviewRows(drafts, products);
  }, [priceList, editByRowNumber, products]);
  const editRow = useCallback((rowNumber: number, edit: RowEdit) => {
    setEditByRowNumber((edits) =>
      new Map(edits).set(rowNumber, { ...edits.get(rowNumber), ...edit }),
    );
  }, []);

  function submitRow(row: ReviewedRow, edit: RowEdit): void {
    editRow(row.draft.rowNumber, edit);
    for (const { draft } of listReplacedRows(rows, row, edit)) {
      editRow(draft.rowNumber, { isExcluded: true });
    }
  }

  return {
    priceList,
    options,
    changeOptions: (changes) => setOptions({ ...options, ...changes }),
    rows,
    editRow,
    submitRow,
    hasEdits: editByRowNumber.size > 0 || options.mapping !== undefined,
  };
}
