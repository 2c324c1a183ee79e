import { useNavigation } from '@react-navigation/native';
import type { Order } from '@shop/core/api/orders';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Notice } from '../../ui/Notice.tsx';
import { useApprovalListQuery } from '../approvals/queries.ts';
import { getCustomerFirstName } from './orderLabels.ts';

/** Says whether an order in `awaiting_checks` waits for the customer or for the owner. */
export function OrderChecksNotice({ order }: { order: Order }): ReactElement | null {
  const navigation = useNavigation();
  const { tabName, closeDetail, selectedRoute } = useDetailNavigation();
  const approvals = useApprovalListQuery('customer_check').data?.items;
  if (!approvals) return null;

  const hasPendingApproval = approvals.some(
    ({ state, customerId }) => state === 'pending' && customerId === order.customerId,
  );
  const isBesideApproval = tabName === 'Inbox' && selectedRoute?.name === 'OrderDetail';
  const canReview = hasPendingApproval && !isBesideApproval;

  function handleReview(): void {
    // On a phone this screen can be the one that covers the Inbox.
    if (!selectedRoute) closeDetail();
    navigation.navigate('Inbox', { segment: 'customer' });
  }

  return (
    <Notice
      tone="review"
      icon={Shield}
      message={
        hasPendingApproval
          ? 'This order needs your approval.'
          : `${getCustomerFirstName(order)} hasn’t answered your checks yet.`
      }
      action={canReview ? { label: 'Review', onPress: handleReview } : undefined}
    />
  );
}
