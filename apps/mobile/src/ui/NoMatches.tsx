import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

interface NoMatchesProps {
  /** Names the list's items, such as `orders`. */
  pluralName: string;
  message: string;
  onShowAll: () => void;
}

/** The state of a list whose search or filter leaves nothing. */
export function NoMatches({ pluralName, message, onShowAll }: NoMatchesProps): ReactElement {
  return (
    <EmptyState icon={SearchX} tone="neutral" title={`No matching ${pluralName}`} message={message}>
      <Button label={`Show all ${pluralName}`} variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
