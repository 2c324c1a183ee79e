import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import { formatCatalogueText } from '@shop/core/catalogue/formatCatalogueText';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ScreenFooter, ScrollContent } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useShareAction } from '../../ui/useShareAction.ts';

// iOS draws nothing for a text view that is many screens tall.
const MAX_PREVIEW_LINE_COUNT = 80;

export function TextPreview({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const { shareSheet } = usePlatformServices();
  const text = useMemo(() => formatCatalogueText(catalogue), [catalogue]);
  const share = useShareAction(() => shareSheet.shareText(text));
  const lines = text.split('\n');
  const hiddenLineCount = lines.length - MAX_PREVIEW_LINE_COUNT;
  return (
    <>
      <ScrollContent>
        <Card isPadded>
          <Text variant="secondary">{lines.slice(0, MAX_PREVIEW_LINE_COUNT).join('\n')}</Text>
        </Card>
        {hiddenLineCount > 0 && (
          <Footnote>The shared text has {formatCount(hiddenLineCount, 'more line')}.</Footnote>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button label="Share text" icon={Share} onPress={share.run} isBusy={share.isPending} />
      </ScreenFooter>
    </>
  );
}
