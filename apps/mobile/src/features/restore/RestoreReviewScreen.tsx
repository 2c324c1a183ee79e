import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatShortDate, formatTime } from '../../format/dates.ts';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen, ScreenFooter, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { DeviceList } from '../devices/DeviceList.tsx';
import { useDeviceListQuery } from '../devices/queries.ts';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { OpenOrdersCard } from './OpenOrdersCard.tsx';
import { PaymentScanRow } from './PaymentScanRow.tsx';
import { useCompleteRestoreReview, useRestoreReviewQuery } from './queries.ts';
import { RevertedChangesCard } from './RevertedChangesCard.tsx';

const REVIEW_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={80} />
    <SkeletonRows rowCount={1} />
    <SkeletonRows rowCount={2} />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

function ResumeFooter(): ReactElement {
  return (
    <ScreenFooter>
      <ConfirmedActionButton
        label="Resume shop"
        confirmation={{
          title: 'Resume your shop?',
          message:
            'It sends waiting messages and takes orders again. Make sure that it no longer runs on another computer.',
          dismissLabel: 'Keep paused',
        }}
        mutation={useCompleteRestoreReview()}
      />
    </ScreenFooter>
  );
}

function ResumedState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Store}
      title="Your shop is running again"
      message="New order numbers skip ahead, so that none is used twice."
    >
      <Button label="Check backups" onPress={() => navigation.navigate('Backups')} />
    </EmptyState>
  );
}

export function RestoreReviewScreen(): ReactElement {
  const refreshQueries = useRefreshQueries();
  const query = combineQueries(
    useRestoreReviewQuery(),
    combineQueries(useHomeSummaryQuery(), useDeviceListQuery()),
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Review restore" />
      <OfflineBanner />
      <QueryContent query={query} skeleton={REVIEW_SKELETON}>
        {([{ restore, unmatchedPayments }, [summary, devices]]) =>
          !restore || restore.isReviewed ? (
            <ResumedState />
          ) : (
            <>
              <ScrollContent onRefresh={refreshQueries}>
                <Notice
                  tone="attention"
                  icon={CirclePause}
                  title={`Restored to ${formatShortDate(restore.backupCreatedAt)}, ${formatTime(restore.backupCreatedAt)}`}
                  message="Later orders and changes are missing. Your shop stays paused while you check it."
                />
                <Section title="Payments">
                  <Card>
                    <PaymentScanRow
                      scanState={restore.scanState}
                      paymentCount={unmatchedPayments.length}
                    />
                  </Card>
                </Section>
                <Section title="Devices">
                  <DeviceList devices={devices.items} />
                </Section>
                <Footnote>Devices that you removed after the backup have access again.</Footnote>
                <Section title="Open orders">
                  <OpenOrdersCard counts={summary.openOrderCounts} />
                </Section>
                <Footnote>Update any that were paid, sent or cancelled since.</Footnote>
                <Section title="Also check">
                  <RevertedChangesCard />
                </Section>
              </ScrollContent>
              <ResumeFooter />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
