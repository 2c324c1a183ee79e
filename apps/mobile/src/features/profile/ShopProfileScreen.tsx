import { useNavigation } from '@react-navigation/native';
import type { ShopProfile } from '@shop/core/api/profile';
import { NATIVE_LANGUAGE_NAMES } from '@shop/core/messages/languages';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/Section.tsx';
import { Skeleton, SkeletonBlock, SkeletonSection } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { spacing } from '../../ui/theme.ts';
import { AccessSection } from './AccessSection.tsx';
import { formatTimeZone, getShopName } from './profileLabels.ts';
import { ProfileSyncNotice } from './ProfileSyncNotice.tsx';
import { useSyncingProfileQuery } from './queries.ts';
import { ShopAvatar } from './ShopAvatar.tsx';

const PROFILE_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={288} />
    <SkeletonSection rowCount={2} />
    <SkeletonSection rowCount={2} />
  </Skeleton>
);

function PublicProfileCard({ profile }: { profile: ShopProfile }): ReactElement {
  const navigation = useNavigation();
  const { username, link } = profile.messengerProfile;
  return (
    <Card>
      <CardBlock>
        <View style={styles.identity}>
          <View style={styles.avatar}>
            <ShopAvatar size={80} />
          </View>
          <Text role="heading" variant="title" align="center">
            {getShopName(profile)}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {profile.about || 'Customers see this profile in Signal.'}
          </Text>
        </View>
      </CardBlock>
      <ListRow
        leading={
          link ? <QrCode text={link} size={64} label="Preview" /> : <IconTile icon={QrCodeIcon} />
        }
        title="Share your QR code"
        subtitle={username ?? 'Needs a Signal username'}
        subtitleLineCount={username ? 1 : undefined}
        hasChevron
        onPress={() => navigation.navigate('ShopQrCode')}
      />
    </Card>
  );
}

export function ShopProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const refreshQueries = useRefreshQueries();
  const openShopDetails = (): void => navigation.navigate('ShopDetails');
  return (
    <Screen width="form">
      <ScreenHeader title="Shop profile">
        <TextButton label="Edit" onPress={openShopDetails} />
      </ScreenHeader>
      <OfflineBanner />
      <QueryContent query={useSyncingProfileQuery()} skeleton={PROFILE_SKELETON}>
        {(profile) => (
          <ScrollContent onRefresh={refreshQueries}>
            <ProfileSyncNotice profile={profile} />
            <PublicProfileCard profile={profile} />
            <AccessSection profile={profile} />
            <Section title="Chat and orders">
              <Card>
                <ListRow
                  leading={<IconTile icon={MessageCircle} tone="info" />}
                  title="Automatic replies"
                  subtitle={`Welcome and policies · ${NATIVE_LANGUAGE_NAMES[profile.language]}`}
                  hasChevron
                  onPress={() => navigation.navigate('ShopReplies')}
                />
                <ListRow
                  leading={<IconTile icon={Globe} tone="success" />}
                  title="Currency, time zone and expiry"
                  subtitle={`${profile.currency} · ${formatTimeZone(profile.timeZone)} · ${profile.orderExpiryHours}\u00a0h`}
                  hasChevron
                  onPress={openShopDetails}
                />
              </Card>
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
  identity: { gap: spacing.sm, paddingVertical: spacing.sm },
});
