import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { PagesPreview } from './PagesPreview.tsx';
import { TextPreview } from './TextPreview.tsx';
import { useCatalogueFile } from './useCatalogueFile.ts';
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
  const fileTask = useCatalogueFile(catalogue);
  const choices = FORMATS.filter(({ value }) => value !== 'images' || pdfRenderer !== null);
  return (
    <>
      <ContentColumn>
        <SegmentedControl choices={choices} value={format} onChange={setFormat} />
      </ContentColumn>
      {format === 'text' ? (
        <TextPreview catalogue={catalogue} />
      ) : (
        <PagesPreview fileTask={fileTask} format={format} />
      )}
    </>
  );
}

export function CatalogueShareScreen({
  navigation,
}: DetailScreenProps<'CatalogueShare'>): ReactElement {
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
            >
              <Button label="Back to products" onPress={() => navigation.goBack()} />
            </EmptyState>
          ) : (
            <CataloguePreview catalogue={catalogue} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
