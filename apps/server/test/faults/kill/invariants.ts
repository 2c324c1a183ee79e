import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { expect } from 'vitest';
import { queryDatabase } from '../harness/databaseFiles.ts';
import { INITIAL_STOCK } from '../harness/startShopProcess.ts';
import { IMPORT_ROW_COUNT, type Workload } from './Workload.ts';

export function expectIntactFile(server, filePath?: string) {
  expect(queryDatabase(server, 'pragma integrity_check', filePath)).toEqual([
    { integrity_check: 'ok' },
  ]);
}

/** Holds after every transaction, so it is checked after each kill. */
export function expectConsistentStock({ server }) {
  const sumQty = (condition) =>
    `(select total(qty) from order_lines join orders on number = order_number where ${condition})`;
  const sql = `
    select stock + ${sumQty('paid_at is not null')} as initialStock,
      reserved - ${sumQty('paid_at is null')} as excessReservedQty
    from products where name = 'Test Oil'`;

  expect(queryDatabase(server, sql)).toEqual([
    { initialStock: INITIAL_STOCK, excessReservedQty: 0 },
  ]);
}

export function expectEachOrderPaidOnce({ server }, { orders }: Workload) {
  const sql = `
    select orders.id, number, messenger_handle as senderId, payment_method as method, qty, state,
      refunded_minor as refundedMinor,
      (select count(*) from order_events where order_number = number and type = 'pay') as payEventCount,
      (select total(amount_minor) from payments where order_id = orders.id) as receivedMinor
    from orders join customers on customers.id = customer_id join order_lines on order_number = number
    order by number`;

  expect(queryDatabase(server, sql)).toEqual(
    sortBy(orders, ['number']).map((order) => ({
      ...order,
      state: 'paid',
      payEventCount: 1,
      receivedMinor: order.method === 'manual' ? 0 : order.qty * 1250 + 500,
    })),
  );
  expect(queryDatabase(server, 'select kind from payment_exceptions')).toEqual([]);
}

export function expectEachRefundMadeOnce({ stripe }, { orders }: Workload) {
  expect(sumBy(stripe.state.refunds, (refund) => refund.amount)).toBe(
    sumBy(orders, (order) => order.refundedMinor),
  );
}

export function expectOneUniqueAddressOrLinkPerOrder({ signal }, { orders }: Workload) {
  const payableOrders = orders.filter(({ method }) => method !== 'manual');
  const destinations = payableOrders.flatMap(({ senderId }) => [
    ...new Set(
      signal
        .listSentTexts(senderId)
        .join('\n')
        .match(/0x\w{40}|plink_\w+/g),
    ),
  ]);

  expect(destinations).toHaveLength(payableOrders.length);
  expect(new Set(destinations).size).toBe(payableOrders.length);
}

export function expectEveryNoticeSent({ server, signal }, { orders }: Workload) {
  const queuedMessages = queryDatabase(
    server,
    'select recipient_id as recipientId, text from outgoing_messages',
  );
  const paidNotices = orders.map(({ senderId }) => ({
    recipientId: senderId,
    text: 'Payment received',
  }));

  const missingMessages = [...queuedMessages, ...paidNotices].filter(
    ({ recipientId, text }) => signal.countSentTexts(recipientId, text) === 0,
  );

  expect(missingMessages).toEqual([]);
}

export function expectAtomicImports({ server }, { imports }: Workload) {
  const rows = queryDatabase(
    server,
    'select category, count(*) as rowCount from products group by category',
  );
  for (const { category, isAcknowledged } of imports) {
    const rowCount = rows.find((row) => row.category === category)?.rowCount ?? 0;
    expect(isAcknowledged ? [IMPORT_ROW_COUNT] : [0, IMPORT_ROW_COUNT], category).toContain(
      rowCount,
    );
  }
}
