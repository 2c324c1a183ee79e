import type { UnmatchedPayment } from '@shop/core/api/backup';
import { CHAINS } from '@shop/core/chains/chains';
import { formatMoney } from '@shop/core/money/formatMoney';
import { formatTokenCents } from '@shop/core/payments/tokenCents';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton.tsx';
import { Card, CardBlock } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { spacing } from '../../ui/theme.ts';
import { useCopyText } from '../../ui/useCopyText.ts';
import { AddressBlock } from '../payments/crypto/AddressBlock.tsx';
import { useResolveUnmatchedPayment } from './queries.ts';

const CONTENT_BY_METHOD = {
  card: {
    icon: CreditCard,
    advice: 'Look it up in Stripe, then send the goods or refund it there.',
    warning: 'The shop stops showing this payment. It stays in your Stripe account.',
  },
  crypto: {
    icon: Coins,
    advice: 'The customer who paid has this address in their chat.',
    warning: 'Collect or move the money first. The shop and the wallet stop showing this address.',
  },
};

function formatPayment(payment: UnmatchedPayment): string {
  return payment.method === 'card'
    ? `${formatMoney(payment.amountMinor, payment.currency)} by card`
    : `${formatTokenCents(payment)} on ${CHAINS[payment.chain].label}`;
}

function PaymentReference({ payment }: { payment: UnmatchedPayment }): ReactElement {
  const copyText = useCopyText();
  if (payment.method === 'crypto') {
    const { address, derivationPath } = payment;
    return (
      <AddressBlock title="Payment address" address={address} derivationPath={derivationPath} />
    );
  }
  return (
    <ListRow
      title="Stripe reference"
      subtitle={payment.processorPaymentId}
      accessory={
        <View style={styles.copyButton}>
          <IconButton
            icon={Copy}
            label="Copy Stripe reference"
            variant="plain"
            onPress={() => copyText(payment.processorPaymentId, 'Reference copied')}
          />
        </View>
      }
    />
  );
}

export function UnmatchedPaymentCard({ payment }: { payment: UnmatchedPayment }): ReactElement {
  const resolution = useResolveUnmatchedPayment(payment.id);
  const { icon, advice, warning } = CONTENT_BY_METHOD[payment.method];
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} tone="critical" />}
        title={formatPayment(payment)}
        subtitle={advice}
      />
      <PaymentReference payment={payment} />
      <CardBlock>
        <ConfirmedActionButton
          label="Mark as handled"
          variant="secondary"
          confirmation={{
            title: `Done with ${formatPayment(payment)}?`,
            message: warning,
            dismissLabel: 'Not yet',
          }}
          mutation={resolution}
        />
      </CardBlock>
    </Card>
  );
}

// Aligns the icon with the one in `AddressBlock`.
const styles = StyleSheet.create({ copyButton: { marginRight: -spacing.md } });
