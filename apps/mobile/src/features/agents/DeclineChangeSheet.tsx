import type { AgentApproval } from '@shop/core/api/approvals';
import type { ReactElement } from 'react';
import { DeclineSheet } from '../approvals/DeclineSheet.tsx';
import { describeDecline } from './describeChange.ts';

interface DeclineChangeSheetProps {
  approval: AgentApproval;
  onClose: () => void;
}

export function DeclineChangeSheet({ approval, onClose }: DeclineChangeSheetProps): ReactElement {
  return (
    <DeclineSheet
      approvalId={approval.id}
      title="Decline this change?"
      message={describeDecline(approval.payload)}
      onClose={onClose}
    />
  );
}
