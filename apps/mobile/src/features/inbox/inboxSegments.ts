import type { PendingActionCounts } from '@shop/core/api/home';
import type { ComponentType } from 'react';
import { ConversationList } from '../chats/ConversationList.tsx';
import type { InboxSegmentName } from './InboxSegmentName.ts';

interface InboxSegment {
  label: string;
  countName: keyof PendingActionCounts;
  /** Fills the screen below the segmented control. */
  component: ComponentType;
}

/** In display order. */
export const INBOX_SEGMENTS: Record<InboxSegmentName, InboxSegment> = {
  chats: { label: 'Chats', countName: 'conversationsToReview', component: ConversationList },
};
