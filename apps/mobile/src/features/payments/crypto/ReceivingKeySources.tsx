import { useNavigation } from '@react-navigation/native';
import { extendedPublicKeySchema, type ReceivingKey } from '@shop/core/api/cryptoPayments';
import { useState, type ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import { UseWalletButton } from '../../wallet/UseWalletButton.tsx';
import { PAYMENT_SETTINGS_QUERY } from '../queries.ts';
import { useKeyInput } from '../useKeyInput.ts';
import { ReceivingKeySheet } from './ReceivingKeySheet.tsx';

export function ReceivingKeySources({ isReplacement }: { isReplacement: boolean }): ReactElement {
  const navigation = useNavigation();
  const [previewedKey, setPreviewedKey] = useState<ReceivingKey | null>(null);
  const [walletKey, setWalletKey] = useState<string | null>(null);
  const { fieldProps, submission } = useKeyInput({
    schema: extendedPublicKeySchema,
    sendRequest: (client, extendedPublicKey) => client.previewReceivingKey({ extendedPublicKey }),
    onSuccess: (key) => setPreviewedKey(key),
  });
  const save = useMutation({
    sendRequest: (client, { extendedPublicKey }: ReceivingKey) =>
      client.setReceivingKey({ extendedPublicKey }),
    resultQuery: PAYMENT_SETTINGS_QUERY,
    successMessage: 'Receiving key saved',
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  // The sheet closes first, because iOS cannot dismiss a screen and a sheet above it at once.
  function handleConfirm(key: ReceivingKey): void {
    setPreviewedKey(null);
    save.run(key);
  }

  function handleWalletKey(extendedPublicKey: string): void {
    setWalletKey(extendedPublicKey);
    submission.run(extendedPublicKey);
  }

  return (
    <>
      <Section title={isReplacement ? 'Change to this app’s wallet' : 'From this app’s wallet'}>
        <Card isPadded>
          <Text variant="secondary" color="textSecondary">
            The easiest way: you collect your takings on Base with one tap.
          </Text>
          <UseWalletButton
            variant={isReplacement ? 'secondary' : 'primary'}
            onKey={handleWalletKey}
            isDisabled={submission.isDisabled || save.isPending}
          />
        </Card>
      </Section>
      <Section title={isReplacement ? 'Change to another wallet' : 'From another wallet'}>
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
          onConfirm={() => handleConfirm(previewedKey)}
          onClose={() => setPreviewedKey(null)}
        />
      )}
    </>
  );
}
