import type { RestoreReview } from '@shop/core/api/backup';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';

const REVIEW_QUERY: Query<RestoreReview> = {
  key: 'restore-review',
  fetchData: (client) => client.getRestoreReview(),
};

export function useRestoreReviewQuery(): QueryState<RestoreReview> {
  return useQuery(REVIEW_QUERY);
}

export function useCompleteRestoreReview(): Mutation {
  return useMutation({
    sendRequest: (client) => client.completeRestoreReview(),
    resultQuery: REVIEW_QUERY,
    successMessage: 'Shop resumed',
  });
}

export function useResolveUnmatchedPayment(paymentId: string): Mutation {
  return useMutation({
    sendRequest: (client) => client.resolveUnmatchedPayment(paymentId),
    resultQuery: REVIEW_QUERY,
    successMessage: 'Marked as handled',
  });
}
