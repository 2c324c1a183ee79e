import { useNavigation } from '@react-navigation/native';
import type { ShopProfile } from '@shop/core/api/profile';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, radii, spacing } from '../../ui/theme.ts';
import { useShareAction } from '../../ui/useShareAction.ts';
import { MissingLinkState } from './MissingLinkState.tsx';
import { getShopName } from './profileLabels.ts';
import { ProfileSyncNotice } from './ProfileSyncNotice.tsx';
import { useSyncingProfileQuery } from './queries.ts';
import { renderQrPng } from './renderQrPng.ts';

const MAX_QR_SIZE = 240;
const MAX_QR_HEIGHT_FRACTION = 0.3;

const QR_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={400} />
  </Skeleton>
);

function ShopQrContent({ profile, link }: { profile: ShopProfile; link: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { fileStore, shareSheet } = usePlatformServices();
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().height * MAX_QR_HEIGHT_FRACTION);
  const shareLink = useShareAction(() => shareSheet.shareText(link));
  const shareImage = useShareAction(async () => {
    const path = fileStore.getCachePath('shop-qr-code.png');
    await fileStore.writeBytes(path, renderQrPng(link));
    await shareSheet.shareFiles([path], 'image/png');
  });

  return (
    <ScrollContent>
      <ProfileSyncNotice profile={profile} />
      <View style={styles.card}>
        <View style={styles.qrFrame}>
          <QrCode text={link} size={qrSize} label="QR code that opens a chat with your shop" />
        </View>
        <Text role="heading" variant="title" color="heroText" align="center">
          {getShopName(profile)}
        </Text>
        <Text variant="bodyMedium" color="heroHighlight" align="center" selectable>
          {profile.messengerProfile.username}
        </Text>
        <Text variant="secondary" color="heroTextSecondary" align="center">
          Scan to browse and order on Signal
        </Text>
      </View>
      <Button
        label="Share QR code"
        icon={Share}
        onPress={shareImage.run}
        isBusy={shareImage.isPending}
      />
      <Button label="Share link" icon={Link} variant="secondary" onPress={shareLink.run} />
      {profile.access === 'invite' && (
        <Notice
          tone="review"
          icon={Lock}
          message="New customers also need an invite code."
          action={{ label: 'Invites', onPress: () => navigation.navigate('Invites') }}
        />
      )}
    </ScrollContent>
  );
}

export function ShopQrCodeScreen(): ReactElement {
  return (
    <Screen width="form">
      <ScreenHeader title="QR code" />
      <OfflineBanner />
      <QueryContent query={useSyncingProfileQuery()} skeleton={QR_SKELETON}>
        {(profile) => {
          const { link } = profile.messengerProfile;
          return link ? (
            <ShopQrContent profile={profile} link={link} />
          ) : (
            <MissingLinkState profile={profile} />
          );
        }}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  qrFrame: {
    alignSelf: 'center',
    marginVertical: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.heroText,
  },
}));
