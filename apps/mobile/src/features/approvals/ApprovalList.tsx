import type { Approval } from '@shop/core/api/approvals';
import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactElement } from 'react';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { Card } from '../../ui/Card.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useApprovalListQuery } from './queries.ts';

function getSectionTitle(approval: Approval): string {
  return approval.state === 'pending' ? '' : 'Earlier';
}

interface ApprovalListProps<Item extends Approval> {
  kind: Item['kind'];
  renderRow: (approval: Item) => ReactElement;
  /** Shown above the closed approvals when none is pending. */
  nothingPendingText: string;
  emptyState: ReactElement;
  footer?: ReactElement;
}

/** The pending approvals of one kind, and then the closed ones. */
export function ApprovalList<Item extends Approval>({
  kind,
  nothingPendingText,
  emptyState,
  ...listProps
}: ApprovalListProps<Item>): ReactElement {
  const refreshQueries = useRefreshQueries();
  const { data, error, loadNextPage } = useApprovalListQuery(kind);
  const approvals = useMemo(
    () => data?.items.filter((item): item is Item => item.kind === kind),
    [data, kind],
  );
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
    <QueryContent query={{ data: approvals, error }}>
      {(items) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <CardList
            {...listProps}
            items={items}
            hasCardPerItem
            getSectionTitle={getSectionTitle}
            header={items[0]?.state === 'pending' ? undefined : nothingPendingCard}
            onRefresh={refreshQueries}
            onLoadMore={loadNextPage}
          />
        )
      }
    </QueryContent>
  );
}
