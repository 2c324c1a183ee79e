import type { ShopProfile } from '@shop/core/api/profile';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../ui/Notice.tsx';
import { useIsMessengerConnected } from '../server/queries.ts';
import { UsernameSheet } from './UsernameSheet.tsx';

function UnavailableUsernameNotice({ username }: { username: string }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Notice
        tone="critical"
        icon={TriangleAlert}
        message={`The username ${username} is taken. Choose another one.`}
        action={{ label: 'Change', onPress: () => setIsEditing(true) }}
      />
      {isEditing && (
        <UsernameSheet initialUsername={username} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

export function ProfileSyncNotice({ profile }: { profile: ShopProfile }): ReactElement | null {
  const pendingMessage = useIsMessengerConnected()
    ? 'Updating your profile on Signal…'
    : 'Saved. Signal gets these changes once it’s connected.';
  switch (profile.messengerProfile.syncState) {
    case 'synced':
      return null;
    case 'pending':
      return <Notice tone="info" icon={RefreshCw} message={pendingMessage} />;
    case 'username_unavailable':
      return <UnavailableUsernameNotice username={profile.username} />;
  }
}
