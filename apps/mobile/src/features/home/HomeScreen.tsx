import type { HomeSummary } from '@shop/core/api/home';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { useWindowLayout } from '../../ui/layout.ts';
import { ContentColumn, Screen, ScrollContent } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock, SkeletonSection } from '../../ui/Skeleton.tsx';
import { spacing } from '../../ui/theme.ts';
import { ShopIdentity } from '../profile/ShopIdentity.tsx';
import { ShopQrButton } from '../profile/ShopQrButton.tsx';
import { RestorePauseNotice } from '../restore/RestorePauseNotice.tsx';
import { ServerProblemNotice } from '../server/ServerProblemNotice.tsx';
import { WalletButton } from '../wallet/WalletButton.tsx';
import { HomeLayout } from './HomeLayout.tsx';
import { PendingActions } from './PendingActions.tsx';
import { useHomeSummaryQuery } from './queries.ts';
import { RecentOrders } from './RecentOrders.tsx';
import { SetupChecklist } from './SetupChecklist.tsx';
import { TotalsCard } from './TotalsCard.tsx';

const HOME_SKELETON = (
  <Skeleton>
    <HomeLayout
      totals={<SkeletonBlock height={252} />}
      tasks={<SkeletonSection rowCount={2} />}
      orders={<SkeletonSection rowCount={5} />}
    />
  </Skeleton>
);

function HomeHeader(): ReactElement {
  const buttons = (
    <>
      <ShopQrButton />
      <WalletButton />
    </>
  );
  // The sidebar already shows the shop's name and status.
  if (useWindowLayout().hasSidebar) return <LargeHeader title="Home">{buttons}</LargeHeader>;
  return (
    <ContentColumn>
      <View style={styles.header}>
        <View style={styles.identity}>
          <ShopIdentity nameVariant="title" />
        </View>
        {buttons}
      </View>
    </ContentColumn>
  );
}

function HomeContent({ summary }: { summary: HomeSummary }): ReactElement {
  return (
    <ScrollContent onRefresh={useRefreshQueries()}>
      {summary.isPausedAfterRestore && <RestorePauseNotice />}
      <ServerProblemNotice />
      <HomeLayout
        totals={<TotalsCard totals={summary.totals} />}
        tasks={
          <>
            <SetupChecklist readiness={summary.readiness} />
            <PendingActions summary={summary} />
          </>
        }
        orders={<RecentOrders orders={summary.recentOrders} />}
      />
    </ScrollContent>
  );
}

export function HomeScreen(): ReactElement {
  const query = useHomeSummaryQuery();
  return (
    <Screen width="dashboard">
      <HomeHeader />
      {/* Without data, the query's error already says that the server is unreachable. */}
      {query.data && <OfflineBanner />}
      <QueryContent query={query} skeleton={HOME_SKELETON}>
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
  identity: { flex: 1 },
});
