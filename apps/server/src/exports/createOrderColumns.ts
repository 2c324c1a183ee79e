import { formatBooleanCell, type CsvColumns } from '@shop/core/export/formatCsv';
import { formatDecimal } from '@shop/core/money/formatMoney';
import { formatAddress } from '@shop/core/orders/formatAddress';
import { upperFirst } from 'es-toolkit/string';
import type { ExportedOrder } from './listExportedOrders.ts';

type CellFormatter = (item: ExportedOrder) => string;

function getPaidMinor({ order }: ExportedOrder): number {
  return order.isTestPayment ? 0 : order.receivedMinor;
}

function getRefundedMinor({ order }: ExportedOrder): number {
  return order.isTestPayment ? 0 : order.refundedMinor;
}

function createMoneyColumn(getAmountMinor: (item: ExportedOrder) => number): CellFormatter {
  return (item) => formatDecimal(getAmountMinor(item), item.order.currency);
}

export function createOrderColumns(timeZone: string): CsvColumns<ExportedOrder> {
  // The Swedish format is `2026-03-08 23:30`, which spreadsheets read as a date in any locale.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const formatTime = (timeMs: number | null): string =>
    timeMs === null ? '' : timeFormat.format(timeMs);
  const formatRefunds: CellFormatter = ({ order, refunds }) =>
    refunds
      .map(({ amountMinor, createdAt, reason }) => {
        const summary = `${formatDecimal(amountMinor, order.currency)} on ${formatTime(createdAt)}`;
        return reason === '' ? summary : `${summary} (${reason})`;
      })
      .join(' | ');

  return {
    Order: ({ order }) => String(order.number),
    Status: ({ order }) => upperFirst(order.state.replaceAll('_', ' ')),
    'Placed at': ({ order }) => formatTime(order.createdAt),
    'Paid at': ({ order }) => formatTime(order.paidAt),
    'Fulfilled at': ({ order }) => formatTime(order.fulfilledAt),
    Customer: ({ customerName }) => customerName,
    Address: ({ order }) =>
      order.address ? formatAddress(order.address).replaceAll('\n', ', ') : '',
    Country: ({ order }) => order.address?.country ?? '',
    Items: ({ lines }) => lines.map((line) => `${line.qty} × ${line.nameSnapshot}`).join(' | '),
    'Delivery option': ({ order }) => order.deliveryName,
    'Payment method': ({ order }) => upperFirst(order.paymentMethod ?? ''),
    'Test payment': ({ order }) => formatBooleanCell(order.isTestPayment),
    Currency: ({ order }) => order.currency,
    Subtotal: createMoneyColumn(({ order }) => order.totalMinor - order.deliveryPriceMinor),
    Delivery: createMoneyColumn(({ order }) => order.deliveryPriceMinor),
    Total: createMoneyColumn(({ order }) => order.totalMinor),
    Paid: createMoneyColumn(getPaidMinor),
    Refunded: createMoneyColumn(getRefundedMinor),
    Net: createMoneyColumn((item) => getPaidMinor(item) - getRefundedMinor(item)),
    Refunds: formatRefunds,
  };
}
