import type { Approval, CustomerApproval } from '@shop/core/api/approvals';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { QueryContent } from '../../connection/QueryContent.tsx';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { getCustomerFirstName } from '../orders/orderLabels.ts';
import { CustomerApprovalCard } from './CustomerApprovalCard.tsx';
import { DeclineSheet } from './DeclineSheet.tsx';
import { useApprovalListQuery } from './queries.ts';

const NOTHING_PENDING_CARD = (
  <Card>
    <ListRow
      leading={<IconTile icon={Check} tone="success" />}
      title="Nothing to approve"
      subtitle="No customer is waiting for you."
    />
  </Card>
);

function getSectionTitle(approval: Approval): string {
  return approval.state === 'pending' ? '' : 'Earlier';
}

function EmptyApprovalList(): ReactElement {
  const { openDetail } = useDetailNavigation();
  return (
    <EmptyState
      icon={ShieldCheck}
      tone="review"
      title="Nothing to approve"
      message="Licence details and ID results from customers wait here for your decision."
    >
      <Button
        label="See your checks"
        variant="secondary"
        onPress={() => openDetail({ name: 'Checks' })}
      />
    </EmptyState>
  );
}

/** The Customer segment of the Inbox. */
export function CustomerApprovalList(): ReactElement {
  const refreshQueries = useRefreshQueries();
  const { data, error, loadNextPage } = useApprovalListQuery('customer_check');
  const approvals = useMemo(
    () => data?.items.filter((item) => item.kind === 'customer_check'),
    [data],
  );
  // The sheet is outside the list, so a typed reason survives when a poll moves the rows.
  const [approvalToDecline, setApprovalToDecline] = useState<CustomerApproval | null>(null);
  const renderRow = useCallback(
    (approval: CustomerApproval) => (
      <CustomerApprovalCard
        key={approval.id}
        approval={approval}
        onDecline={setApprovalToDecline}
      />
    ),
    [],
  );

  return (
    <>
      <QueryContent query={{ data: approvals, error }}>
        {(items) =>
          items.length === 0 ? (
            <EmptyApprovalList />
          ) : (
            <CardList
              items={items}
              renderRow={renderRow}
              hasCardPerItem
              getSectionTitle={getSectionTitle}
              header={items[0]?.state === 'pending' ? undefined : NOTHING_PENDING_CARD}
              onRefresh={refreshQueries}
              onLoadMore={loadNextPage}
            />
          )
        }
      </QueryContent>
      {approvalToDecline && (
        <DeclineSheet
          approvalId={approvalToDecline.id}
          title={`Decline this ${approvalToDecline.payload.type === 'licence' ? 'licence' : 'ID result'}?`}
          message={`The order is cancelled. ${getCustomerFirstName(approvalToDecline)} gets your reason and can try again.`}
          onClose={() => setApprovalToDecline(null)}
        />
      )}
    </>
  );
}
