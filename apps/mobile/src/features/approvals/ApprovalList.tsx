import type { Approval } from '@shop/core/api/approvals';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { QueryList } from '../../connection/QueryList.tsx';
import type { PagedQueryState } from '../../connection/usePagedQuery.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ApprovalListSkeleton } from './ApprovalListSkeleton.tsx';

function getSectionTitle(approval: Approval): string {
  return approval.state === 'pending' ? '' : 'Earlier';
}

interface ApprovalListProps<Item extends Approval> {
  query: PagedQueryState<Item>;
  renderRow: (approval: Item) => ReactElement;
  /** Shown above the closed approvals when none is pending. */
  nothingPendingText: string;
  emptyState: ReactElement;
  footer?: ReactElement;
}

/** The pending approvals of one kind, and then the closed ones. */
export function ApprovalList<Item extends Approval>({
  nothingPendingText,
  ...listProps
}: ApprovalListProps<Item>): ReactElement {
  const hasPendingApproval = listProps.query.data?.items[0]?.state === 'pending';
  const nothingPendingCard = (
    <Card>
      <ListRow
        leading={<IconTile icon={Check} tone="success" />}
        title="Nothing to approve"
        subtitle={nothingPendingText}
      />
    </Card>
  );
  return (
    <QueryList
      {...listProps}
      hasCardPerItem
      skeleton={<ApprovalListSkeleton />}
      getSectionTitle={getSectionTitle}
      header={hasPendingApproval ? undefined : nothingPendingCard}
    />
  );
}
