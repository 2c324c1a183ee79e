import type { Order } from '@shop/core/api/orders';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { PAYMENT_METHOD_LABELS } from './orderLabels.ts';

function describePaymentMethod(order: Order): string {
  if (order.paymentMethod) return PAYMENT_METHOD_LABELS[order.paymentMethod];
  return order.totalMinor === 0 ? 'Nothing to pay' : 'No method chosen';
}

function describePaymentStatus(order: Order): string {
  if (order.paidAt) return `Received · ${formatDayAndTime(order.paidAt)}`;
  if (order.state === 'cancelled') return 'Not paid';
  if (order.isOverdue) return 'Not received after 3 days';
  return order.paymentMethod ? 'Not received yet' : 'The customer chooses in the chat.';
}

export function OrderPaymentSection({ order }: { order: Order }): ReactElement {
  return (
    <Section title="Payment">
      <Card>
        <ListRow
          leading={<IconTile icon={Banknote} tone={order.paidAt ? 'success' : 'neutral'} />}
          title={describePaymentMethod(order)}
          subtitle={describePaymentStatus(order)}
        />
      </Card>
    </Section>
  );
}
