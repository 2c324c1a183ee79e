import {
  MAX_MANUAL_TEXT_LENGTH,
  paymentSettingsFieldsSchema,
  type PaymentSettings,
  type PaymentSettingsFields,
} from '@shop/core/api/payments';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { FormSwitchRow, FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useRecordForm } from '../../forms/useRecordForm.ts';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { usePaymentSettingsQuery } from './queries.ts';

const TITLE = 'Payments';

function PaymentsForm({ settings }: { settings: PaymentSettings }): ReactElement {
  const controller = useRecordForm<PaymentSettingsFields, PaymentSettingsFields, PaymentSettings>({
    record: settings,
    schema: paymentSettingsFieldsSchema,
    getValues: (record) => ({
      manualEnabled: record?.manualEnabled ?? false,
      manualText: record?.manualText ?? '',
      cardEnabled: record?.cardEnabled ?? false,
      cryptoEnabled: record?.cryptoEnabled ?? false,
      cryptoPairs: record?.cryptoPairs ?? [],
      usdRate: record?.usdRate ?? '',
    }),
    fetchRecord: (client) => client.getPaymentSettings(),
    updateRecord: (client, update) => client.updatePaymentSettings(update),
    successMessage: 'Payment settings saved',
  });
  const { control } = controller.form;
  return (
    <FormScreen title={TITLE} controller={controller}>
      <Card>
        <FormSwitchRow
          control={control}
          name="manualEnabled"
          leading={<IconTile icon={Banknote} tone="success" />}
          title="Manual payment"
          subtitle="Bank transfer or cash. You mark each order paid."
        />
        <CardBlock>
          <FormTextField
            control={control}
            name="manualText"
            label="Instructions"
            placeholder="For example, your bank details"
            hint="The shop adds the order number and total."
            lengthLimit={MAX_MANUAL_TEXT_LENGTH}
            multiline
          />
        </CardBlock>
      </Card>
    </FormScreen>
  );
}

export function PaymentsScreen(): ReactElement {
  return (
    <FormLoader title={TITLE} query={usePaymentSettingsQuery()}>
      {(settings) => <PaymentsForm settings={settings} />}
    </FormLoader>
  );
}
