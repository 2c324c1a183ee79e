import { checkFieldsSchema, type Check, type CheckFields } from '@shop/core/api/checks';
import type { Language } from '@shop/core/messages/languages';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useRecordForm, type RecordForm } from '../../forms/useRecordForm.ts';
import { getDefaultCheckMessage } from './checkTypes.ts';

export interface CheckFormValues extends Omit<CheckFields, 'providerUrl'> {
  providerUrl: string;
}

export type CheckFormControl = Control<CheckFormValues, unknown, CheckFields>;

/** The form keeps a link and a product selection while they are hidden, but does not save them. */
export const checkFormSchema: z.ZodType<CheckFields, CheckFormValues> = z
  .custom<CheckFormValues>()
  .transform((values) => ({
    ...values,
    providerUrl: values.type === 'id_link' ? values.providerUrl : null,
    productIds: values.scope === 'products' ? values.productIds : [],
  }))
  .pipe(
    checkFieldsSchema.refine(
      ({ enabled, scope, productIds }) => !enabled || scope === 'shop' || productIds.length > 0,
      { path: ['scope'], message: 'Choose at least one product.' },
    ),
  );

export function useCheckForm(
  checkId: string,
  check: Check | null,
  language: Language,
): RecordForm<CheckFormValues, CheckFields> {
  return useRecordForm<CheckFormValues, CheckFields, Check>({
    record: check,
    schema: checkFormSchema,
    getValues: (record) => ({
      type: record?.type ?? 'age',
      message: record?.message ?? getDefaultCheckMessage('age', language),
      providerUrl: record?.providerUrl ?? '',
      scope: record?.scope ?? 'shop',
      productIds: record?.productIds ?? [],
      enabled: record?.enabled ?? true,
    }),
    createRecord: (client, fields) => client.createCheck({ ...fields, id: checkId }),
    fetchRecord: (client) => client.getCheck(checkId),
    updateRecord: (client, update) => client.updateCheck(checkId, update),
    successMessage: 'Check saved',
  });
}
