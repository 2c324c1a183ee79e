import type { ShopProfile } from '@shop/core/api/profile';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ACCESS_MODE_TEXTS } from './accessModes.ts';
import { OpenForOrdersRow } from './OpenForOrdersRow.tsx';
import { ShopAvatar } from './ShopAvatar.tsx';

export function ShopProfileCard({ profile }: { profile: ShopProfile }): ReactElement {
  const { openDetail, selectedRoute } = useDetailNavigation();
  const routeName = profile.name === '' ? 'ShopDetails' : 'ShopProfile';
  const username = profile.messengerProfile.username ?? 'No username';
  return (
    <Card>
      <ListRow
        leading={<ShopAvatar size={52} />}
        title={profile.name || 'Name your shop'}
        titleLineCount={2}
        subtitle={`${username} · ${ACCESS_MODE_TEXTS[profile.access].shortLabel}`}
        hasChevron
        isSelected={selectedRoute?.name === routeName}
        onPress={() => openDetail({ name: routeName })}
      />
      <OpenForOrdersRow profile={profile} />
    </Card>
  );
}
