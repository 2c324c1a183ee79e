import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import type { PdfRenderer } from '../../platform/onDeviceAi.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ContentColumn, ScreenFooter } from '../../ui/Screen.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { DocumentPages } from '../documents/DocumentPages.tsx';
import { useShareAction } from '../profile/useShareAction.ts';
import type { CataloguePdfFile, CataloguePdfState } from './useCataloguePdf.ts';

const IMAGE_WIDTH_PIXELS = 1600;
// Messengers accept about this many images in one message.
const MAX_IMAGE_COUNT = 30;
const MAX_LISTED_CHARACTER_COUNT = 12;

type PageFormat = 'pdf' | 'images';

async function renderPageImages(
  pdfRenderer: PdfRenderer,
  { path, pageCount }: CataloguePdfFile,
): Promise<string[]> {
  const imagePaths: string[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    imagePaths.push(await pdfRenderer.renderPdfPage(path, pageIndex, IMAGE_WIDTH_PIXELS));
  }
  return imagePaths;
}

function listWarnings({ missingCharacters, omittedPhotoCount }: CataloguePdfFile): string[] {
  const characters = missingCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  const remainder = missingCharacters.length > MAX_LISTED_CHARACTER_COUNT ? ' and others' : '';
  return [
    characters !== '' &&
      `The pages can’t show ${characters}${remainder}, and use a similar letter or “?” instead. Text keeps every character.`,
    omittedPhotoCount > 0 &&
      `${formatCount(omittedPhotoCount, 'photo')} didn’t load or would make the file too large to send.`,
  ].filter((warning) => warning !== false);
}

function BuiltPages({
  file,
  format,
}: {
  file: CataloguePdfFile;
  format: PageFormat;
}): ReactElement {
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

export function PagesPreview({
  pdf,
  format,
}: {
  pdf: CataloguePdfState;
  format: PageFormat;
}): ReactElement {
  if (pdf.data) return <BuiltPages file={pdf.data} format={format} />;
  if (pdf.error) {
    return (
      <EmptyState
        icon={FileX}
        tone="attention"
        title="We couldn’t make the pages"
        message="Check that this device has free storage, or share the catalogue as text."
      >
        <Button label="Try again" onPress={pdf.retryBuild} />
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
