import { lazy, Suspense, type ReactElement } from 'react';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';

// The parser and its libraries are loaded with the first import.
const ImportFlow = lazy(async () => ({ default: (await import('./ImportFlow.tsx')).ImportFlow }));

export function ImportScreen({ route: { params } }: DetailScreenProps<'Import'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title={params.source === 'scan' ? 'Scan a price list' : 'Review import'}
        dismissal="cancel"
      />
      <Suspense fallback={<Skeleton />}>
        <ImportFlow {...params} />
      </Suspense>
    </Screen>
  );
}
