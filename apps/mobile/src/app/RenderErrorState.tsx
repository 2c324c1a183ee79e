import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';

interface RenderErrorStateProps extends FallbackProps {
  secondaryButton?: ReactNode;
}

/** The fallback of an error boundary. It needs no navigator, so the app's root can show it too. */
export function RenderErrorState({
  resetErrorBoundary,
  secondaryButton,
}: RenderErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="attention"
      title="We couldn’t show this"
      message="If it keeps happening, update this app and your shop server."
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
      {secondaryButton}
    </EmptyState>
  );
}
