import type { PaymentException } from '@shop/core/api/orderPayments';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, type ReactElement } from 'react';
import { OfflineBanner } from '../../../connection/OfflineBanner.tsx';
import { QueryList } from '../../../connection/QueryList.tsx';
import type { DetailScreenProps } from '../../../navigation/routes.ts';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { Text } from '../../../ui/Text.tsx';
import { getCustomerName } from '../../orders/orderLabels.ts';
import { useOpenExceptionListQuery } from '../queries.ts';
import { EXCEPTION_TITLES } from './exceptionLabels.ts';

export function PaymentExceptionsScreen({
  navigation,
}: DetailScreenProps<'PaymentExceptions'>): ReactElement {
  const renderRow = useCallback(
    (exception: PaymentException) => (
      <ListRow
        leading={<IconTile icon={TriangleAlert} tone="critical" />}
        title={EXCEPTION_TITLES[exception.kind]}
        subtitle={`#${exception.orderNumber} · ${getCustomerName(exception)}`}
        trailing={
          <Text variant="button" isTabular>
            {formatReceivedMoney(exception)}
          </Text>
        }
        hasChevron
        onPress={() => navigation.navigate('OrderDetail', { orderId: exception.orderId })}
      />
    ),
    [navigation],
  );
  return (
    <Screen width="form">
      <ScreenHeader title="Payment problems" />
      <OfflineBanner />
      <QueryList
        query={useOpenExceptionListQuery()}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={Check}
            title="Every payment adds up"
            message="If a customer pays too little, too much or too late, you decide here what happens."
          />
        }
      />
    </Screen>
  );
}
