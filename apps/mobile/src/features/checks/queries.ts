import type { Check, CheckPass } from '@shop/core/api/checks';
import type { Page } from '@shop/core/api/common';
import type { QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';

export function useCheckListQuery(): QueryState<Page<Check>> {
  return useQuery({ key: 'checks', fetchData: (client) => client.listChecks() });
}

export function useDeleteCheck(checkId: string, onSuccess: () => void): Mutation {
  return useMutation({
    sendRequest: (client) => client.deleteCheck(checkId),
    successMessage: 'Check deleted',
    onSuccess,
  });
}

export function useCheckPassListQuery(customerId: string): QueryState<Page<CheckPass>> {
  return useQuery({
    key: `check-passes/${customerId}`,
    fetchData: (client) => client.listCheckPasses(customerId),
  });
}

export function useRevokeCheckPass(passId: string): Mutation {
  return useMutation({
    sendRequest: (client) => client.revokeCheckPass(passId),
    successMessage: 'Pass revoked',
  });
}
