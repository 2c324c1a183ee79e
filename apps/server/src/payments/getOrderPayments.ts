import type { OrderPayments } from '@shop/core/api/orderPayments';
import type { ShopContext } from '../db/ShopContext.ts';
import { getOrderRow } from '../orders/orderRows.ts';
import { getProfile } from '../profile/profile.ts';
import { formatTimestamp } from '../runtime/formatTimestamp.ts';
import { findOpenLink } from './card/cardLinks.ts';
import { findInvoice, serializeInvoice } from './crypto/invoices.ts';
import { listReceivedPayments } from './ledger/listReceivedPayments.ts';
import { listOrderExceptions } from './ledger/paymentExceptions.ts';
import { getRefundLimits } from './refunds/getRefundLimits.ts';
import { listRefundRows, serializeRefund } from './refunds/refundRows.ts';

export function getOrderPayments(context: ShopContext, orderId: string): OrderPayments {
  const order = getOrderRow(context, orderId);
  const { timeZone } = getProfile(context);
  const isAwaitingCard = order.state === 'awaiting_payment' && order.paymentMethod === 'card';
  const invoice = findInvoice(context, orderId);
  return {
    cardLinkUrl: isAwaitingCard ? (findOpenLink(context, orderId)?.url ?? null) : null,
    cryptoInvoice: invoice ? serializeInvoice(context, invoice) : null,
    payments: listReceivedPayments(context, orderId).map((payment) => ({
      ...payment,
      receivedAt: formatTimestamp(payment.receivedAt, timeZone),
    })),
    exceptions: listOrderExceptions(context, orderId),
    refunds: listRefundRows(context, orderId).map((refund) => serializeRefund(context, refund)),
    receivedMinor: order.receivedMinor,
    ...getRefundLimits(context, order),
  };
}
