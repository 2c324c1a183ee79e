import { useEffect, useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { getButtonState } from '../../connection/useMutation.ts';
import { formatCount } from '../../format/numbers.ts';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import type { FileStore, PickedFile } from '../../platform/files.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { CameraGate } from '../../ui/camera/CameraGate.tsx';
import { PageCapture } from '../../ui/camera/PageCapture.tsx';
import { useCapturedPages } from '../../ui/camera/useCapturedPages.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import type { UploadedFile } from './UploadedFile.ts';
import { UploadStatusBanner } from './UploadStatusBanner.tsx';
import { useDocumentUpload } from './useDocumentUpload.ts';

const MAX_PAGE_COUNT = 10;

async function writeScanFile(fileStore: FileStore, pagePaths: string[]): Promise<PickedFile> {
  const { createScanPdf } = await import('./createScanPdf.ts');
  const jpegPages = await Promise.all(pagePaths.map((pagePath) => fileStore.readBytes(pagePath)));
  const pdfBytes = await createScanPdf(jpegPages);
  const path = fileStore.getCachePath(`scan-${createUuid()}.pdf`);
  await fileStore.writeBytes(path, pdfBytes);
  return { path, name: '', sizeBytes: pdfBytes.length };
}

export function DocumentScannerScreen({
  navigation,
}: DetailScreenProps<'DocumentScanner'>): ReactElement {
  const { fileStore } = usePlatformServices();
  const pages = useCapturedPages();
  const [file, setFile] = useState<UploadedFile | null>(null);
  const upload = useDocumentUpload({
    getFile: () => writeScanFile(fileStore, pages.paths),
    onUploaded: setFile,
  });
  // In an effect, so that the discard guard is off before the screen is replaced.
  useEffect(() => {
    if (file) navigation.replace('NewDocument', { file });
  }, [file, navigation]);

  return (
    <Screen width="form">
      <ScreenHeader title="Scan pages" dismissal="cancel" />
      <OfflineBanner />
      <UploadStatusBanner status={upload.status} />
      <CameraGate>
        <PageCapture
          pages={pages}
          maxPageCount={MAX_PAGE_COUNT}
          finishButton={{
            label: `Use ${formatCount(pages.paths.length, 'page')}`,
            onPress: upload.run,
            ...getButtonState(upload),
          }}
        />
      </CameraGate>
      <DiscardGuard isActive={pages.paths.length > 0 && file === null} />
    </Screen>
  );
}
