import type { Approval, ApprovalDecision, ApprovalKind } from '@shop/core/api/approvals';
import { differenceBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { useMemo } from 'react';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { usePagedQuery, type PagedQueryState } from '../../connection/usePagedQuery.ts';
import { useQuery } from '../../connection/useQuery.ts';

// A decided card stays this long, or the second tap of a double tap could approve the next card.
const DOUBLE_TAP_INTERVAL_MS = 500;

type ApprovalOfKind<Kind extends ApprovalKind> = Extract<Approval, { kind: Kind }>;

function useApprovalPages<Kind extends ApprovalKind>(
  kind: Kind,
  state: 'pending' | 'closed',
): PagedQueryState<ApprovalOfKind<Kind>> {
  return usePagedQuery(`approvals/${kind}/${state}`, async (client, cursor) => {
    const { items, nextCursor } = await client.listApprovals({ kind, state, cursor });
    return {
      items: items.filter((item): item is ApprovalOfKind<Kind> => item.kind === kind),
      nextCursor,
    };
  });
}

/** Lists the pending approvals and, after the last of them, the closed ones. */
export function useApprovalListQuery<Kind extends ApprovalKind>(
  kind: Kind,
): PagedQueryState<ApprovalOfKind<Kind>> {
  const pending = useApprovalPages(kind, 'pending');
  const closed = useApprovalPages(kind, 'closed');
  const data = useMemo(() => {
    if (!pending.data || !closed.data) return undefined;
    if (pending.data.nextCursor !== null) return pending.data;
    // Just after a decision, an approval can be in both responses.
    const pendingItems = differenceBy(pending.data.items, closed.data.items, ({ id }) => id);
    return { items: [...pendingItems, ...closed.data.items], nextCursor: closed.data.nextCursor };
  }, [pending.data, closed.data]);
  return {
    data,
    error: pending.error ?? closed.error,
    loadNextPage: pending.loadNextPage ?? closed.loadNextPage,
  };
}

export function useApprovalQuery(approvalId: string): QueryState<Approval> {
  return useQuery({
    key: `approvals/${approvalId}`,
    fetchData: (client) => client.getApproval(approvalId),
  });
}

export function useDecideApproval(
  approvalId: string,
  onSuccess?: () => void,
): Mutation<ApprovalDecision> {
  return useMutation({
    async sendRequest(client, decision: ApprovalDecision) {
      const [approval] = await Promise.all([
        client.decideApproval(approvalId, decision),
        delay(DOUBLE_TAP_INTERVAL_MS),
      ]);
      return approval;
    },
    successMessage: ({ state }) => (state === 'approved' ? 'Request approved' : 'Request declined'),
    onSuccess,
  });
}

export function useRetryLicenceLookup(
  approvalId: string,
  onSuccess: (approval: Approval) => void,
): Mutation {
  return useMutation({ sendRequest: (client) => client.retryLicenceLookup(approvalId), onSuccess });
}
