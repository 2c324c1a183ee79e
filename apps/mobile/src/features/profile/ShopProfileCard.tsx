import type { ShopReadiness } from '@shop/core/api/home';
import type { ShopProfile } from '@shop/core/api/profile';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { ACCESS_MODE_TEXTS } from './accessModes.ts';
import { useSetProfileFields } from './queries.ts';
import { ShopAvatar } from './ShopAvatar.tsx';

function describeOpenState(
  isOpen: boolean,
  readiness: ShopReadiness | undefined,
): string | undefined {
  if (!isOpen) return 'Customers can still follow and pay their orders.';
  if (readiness?.hasProduct === false) return 'Opens once you add a product.';
  if (readiness?.hasDeliveryOption === false) return 'Opens once you add a delivery option.';
  if (readiness?.hasPaymentMethod === false) return 'Opens once you choose how to get paid.';
  return undefined;
}

export function ShopProfileCard({ profile }: { profile: ShopProfile }): ReactElement {
  const { openDetail, selectedRoute } = useDetailNavigation();
  const readiness = useHomeSummaryQuery().data?.readiness;
  const setShopOpen = useSetProfileFields(({ isOpen }) =>
    isOpen ? 'Ordering is on' : 'Ordering is paused',
  );
  // While the request is pending, the switch already shows the requested position.
  const isOpen = setShopOpen.isPending ? !profile.isOpen : profile.isOpen;
  const routeName = profile.name === '' ? 'ShopDetails' : 'ShopProfile';
  return (
    <Card>
      <ListRow
        leading={<ShopAvatar size={52} />}
        title={profile.name || 'Name your shop'}
        subtitle={`${profile.messengerProfile.username ?? 'No username'} · ${ACCESS_MODE_TEXTS[profile.access].shortLabel}`}
        hasChevron
        isSelected={selectedRoute?.name === routeName}
        onPress={() => openDetail({ name: routeName })}
      />
      <SwitchRow
        title="Open for orders"
        subtitle={describeOpenState(isOpen, readiness)}
        value={isOpen}
        onChange={(value) => setShopOpen.run({ isOpen: value })}
        isDisabled={setShopOpen.isDisabled}
      />
    </Card>
  );
}
