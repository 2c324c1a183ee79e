import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen, ScreenFooter } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Skeleton, SkeletonBlock, SkeletonSection } from '../../ui/Skeleton.tsx';
import { useDeviceListQuery } from '../devices/queries.ts';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { useCompleteRestoreReview, useRestoreReviewQuery } from './queries.ts';
import { RestoreChecklist } from './RestoreChecklist.tsx';

const REVIEW_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={80} />
    <SkeletonSection rowCount={1} />
    <SkeletonSection rowCount={2} />
    <SkeletonSection rowCount={3} />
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
      message="New order numbers skip ahead, so that none is used twice. On a new computer, choose your backup folder again."
    >
      <Button label="Check backups" onPress={() => navigation.navigate('Backups')} />
      <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function RestoreReviewScreen(): ReactElement {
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
              <RestoreChecklist
                restore={restore}
                unmatchedPaymentCount={unmatchedPayments.length}
                openOrderCounts={summary.openOrderCounts}
                devices={devices.items}
              />
              <ResumeFooter />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
