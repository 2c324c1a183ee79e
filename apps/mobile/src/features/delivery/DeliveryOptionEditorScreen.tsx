import { MAX_DELIVERY_NAME_LENGTH, type DeliveryOption } from '@shop/core/api/delivery';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { DeleteButton } from '../../forms/DeleteButton.tsx';
import { FormSwitchRow, FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useEditedRecord } from '../../forms/useEditedRecord.ts';
import { useRecordId } from '../../forms/useRecordId.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { useDeleteDeliveryOption, useDeliveryOptionListQuery } from './queries.ts';
import { useDeliveryOptionForm } from './useDeliveryOptionForm.ts';

interface DeliveryOptionFormProps {
  title: string;
  option: DeliveryOption | null;
  currency: string;
}

function DeliveryOptionForm({ title, option, currency }: DeliveryOptionFormProps): ReactElement {
  const optionId = useRecordId(option);
  const controller = useDeliveryOptionForm(optionId, option, currency);
  const deletion = useDeleteDeliveryOption(optionId, controller.finishEditing);
  const isOnlyOption = useDeliveryOptionListQuery().data?.items.length === 1;
  const { control, setFocus } = controller.form;
  return (
    <FormScreen title={title} controller={controller}>
      <Card isPadded>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={!option}
          placeholder="For example, Tracked delivery"
          lengthLimit={MAX_DELIVERY_NAME_LENGTH}
          onNext={() => setFocus('priceMinor')}
        />
        <FormTextField
          control={control}
          name="priceMinor"
          label={`Price (${currency})`}
          hint="Enter 0 if it’s free."
          inputMode="decimal"
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <FormSwitchRow
          control={control}
          name="isPickup"
          title="Customer picks up"
          subtitle="The chat doesn’t ask for an address."
        />
      </Card>
      {option && (
        <DeleteButton
          recordType="option"
          recordName={option.name}
          consequence={
            isOnlyOption
              ? 'It’s your only delivery option, so your shop takes no orders until you add another.'
              : 'Customers can no longer choose it. Existing orders don’t change.'
          }
          deletion={deletion}
        />
      )}
    </FormScreen>
  );
}

export function DeliveryOptionEditorScreen({
  route,
}: DetailScreenProps<'DeliveryOptionEditor'>): ReactElement {
  const { optionId } = route.params;
  const title = optionId ? 'Edit delivery' : 'New delivery';
  const query = combineQueries(
    useEditedRecord(useDeliveryOptionListQuery(), optionId),
    useProfileQuery(),
  );
  return (
    <FormLoader title={title} query={query}>
      {([option, profile]) => (
        <DeliveryOptionForm title={title} option={option} currency={profile.currency} />
      )}
    </FormLoader>
  );
}
