import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card.tsx';
import { SkeletonRows } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { spacing, useColors } from '../../../ui/theme.ts';
import { useWalletNavigation } from '../routes.ts';
import { useWalletState } from '../state/walletContext.ts';
import { useActivitySearch } from './useActivitySearch.ts';

function StatusLine({ message, isBusy }: { message: string; isBusy?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.statusLine}>
      {isBusy && <ActivityIndicator color={colors.accent} />}
      <Text variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

function NoActivity(): ReactElement {
  const navigation = useWalletNavigation();
  return (
    <Card isPadded>
      <View style={styles.empty}>
        <Text variant="heading">No activity yet</Text>
        <Text variant="secondary" color="textSecondary" align="center">
          Your transfers on Base appear here.
        </Text>
        <TextButton label="Show my address" onPress={() => navigation.navigate('Receive')} />
      </View>
    </Card>
  );
}

/** Runs the activity search, and shows its state under the list. */
export function ActivityFooter({ isEmpty }: { isEmpty: boolean }): ReactElement | null {
  const { status, loadOlder } = useActivitySearch();
  const { record, isStale } = useWalletState();
  const isUnread = record.refreshedAtMs === null;

  if (status === 'failed' || (isUnread && isStale)) {
    return <StatusLine message="Some activity didn’t load. We’ll keep trying." />;
  }
  if (isUnread) return <SkeletonRows rowCount={3} />;
  if (status === 'searching') return <StatusLine message="Looking for transfers…" isBusy />;
  if (status === 'paused') return <TextButton label="Load older" onPress={loadOlder} />;
  return isEmpty ? <NoActivity /> : null;
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  message: { flexShrink: 1 },
  empty: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
});
