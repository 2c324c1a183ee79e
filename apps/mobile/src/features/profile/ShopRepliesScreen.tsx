import {
  MAX_SHOP_TEXT_LENGTH,
  profileFieldsSchema,
  type ShopProfile,
} from '@shop/core/api/profile';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@shop/core/messages/languages';
import { pick } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { FormSelectRow, FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useRecordForm } from '../../forms/useRecordForm.ts';
import { Card } from '../../ui/Card.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { useProfileQuery } from './queries.ts';

const TITLE = 'Automatic replies';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] }));

const TEXT_FIELDS = [
  {
    name: 'welcome',
    label: 'Welcome message',
    hint: 'Sent above the menu. Leave it empty for a standard greeting.',
  },
  {
    name: 'deliveryPolicy',
    label: 'Delivery policy',
    hint: 'Sent when a customer asks about delivery.',
  },
  {
    name: 'returnsPolicy',
    label: 'Returns policy',
    hint: 'Sent when a customer asks about returns.',
  },
] as const;

const repliesSchema = profileFieldsSchema.pick({
  language: true,
  welcome: true,
  deliveryPolicy: true,
  returnsPolicy: true,
});
type Replies = z.infer<typeof repliesSchema>;

function ShopRepliesForm({ profile }: { profile: ShopProfile }): ReactElement {
  const controller = useRecordForm<Replies, Replies, ShopProfile>({
    record: profile,
    schema: repliesSchema,
    getValues: (record) => pick(record ?? profile, repliesSchema.keyof().options),
    fetchRecord: (client) => client.getProfile(),
    updateRecord: (client, update) => client.updateProfile(update),
    successMessage: 'Automatic replies saved',
  });
  const { control } = controller.form;
  return (
    <FormScreen title={TITLE} controller={controller}>
      <Card>
        <FormSelectRow
          control={control}
          name="language"
          title="Reply language"
          choices={LANGUAGE_CHOICES}
        />
      </Card>
      <Footnote>
        Customers can switch language in the chat. Your own texts are sent as you write them.
      </Footnote>
      <Card isPadded>
        {TEXT_FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            {...field}
            control={control}
            lengthLimit={MAX_SHOP_TEXT_LENGTH}
            multiline
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export function ShopRepliesScreen(): ReactElement {
  return (
    <FormLoader title={TITLE} query={useProfileQuery()}>
      {(profile) => <ShopRepliesForm profile={profile} />}
    </FormLoader>
  );
}
