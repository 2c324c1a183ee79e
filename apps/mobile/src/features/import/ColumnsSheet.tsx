import { quoteCell } from '@shop/core/import/cells/quoteCell';
import {
  MAPPED_FIELDS,
  type ColumnMapping,
  type MappedField,
} from '@shop/core/import/columns/ColumnMapping';
import { getCell, type Table } from '@shop/core/import/Table';
import { omitBy } from 'es-toolkit/object';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SelectSheet } from '../../ui/SelectSheet.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

const NO_COLUMN = { value: 'none', label: 'Not imported' };

const LABEL_BY_FIELD: Record<MappedField, string> = {
  name: 'Name',
  variant: 'Size or variant',
  price: 'Price',
  stock: 'Stock',
  description: 'Description',
  category: 'Category',
};

function getColumnName({ headers }: Table, columnIndex: number | undefined): string {
  return columnIndex === undefined
    ? NO_COLUMN.label
    : headers[columnIndex] || `Column ${columnIndex + 1}`;
}

/** Returns the column's first value in quotation marks, or undefined for an empty column. */
function quoteExample({ rows }: Table, columnIndex: number | undefined): string | undefined {
  const filledRow = rows.find((row) => getCell(row, columnIndex) !== '');
  return filledRow && quoteCell(getCell(filledRow, columnIndex).replace(/\s+/g, ' '));
}

function listColumnChoices(table: Table): Choice<string>[] {
  const columns = table.headers.flatMap((_header, index) => {
    const example = quoteExample(table, index);
    if (example === undefined) return [];
    return { value: String(index), label: `${getColumnName(table, index)}: ${example}` };
  });
  return [NO_COLUMN, ...columns];
}

interface ColumnsSheetProps {
  table: Table;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnsSheet({
  table,
  mapping,
  onChange,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const [editedField, setEditedField] = useState<MappedField | null>(null);

  function handleSelect(field: MappedField, value: string): void {
    const columnIndex = value === NO_COLUMN.value ? undefined : Number(value);
    onChange({ ...omitBy(mapping, (index) => index === columnIndex), [field]: columnIndex });
  }

  return (
    <Sheet
      title="Columns"
      message="Choose where each detail comes from. What isn’t imported stays as it is."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Card>
        {MAPPED_FIELDS.map((field) => (
          <ListRow
            key={field}
            title={LABEL_BY_FIELD[field]}
            subtitle={quoteExample(table, mapping[field])}
            subtitleLineCount={1}
            value={getColumnName(table, mapping[field])}
            hasChevron
            onPress={() => setEditedField(field)}
          />
        ))}
      </Card>
      {editedField && (
        <SelectSheet
          title={`${LABEL_BY_FIELD[editedField]} column`}
          choices={listColumnChoices(table)}
          value={String(mapping[editedField] ?? NO_COLUMN.value)}
          onChange={(value) => handleSelect(editedField, value)}
          onClose={() => setEditedField(null)}
        />
      )}
    </Sheet>
  );
}
