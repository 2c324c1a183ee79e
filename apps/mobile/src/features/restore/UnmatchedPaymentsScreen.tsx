import type { UnmatchedPayment } from '@shop/core/api/backup';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen, ScrollContent } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { useRestoreReviewQuery } from './queries.ts';
import { UnmatchedPaymentCard } from './UnmatchedPaymentCard.tsx';

const PAYMENTS_SKELETON = (
  <Skeleton>
    <SkeletonBlock height={220} />
    <SkeletonBlock height={220} />
  </Skeleton>
);

function PaymentList({ payments }: { payments: UnmatchedPayment[] }): ReactElement {
  const refreshQueries = useRefreshQueries();
  if (payments.length === 0) {
    return (
      <EmptyState
        icon={Check}
        title="Nothing left to handle"
        message="Money that arrives without an order shows up here."
      />
    );
  }
  return (
    <ScrollContent onRefresh={refreshQueries}>
      <Footnote>
        These payments match no order. They’re probably for orders placed after the backup that you
        restored.
      </Footnote>
      {payments.map((payment) => (
        <UnmatchedPaymentCard key={payment.id} payment={payment} />
      ))}
    </ScrollContent>
  );
}

export function UnmatchedPaymentsScreen(): ReactElement {
  return (
    <Screen width="form">
      <ScreenHeader title="Unmatched payments" />
      <OfflineBanner />
      <QueryContent query={useRestoreReviewQuery()} skeleton={PAYMENTS_SKELETON}>
        {({ unmatchedPayments }) => <PaymentList payments={unmatchedPayments} />}
      </QueryContent>
    </Screen>
  );
}
