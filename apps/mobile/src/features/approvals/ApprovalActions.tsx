import type { Approval } from '@shop/core/api/approvals';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { getButtonState } from '../../connection/useMutation.ts';
import { formatDayAndTime } from '../../format/dates.ts';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { DetailLine } from './DetailLine.tsx';
import { useDecideApproval } from './queries.ts';

const OUTCOME_BADGES: Record<Exclude<Approval['state'], 'pending'>, BadgeProps> = {
  approved: { label: 'Approved', tone: 'success', icon: Check },
  declined: { label: 'Declined', tone: 'critical', icon: X },
  obsolete: { label: 'No longer needed', tone: 'neutral' },
};

interface ApprovalActionsProps {
  approval: Approval;
  onDecline: () => void;
}

/** Decline and Approve while an approval is pending, and its outcome afterwards. */
export function ApprovalActions({ approval, onDecline }: ApprovalActionsProps): ReactElement {
  const { id, state, reason, decidedAt, createdAt } = approval;
  const decision = useDecideApproval(id);
  if (state !== 'pending') {
    return (
      <>
        <DetailLine label={formatDayAndTime(decidedAt ?? createdAt)}>
          <Badge {...OUTCOME_BADGES[state]} />
        </DetailLine>
        {reason ? <DetailLine label="Your reason">{reason}</DetailLine> : null}
      </>
    );
  }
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
