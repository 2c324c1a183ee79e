import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen } from '../ui/Screen.tsx';
import { RenderErrorState } from './RenderErrorState.tsx';

interface ScreenErrorBoundaryProps {
  fallbackHeader: ReactNode;
  fallbackButton?: ReactNode;
  children: ReactNode;
}

/** Confines a render error to one screen. An uncaught one terminates a release build. */
export function ScreenErrorBoundary({
  fallbackHeader,
  fallbackButton,
  children,
}: ScreenErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={(fallbackProps) => (
        <Screen>
          {fallbackHeader}
          <RenderErrorState {...fallbackProps} secondaryButton={fallbackButton} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
