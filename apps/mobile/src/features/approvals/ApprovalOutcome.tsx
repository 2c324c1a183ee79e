import type { Approval } from '@shop/core/api/approvals';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../format/dates.ts';
import { Notice } from '../../ui/Notice.tsx';

const NOTICE_BY_STATE = {
  approved: { title: 'Approved', tone: 'success', icon: Check },
  declined: { title: 'Declined', tone: 'neutral', icon: X },
  obsolete: { title: 'No longer needed', tone: 'neutral' },
} as const;

export function ApprovalOutcome({ approval }: { approval: Approval }): ReactElement | null {
  const { state, reason, decidedAt } = approval;
  if (state === 'pending') return null;
  const lines = [decidedAt && formatDayAndTime(decidedAt), reason && `Your reason: “${reason}”`];
  return <Notice {...NOTICE_BY_STATE[state]} message={lines.filter(Boolean).join('\n')} />;
}
