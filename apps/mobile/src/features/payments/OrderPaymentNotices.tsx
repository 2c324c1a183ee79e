import type { Order } from '@shop/core/api/orders';
import { formatMoney } from '@shop/core/money/formatMoney';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice.tsx';
import { PaymentExceptionCard } from './exceptions/PaymentExceptionCard.tsx';
import { useOrderPaymentsQuery } from './queries.ts';

/** What the owner must know about an order's money before fulfilling it. */
export function OrderPaymentNotices({ order }: { order: Order }): ReactElement {
  const details = useOrderPaymentsQuery(order.id).data;
  const isPartlyRefunded = order.refundedMinor > 0 && !order.isFullyRefunded;
  return (
    <>
      {order.isTestPayment && (
        <Notice
          tone="attention"
          icon={FlaskConical}
          message="This order uses Stripe’s test mode. No real money moves."
        />
      )}
      {isPartlyRefunded && (
        <Notice
          tone="neutral"
          icon={Undo2}
          message={`${formatMoney(order.refundedMinor, order.currency)} of this order was refunded.`}
        />
      )}
      {details?.exceptions
        .filter((exception) => exception.state === 'open')
        .map((exception) => (
          <PaymentExceptionCard
            key={exception.id}
            order={order}
            exception={exception}
            invoice={details.cryptoInvoice}
          />
        ))}
    </>
  );
}
