import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { PagesPreview } from './PagesPreview.tsx';
import { TextPreview } from './TextPreview.tsx';
import { useCataloguePdf } from './useCataloguePdf.ts';
import { useCatalogueQuery } from './useCatalogueQuery.ts';

type ShareFormat = 'pdf' | 'images' | 'text';

const FORMATS: Choice<ShareFormat>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'images', label: 'Images' },
  { value: 'text', label: 'Text' },
];

function CataloguePreview({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const { pdfRenderer } = usePlatformServices();
  const [format, setFormat] = useState<ShareFormat>('pdf');
  const pdf = useCataloguePdf(catalogue);
  const choices = FORMATS.filter(({ value }) => value !== 'images' || pdfRenderer !== null);
  return (
    <>
      <ContentColumn>
        <SegmentedControl choices={choices} value={format} onChange={setFormat} />
      </ContentColumn>
      {format === 'text' ? (
        <TextPreview catalogue={catalogue} />
      ) : (
        <PagesPreview pdf={pdf} format={format} />
      )}
    </>
  );
}

export function CatalogueShareScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Share catalogue" />
      <OfflineBanner />
      <QueryContent query={useCatalogueQuery()}>
        {(catalogue) =>
          catalogue.sections.length === 0 ? (
            <EmptyState
              icon={EyeOff}
              tone="neutral"
              title="Nothing to share yet"
              message="Hidden products are left out. Show at least one to customers first."
            />
          ) : (
            <CataloguePreview catalogue={catalogue} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
