import {
  deliveryOptionFieldsSchema,
  type DeliveryOption,
  type DeliveryOptionFields,
} from '@shop/core/api/delivery';
import { formatDecimal } from '@shop/core/money/formatMoney';
import { createPriceInputSchema } from '../../forms/createPriceInputSchema.ts';
import { useRecordForm, type RecordForm } from '../../forms/useRecordForm.ts';

interface DeliveryOptionFormValues extends Omit<DeliveryOptionFields, 'priceMinor'> {
  /** The price as typed, in major units. */
  priceMinor: string;
}

export function useDeliveryOptionForm(
  optionId: string,
  option: DeliveryOption | null,
  currency: string,
): RecordForm<DeliveryOptionFormValues, DeliveryOptionFields> {
  return useRecordForm<DeliveryOptionFormValues, DeliveryOptionFields, DeliveryOption>({
    record: option,
    schema: deliveryOptionFieldsSchema.extend({ priceMinor: createPriceInputSchema(currency) }),
    getValues: (record) => ({
      name: record?.name ?? '',
      priceMinor: record ? formatDecimal(record.priceMinor, currency) : '',
      isPickup: record?.isPickup ?? false,
    }),
    createRecord: (client, fields) => client.createDeliveryOption({ ...fields, id: optionId }),
    fetchRecord: (client) => client.getDeliveryOption(optionId),
    updateRecord: (client, update) => client.updateDeliveryOption(optionId, update),
    successMessage: 'Delivery option saved',
  });
}
