import { expect, test } from 'vitest';
import { sendCustomerMessages } from '../../../test/chat.ts';
import { FakeChainReader } from '../../../test/fakes/FakeChainReader.ts';
import {
  ACCOUNT_0_KEY,
  BSC_USDT,
  confirmTransfers,
  countSentTexts,
  createCryptoOrder,
  createCryptoShop,
  getLastSentText,
  getOrderState,
  listOpenExceptions,
  payWithTokens,
  scanAllChains,
  transferTokens,
  updateTestPaymentSettings,
} from '../../../test/payments.ts';
import { DAY_MS } from '../../runtime/Clock.ts';

async function createShopWithOrder(options?) {
  const shop = await createCryptoShop(options);
  return { shop, order: await createCryptoOrder(shop) };
}

test('tells the customer once that a transfer is seen', async () => {
  const { shop, order } = await createShopWithOrder();
  transferTokens(shop, order.address, '17.50');

  await scanAllChains(shop);
  await scanAllChains(shop);

  expect(await countSentTexts(shop, 'We can see your 17.50 USDC')).toBe(1);
});

test('pays the order from the chain worker', async () => {
  const chainReader = Object.assign(new FakeChainReader(), {
    chains: ['base'],
    pollIntervalMs: 20,
  });
  const { shop, order } = await createShopWithOrder({ chainReader });

  transferTokens({ chainReader }, order.address, '17.50');
  chainReader.confirmBlocks();

  await expect.poll(() => getOrderState(shop, order)).toBe('paid');
});

test('credits a transfer once when scans overlap', async () => {
  const { shop, order } = await createShopWithOrder();
  transferTokens(shop, order.address, '17.50');

  await Promise.all([confirmTransfers(shop), confirmTransfers(shop)]);

  expect(await shop.client.getOrderPayments(order.id)).toMatchObject({
    payments: [{ amountMinor: 1750 }],
    exceptions: [],
  });
});

test('tells the customer what is due after a partial payment', async () => {
  const { shop, order } = await createShopWithOrder();

  await payWithTokens(shop, order, '17.00');

  expect(await getLastSentText(shop)).toContain('0.50 USDC is still due');
});

test('raises partial for less than the total', async () => {
  const { shop, order } = await createShopWithOrder();

  await payWithTokens(shop, order, '17.00');

  expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'partial', amountMinor: 1700 }]);
});

test('adds up transfers', async () => {
  const { shop, order } = await createShopWithOrder();

  for (const amount of ['10.004', '7.003', '0.493']) await payWithTokens(shop, order, amount);

  expect(await getOrderState(shop, order)).toBe('paid');
  expect(await listOpenExceptions(shop)).toEqual([]);
});

test('adds up transfers on every network that the customer was given', async () => {
  const { shop, order } = await createShopWithOrder();
  await sendCustomerMessages(shop, ['pay', '2', '2']);

  await payWithTokens(shop, order, '10');
  await payWithTokens(shop, order, '7.50', BSC_USDT);

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('pays the order and raises the excess', async () => {
  const { shop, order } = await createShopWithOrder();

  await payWithTokens(shop, order, '20');

  expect(await getOrderState(shop, order)).toBe('paid');
  expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'excess', amountMinor: 250 }]);
});

test('raises wrong_chain for a chain that the shop has not enabled', async () => {
  const { shop, order } = await createShopWithOrder();

  await payWithTokens(shop, order, '17.50', { chain: 'polygon', token: 'USDC' });

  expect(await getOrderState(shop, order)).toBe('awaiting_payment');
  expect(await listOpenExceptions(shop)).toMatchObject([
    { kind: 'wrong_chain', tokenAmount: { chain: 'polygon' } },
  ]);
});

test('ignores dust', async () => {
  const { shop, order } = await createShopWithOrder();

  await payWithTokens(shop, order, '0.001');

  expect(await getLastSentText(shop)).toBe(order.address);
  expect(await listOpenExceptions(shop)).toEqual([]);
});

test('watches an invoice after its key is replaced and crypto is disabled', async () => {
  const { shop, order } = await createShopWithOrder();
  await shop.client.setReceivingKey({ extendedPublicKey: ACCOUNT_0_KEY });
  await updateTestPaymentSettings(shop, { cryptoEnabled: false });

  await payWithTokens(shop, order, '17.50');

  expect(await getOrderState(shop, order)).toBe('paid');
});

test('keeps a seen transfer when a read fails', async () => {
  const { shop, order } = await createShopWithOrder();
  transferTokens(shop, order.address, '17.50');
  await scanAllChains(shop);

  shop.chainReader.unreachableChains.add('base');
  await scanAllChains(shop);

  expect((await shop.client.getOrderPayments(order.id)).cryptoInvoice.status).toBe('seen');
});

test('reports the chain as unreachable when a read fails', async () => {
  const { shop } = await createShopWithOrder();

  shop.chainReader.unreachableChains.add('base');
  await scanAllChains(shop);

  expect((await shop.client.getServerStatus()).payments.chains).toContainEqual({
    chain: 'base',
    state: 'unreachable',
  });
});

test('finds a late payment after downtime that outlasts the watch period', async () => {
  const { shop, order } = await createShopWithOrder();
  await shop.client.cancelOrder(order.id);
  shop.clock.advanceTime(29 * DAY_MS);
  await scanAllChains(shop);
  transferTokens(shop, order.address, '17.50');

  shop.clock.advanceTime(60 * DAY_MS);
  await confirmTransfers(shop);

  expect(await listOpenExceptions(shop)).toMatchObject([{ kind: 'late' }]);
});

test('contacts no chain once the watch period has ended', async () => {
  const { shop, order } = await createShopWithOrder();
  await shop.client.cancelOrder(order.id);
  shop.clock.advanceTime(31 * DAY_MS);
  await scanAllChains(shop);
  const { readCount } = shop.chainReader;

  await scanAllChains(shop);

  expect(shop.chainReader.readCount).toBe(readCount);
});
