import type { ShopProfile } from '@shop/core/api/profile';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { isMessengerSetUp } from '../server/messengerStatus.ts';
import { useServerStatusQuery } from '../server/queries.ts';
import { useSetProfileField } from './queries.ts';

/** Describes the first unmet precondition for taking orders, other than `profile.isOpen`. */
function useUnmetPreconditionText(): string | undefined {
  const summary = useHomeSummaryQuery().data;
  const messenger = useServerStatusQuery().data?.messenger;
  if (!summary || !messenger) return undefined;
  const { readiness, isPausedAfterRestore } = summary;
  if (isPausedAfterRestore) return 'Paused until you review the restore on Home.';
  if (!readiness.hasProduct) return 'Opens once you add a product.';
  if (!readiness.hasDeliveryOption) return 'Opens once you add a delivery option.';
  if (!readiness.hasPaymentMethod) return 'Opens once you choose how to get paid.';
  if (!isMessengerSetUp(messenger)) return 'Opens once you connect Signal.';
  return undefined;
}

export function OpenForOrdersRow({ profile }: { profile: ShopProfile }): ReactElement {
  const unmetPreconditionText = useUnmetPreconditionText();
  const update = useSetProfileField('isOpen', {
    successMessage: ({ isOpen }) => (isOpen ? 'Ordering is on' : 'Ordering is off'),
  });
  // While the request is pending, the switch already shows the requested value.
  const isOpen = update.isPending ? !profile.isOpen : profile.isOpen;
  return (
    <SwitchRow
      title="Open for orders"
      subtitle={isOpen ? unmetPreconditionText : 'Customers can still follow and pay their orders.'}
      value={isOpen}
      onChange={update.run}
      isDisabled={update.isDisabled}
    />
  );
}
