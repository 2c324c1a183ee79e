import type { Invite } from '@shop/core/api/invites';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryList } from '../../connection/QueryList.tsx';
import { useIsOffline } from '../../connection/sessionContext.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Monogram } from '../../ui/Monogram.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { spacing } from '../../ui/theme.ts';
import { InviteBadge } from './InviteBadge.tsx';
import { NewInviteSheet } from './NewInviteSheet.tsx';
import { useInviteListQuery, useProfileQuery } from './queries.ts';

function OpenAccessNotice(): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice
        tone="info"
        icon={LockOpen}
        message="Your shop is open to all, so nobody needs an invite."
      />
    </View>
  );
}

export function InvitesScreen({ navigation }: DetailScreenProps<'Invites'>): ReactElement {
  const isOpenToAnyone = useProfileQuery().data?.access === 'open';
  const [isAdding, setIsAdding] = useState(false);
  const addButton = {
    label: 'Add invite',
    isDisabled: useIsOffline(),
    onPress: () => setIsAdding(true),
  };
  const renderRow = useCallback(
    (invite: Invite) => (
      <ListRow
        leading={<Monogram name={invite.label} />}
        title={invite.label}
        titleLineCount={2}
        subtitle={invite.code}
        trailing={<InviteBadge invite={invite} />}
        onPress={() => navigation.navigate('InviteDetail', { invite })}
      />
    ),
    [navigation],
  );

  function handleCreate(invite: Invite): void {
    setIsAdding(false);
    navigation.navigate('InviteDetail', { invite });
  }

  return (
    <Screen width="form">
      <ScreenHeader title="Invites">
        <IconButton {...addButton} icon={Plus} variant="plain" />
      </ScreenHeader>
      <OfflineBanner />
      <QueryList
        query={useInviteListQuery()}
        renderRow={renderRow}
        header={isOpenToAnyone ? <OpenAccessNotice /> : undefined}
        emptyState={
          <EmptyState
            icon={Ticket}
            tone="attention"
            title="No invites yet"
            message="Each invite is a code that lets one person in while your shop is invite only."
          >
            <Button {...addButton} />
          </EmptyState>
        }
      />
      {isAdding && <NewInviteSheet onCreate={handleCreate} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
