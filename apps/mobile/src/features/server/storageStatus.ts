import type { ServerStatus } from '@shop/core/api/status';
import type { StorageState } from '@shop/core/api/storage';
import type { BadgeProps } from '../../ui/Badge.tsx';

interface StorageProblem {
  badge: BadgeProps;
  /** The notice on Home. */
  summary: string;
  advice: string;
  command?: string;
}

export const PROBLEM_BY_STORAGE_STATE: Record<StorageState, StorageProblem | null> = {
  ok: null,
  low: {
    badge: { label: 'Almost full', tone: 'attention' },
    summary: 'Your computer’s disk is almost full.',
    advice: 'Free some space on your computer. The shop can’t take orders once the disk is full.',
  },
  unwritable: {
    badge: { label: 'Can’t save', tone: 'critical' },
    summary: 'The shop can’t save anything. Your computer’s disk may be full.',
    advice:
      'Free some space on your computer, and leave the shop server running. It then catches up with messages and payments.',
  },
  damaged: {
    badge: { label: 'Damaged', tone: 'critical' },
    summary: 'Part of your shop’s data is damaged.',
    advice: 'Stop the shop server on your computer, and restore your latest backup file:',
    command: 'npm run admin -- restore FILE --replace',
  },
};

export function hasStorageProblem({ storage }: ServerStatus): boolean {
  return storage !== 'ok';
}
