import type { ReactElement } from 'react';
import { QueryContent } from '../connection/QueryContent.tsx';
import type { QueryState } from '../connection/SessionCache.ts';
import { Card } from '../ui/Card.tsx';
import { Screen } from '../ui/Screen.tsx';
import { ScreenHeader } from '../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton.tsx';

const FORM_SKELETON = (
  <Skeleton>
    <Card isPadded>
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock height={48} />
      <SkeletonBlock width="40%" height={12} />
      <SkeletonBlock height={104} />
    </Card>
  </Skeleton>
);

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactElement;
}

/** Shows an editor's loading or error screen until the data for its form has arrived. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen width="form">
      <ScreenHeader title={title} dismissal="cancel" />
      <QueryContent query={query} skeleton={FORM_SKELETON}>
        {children}
      </QueryContent>
    </Screen>
  );
}
