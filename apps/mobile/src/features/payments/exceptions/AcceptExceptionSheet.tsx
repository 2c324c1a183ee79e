import type { PaymentException } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import type { ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { getCustomerFirstName } from '../../orders/orderLabels.ts';

interface AcceptExceptionSheetProps {
  order: Order;
  exception: PaymentException;
  onClose: () => void;
}

export function AcceptExceptionSheet({
  order,
  exception,
  onClose,
}: AcceptExceptionSheetProps): ReactElement {
  const isPaid = order.paidAt !== null;
  const amount = formatReceivedMoney(exception);
  const acceptance = useMutation({
    sendRequest: (client) =>
      client.acceptPaymentException(exception.id, { orderVersion: order.version }),
    successMessage: isPaid ? 'Payment kept' : 'Marked as paid',
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={isPaid ? `Keep ${amount}?` : `Accept ${amount} as payment?`}
      message={
        isPaid
          ? 'The order and your totals stay as they are, and no message is sent.'
          : `Order #${order.number} (${formatMoney(order.totalMinor, order.currency)}) becomes paid, and ${getCustomerFirstName(order)} is told. This can’t be undone.`
      }
      confirmButton={{
        label: isPaid ? 'Keep it' : 'Accept',
        onPress: acceptance.run,
        ...getButtonState(acceptance),
      }}
      dismissLabel="Not now"
      onClose={onClose}
    />
  );
}
