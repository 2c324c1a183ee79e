import type { CustomerApproval } from '@shop/core/api/approvals';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useState, type ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { useInitialDetail } from '../../navigation/useInitialDetail.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { getCustomerFirstName } from '../orders/orderLabels.ts';
import { ApprovalList } from './ApprovalList.tsx';
import { CustomerApprovalCard } from './CustomerApprovalCard.tsx';
import { DeclineSheet } from './DeclineSheet.tsx';
import { useApprovalListQuery } from './queries.ts';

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
  const query = useApprovalListQuery('customer_check');
  // The sheet is outside the list, so a typed reason survives when a poll moves the rows.
  const [approvalToDecline, setApprovalToDecline] = useState<CustomerApproval | null>(null);
  const renderRow = useCallback(
    (approval: CustomerApproval) => (
      <CustomerApprovalCard approval={approval} onDecline={setApprovalToDecline} />
    ),
    [],
  );
  const firstOrder = query.data?.items[0]?.order;
  useInitialDetail(firstOrder && { name: 'OrderDetail', params: { orderId: firstOrder.id } });

  return (
    <>
      <ApprovalList
        query={query}
        renderRow={renderRow}
        nothingPendingText="No customer is waiting for you."
        emptyState={<EmptyApprovalList />}
      />
      {approvalToDecline && (
        <DeclineSheet
          approvalId={approvalToDecline.id}
          title={`Decline this ${approvalToDecline.payload.type === 'licence' ? 'licence' : 'ID result'}?`}
          message={`This cancels the order. ${getCustomerFirstName(approvalToDecline)} gets your reason and can try again.`}
          onClose={() => setApprovalToDecline(null)}
        />
      )}
    </>
  );
}
