import type { PaymentSettings } from '@shop/core/api/payments';
import type { ReactElement } from 'react';
import { combineQueries } from '../../connection/combineQueries.ts';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useProfileQuery } from '../profile/queries.ts';
import { CardMethodFields } from './card/CardMethodFields.tsx';
import { CryptoMethodFields } from './crypto/CryptoMethodFields.tsx';
import { ManualMethodFields } from './manual/ManualMethodFields.tsx';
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
      <ManualMethodFields control={control} />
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
