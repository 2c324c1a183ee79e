import { expect, test } from 'vitest';
import {
  confirmTransfers,
  countSentTexts,
  createCardOrder,
  createCardShop,
  createCryptoOrder,
  createCryptoShop,
  payCardLink,
  payWithTokens,
} from '../../../test/payments.ts';
import { pollCardAccounts } from '../card/pollCardAccounts.ts';

/** The writes that pay an order, in their order. */
const PAYMENT_WRITES = [
  'INSERT ON payments',
  'UPDATE ON orders',
  'UPDATE ON products',
  'INSERT ON outgoing_messages',
  'INSERT ON order_events',
];

async function runWithFailingWrite({ context }, write, operation) {
  const connection = context.database.$client;
  connection.exec(
    `CREATE TEMP TRIGGER fault BEFORE ${write} BEGIN SELECT RAISE(ABORT, 'Injected fault'); END`,
  );
  await expect(operation()).rejects.toThrow('Injected fault');
  connection.exec('DROP TRIGGER fault');
}

async function expectPaidOnce(shop, order) {
  expect(await shop.client.getOrderPayments(order.id)).toMatchObject({
    payments: [{ amountMinor: 1750 }],
    exceptions: [],
  });
  expect((await shop.client.getProduct(shop.product.id)).stock).toBe(9);
  expect(await countSentTexts(shop, 'is paid')).toBe(1);
}

test.each([...PAYMENT_WRITES, 'UPDATE OF latest_checkout_at ON card_accounts'])(
  'records a card payment once after a failure at %s',
  async (write) => {
    const shop = await createCardShop();
    const order = await createCardOrder(shop);
    await runWithFailingWrite(shop, write, () => payCardLink(shop, order.linkId));

    await pollCardAccounts(shop.context);

    await expectPaidOnce(shop, order);
  },
);

test.each([...PAYMENT_WRITES, 'UPDATE ON invoice_balances'])(
  'records a transfer once after a failure at %s',
  async (write) => {
    const shop = await createCryptoShop();
    const order = await createCryptoOrder(shop);
    await runWithFailingWrite(shop, write, () => payWithTokens(shop, order, '17.50'));

    await confirmTransfers(shop);

    await expectPaidOnce(shop, order);
  },
);
