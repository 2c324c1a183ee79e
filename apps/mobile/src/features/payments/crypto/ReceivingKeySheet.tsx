import { useNavigation } from '@react-navigation/native';
import type { ReceivingKey } from '@shop/core/api/cryptoPayments';
import type { ReactElement } from 'react';
import { getButtonState, useMutation } from '../../../connection/useMutation.ts';
import { Card } from '../../../ui/Card.tsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { PAYMENT_SETTINGS_QUERY } from '../queries.ts';
import { AddressBlock } from './AddressBlock.tsx';

interface ReceivingKeySheetProps {
  receivingKey: ReceivingKey;
  isFromThisWallet: boolean;
  onClose: () => void;
}

/** A key for another coin parses too, so only its first address shows that it is the right one. */
export function ReceivingKeySheet({
  receivingKey,
  isFromThisWallet,
  onClose,
}: ReceivingKeySheetProps): ReactElement {
  const navigation = useNavigation();
  const { extendedPublicKey, firstAddress, firstPath } = receivingKey;
  const save = useMutation({
    sendRequest: (client) => client.setReceivingKey({ extendedPublicKey }),
    resultQuery: PAYMENT_SETTINGS_QUERY,
    successMessage: 'Receiving key saved',
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });
  return (
    <ConfirmSheet
      title={isFromThisWallet ? 'Receive in this wallet?' : 'Is this your address?'}
      message={
        isFromThisWallet
          ? 'Payments go to a separate part of your wallet, and you collect them from there. Your recovery phrase covers them too.'
          : 'Compare it with the first address of that account in your wallet. If they differ, you couldn’t reach your customers’ payments.'
      }
      confirmButton={{ label: 'Use this key', onPress: save.run, ...getButtonState(save) }}
      dismissLabel="Cancel"
      onClose={onClose}
    >
      <Card>
        <AddressBlock title="First address" address={firstAddress} derivationPath={firstPath} />
      </Card>
    </ConfirmSheet>
  );
}
