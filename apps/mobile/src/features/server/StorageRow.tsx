import type { StorageState } from '@shop/core/api/storage';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { ServiceStatusRow } from './ServiceStatusRow.tsx';
import { STORAGE_PROBLEMS } from './storageStatus.ts';

export function StorageRow({ state }: { state: StorageState }): ReactElement | null {
  const problem = STORAGE_PROBLEMS[state];
  if (!problem) return null;
  return (
    <ServiceStatusRow
      icon={HardDrive}
      iconTone="neutral"
      title="Storage"
      badge={problem.badge}
      advice={problem.advice}
    />
  );
}
