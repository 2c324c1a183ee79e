import { sumBy } from 'es-toolkit/math';
import type { Choice } from '../../ui/FilterChips.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import type { InboxSegmentName } from './InboxSegmentName.ts';
import { INBOX_SEGMENTS } from './inboxSegments.ts';

const SEGMENT_NAMES = Object.keys(INBOX_SEGMENTS) as InboxSegmentName[];

/** Returns each segment with its pending action count. */
export function useInboxChoices(): Required<Choice<InboxSegmentName>>[] {
  const counts = useHomeSummaryQuery().data?.pendingActionCounts;
  return SEGMENT_NAMES.map((name) => {
    const { label, countName } = INBOX_SEGMENTS[name];
    return { value: name, label, count: counts?.[countName] ?? 0 };
  });
}

export function useInboxCount(): number {
  return sumBy(useInboxChoices(), (choice) => choice.count);
}
