import { useNavigation } from '@react-navigation/native';
import type { ShopProfile } from '@shop/core/api/profile';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice.tsx';
import { useIsMessengerConnected } from '../server/queries.ts';

export function ProfileSyncNotice({ profile }: { profile: ShopProfile }): ReactElement | null {
  const navigation = useNavigation();
  const pendingMessage = useIsMessengerConnected()
    ? 'Updating your profile on Signal…'
    : 'Saved. Signal gets these changes once it’s connected.';
  switch (profile.messengerProfile.syncState) {
    case 'synced':
      return null;
    case 'pending':
      return <Notice tone="info" icon={RefreshCw} message={pendingMessage} />;
    case 'username_unavailable':
      return (
        <Notice
          tone="critical"
          icon={TriangleAlert}
          message={`The username ${profile.username} is taken. Choose another one.`}
          action={{ label: 'Change', onPress: () => navigation.navigate('ShopDetails') }}
        />
      );
  }
}
