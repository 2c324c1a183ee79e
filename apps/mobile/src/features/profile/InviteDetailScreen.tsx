import type { Invite } from '@shop/core/api/invites';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { useMutation } from '../../connection/useMutation.ts';
import { DestructiveButton } from '../../forms/DestructiveButton.tsx';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useShareAction } from '../../ui/useShareAction.ts';
import { formatInvitation } from './formatInvitation.ts';
import { InviteBadge } from './InviteBadge.tsx';
import { useInviteListQuery, useProfileQuery } from './queries.ts';
import { useShopChatLink } from './useShopChatLink.ts';

function describeInvite({ used, isRevoked }: Invite): string {
  if (isRevoked) return 'They can’t place new orders. A new invite lets them back in.';
  if (used) return 'They’ve joined your shop. Nobody else can use this code.';
  return 'They send this code to your shop on Signal. It works once, for the first person who sends it.';
}

function ShareInviteButton({ code }: { code: string }): ReactElement {
  const { shareSheet } = usePlatformServices();
  const { name = '', language = 'en' } = useProfileQuery().data ?? {};
  const link = useShopChatLink();
  const share = useShareAction(() =>
    shareSheet.shareText(formatInvitation({ shopName: name, language, link, code })),
  );
  return <Button label="Share invite" icon={Share} onPress={share.run} />;
}

export function InviteDetailScreen({
  navigation,
  route,
}: DetailScreenProps<'InviteDetail'>): ReactElement {
  const { id } = route.params.invite;
  const invite =
    useInviteListQuery().data?.items.find((item) => item.id === id) ?? route.params.invite;
  const revocation = useMutation({
    sendRequest: (client) => client.revokeInvite(id),
    successMessage: 'Invite revoked',
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <Screen width="form">
      <ScreenHeader title="Invite" />
      <OfflineBanner />
      <ScrollContent>
        <Card isPadded>
          <View style={styles.summary}>
            <InviteBadge invite={invite} />
            <Text variant="heading" align="center">
              {invite.label}
            </Text>
            <Text variant="largeTitle" color="accent" align="center" selectable>
              {invite.code}
            </Text>
            <Text variant="secondary" color="textSecondary" align="center">
              {describeInvite(invite)}
            </Text>
          </View>
        </Card>
        {!invite.used && <ShareInviteButton code={invite.code} />}
        {!invite.isRevoked && (
          <DestructiveButton
            label="Revoke invite"
            confirmation={{
              title: `Revoke the invite for ${invite.label}?`,
              message: invite.used
                ? 'They can no longer place new orders. Their existing orders continue.'
                : 'Its code stops working.',
              dismissLabel: 'Keep invite',
            }}
            mutation={revocation}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
