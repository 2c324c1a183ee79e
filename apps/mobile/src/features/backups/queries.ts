import type { BackupStatus } from '@shop/core/api/backup';
import type { Query, QueryState } from '../../connection/SessionCache.ts';
import { useMutation, type Mutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';
import { useShowToast } from '../../ui/toast/useShowToast.ts';

const STATUS_QUERY: Query<BackupStatus> = {
  key: 'backup',
  fetchData: (client) => client.getBackupStatus(),
};

export function useBackupStatusQuery(): QueryState<BackupStatus> {
  return useQuery(STATUS_QUERY);
}

export function useCreateBackup(): Mutation {
  const showToast = useShowToast();
  return useMutation({
    sendRequest: (client) => client.createBackup(),
    resultQuery: STATUS_QUERY,
    onSuccess: ({ failureCode }) =>
      failureCode
        ? showToast('error', 'The backup failed')
        : showToast('success', 'Your shop is backed up'),
  });
}

export function useConfirmRecoveryKeyStored(): Mutation {
  return useMutation({
    sendRequest: (client) => client.confirmRecoveryKeyStored(),
    resultQuery: STATUS_QUERY,
    successMessage: 'Recovery key marked as stored',
  });
}
