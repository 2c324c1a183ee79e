import { useNavigation } from '@react-navigation/native';
import type { ChainStatus, PaymentStatus } from '@shop/core/api/payments';
import { CHAINS } from '@shop/core/chains/chains';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../ui/Badge.tsx';
import { ServiceStatusRow } from '../server/ServiceStatusRow.tsx';
import { CardStatusRow } from './card/CardStatusRow.tsx';

function describeChain({ chain, state }: ChainStatus): { badge: BadgeProps; advice: string } {
  switch (state) {
    case 'idle':
      return {
        badge: { label: 'Ready', tone: 'neutral' },
        advice: 'The shop contacts this network once a customer chooses crypto.',
      };
    case 'connected':
      return {
        badge: { label: 'Connected', tone: 'success' },
        advice: 'The shop watches this network for payments.',
      };
    case 'unreachable':
      return {
        badge: { label: 'Not reachable', tone: 'critical' },
        advice: `Payments are safe, and show once the network answers again. Check your computer’s internet and clock. If it lasts, set SHOP_RPC_URLS_${chain.toUpperCase()} there to another provider.`,
      };
  }
}

/** The rows of the Shop server screen for the payment services in use. */
export function PaymentStatusRows({ status }: { status: PaymentStatus }): ReactElement {
  const navigation = useNavigation();
  const { card, chains } = status;
  const replaceKey = { label: 'Replace key', onPress: () => navigation.navigate('CardAccount') };
  return (
    <>
      {card && (
        <CardStatusRow
          connection={card}
          action={card.state === 'key_rejected' ? replaceKey : undefined}
        />
      )}
      {chains.map((chainStatus) => (
        <ServiceStatusRow
          key={chainStatus.chain}
          icon={Coins}
          iconTone="review"
          title={CHAINS[chainStatus.chain].label}
          detail="Crypto network"
          {...describeChain(chainStatus)}
        />
      ))}
    </>
  );
}
