import type { StorageState } from '@shop/core/api/storage';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { ServiceStatusRow } from './ServiceStatusRow.tsx';
import { PROBLEM_BY_STORAGE_STATE } from './storageStatus.ts';

export function StorageRow({ state }: { state: StorageState }): ReactElement | null {
  const problem = PROBLEM_BY_STORAGE_STATE[state];
  if (!problem) return null;
  return (
    <ServiceStatusRow
      icon={HardDrive}
      iconTone="neutral"
      title="Storage"
      badge={problem.badge}
      advice={problem.advice}
      command={problem.command}
    />
  );
}
