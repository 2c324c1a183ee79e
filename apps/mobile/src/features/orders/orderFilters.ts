import type { HomeSummary } from '@shop/core/api/home';
import type { OrderListInput } from '@shop/core/api/orders';
import type { OrderFilter } from '../../navigation/routes.ts';
import type { Choice } from '../../ui/FilterChips.tsx';

export function getFilterParameters(filter: OrderFilter): OrderListInput {
  if (filter === 'all') return {};
  if (filter === 'manual_payment_due')
    return { state: 'awaiting_payment', paymentMethod: 'manual' };
  return { state: filter };
}

export function listFilterChoices(
  filter: OrderFilter,
  summary: HomeSummary | undefined,
): Choice<OrderFilter>[] {
  const choices: Choice<OrderFilter>[] = [
    { value: 'all', label: 'All' },
    { value: 'paid', label: 'To fulfil', count: summary?.pendingActionCounts.ordersToFulfil },
    {
      value: 'manual_payment_due',
      label: 'Payments due',
      count: summary?.pendingActionCounts.manualPaymentsDue,
    },
    {
      value: 'awaiting_payment',
      label: 'Awaiting payment',
      count: summary?.openOrderCounts.awaiting_payment,
    },
    { value: 'awaiting_checks', label: 'Checks', count: summary?.openOrderCounts.awaiting_checks },
    { value: 'confirmed', label: 'Confirmed', count: summary?.openOrderCounts.confirmed },
    { value: 'fulfilled', label: 'Fulfilled' },
    { value: 'cancelled', label: 'Cancelled' },
  ];
  // "Payments due" is a subset of "Awaiting payment", and appears only when Home has selected it.
  return choices.filter(({ value }) => value !== 'manual_payment_due' || value === filter);
}
