import type { CardConnection } from '@shop/core/api/payments';
import type { ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Footnote, Section } from '../../../ui/Section.tsx';
import { StepList } from '../../../ui/StepList.tsx';
import { PaymentSettingsPage } from '../PaymentSettingsPage.tsx';
import { PAYMENT_SETTINGS_QUERY } from '../queries.ts';
import { CardKeyForm } from './CardKeyForm.tsx';
import { CardStatusRow } from './CardStatusRow.tsx';
import { DisconnectCardButton } from './DisconnectCardButton.tsx';
import { WebhookSecretRow } from './WebhookSecretRow.tsx';

const CONNECTION_STEPS = [
  { title: 'Open your Stripe dashboard', subtitle: 'Go to Developers, then API keys.' },
  { title: 'Create a secret key', subtitle: 'A test key lets you try it without money.' },
  { title: 'Paste it below', subtitle: 'The shop tests it before saving it.' },
];

function ConnectionGuide(): ReactElement {
  return (
    <>
      <StepList steps={CONNECTION_STEPS} />
      <CardKeyForm isReplacement={false} />
      <Footnote>
        The shop gives Stripe only the order number and total. Customers enter their card and email
        on Stripe’s own page.
      </Footnote>
    </>
  );
}

function ConnectedAccount({ connection }: { connection: CardConnection }): ReactElement {
  const connectionTest = useMutation({
    sendRequest: (client) => client.testCardConnection(),
    resultQuery: PAYMENT_SETTINGS_QUERY,
    successMessage: 'Your key works',
  });
  return (
    <>
      <Card>
        <CardStatusRow connection={connection} />
        <WebhookSecretRow hasSecret={connection.hasWebhookSecret} />
      </Card>
      <Button
        label="Test connection"
        onPress={connectionTest.run}
        {...getButtonState(connectionTest)}
      />
      <Section title="Replace the key">
        <CardKeyForm isReplacement />
      </Section>
      <DisconnectCardButton />
    </>
  );
}

export function CardAccountScreen(): ReactElement {
  return (
    <PaymentSettingsPage title="Stripe account">
      {({ cardConnection }) =>
        cardConnection ? <ConnectedAccount connection={cardConnection} /> : <ConnectionGuide />
      }
    </PaymentSettingsPage>
  );
}
