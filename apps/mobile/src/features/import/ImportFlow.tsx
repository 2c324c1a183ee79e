import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { CameraGate } from '../../ui/camera/CameraGate.tsx';
import { PageCapture } from '../../ui/camera/PageCapture.tsx';
import { useCapturedPages } from '../../ui/camera/useCapturedPages.ts';
import { ImportHeader } from './ImportHeader.tsx';
import { PriceListReader } from './PriceListReader.tsx';
import type { PriceListInput } from './readPriceList.ts';
import { usePickImportSource, type ImportParams } from './usePickImportSource.ts';

const MAX_SCAN_PAGE_COUNT = 10;

function ScanImport(): ReactElement {
  const pages = useCapturedPages();
  const [input, setInput] = useState<PriceListInput | null>(null);
  const finishButton = {
    label: 'Read prices',
    onPress: () => setInput({ kind: 'images', paths: pages.paths }),
  };
  return (
    <>
      <ImportHeader isScanning={input === null} />
      {input ? (
        <PriceListReader
          name={`Scan, ${formatCount(pages.paths.length, 'page')}`}
          input={input}
          retryButton={{ label: 'Back to the camera', onPress: () => setInput(null) }}
          onCancel={() => setInput(null)}
        />
      ) : (
        <CameraGate>
          <PageCapture
            pages={pages}
            maxPageCount={MAX_SCAN_PAGE_COUNT}
            finishButton={finishButton}
          />
          <DiscardGuard isActive={pages.paths.length > 0} />
        </CameraGate>
      )}
    </>
  );
}

interface FileImportProps extends Pick<DetailScreenProps<'Import'>, 'navigation'> {
  params: Exclude<ImportParams, { source: 'scan' }>;
}

function FileImport({ navigation, params: { source, file } }: FileImportProps): ReactElement {
  const pickSource = usePickImportSource((params) => navigation.setParams(params));
  const { fileStore } = usePlatformServices();
  useEffect(() => () => void fileStore.deleteFile(file.path), [fileStore, file.path]);
  const input = useMemo(
    (): PriceListInput =>
      source === 'photo' ? { kind: 'images', paths: [file.path] } : { kind: source, file },
    [source, file],
  );
  return (
    <>
      <ImportHeader />
      <PriceListReader
        name={file.name}
        input={input}
        retryButton={{
          label: source === 'photo' ? 'Choose another photo' : 'Choose another file',
          onPress: () => pickSource.run(source),
        }}
        onCancel={() => navigation.goBack()}
      />
    </>
  );
}

export function ImportFlow({
  navigation,
  route: { params },
}: DetailScreenProps<'Import'>): ReactElement {
  if (params.source === 'scan') return <ScanImport />;
  return <FileImport navigation={navigation} params={params} />;
}
