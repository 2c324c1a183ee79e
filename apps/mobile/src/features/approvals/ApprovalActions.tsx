import type { Approval } from '@shop/core/api/approvals';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { ApprovalOutcome } from './ApprovalOutcome.tsx';
import { useDecideApproval } from './queries.ts';

interface ApprovalActionsProps {
  approval: Approval;
  onDecline: () => void;
}

/** Decline and Approve while an approval is pending, and its outcome afterwards. */
export function ApprovalActions({ approval, onDecline }: ApprovalActionsProps): ReactElement {
  const decision = useDecideApproval(approval.id);
  if (approval.state !== 'pending') return <ApprovalOutcome approval={approval} />;
  return (
    <ButtonRow>
      <Button
        label="Decline"
        variant="secondary"
        isDisabled={decision.isDisabled || decision.isPending}
        onPress={onDecline}
      />
      <Button
        label="Approve"
        onPress={() => decision.run({ state: 'approved' })}
        {...getButtonState(decision)}
      />
    </ButtonRow>
  );
}
