import type { ReactElement } from 'react';
import { OfflineBanner } from '../../connection/OfflineBanner.tsx';
import { ContentColumn, Screen } from '../../ui/Screen.tsx';
import { LargeHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { INBOX_SEGMENTS } from './inboxSegments.ts';
import { useInboxChoices } from './useInboxChoices.ts';
import { useInboxSegment, type InboxScreenProps } from './useInboxSegment.ts';

export function InboxScreen(props: InboxScreenProps): ReactElement {
  const choices = useInboxChoices();
  const segment = useInboxSegment(props);
  const SegmentContent = segment ? INBOX_SEGMENTS[segment].component : Skeleton;
  return (
    <Screen>
      <LargeHeader title="Inbox" />
      <OfflineBanner />
      <ContentColumn>
        <SegmentedControl
          choices={choices}
          value={segment ?? 'chats'}
          onChange={(value) => props.navigation.setParams({ segment: value })}
        />
      </ContentColumn>
      <SegmentContent />
    </Screen>
  );
}
