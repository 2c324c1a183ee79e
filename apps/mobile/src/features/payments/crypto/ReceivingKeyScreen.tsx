import { extendedPublicKeySchema, type ReceivingKey } from '@shop/core/api/cryptoPayments';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { getButtonState } from '../../../connection/useMutation.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Footnote, Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import { UseWalletButton } from '../../wallet/UseWalletButton.tsx';
import { PaymentSettingsPage } from '../PaymentSettingsPage.tsx';
import { useKeyInput } from '../useKeyInput.ts';
import { AddressBlock } from './AddressBlock.tsx';
import { ReceivingKeySheet } from './ReceivingKeySheet.tsx';

function KeySources(): ReactElement {
  const [previewedKey, setPreviewedKey] = useState<ReceivingKey | null>(null);
  const [walletKey, setWalletKey] = useState<string | null>(null);
  const { fieldProps, submission } = useKeyInput({
    schema: extendedPublicKeySchema,
    sendRequest: (client, extendedPublicKey) => client.previewReceivingKey({ extendedPublicKey }),
    onSuccess: (key) => setPreviewedKey(key),
  });

  function handleWalletKey(extendedPublicKey: string): void {
    setWalletKey(extendedPublicKey);
    submission.run(extendedPublicKey);
  }

  return (
    <>
      <Section title="From this app’s wallet">
        <Card isPadded>
          <Text variant="secondary" color="textSecondary">
            The easiest way: you collect your takings on Base with one tap.
          </Text>
          <UseWalletButton onKey={handleWalletKey} isDisabled={submission.isDisabled} />
        </Card>
      </Section>
      <Section title="From another wallet">
        <Card isPadded>
          <TextField
            {...fieldProps}
            label="Extended public key"
            placeholder="xpub…"
            hint="Use an Ethereum account that is only for this shop."
          />
          <Button
            label="Check key"
            variant="secondary"
            onPress={() => submission.run(fieldProps.value)}
            {...getButtonState(submission)}
          />
        </Card>
      </Section>
      {previewedKey && (
        <ReceivingKeySheet
          receivingKey={previewedKey}
          isFromThisWallet={previewedKey.extendedPublicKey === walletKey}
          onClose={() => setPreviewedKey(null)}
        />
      )}
    </>
  );
}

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
          <KeySources />
        </>
      )}
    </PaymentSettingsPage>
  );
}
