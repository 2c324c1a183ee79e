import type { Table } from '@shop/core/import/Table';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { useIsLargeText, useIsNarrowWindow } from '../../ui/layout.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { ColumnsSheet } from './ColumnsSheet.tsx';
import type { ImportReviewState } from './useImportReview.ts';

interface ImportSourceCardProps {
  name: string;
  table: Table;
  isRecognized: boolean;
  review: ImportReviewState;
}

export function ImportSourceCard({
  name,
  table,
  isRecognized,
  review,
}: ImportSourceCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const hasIcon = !useIsNarrowWindow() && !isLargeText;
  const { rows, skippedRows, mapping } = review.priceList;
  const detail = skippedRows.length > 0 ? `${skippedRows.length} skipped` : 'nothing saved yet';
  return (
    <Card>
      <ListRow
        leading={
          hasIcon && <IconTile icon={isRecognized ? ScanText : FileSpreadsheet} tone="success" />
        }
        title={name}
        titleLineCount={1}
        subtitle={`${formatCount(rows.length, 'row')} · ${detail}`}
        trailing={
          <TextButton
            label="Columns"
            variant="secondaryStrong"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <ColumnsSheet
          table={table}
          mapping={mapping}
          onChange={(newMapping) => review.changeOptions({ mapping: newMapping })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
