import type { Order } from '@shop/core/api/orders';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useRecordForm } from '../../forms/useRecordForm.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { Footnote } from '../../ui/Section.tsx';
import {
  createAddressFormSchema,
  getAddressFormValues,
  type AddressFields,
  type AddressFormValues,
} from './addressForm.ts';
import { useOrderQuery } from './queries.ts';

const TITLE = 'Edit address';

function AddressForm({ order }: { order: Order }): ReactElement {
  const controller = useRecordForm<AddressFormValues, AddressFields, Order>({
    record: order,
    schema: createAddressFormSchema(order.address?.postcode ?? ''),
    getValues: (record) => getAddressFormValues(record?.address ?? null),
    fetchRecord: (client) => client.getOrder(order.id),
    updateRecord: (client, { address, version }) =>
      client.updateOrder(order.id, { address: address ?? undefined, version }),
    successMessage: 'Address saved',
  });
  const { control, setFocus } = controller.form;
  const fieldProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <FormScreen title={TITLE} controller={controller}>
      <Card isPadded>
        <FormTextField
          {...fieldProps}
          name="address.name"
          label="Name"
          onNext={() => setFocus('address.lines')}
        />
        <FormTextField
          {...fieldProps}
          name="address.lines"
          label="Street, town and postcode"
          multiline
        />
        <FormTextField {...fieldProps} name="address.country" label="Country" enterKeyHint="done" />
      </Card>
      <Footnote>The customer gets no message about this change.</Footnote>
    </FormScreen>
  );
}

export function OrderAddressScreen({ route }: DetailScreenProps<'OrderAddress'>): ReactElement {
  return (
    <FormLoader title={TITLE} query={useOrderQuery(route.params.orderId)}>
      {(order) => <AddressForm order={order} />}
    </FormLoader>
  );
}
