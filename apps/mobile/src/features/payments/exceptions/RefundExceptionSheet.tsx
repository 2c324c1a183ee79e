import type { PaymentException } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';
import { useState, type ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { Card } from '../../../ui/Card.tsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { RecordOnlyRow } from '../refunds/RecordOnlyRow.tsx';
import { describeRefundAction, describeRefundOutcome } from '../refunds/refundLabels.ts';

interface RefundExceptionSheetProps {
  order: Order;
  exception: PaymentException;
  onClose: () => void;
}

export function RefundExceptionSheet({
  order,
  exception,
  onClose,
}: RefundExceptionSheetProps): ReactElement {
  const [isRecordOnly, setIsRecordOnly] = useState(false);
  const { method } = exception;
  const { label, message } = describeRefundAction(order, method, isRecordOnly);
  const refund = useMutation({
    sendRequest: (client) => client.refundPaymentException(exception.id, { isRecordOnly }),
    successMessage: describeRefundOutcome,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={`Refund ${formatReceivedMoney(exception)}?`}
      message={message}
      confirmButton={{
        label,
        variant: 'destructive',
        onPress: refund.run,
        ...getButtonState(refund),
      }}
      dismissLabel="Not now"
      onClose={onClose}
    >
      {method === 'card' && (
        <Card>
          <RecordOnlyRow value={isRecordOnly} onChange={setIsRecordOnly} />
        </Card>
      )}
    </ConfirmSheet>
  );
}
