import ServerCrash from 'lucide-react-native/icons/server-crash';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Skeleton } from '../ui/Skeleton.tsx';
import { describeError } from './describeError.ts';
import type { QueryState } from './SessionCache.ts';
import { useRetryQueries } from './useRetryQueries.ts';

interface LoadErrorProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function LoadError({ error, onRetry, isRetrying }: LoadErrorProps): ReactElement {
  return (
    <EmptyState
      icon={ServerCrash}
      tone="attention"
      title="We couldn’t load this"
      message={describeError(error)}
    >
      <Button label="Try again" onPress={onRetry} isBusy={isRetrying} />
    </EmptyState>
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its skeleton or error while it has none. */
export function QueryContent<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const retry = useRetryQueries();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return <LoadError error={query.error} onRetry={retry.run} isRetrying={retry.isPending} />;
}
