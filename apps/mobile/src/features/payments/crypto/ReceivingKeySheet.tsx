import type { ReceivingKey } from '@shop/core/api/cryptoPayments';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { AddressBlock } from './AddressBlock.tsx';

interface ReceivingKeySheetProps {
  receivingKey: ReceivingKey;
  isFromThisWallet: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** A key for another coin parses too, so only its first address shows that it is the right one. */
export function ReceivingKeySheet({
  receivingKey,
  isFromThisWallet,
  onConfirm,
  onClose,
}: ReceivingKeySheetProps): ReactElement {
  const { firstAddress, firstPath } = receivingKey;
  return (
    <ConfirmSheet
      title={isFromThisWallet ? 'Receive in this wallet?' : 'Is this your address?'}
      message={
        isFromThisWallet
          ? 'Payments go to a separate part of your wallet, and you collect them from there. Your recovery phrase covers them too.'
          : 'Compare it with the first address of that account in your wallet. If they differ, you won’t be able to reach your customers’ payments.'
      }
      confirmButton={{ label: 'Use this key', onPress: onConfirm }}
      dismissLabel="Cancel"
      onClose={onClose}
    >
      <Card>
        <AddressBlock title="First address" address={firstAddress} derivationPath={firstPath} />
      </Card>
    </ConfirmSheet>
  );
}
