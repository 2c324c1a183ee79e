import type { CryptoInvoice } from '@shop/core/api/cryptoPayments';
import type { OrderPayments } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import type { PaymentMethod } from '@shop/core/api/payments';
import { CHAINS } from '@shop/core/chains/chains';
import { formatMoney } from '@shop/core/money/formatMoney';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useRefreshQueries } from '../../connection/sessionContext.ts';
import { formatDayAndTime } from '../../format/dates.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { hasOpenException } from '../payments/exceptions/hasOpenException.ts';
import { OrderPaymentRows } from '../payments/OrderPaymentRows.tsx';
import { formatInvoiceAmount } from '../payments/paymentLabels.ts';
import { useOrderPaymentsQuery } from '../payments/queries.ts';
import { PAYMENT_METHOD_LABELS } from './orderLabels.ts';

const ICON_BY_METHOD: Record<PaymentMethod, LucideIcon> = {
  manual: Banknote,
  card: CreditCard,
  crypto: Coins,
};

function describePaymentMethod(order: Order, invoice: CryptoInvoice | null | undefined): string {
  if (order.paymentMethod === 'crypto' && invoice) {
    return `Invoice for ${formatInvoiceAmount(invoice)} on ${CHAINS[invoice.chain].label}`;
  }
  if (order.paymentMethod) return PAYMENT_METHOD_LABELS[order.paymentMethod];
  return order.totalMinor === 0 ? 'Nothing to pay' : 'No method chosen';
}

function describePaidAmount(order: Order, details: OrderPayments | undefined): string {
  if (!details || details.receivedMinor === order.totalMinor) return 'Paid';
  return `Paid ${formatMoney(details.receivedMinor, order.currency)}`;
}

function describePaymentStatus(order: Order, details: OrderPayments | undefined): string {
  if (order.paidAt)
    return `${describePaidAmount(order, details)} · ${formatDayAndTime(order.paidAt)}`;
  if (details?.cryptoInvoice?.status === 'seen')
    return 'Seen. Waiting for the network to confirm it.';
  if (hasOpenException(details)) return 'Waiting for your decision';
  if (order.state === 'cancelled') return 'Not paid';
  if (order.isOverdue) return 'Not received after 3 days';
  if (order.paymentMethod === 'card' && details?.cardLinkUrl === null) {
    return 'No payment link yet. The customer can choose again in the chat.';
  }
  return order.paymentMethod ? 'Not received yet' : 'The customer chooses in the chat.';
}

export function OrderPaymentSection({ order }: { order: Order }): ReactElement {
  const { data: details, error } = useOrderPaymentsQuery(order.id);
  const refreshQueries = useRefreshQueries();
  const invoice = details?.cryptoInvoice;
  return (
    <Section title="Payment">
      <Card>
        <ListRow
          leading={
            <IconTile
              icon={ICON_BY_METHOD[order.paymentMethod ?? 'manual']}
              tone={order.paidAt ? 'success' : 'neutral'}
            />
          }
          title={describePaymentMethod(order, invoice)}
          subtitle={describePaymentStatus(order, details)}
        />
        {details && <OrderPaymentRows order={order} details={details} />}
        {!details && error && (
          <ListRow
            title="Try again"
            titleColor="accent"
            subtitle="We couldn’t load payments and refunds."
            onPress={() => void refreshQueries()}
          />
        )}
      </Card>
    </Section>
  );
}
