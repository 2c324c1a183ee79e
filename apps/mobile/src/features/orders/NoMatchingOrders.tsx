import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { OrderFilter } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { NoMatches } from '../../ui/NoMatches.tsx';

/** For these filters an empty list means that the owner's work is done. */
const COMPLETION_TEXTS: Partial<Record<OrderFilter, { title: string; message: string }>> = {
  paid: { title: 'Nothing to fulfil', message: 'Orders appear here once they’re paid.' },
  manual_payment_due: {
    title: 'No payments due',
    message: 'No order is waiting for a manual payment.',
  },
};

interface NoMatchingOrdersProps {
  filter: OrderFilter;
  hasSearchText: boolean;
  onShowAll: () => void;
}

export function NoMatchingOrders({
  filter,
  hasSearchText,
  onShowAll,
}: NoMatchingOrdersProps): ReactElement {
  const completionTexts = COMPLETION_TEXTS[filter];
  if (hasSearchText || !completionTexts) {
    const message = hasSearchText ? 'Try another name, number or filter.' : 'Try another filter.';
    return <NoMatches pluralName="orders" message={message} onShowAll={onShowAll} />;
  }
  return (
    <EmptyState icon={Check} {...completionTexts}>
      <Button label="Show all orders" variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}
