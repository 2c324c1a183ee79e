import type { CardConnection, CardState } from '@shop/core/api/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../../ui/Badge.tsx';
import { ServiceStatusRow } from '../../server/ServiceStatusRow.tsx';

interface StatusDescription {
  badge: BadgeProps;
  advice: string;
}

const DESCRIPTIONS: Record<CardState | 'test_mode', StatusDescription> = {
  connected: {
    badge: { label: 'Connected', tone: 'success' },
    advice: 'The shop checks Stripe for payments and marks orders paid for you.',
  },
  test_mode: {
    badge: { label: 'Test mode', tone: 'attention' },
    advice: 'Orders get marked paid, but no money moves. Connect a live key before you sell.',
  },
  unreachable: {
    badge: { label: 'Not reachable', tone: 'critical' },
    advice:
      'Card is hidden from customers until Stripe answers again. Check your computer’s internet. No payment is lost.',
  },
  key_rejected: {
    badge: { label: 'Key refused', tone: 'critical' },
    advice:
      'Stripe no longer accepts your key, so card is hidden from customers. Create a new key in Stripe and replace this one.',
  },
};

function describeConnection({ state, isTestMode }: CardConnection): StatusDescription {
  return DESCRIPTIONS[state === 'connected' && isTestMode ? 'test_mode' : state];
}

export function CardStatusBadge({ connection }: { connection: CardConnection }): ReactElement {
  return <Badge {...describeConnection(connection).badge} />;
}

interface CardStatusRowProps {
  connection: CardConnection;
  action?: { label: string; onPress: () => void };
}

export function CardStatusRow({ connection, action }: CardStatusRowProps): ReactElement {
  return (
    <ServiceStatusRow
      icon={CreditCard}
      iconTone="info"
      title="Stripe"
      detail={`Key ending in ${connection.keySuffix}`}
      action={action}
      {...describeConnection(connection)}
    />
  );
}
