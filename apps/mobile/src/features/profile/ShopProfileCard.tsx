import type { ShopProfile } from '@shop/core/api/profile';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline, useRefreshQueries } from '../../connection/sessionContext.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { ACCESS_MODE_TEXTS } from './accessModes.ts';
import { OpenForOrdersRow } from './OpenForOrdersRow.tsx';
import { useProfileQuery } from './queries.ts';
import { ShopAvatar } from './ShopAvatar.tsx';

const CARD_SKELETON = (
  <View accessible role="progressbar" aria-label="Loading">
    <SkeletonRows rowCount={2} />
  </View>
);

function LoadedProfileCard({ profile }: { profile: ShopProfile }): ReactElement {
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

export function ShopProfileCard(): ReactElement | null {
  const { data: profile, error } = useProfileQuery();
  const isOffline = useIsOffline();
  const refreshQueries = useRefreshQueries();
  if (profile) return <LoadedProfileCard profile={profile} />;
  if (!error) return CARD_SKELETON;
  // `OfflineBanner` already offers a retry.
  if (isOffline) return null;
  return (
    <Notice
      tone="attention"
      icon={CloudAlert}
      message="We couldn’t load this shop’s profile."
      action={{ label: 'Retry', onPress: () => void refreshQueries() }}
    />
  );
}
