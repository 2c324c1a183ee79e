import { zodResolver } from '@hookform/resolvers/zod';
import type { OrderPayments } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import { formatDecimal, formatMoney } from '@shop/core/money/formatMoney';
import { isAwaitingManualPayment } from '@shop/core/orders/isAwaitingManualPayment';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { FormTextField } from '../../../forms/fields.tsx';
import { useRecordId } from '../../../forms/useRecordId.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { getCustomerFirstName } from '../../orders/orderLabels.ts';
import { createAmountInputSchema } from '../createAmountInputSchema.ts';
import { hasOpenException } from '../exceptions/hasOpenException.ts';

function describeOutcome(details: OrderPayments): string {
  return hasOpenException(details) ? 'Recorded. Decide at the top of the order.' : 'Marked as paid';
}

interface RecordPaymentSheetProps {
  order: Order;
  onClose: () => void;
}

export function RecordPaymentSheet({ order, onClose }: RecordPaymentSheetProps): ReactElement {
  const { totalMinor, currency } = order;
  const id = useRecordId(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ amountMinor: createAmountInputSchema(currency) })),
    defaultValues: {
      amountMinor: isAwaitingManualPayment(order) ? '' : formatDecimal(totalMinor, currency),
    },
  });
  const mutation = useMutation({
    sendRequest: (client, amountMinor: number) =>
      client.recordManualPayment(order.id, { id, amountMinor }),
    successMessage: describeOutcome,
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ amountMinor }) => mutation.run(amountMinor));

  return (
    <ConfirmSheet
      title="How much did you receive?"
      message={`${getCustomerFirstName(order)} is told that it arrived, and you then accept or refund it.`}
      confirmButton={{
        label: 'Record payment',
        onPress: () => void submitForm(),
        ...getButtonState(mutation),
      }}
      dismissLabel="Not now"
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="amountMinor"
        label={`Amount (${currency})`}
        hint={`By bank transfer or in cash. The total is ${formatMoney(totalMinor, currency)}.`}
        inputMode="decimal"
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
