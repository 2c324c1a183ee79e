import type { PaymentException } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import type { ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { getCustomerFirstName } from '../../orders/orderLabels.ts';

interface WithdrawExceptionSheetProps {
  order: Order;
  exception: PaymentException;
  onClose: () => void;
}

export function WithdrawExceptionSheet({
  order,
  exception,
  onClose,
}: WithdrawExceptionSheetProps): ReactElement {
  const withdrawal = useMutation({
    sendRequest: (client) => client.withdrawPaymentException(exception.id),
    successMessage: 'Record withdrawn',
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={`Withdraw the record of ${formatReceivedMoney(exception)}?`}
      message={`${getCustomerFirstName(order)} is told that it was recorded by mistake. No money moves, and you can then record the right amount.`}
      confirmButton={{
        label: 'Withdraw record',
        variant: 'destructive',
        onPress: withdrawal.run,
        ...getButtonState(withdrawal),
      }}
      dismissLabel="Keep record"
      onClose={onClose}
    />
  );
}
