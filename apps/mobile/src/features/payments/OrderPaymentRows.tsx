import type { OrderPayments } from '@shop/core/api/orderPayments';
import type { Order } from '@shop/core/api/orders';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../format/dates.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useCopyText } from '../../ui/useCopyText.ts';
import { AddressBlock } from './crypto/AddressBlock.tsx';
import { RecordPaymentRow } from './manual/RecordPaymentRow.tsx';
import { formatMoneyWithSource } from './paymentLabels.ts';
import { RefundOrderRow } from './refunds/RefundOrderRow.tsx';
import { RefundRow } from './refunds/RefundRow.tsx';

/** The rows of an order's Payment card below its method. */
export function OrderPaymentRows({
  order,
  details,
}: {
  order: Order;
  details: OrderPayments;
}): ReactElement {
  const copyText = useCopyText();
  const { cardLinkUrl, cryptoInvoice, payments, exceptions, refunds } = details;
  // The method's row already describes a single payment that has matched the order.
  const isItemized = payments.length > 1 || exceptions.length > 0;
  return (
    <>
      {cardLinkUrl !== null && (
        <ListRow
          leading={<IconTile icon={Link} />}
          title="Payment link"
          subtitle="Sent in the chat. It works once."
          accessory={
            <IconButton
              icon={Copy}
              label="Copy payment link"
              variant="plain"
              onPress={() => copyText(cardLinkUrl, 'Link copied')}
            />
          }
        />
      )}
      {isItemized &&
        payments.map((payment) => (
          <ListRow
            key={payment.id}
            leading={<IconTile icon={ArrowDownLeft} />}
            title={formatMoneyWithSource(payment)}
            subtitle={`Arrived · ${formatDayAndTime(payment.receivedAt)}`}
          />
        ))}
      {refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
      {cryptoInvoice && (
        <AddressBlock
          title="Payment address"
          address={cryptoInvoice.address}
          derivationPath={cryptoInvoice.derivationPath}
        />
      )}
      {cryptoInvoice && order.currency !== 'USD' && (
        <ListRow title="Rate" value={`1 ${order.currency} = ${cryptoInvoice.usdRate} USD`} />
      )}
      {details.refundableMinor > 0 && <RefundOrderRow order={order} details={details} />}
      <RecordPaymentRow order={order} payments={payments} />
    </>
  );
}
