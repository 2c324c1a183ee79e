import type { SkippedRow, SkipReason } from '@shop/core/import/Table';
import { useMemo, type ReactElement } from 'react';
import { CardList } from '../../ui/CardList.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

const LABEL_BY_REASON: Record<SkipReason, string | undefined> = {
  empty: undefined,
  heading: 'A title or heading',
  total: 'A total',
  image: 'An extra image or option, without a price',
  parent: 'Its variants have the prices',
  other_text: 'Text without a price',
};

function renderRow({ text, reason, rowNumber }: SkippedRow): ReactElement {
  return (
    <ListRow
      title={text || 'Empty row'}
      titleLineCount={2}
      subtitle={LABEL_BY_REASON[reason]}
      value={rowNumber === undefined ? undefined : `Row ${rowNumber}`}
    />
  );
}

export function SkippedRowList({ skippedRows }: { skippedRows: SkippedRow[] }): ReactElement {
  const items = useMemo(
    () => skippedRows.map((row, index) => ({ ...row, id: String(index) })),
    [skippedRows],
  );
  return <CardList items={items} renderRow={renderRow} />;
}
