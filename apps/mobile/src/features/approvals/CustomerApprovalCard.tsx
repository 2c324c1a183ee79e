import type { CustomerApproval } from '@shop/core/api/approvals';
import { formatMoney } from '@shop/core/money/formatMoney';
import type { ReactElement } from 'react';
import { formatTimeOrDate } from '../../format/dates.ts';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Badge } from '../../ui/Badge.tsx';
import { useIsLargeText, useIsNarrowWindow } from '../../ui/layout.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Monogram } from '../../ui/Monogram.tsx';
import { Text } from '../../ui/Text.tsx';
import { CHECK_TYPE_DEFINITIONS } from '../checks/checkTypes.ts';
import { getCustomerName } from '../orders/orderLabels.ts';
import { ApprovalActions } from './ApprovalActions.tsx';
import { ApprovalCardBody } from './ApprovalCardBody.tsx';
import { IdLinkDetails } from './IdLinkDetails.tsx';
import { LicenceDetails } from './LicenceDetails.tsx';

interface CustomerApprovalCardProps {
  approval: CustomerApproval;
  onDecline: (approval: CustomerApproval) => void;
}

/** The content of one approval's card. Its heading opens the order. */
export function CustomerApprovalCard({
  approval,
  onDecline,
}: CustomerApprovalCardProps): ReactElement {
  const { order, payload, createdAt, state } = approval;
  const { openDetail, selectedRoute } = useDetailNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const customerName = getCustomerName(approval);
  return (
    <>
      <ListRow
        leading={!isNarrowWindow && !isLargeText && <Monogram name={customerName} />}
        title={customerName}
        titleLineCount={2}
        subtitle={`#${order.number} · ${formatMoney(order.totalMinor, order.currency)} · ${formatTimeOrDate(createdAt)}`}
        trailing={
          <Badge
            label={CHECK_TYPE_DEFINITIONS[payload.type].label}
            tone={state === 'pending' ? 'review' : 'neutral'}
          />
        }
        hasChevron
        isSelected={
          selectedRoute?.name === 'OrderDetail' && selectedRoute.params.orderId === order.id
        }
        onPress={() => openDetail({ name: 'OrderDetail', params: { orderId: order.id } })}
      />
      <ApprovalCardBody>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          You asked: “{payload.checkMessage}”
        </Text>
        {payload.type === 'licence' ? (
          <LicenceDetails approval={approval} submission={payload} />
        ) : (
          <IdLinkDetails link={payload.link} />
        )}
        <ApprovalActions approval={approval} onDecline={() => onDecline(approval)} />
      </ApprovalCardBody>
    </>
  );
}
