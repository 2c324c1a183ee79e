import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import type { TabParamList } from '../../navigation/routes.ts';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useHomeSummaryQuery } from '../home/queries.ts';
import { INBOX_SEGMENTS } from './inboxSegments.ts';
import { useInboxChoices } from './useInboxChoices.ts';

export function InboxScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Inbox'>): ReactElement {
  const choices = useInboxChoices();
  const hasCounts = useHomeSummaryQuery().data !== undefined;
  const requestedSegment = route.params?.segment;
  const firstPendingSegment = choices.find((choice) => choice.count > 0)?.value;
  const segment = requestedSegment ?? firstPendingSegment ?? 'chats';

  // Stored in the route, so that a later change of the counts does not switch the segment.
  useEffect(() => {
    if (hasCounts && !requestedSegment) navigation.setParams({ segment });
  }, [navigation, hasCounts, requestedSegment, segment]);

  const { component: SegmentContent } = INBOX_SEGMENTS[segment];
  return (
    <Screen>
      <LargeHeader title="Inbox" />
      <OfflineBanner />
      <ContentColumn>
        <SegmentedControl
          choices={choices}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </ContentColumn>
      <SegmentContent />
    </Screen>
  );
}
