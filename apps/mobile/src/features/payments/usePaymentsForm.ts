import {
  paymentSettingsFieldsSchema,
  usdRateSchema,
  type PaymentSettings,
  type PaymentSettingsFields,
} from '@shop/core/api/payments';
import { pick } from 'es-toolkit/object';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useRecordForm, type RecordForm } from '../../forms/useRecordForm.ts';

export type PaymentsControl = Control<PaymentSettingsFields, unknown, PaymentSettingsFields>;

const formSchema = paymentSettingsFieldsSchema.extend({
  // In many regions the decimal keypad has only a comma.
  usdRate: z
    .string()
    .trim()
    .transform((text) => text.replace(',', '.'))
    .pipe(usdRateSchema),
});

export function usePaymentsForm(
  settings: PaymentSettings,
): RecordForm<PaymentSettingsFields, PaymentSettingsFields> {
  return useRecordForm<PaymentSettingsFields, PaymentSettingsFields, PaymentSettings>({
    record: settings,
    schema: formSchema,
    getValues: (record) => pick(record ?? settings, formSchema.keyof().options),
    fetchRecord: (client) => client.getPaymentSettings(),
    updateRecord: (client, update) => client.updatePaymentSettings(update),
    successMessage: 'Payment settings saved',
  });
}
