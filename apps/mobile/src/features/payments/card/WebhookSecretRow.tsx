import { webhookSecretInputSchema } from '@shop/core/api/payments';
import { useState, type ReactElement } from 'react';
import { useMutation } from '../../../connection/useMutation.ts';
import { TextPromptSheet } from '../../../forms/TextPromptSheet.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { KEY_FIELD_PROPS } from '../keyFieldProps.ts';
import { PAYMENT_SETTINGS_QUERY } from '../queries.ts';

export function WebhookSecretRow({ hasSecret }: { hasSecret: boolean }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const mutation = useMutation({
    sendRequest: (client, webhookSecret: string) => client.setWebhookSecret({ webhookSecret }),
    resultQuery: PAYMENT_SETTINGS_QUERY,
    successMessage: ({ cardConnection }) =>
      `Webhook is ${cardConnection?.hasWebhookSecret ? 'on' : 'off'}`,
    onSuccess: () => setIsEditing(false),
  });
  return (
    <>
      <ListRow
        title="Webhook"
        subtitle="Optional. Payments show a little sooner."
        value={hasSecret ? 'On' : 'Off'}
        hasChevron
        isDisabled={mutation.isDisabled}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptSheet
          title="Stripe webhook"
          message="If you forward Stripe’s events to your shop server, paste their signing secret here."
          field={{
            ...KEY_FIELD_PROPS,
            label: 'Signing secret',
            placeholder: 'whsec_…',
            hint: hasSecret ? 'Save it empty to turn the webhook off.' : undefined,
            secureTextEntry: true,
          }}
          schema={webhookSecretInputSchema.shape.webhookSecret}
          mutation={mutation}
          confirmButton={{ label: 'Save secret' }}
          dismissLabel="Cancel"
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
