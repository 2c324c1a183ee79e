import { useNavigation } from '@react-navigation/native';
import type { ShopProfile } from '@shop/core/api/profile';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../connection/sessionContext.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useIsMessengerConnected } from '../server/queries.ts';
import { suggestUsername } from './suggestUsername.ts';
import { UsernameSheet } from './UsernameSheet.tsx';

/** Says what the shop still needs before it has a link to share. */
export function MissingLinkState({ profile }: { profile: ShopProfile }): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isMessengerConnected = useIsMessengerConnected();
  const [isEditing, setIsEditing] = useState(false);
  const isUsernameTaken = profile.messengerProfile.syncState === 'username_unavailable';
  if (!isMessengerConnected) {
    return (
      <EmptyState
        icon={QrCode}
        title="Connect Signal first"
        message="Your QR code opens a Signal chat with your shop."
      >
        <Button label="Connect Signal" onPress={() => navigation.navigate('ConnectSignal')} />
      </EmptyState>
    );
  }
  if (profile.username !== '' && !isUsernameTaken) {
    return (
      <EmptyState
        icon={QrCode}
        tone="info"
        title="Your QR code is on its way"
        message="Signal is confirming your username."
      />
    );
  }
  return (
    <EmptyState
      icon={QrCode}
      tone={isUsernameTaken ? 'attention' : 'success'}
      title={isUsernameTaken ? 'That username is taken' : 'Get your QR code'}
      message="With a username, customers reach your shop without seeing its phone number."
    >
      <Button label="Choose a username" isDisabled={isOffline} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <UsernameSheet
          initialUsername={profile.username || suggestUsername(profile.name)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </EmptyState>
  );
}
