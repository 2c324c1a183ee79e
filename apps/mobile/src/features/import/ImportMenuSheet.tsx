import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import type { DetailParamList } from '../../navigation/routes.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useShowToast } from '../../ui/toast/useShowToast.ts';
import { useAsyncAction } from '../../ui/useAsyncAction.ts';
import { useExportProducts } from '../exports/useExportProducts.ts';
import { useOnDeviceAi } from '../settings/useOnDeviceAi.ts';

const MAX_PHOTO_SIZE_PIXELS = 3000;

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

type ImportParams = DetailParamList['Import'];

interface ImportMenuSheetProps {
  hasProducts: boolean;
  onClose: () => void;
}

export function ImportMenuSheet({ hasProducts, onClose }: ImportMenuSheetProps): ReactElement {
  const { filePicker, pdfRenderer } = usePlatformServices();
  const { openDetail } = useDetailNavigation();
  const showToast = useShowToast();
  const productExport = useExportProducts(onClose);
  const canRecognize = useOnDeviceAi().textRecognizer !== null;
  const isAvailableBySource = {
    table: true,
    pdf: canRecognize && pdfRenderer !== null,
    photo: canRecognize,
    scan: canRecognize,
  };

  async function pickInput(source: ImportParams['source']): Promise<ImportParams | null> {
    if (source === 'scan') return { source };
    const file = await (source === 'photo'
      ? filePicker.pickPhoto(MAX_PHOTO_SIZE_PIXELS)
      : filePicker.pickFile(source === 'pdf' ? ['pdf'] : ['csv', 'json']));
    return file && { source, file };
  }

  // The sheet stays open under the picker, which iOS cannot present while a modal is closing.
  const startImport = useAsyncAction(
    async (source: ImportParams['source']) => {
      const params = await pickInput(source);
      if (!params) return;
      onClose();
      openDetail({ name: 'Import', params });
    },
    () => showToast('error', 'That file couldn’t be opened. Try again.'),
  );

  return (
    <Sheet
      title="Import a price list"
      message="You review every row before anything is saved."
      onClose={onClose}
      footer={
        hasProducts && (
          <Button
            label="Export products as CSV"
            variant="secondary"
            onPress={productExport.run}
            {...getButtonState(productExport)}
          />
        )
      }
    >
      <Card>
        {SOURCES.filter(({ source }) => isAvailableBySource[source]).map(
          ({ source, icon, ...texts }) => (
            <ListRow
              key={source}
              {...texts}
              leading={<IconTile icon={icon} tone="success" />}
              hasChevron
              onPress={() => startImport.run(source)}
            />
          ),
        )}
      </Card>
    </Sheet>
  );
}
