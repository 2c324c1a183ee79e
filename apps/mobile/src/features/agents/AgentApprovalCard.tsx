import type { AgentApproval } from '@shop/core/api/approvals';
import List from 'lucide-react-native/icons/list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { formatTimeOrDate } from '../../format/dates.ts';
import { formatCount } from '../../format/numbers.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { DetailLine } from '../approvals/DetailLine.tsx';
import { AgentApprovalActions } from './AgentApprovalActions.tsx';
import { ChangeCard } from './ChangeCard.tsx';
import { findChangeWarning } from './describeChange.ts';

interface ImportSummaryProps {
  approvalId: string;
  currency: string;
  createdCount: number;
  updatedCount: number;
}

function ImportSummary({
  createdCount,
  updatedCount,
  ...params
}: ImportSummaryProps): ReactElement {
  const { openDetail } = useDetailNavigation();
  return (
    <>
      {createdCount > 0 && (
        <DetailLine label="Adds">{formatCount(createdCount, 'product')}</DetailLine>
      )}
      {updatedCount > 0 && (
        <DetailLine label="Changes">{formatCount(updatedCount, 'product')}</DetailLine>
      )}
      <Button
        label={`See ${formatCount(createdCount + updatedCount, 'product')}`}
        icon={List}
        variant="secondary"
        onPress={() => openDetail({ name: 'ProposedImport', params })}
      />
    </>
  );
}

interface AgentApprovalCardProps {
  approval: AgentApproval;
  onDecline: (approval: AgentApproval) => void;
}

export function AgentApprovalCard({ approval, onDecline }: AgentApprovalCardProps): ReactElement {
  const { id, state, createdAt, payload: change } = approval;
  const { openDetail } = useDetailNavigation();
  const warning = state === 'pending' && findChangeWarning(change);
  return (
    <ChangeCard
      change={change}
      timeText={formatTimeOrDate(createdAt)}
      isDiscarded={state === 'declined' || state === 'obsolete'}
      onOpenRecord={openDetail}
    >
      {change.importCounts && (
        <ImportSummary {...change.importCounts} approvalId={id} currency={change.currency} />
      )}
      {warning && <Notice tone="attention" icon={TriangleAlert} message={warning} />}
      <AgentApprovalActions approval={approval} onDecline={() => onDecline(approval)} />
    </ChangeCard>
  );
}
