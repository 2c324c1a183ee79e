import { useState, type ReactElement } from 'react';
import { ScreenFooter } from '../../ui/Screen.tsx';
import { useApprovalQuery } from '../approvals/queries.ts';
import { AgentApprovalActions } from './AgentApprovalActions.tsx';
import { DeclineChangeSheet } from './DeclineChangeSheet.tsx';

export function ProposedImportFooter({ approvalId }: { approvalId: string }): ReactElement | null {
  const approval = useApprovalQuery(approvalId).data;
  const [isDeclining, setIsDeclining] = useState(false);
  if (approval?.kind !== 'agent_change') return null;
  return (
    <ScreenFooter>
      <AgentApprovalActions approval={approval} onDecline={() => setIsDeclining(true)} />
      {isDeclining && (
        <DeclineChangeSheet approval={approval} onClose={() => setIsDeclining(false)} />
      )}
    </ScreenFooter>
  );
}
