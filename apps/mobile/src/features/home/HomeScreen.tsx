import type { HomeSummary } from '@shop/core/api/home';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { useWindowLayout } from '../../ui/layout.ts';
import { ContentColumn, Screen, ScrollContent } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { spacing } from '../../ui/theme.ts';
import { ShopIdentity } from '../profile/ShopIdentity.tsx';
import { ShopQrButton } from '../profile/ShopQrButton.tsx';
import { RestorePauseNotice } from '../restore/RestorePauseNotice.tsx';
import { ServerProblemNotice } from '../server/ServerProblemNotice.tsx';
import { WalletButton } from '../wallet/WalletButton.tsx';
import { PendingActions } from './PendingActions.tsx';
import { useHomeSummaryQuery } from './queries.ts';
import { RecentOrders } from './RecentOrders.tsx';
import { SetupChecklist } from './SetupChecklist.tsx';
import { TotalsCard } from './TotalsCard.tsx';

/** Two columns on a tablet, and one on a phone. */
function HomeColumns({
  children,
  orders,
}: {
  children: ReactNode;
  orders: ReactElement;
}): ReactElement {
  const { isSplit } = useWindowLayout();
  return (
    <View style={isSplit ? styles.columns : styles.stack}>
      <View style={[styles.stack, isSplit && styles.column]}>{children}</View>
      <View style={isSplit && styles.column}>{orders}</View>
    </View>
  );
}

const HOME_SKELETON = (
  <Skeleton>
    <HomeColumns orders={<SkeletonRows rowCount={5} />}>
      <SkeletonBlock height={252} />
      <SkeletonBlock width={110} height={16} />
    </HomeColumns>
  </Skeleton>
);

function HomeHeader(): ReactElement {
  // The sidebar already shows the shop's name and status.
  if (useWindowLayout().hasSidebar)
    return (
      <LargeHeader title="Home">
        <ShopQrButton />
        <WalletButton />
      </LargeHeader>
    );
  return (
    <ContentColumn>
      <View style={styles.header}>
        <View style={styles.column}>
          <ShopIdentity nameVariant="title" />
        </View>
        <ShopQrButton />
        <WalletButton />
      </View>
    </ContentColumn>
  );
}

function HomeContent({ summary }: { summary: HomeSummary }): ReactElement {
  const { totals, readiness, pendingActionCounts, recentOrders, isRecoveryKeyStored } = summary;
  const hasActivity =
    recentOrders.length > 0 || Object.values(pendingActionCounts).some((count) => count > 0);
  return (
    <ScrollContent onRefresh={useRefreshQueries()}>
      {summary.isPausedAfterRestore && <RestorePauseNotice />}
      <ServerProblemNotice />
      <HomeColumns orders={<RecentOrders orders={recentOrders} />}>
        <TotalsCard totals={totals} />
        <SetupChecklist readiness={readiness} />
        {(hasActivity || !isRecoveryKeyStored) && (
          <PendingActions counts={pendingActionCounts} isRecoveryKeyStored={isRecoveryKeyStored} />
        )}
      </HomeColumns>
    </ScrollContent>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <Screen width="dashboard">
      <HomeHeader />
      <OfflineBanner />
      <QueryContent query={useHomeSummaryQuery()} skeleton={HOME_SKELETON}>
        {(summary) => <HomeContent summary={summary} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
