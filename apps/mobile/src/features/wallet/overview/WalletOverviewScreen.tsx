import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../ui/CardList.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { MAX_CONTENT_WIDTH, useWindowLayout } from '../../../ui/layout.ts';
import { Screen, ScrollContent } from '../../../ui/Screen.tsx';
import { SectionHeader } from '../../../ui/Section.tsx';
import { spacing } from '../../../ui/theme.ts';
import { ActivityFooter } from '../activity/ActivityFooter.tsx';
import { ActivityRow } from '../activity/ActivityRow.tsx';
import { ActivitySheet } from '../activity/ActivitySheet.tsx';
import { listActivityItems, type ActivityItem } from '../activity/listActivityItems.ts';
import { PairShopCard } from '../PairShopCard.tsx';
import type { WalletScreenProps } from '../routes.ts';
import { useWalletState } from '../state/walletContext.ts';
import { SweepCard } from '../sweep/SweepCard.tsx';
import { WalletHeader } from '../WalletHeader.tsx';
import { AssetBalances } from './AssetBalances.tsx';
import { BalanceCard } from './BalanceCard.tsx';
import { StaleNotice } from './StaleNotice.tsx';
import { useWalletPolling } from './useWalletPolling.ts';

function AccountCards({ onRetry }: { onRetry: () => Promise<void> }): ReactElement {
  return (
    <View style={styles.cards}>
      <StaleNotice onRetry={onRetry} />
      <BalanceCard />
      <SweepCard />
      <AssetBalances />
      <PairShopCard />
    </View>
  );
}

/** The account's cards are above the activity, or beside it on a wide tablet. */
export function WalletOverviewScreen({
  navigation,
}: WalletScreenProps<'WalletOverview'>): ReactElement {
  const refresh = useWalletPolling();
  const hasTwoColumns = useWindowLayout().hasSidebar;
  const { transactions, history } = useWalletState().record;
  const items = useMemo(
    () => listActivityItems(transactions, history.transfers),
    [transactions, history.transfers],
  );
  const [selectedId, setSelectedId] = useState<string>();
  const selectedItem = items.find(({ id }) => id === selectedId);
  const renderRow = useCallback(
    (item: ActivityItem) => <ActivityRow item={item} onPress={() => setSelectedId(item.id)} />,
    [],
  );

  const header = (
    <>
      {!hasTwoColumns && <AccountCards onRetry={refresh} />}
      <SectionHeader title="Activity" />
    </>
  );

  return (
    <Screen width={hasTwoColumns ? 'dashboard' : 'page'}>
      <WalletHeader>
        <IconButton
          icon={Ellipsis}
          label="Wallet settings"
          variant="plain"
          onPress={() => navigation.navigate('WalletSettings')}
        />
      </WalletHeader>
      <View style={styles.columns}>
        {hasTwoColumns && (
          <View style={styles.column}>
            <ScrollContent onRefresh={refresh}>
              <AccountCards onRetry={refresh} />
            </ScrollContent>
          </View>
        )}
        <View style={styles.column}>
          <CardList
            items={items}
            renderRow={renderRow}
            header={header}
            footer={<ActivityFooter isEmpty={items.length === 0} />}
            onRefresh={refresh}
          />
        </View>
      </View>
      {selectedItem && (
        <ActivitySheet item={selectedItem} onClose={() => setSelectedId(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingBottom: spacing.sm },
  columns: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.dashboard,
    alignSelf: 'center',
  },
  column: { flex: 1 },
});
