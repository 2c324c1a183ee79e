import type { AgentApproval } from '@shop/core/api/approvals';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice.tsx';
import { ApprovalActions } from '../approvals/ApprovalActions.tsx';
import { describeConflict } from './describeChange.ts';

interface AgentApprovalActionsProps {
  approval: AgentApproval;
  onDecline: () => void;
}

/** `ApprovalActions`, or the conflict that closed the proposal. */
export function AgentApprovalActions(props: AgentApprovalActionsProps): ReactElement {
  const change = props.approval.payload;
  if (!change.conflict) return <ApprovalActions {...props} />;
  return (
    <Notice
      tone="neutral"
      title="Not applied"
      message={describeConflict(change.conflict, change)}
    />
  );
}
