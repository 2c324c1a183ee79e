import { lazy, Suspense, type ReactElement } from 'react';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { ImportHeader } from './ImportHeader.tsx';

// The parser and its libraries are loaded with the first import.
const ImportFlow = lazy(async () => ({ default: (await import('./ImportFlow.tsx')).ImportFlow }));

export function ImportScreen(props: DetailScreenProps<'Import'>): ReactElement {
  return (
    <Screen>
      <Suspense
        fallback={
          <>
            <ImportHeader isScanning={props.route.params.source === 'scan'} />
            <Skeleton />
          </>
        }
      >
        <ImportFlow {...props} />
      </Suspense>
    </Screen>
  );
}
