import type { PaymentException } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import type { ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { getCustomerFirstName } from '../../orders/orderLabels.ts';

function describeAcceptance(order: Order, { canAddToTotals }: PaymentException): string {
  if (order.paidAt === null) {
    const total = formatMoney(order.totalMinor, order.currency);
    return `Order #${order.number} (${total}) becomes paid, and ${getCustomerFirstName(order)} is told. This can’t be undone.`;
  }
  return canAddToTotals
    ? 'It counts as money received for this order, and no message is sent.'
    : 'Your totals stay as they are, and no message is sent.';
}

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
      message={describeAcceptance(order, exception)}
      confirmButton={{
        label: isPaid ? 'Keep payment' : 'Accept payment',
        onPress: acceptance.run,
        ...getButtonState(acceptance),
      }}
      dismissLabel="Not now"
      onClose={onClose}
    />
  );
}
