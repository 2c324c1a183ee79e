import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import type { PdfRenderer } from '../../platform/onDeviceAi.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { ContentColumn, ScreenFooter } from '../../ui/Screen.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { useShareAction } from '../../ui/useShareAction.ts';
import type { Task } from '../../ui/useTask.ts';
import { DocumentPages } from '../documents/DocumentPages.tsx';
import type { CatalogueFile } from './writeCatalogueFile.ts';

const IMAGE_WIDTH_PIXELS = 1600;
// Messengers accept about this many images in one message.
const MAX_IMAGE_COUNT = 30;
const MAX_LISTED_CHARACTER_COUNT = 12;

type PageFormat = 'pdf' | 'images';

async function renderPageImages(
  pdfRenderer: PdfRenderer,
  { path, pageCount }: CatalogueFile,
): Promise<string[]> {
  const imagePaths: string[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    imagePaths.push(await pdfRenderer.renderPdfPage(path, pageIndex, IMAGE_WIDTH_PIXELS));
  }
  return imagePaths;
}

function listWarnings({ missingCharacters, omittedPhotoCount }: CatalogueFile): string[] {
  const characters = missingCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  const remainder = missingCharacters.length > MAX_LISTED_CHARACTER_COUNT ? ' and others' : '';
  return [
    characters !== '' &&
      `The pages can’t show ${characters}${remainder}, so they use a similar letter or “?”. Share as text to keep them.`,
    omittedPhotoCount > 0 &&
      `${formatCount(omittedPhotoCount, 'photo')} didn’t load or would make the file too large to send.`,
  ].filter((warning) => warning !== false);
}

function BuiltPages({ file, format }: { file: CatalogueFile; format: PageFormat }): ReactElement {
  const { pdfRenderer, shareSheet } = usePlatformServices();
  const share = useShareAction(async () =>
    format === 'images' && pdfRenderer
      ? shareSheet.shareFiles(await renderPageImages(pdfRenderer, file), 'image/png')
      : shareSheet.shareFiles([file.path], 'application/pdf'),
  );
  const hasTooManyImages = format === 'images' && file.pageCount > MAX_IMAGE_COUNT;
  const warnings = hasTooManyImages
    ? [`A message holds up to ${MAX_IMAGE_COUNT} images. Share the PDF instead.`]
    : listWarnings(file);
  return (
    <>
      <ContentColumn>
        {warnings.map((warning) => (
          <Notice key={warning} tone="attention" message={warning} />
        ))}
      </ContentColumn>
      {pdfRenderer ? (
        <DocumentPages path={file.path} pageCount={file.pageCount} pdfRenderer={pdfRenderer} />
      ) : (
        <EmptyState
          icon={FileText}
          title="Your catalogue is ready"
          message={`It has ${formatCount(file.pageCount, 'page')}.`}
        />
      )}
      <ScreenFooter>
        <Button
          label={format === 'pdf' ? 'Share PDF' : `Share ${formatCount(file.pageCount, 'image')}`}
          icon={Share}
          onPress={share.run}
          isBusy={share.isPending}
          isDisabled={hasTooManyImages}
        />
      </ScreenFooter>
    </>
  );
}

interface PagesPreviewProps {
  fileTask: Task<CatalogueFile>;
  format: PageFormat;
}

export function PagesPreview({ fileTask, format }: PagesPreviewProps): ReactElement {
  if (fileTask.status === 'succeeded') return <BuiltPages file={fileTask.result} format={format} />;
  if (fileTask.status === 'failed') {
    return (
      <EmptyState
        icon={FileX}
        tone="attention"
        title="We couldn’t make the pages"
        message="Check that this device has free storage, or share the catalogue as text."
      >
        <Button label="Try again" onPress={fileTask.restart} />
      </EmptyState>
    );
  }
  if (fileTask.progress) {
    const { index, count } = fileTask.progress;
    return (
      <EmptyState
        icon={Images}
        title="Making your pages"
        message={`Adding photo ${index + 1} of ${count}`}
      >
        <ProgressBar label="Photos added" percent={((index + 1) / count) * 100} />
      </EmptyState>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={120} />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}
