import type { AgentApproval } from '@shop/core/api/approvals';
import Bot from 'lucide-react-native/icons/bot';
import { useCallback, useState, type ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import { ApprovalList } from '../approvals/ApprovalList.tsx';
import { DeclineSheet } from '../approvals/DeclineSheet.tsx';
import { AgentActivityRow } from './AgentActivityRow.tsx';
import { AgentApprovalCard } from './AgentApprovalCard.tsx';
import { describeDecline } from './describeChange.ts';

/** The Agent segment of the Inbox. */
export function AgentApprovalList(): ReactElement {
  const { openDetail } = useDetailNavigation();
  const [approvalToDecline, setApprovalToDecline] = useState<AgentApproval | null>(null);
  const renderRow = useCallback(
    (approval: AgentApproval) => (
      <AgentApprovalCard key={approval.id} approval={approval} onDecline={setApprovalToDecline} />
    ),
    [],
  );
  const openActivity = (): void => openDetail({ name: 'AgentActivity' });

  return (
    <>
      <ApprovalList
        kind="agent_change"
        renderRow={renderRow}
        nothingPendingText="No agent is waiting for you."
        emptyState={
          <EmptyState
            icon={Bot}
            tone="info"
            title="No agent changes"
            message="When an AI agent wants to change prices, payments or access, it waits here for you."
          >
            <Button label="See agent activity" variant="secondary" onPress={openActivity} />
          </EmptyState>
        }
        footer={
          <>
            <SectionHeader title="Other edits" />
            <Card>
              <AgentActivityRow onPress={openActivity} />
            </Card>
          </>
        }
      />
      {approvalToDecline && (
        <DeclineSheet
          approvalId={approvalToDecline.id}
          title="Decline this change?"
          message={describeDecline(approvalToDecline.payload)}
          onClose={() => setApprovalToDecline(null)}
        />
      )}
    </>
  );
}
