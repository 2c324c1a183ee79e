import { useNavigation } from '@react-navigation/native';
import type { CustomerSummary } from '@shop/core/api/customers';
import { formatMoney } from '@shop/core/money/formatMoney';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { formatCount } from '../../format/numbers.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Monogram } from '../../ui/Monogram.tsx';
import { getCustomerName } from '../orders/orderLabels.ts';

function formatOrderTotals({ orderCount, totalSpentMinor, currency }: CustomerSummary): string {
  if (orderCount === 0) return 'No orders yet';
  return `${formatCount(orderCount, 'order')} · ${formatMoney(totalSpentMinor, currency)}`;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
}: {
  customer: CustomerSummary;
}): ReactElement {
  const navigation = useNavigation();
  const name = getCustomerName({ customerName: customer.displayName });
  return (
    <ListRow
      leading={<Monogram name={name} />}
      title={name}
      titleLineCount={1}
      subtitle={formatOrderTotals(customer)}
      trailing={customer.isBlocked && <Badge label="Blocked" tone="neutral" />}
      hasChevron
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
    />
  );
}, isEqual);
