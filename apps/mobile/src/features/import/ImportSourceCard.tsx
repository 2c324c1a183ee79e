import type { PriceList } from '@shop/core/import/parsePriceList';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { useIsLargeText, useIsNarrowWindow } from '../../ui/layout.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { TextButton } from '../../ui/TextButton.tsx';

interface ImportSourceCardProps {
  name: string;
  isRecognized: boolean;
  priceList: PriceList;
  onOpenColumns: () => void;
}

export function ImportSourceCard({
  name,
  isRecognized,
  priceList: { rows, skippedRows },
  onOpenColumns,
}: ImportSourceCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasIcon = !useIsNarrowWindow() && !isLargeText;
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
        trailing={<TextButton label="Columns" variant="secondaryStrong" onPress={onOpenColumns} />}
      />
    </Card>
  );
}
