import type { ShopProfile } from '@shop/core/api/profile';
import { CURRENCIES } from '@shop/core/money/currencies';
import type { ReactElement } from 'react';
import { useQuery } from '../../connection/useQuery.ts';
import { FormSelectRow, FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { Card } from '../../ui/Card.tsx';
import type { Choice } from '../../ui/FilterChips.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { formatTimeZone } from './profileLabels.ts';
import { PublicProfileFields } from './PublicProfileFields.tsx';
import { useProfileQuery } from './queries.ts';
import { useShopDetailsForm } from './useShopDetailsForm.ts';

const TITLE = 'Shop details';

const CURRENCY_CHOICES = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

function useTimeZoneChoices(): Choice<string>[] {
  const { data } = useQuery({ key: 'time-zones', fetchData: (client) => client.listTimeZones() });
  return (data?.items ?? []).map((value) => ({ value, label: formatTimeZone(value) }));
}

function ShopDetailsForm({ profile }: { profile: ShopProfile }): ReactElement {
  const controller = useShopDetailsForm(profile);
  const timeZoneChoices = useTimeZoneChoices();
  const { control } = controller.form;
  return (
    <FormScreen title={TITLE} controller={controller}>
      <PublicProfileFields form={controller.form} profile={profile} />
      <Card>
        {profile.isCurrencyLocked ? (
          <ListRow
            title="Currency"
            subtitle="Fixed since your first order"
            value={profile.currency}
          />
        ) : (
          <FormSelectRow
            control={control}
            name="currency"
            title="Currency"
            choices={CURRENCY_CHOICES}
          />
        )}
        <FormSelectRow
          control={control}
          name="timeZone"
          title="Time zone"
          choices={timeZoneChoices}
        />
      </Card>
      {!profile.isCurrencyLocked && (
        <Footnote>
          You can change the currency until your first order. Prices keep their numbers and aren’t
          converted.
        </Footnote>
      )}
      <Card isPadded>
        <FormTextField
          control={control}
          name="orderExpiryHours"
          label="Hours until an unpaid order expires"
          hint="Its items then go back on sale. Orders awaiting a manual payment never expire."
          inputMode="numeric"
          enterKeyHint="done"
        />
      </Card>
    </FormScreen>
  );
}

export function ShopDetailsScreen(): ReactElement {
  return (
    <FormLoader title={TITLE} query={useProfileQuery()}>
      {(profile) => <ShopDetailsForm profile={profile} />}
    </FormLoader>
  );
}
