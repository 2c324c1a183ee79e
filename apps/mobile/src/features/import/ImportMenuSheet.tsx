import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useExportProducts } from '../exports/useExportProducts.ts';
import { useOnDeviceAi } from '../settings/useOnDeviceAi.ts';
import { usePickImportSource } from './usePickImportSource.ts';

const SOURCES = [
  {
    source: 'table',
    icon: FileSpreadsheet,
    title: 'CSV or JSON file',
    subtitle: 'From a spreadsheet or another shop',
  },
  { source: 'pdf', icon: FileText, title: 'PDF', subtitle: 'A price list or menu' },
  { source: 'photo', icon: ImageIcon, title: 'Photo', subtitle: 'From your photo library' },
  { source: 'scan', icon: Camera, title: 'Scan', subtitle: 'Printed pages, with the camera' },
] as const;

interface ImportMenuSheetProps {
  hasProducts: boolean;
  onClose: () => void;
}

export function ImportMenuSheet({ hasProducts, onClose }: ImportMenuSheetProps): ReactElement {
  const { pdfRenderer } = usePlatformServices();
  const { openDetail } = useDetailNavigation();
  const productExport = useExportProducts(onClose);
  const canRecognize = useOnDeviceAi().textRecognizer !== null;
  const isAvailableBySource = {
    table: true,
    pdf: canRecognize && pdfRenderer !== null,
    photo: canRecognize,
    scan: canRecognize,
  };

  // The sheet stays open under the picker, which iOS cannot present while a modal is closing.
  const pickSource = usePickImportSource((params) => {
    onClose();
    openDetail({ name: 'Import', params });
  });

  return (
    <Sheet
      title="Import a price list"
      message="You review every row before anything is saved."
      onClose={onClose}
    >
      <Card>
        {SOURCES.filter(({ source }) => isAvailableBySource[source]).map(
          ({ source, icon, ...texts }) => (
            <ListRow
              key={source}
              {...texts}
              leading={<IconTile icon={icon} tone="success" />}
              hasChevron
              onPress={() => pickSource.run(source)}
            />
          ),
        )}
      </Card>
      {hasProducts && (
        <Button
          label="Export products as CSV"
          variant="secondary"
          onPress={productExport.run}
          {...getButtonState(productExport)}
        />
      )}
    </Sheet>
  );
}
