import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import type { DetailParamList } from '../../navigation/routes.ts';
import type { PickedFile } from '../../platform/files.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { CameraGate } from '../../ui/camera/CameraGate.tsx';
import { PageCapture } from '../../ui/camera/PageCapture.tsx';
import { useCapturedPages } from '../../ui/camera/useCapturedPages.ts';
import { ImportHeader } from './ImportHeader.tsx';
import { PriceListReader } from './PriceListReader.tsx';
import type { PriceListInput } from './readPriceList.ts';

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
          exitLabel="Back to the camera"
          onExit={() => setInput(null)}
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

function FileImport({
  source,
  file,
}: {
  source: 'table' | 'pdf' | 'photo';
  file: PickedFile;
}): ReactElement {
  const navigation = useNavigation();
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
        exitLabel="Back to products"
        onExit={() => navigation.goBack()}
      />
    </>
  );
}

export function ImportFlow(params: DetailParamList['Import']): ReactElement {
  return params.source === 'scan' ? <ScanImport /> : <FileImport {...params} />;
}
