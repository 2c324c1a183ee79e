import type { Product } from '@shop/core/api/products';
import type { ReviewedRow } from '@shop/core/import/reviewRows';
import type { Table } from '@shop/core/import/Table';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { FilterChips } from '../../ui/FilterChips.tsx';
import { useIsShortWindow } from '../../ui/layout.ts';
import { ContentColumn } from '../../ui/Screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { ColumnsSheet } from './ColumnsSheet.tsx';
import { ImportNotices } from './ImportNotices.tsx';
import { ImportSourceCard } from './ImportSourceCard.tsx';
import { ReviewRow } from './ReviewRow.tsx';
import { RowEditorSheet } from './RowEditorSheet.tsx';
import { filterRows, listFilterChoices, type RowFilter } from './rowFilters.ts';
import { SaveImportFooter } from './SaveImportFooter.tsx';
import { SkippedRowList } from './SkippedRowList.tsx';
import { useImportReview } from './useImportReview.ts';

interface ImportReviewProps {
  name: string;
  table: Table;
  /** True when the table comes from text recognition. */
  isRecognized: boolean;
  products: Product[];
  currency: string;
}

export function ImportReview({
  name,
  table,
  isRecognized,
  products,
  currency,
}: ImportReviewProps): ReactElement {
  const review = useImportReview(table, products, currency);
  const { rows, editRow } = review;
  const { skippedRows } = review.priceList;
  const [editedRow, setEditedRow] = useState<ReviewedRow | null>(null);
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('all');
  const choices = useMemo(() => listFilterChoices(rows, skippedRows.length), [rows, skippedRows]);
  // A filter disappears with its last row, such as the last one to fix.
  const filter = choices.some(({ value }) => value === chosenFilter) ? chosenFilter : 'all';
  const visibleRows = useMemo(() => filterRows(rows, filter), [rows, filter]);
  const renderRow = useCallback(
    (row: ReviewedRow) => (
      <ReviewRow row={row} currency={currency} onOpen={setEditedRow} onEdit={editRow} />
    ),
    [currency, editRow],
  );

  // In a short window the card scrolls with the rows, which would otherwise have too little room.
  const isCardPinned = !useIsShortWindow();
  const sourceCard = (
    <ImportSourceCard
      name={name}
      isRecognized={isRecognized}
      priceList={review.priceList}
      onOpenColumns={() => setIsColumnsSheetOpen(true)}
    />
  );
  const listHeader = (
    <>
      {!isCardPinned && <View style={styles.scrollingCard}>{sourceCard}</View>}
      <ImportNotices review={review} isRecognized={isRecognized} />
    </>
  );

  return (
    <>
      <OfflineBanner />
      {isCardPinned && <ContentColumn>{sourceCard}</ContentColumn>}
      <FilterChips choices={choices} value={filter} onChange={setChosenFilter} />
      {filter === 'skipped' ? (
        <SkippedRowList skippedRows={skippedRows} />
      ) : (
        <CardList
          items={visibleRows}
          renderRow={renderRow}
          header={listHeader}
          scrollResetKey={filter}
        />
      )}
      <SaveImportFooter
        rows={rows}
        currency={currency}
        hasUnsavedWork={review.hasEdits || isRecognized}
      />
      {isColumnsSheetOpen && (
        <ColumnsSheet
          table={table}
          mapping={review.priceList.mapping}
          onChange={(mapping) => review.changeOptions({ mapping })}
          onClose={() => setIsColumnsSheetOpen(false)}
        />
      )}
      {editedRow && (
        <RowEditorSheet
          row={editedRow}
          products={products}
          currency={currency}
          onEdit={(edit) => review.submitRow(editedRow, edit)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ scrollingCard: { paddingBottom: spacing.md } });
