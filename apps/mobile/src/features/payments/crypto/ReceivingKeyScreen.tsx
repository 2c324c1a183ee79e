import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Footnote, Section } from '../../../ui/Section.tsx';
import { PaymentSettingsPage } from '../PaymentSettingsPage.tsx';
import { AddressBlock } from './AddressBlock.tsx';
import { ReceivingKeySources } from './ReceivingKeySources.tsx';

export function ReceivingKeyScreen(): ReactElement {
  return (
    <PaymentSettingsPage title="Receiving key">
      {({ receivingKey }) => (
        <>
          <Notice
            tone="success"
            icon={ShieldCheck}
            message="Your shop server gets a public key. It can make an address for each order, but it can never spend."
          />
          {receivingKey && (
            <>
              <Section title="In use">
                <Card>
                  <AddressBlock
                    title="First address"
                    address={receivingKey.firstAddress}
                    derivationPath={receivingKey.firstPath}
                  />
                </Card>
              </Section>
              <Footnote>If you change the key, earlier orders keep their addresses.</Footnote>
            </>
          )}
          <ReceivingKeySources isReplacement={receivingKey !== null} />
        </>
      )}
    </PaymentSettingsPage>
  );
}
