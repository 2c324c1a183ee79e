import { MAX_MANUAL_TEXT_LENGTH, type PaymentSettings } from '@shop/core/api/payments';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { FormSwitchRow, FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { CardMethodFields } from './card/CardMethodFields.tsx';
import { CryptoMethodFields } from './crypto/CryptoMethodFields.tsx';
import { usePaymentSettingsQuery } from './queries.ts';
import { usePaymentsForm } from './usePaymentsForm.ts';

const TITLE = 'Payments';

function PaymentsForm({
  settings,
  currency,
}: {
  settings: PaymentSettings;
  currency: string;
}): ReactElement {
  const controller = usePaymentsForm(settings);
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
      <CardMethodFields control={control} connection={settings.cardConnection} />
      <CryptoMethodFields
        control={control}
        receivingKey={settings.receivingKey}
        currency={currency}
      />
    </FormScreen>
  );
}

export function PaymentsScreen(): ReactElement {
  return (
    <FormLoader title={TITLE} query={combineQueries(usePaymentSettingsQuery(), useProfileQuery())}>
      {([settings, { currency }]) => <PaymentsForm settings={settings} currency={currency} />}
    </FormLoader>
  );
}
