import type { PendingActionCounts } from '@shop/core/api/home';
import type { ComponentType } from 'react';
import { AgentApprovalList } from '../agents/AgentApprovalList.tsx';
import { CustomerApprovalList } from '../approvals/CustomerApprovalList.tsx';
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
  customer: { label: 'Customer', countName: 'customerApprovals', component: CustomerApprovalList },
  agent: { label: 'Agent', countName: 'agentChanges', component: AgentApprovalList },
  chats: { label: 'Chats', countName: 'conversationsToReview', component: ConversationList },
};
