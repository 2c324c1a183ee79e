import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { TabParamList } from '../../navigation/routes.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { useTabState } from '../../navigation/useTabState.ts';
import { useHomeSummaryQuery } from '../home/queries.ts';
import type { InboxSegmentName } from './InboxSegmentName.ts';
import { useInboxChoices } from './useInboxChoices.ts';

export type InboxScreenProps = BottomTabScreenProps<TabParamList, 'Inbox'>;

/** Returns the first segment that has a pending action, or undefined while the counts load. */
function useDefaultSegment(): InboxSegmentName | undefined {
  const { data, error } = useHomeSummaryQuery();
  const pendingChoice = useInboxChoices().find((choice) => choice.count > 0);
  return data || error ? (pendingChoice?.value ?? 'chats') : undefined;
}

/** Returns the selected segment. Home and the segmented control request one through the route. */
export function useInboxSegment({
  route,
  navigation,
}: InboxScreenProps): InboxSegmentName | undefined {
  const { closeDetail, selectedRoute } = useDetailNavigation();
  const defaultSegment = useDefaultSegment();
  const requestedSegment = route.params?.segment;
  const [segment, setSegment] = useTabState('segment', requestedSegment ?? defaultSegment);
  // The tab's button clears `requestedSegment`. An open detail pane then keeps its segment.
  const nextSegment = requestedSegment ?? (selectedRoute ? segment : defaultSegment);

  // Stored in the route, so that a later change of the counts does not switch the segment.
  useEffect(() => {
    if (nextSegment && !requestedSegment) navigation.setParams({ segment: nextSegment });
  }, [navigation, requestedSegment, nextSegment]);

  // The pane is emptied first, so that the next segment opens its first item there.
  useEffect(() => {
    if (nextSegment === segment) return;
    closeDetail();
    setSegment(nextSegment);
  }, [nextSegment, segment, closeDetail, setSegment]);

  return segment;
}
