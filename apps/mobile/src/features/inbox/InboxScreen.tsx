import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import type { TabParamList } from '../../navigation/routes.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import type { InboxSegmentName } from './InboxSegmentName.ts';
import { INBOX_SEGMENTS } from './inboxSegments.ts';
import { useInboxChoices } from './useInboxChoices.ts';

export function InboxScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Inbox'>): ReactElement {
  const { closeDetail } = useDetailNavigation();
  const choices = useInboxChoices();
  const summaryQuery = useHomeSummaryQuery();
  const hasCounts = summaryQuery.data !== undefined;
  const requestedSegment = route.params?.segment;
  const firstPendingSegment = choices.find((choice) => choice.count > 0)?.value;
  const segment = requestedSegment ?? firstPendingSegment ?? 'chats';
  const isSegmentKnown = requestedSegment !== undefined || hasCounts || summaryQuery.error !== null;

  // Stored in the route, so that a later change of the counts does not switch the segment.
  useEffect(() => {
    if (hasCounts && !requestedSegment) navigation.setParams({ segment });
  }, [navigation, hasCounts, requestedSegment, segment]);

  function handleSegmentChange(nextSegment: InboxSegmentName): void {
    // On a tablet, the next segment opens its first item in the emptied detail pane.
    if (nextSegment !== segment) closeDetail();
    navigation.setParams({ segment: nextSegment });
  }

  const { component: SegmentContent } = INBOX_SEGMENTS[segment];
  return (
    <Screen>
      <LargeHeader title="Inbox" />
      <OfflineBanner />
      <ContentColumn>
        <SegmentedControl choices={choices} value={segment} onChange={handleSegmentChange} />
      </ContentColumn>
      {isSegmentKnown ? <SegmentContent /> : <Skeleton />}
    </Screen>
  );
}
