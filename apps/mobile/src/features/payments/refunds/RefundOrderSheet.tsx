import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_REFUND_REASON_LENGTH,
  refundOrderSchema,
  type OrderPayments,
  type RefundOrderInput,
} from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatDecimal, formatMoney } from '@shop/core/money/formatMoney';
import type { CartItem } from '@shop/core/orders/OrderQuote';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { FormTextField } from '../../../forms/fields.tsx';
import { useRecordId } from '../../../forms/useRecordId.ts';
import { Card } from '../../../ui/Card.tsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { createAmountInputSchema } from '../createAmountInputSchema.ts';
import { RecordOnlyRow } from './RecordOnlyRow.tsx';
import { describeRefundAction, describeRefundOutcome } from './refundLabels.ts';
import { RestockRows } from './RestockRows.tsx';

interface RefundValues {
  amountMinor: string;
  reason: string;
}

function createFormSchema(
  refundableMinor: number,
  currency: string,
): z.ZodType<RefundOrderInput, RefundValues> {
  return z.object({
    amountMinor: createAmountInputSchema(currency).refine(
      (amountMinor) => amountMinor <= refundableMinor,
      `You can refund up to ${formatMoney(refundableMinor, currency)}.`,
    ),
    reason: refundOrderSchema.shape.reason.unwrap(),
  });
}

interface RefundOrderSheetProps {
  order: Order;
  details: OrderPayments;
  onClose: () => void;
}

export function RefundOrderSheet({ order, details, onClose }: RefundOrderSheetProps): ReactElement {
  const { refundableMinor, refundMethod, restockableItems } = details;
  const isCardRefund = refundMethod === 'card';
  const id = useRecordId(null);
  const [isRecordOnly, setIsRecordOnly] = useState(false);
  const [restockItems, setRestockItems] = useState<CartItem[]>([]);
  const canRestock = restockableItems.length > 0;
  const { control, handleSubmit } = useForm<RefundValues, unknown, RefundOrderInput>({
    resolver: zodResolver(createFormSchema(refundableMinor, order.currency)),
    defaultValues: {
      amountMinor: formatDecimal(refundableMinor, order.currency),
      reason: '',
    },
  });
  const refund = useMutation({
    sendRequest: (client, input: RefundOrderInput) =>
      client.refundOrder(order.id, {
        ...input,
        id,
        isRecordOnly,
        restockItems: restockItems.filter((item) => item.qty > 0),
      }),
    successMessage: describeRefundOutcome,
    onSuccess: onClose,
  });
  const submitForm = handleSubmit((input) => refund.run(input));
  const { label, message } = describeRefundAction(order, refundMethod, isRecordOnly);

  return (
    <ConfirmSheet
      title={`Refund order #${order.number}`}
      message={message}
      confirmButton={{
        label,
        variant: 'destructive',
        onPress: () => void submitForm(),
        ...getButtonState(refund),
      }}
      dismissLabel="Not now"
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="amountMinor"
        label={`Amount (${order.currency})`}
        inputMode="decimal"
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason, sent to the customer (optional)"
        lengthLimit={MAX_REFUND_REASON_LENGTH}
        enterKeyHint="done"
      />
      {(canRestock || isCardRefund) && (
        <Card>
          {isCardRefund && <RecordOnlyRow value={isRecordOnly} onChange={setIsRecordOnly} />}
          {canRestock && (
            <RestockRows
              lines={order.lines}
              restockableItems={restockableItems}
              value={restockItems}
              onChange={setRestockItems}
            />
          )}
        </Card>
      )}
    </ConfirmSheet>
  );
}
