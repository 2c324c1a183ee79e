import { expect, test, vi } from 'vitest';
import { advanceUptime } from '../../../test/advanceUptime.ts';
import { createTestBackup, startRestoredServer } from '../../../test/backups.ts';
import {
  ACCOUNT_1_KEY,
  BASE_USDC,
  BSC_USDT,
  createCardOrder,
  createCardShop,
  createCryptoOrder,
  createCryptoShop,
  transferTokens,
  updateTestPaymentSettings,
} from '../../../test/payments.ts';
import { createOpenShop } from '../../../test/shop.ts';
import { getInvoice } from '../../payments/crypto/invoices.ts';
import { DAY_MS, HOUR_MS } from '../../runtime/Clock.ts';
import { runDueRestoreScans } from './startRestoreScanWorker.ts';

// A restore derives more than 1,000 addresses.
vi.setConfig({ testTimeout: 120_000 });

/** Backs up, places an order that the backup lacks, and restores beside the same services. */
async function restoreWithLostOrder(oldShop, createOrder) {
  const backup = await createTestBackup(oldShop);
  const lostOrder = await createOrder(oldShop);
  await oldShop.stop();
  const { chainReader, cardProcessor } = oldShop;
  const shop = await startRestoredServer(backup, { chainReader, cardProcessor });
  return { ...shop, chainReader, stripe: oldShop.stripe, lostOrder };
}

async function enableCryptoAndCreateOrder(shop) {
  await shop.client.setReceivingKey({ extendedPublicKey: ACCOUNT_1_KEY });
  await updateTestPaymentSettings(shop, {
    cryptoEnabled: true,
    cryptoPairs: [BASE_USDC, BSC_USDT],
  });
  return createCryptoOrder(shop);
}

async function scanAfterDelay({ client, context, clock }, delayMs = 0) {
  clock.advanceTime(delayMs);
  await runDueRestoreScans(context);
  return client.getRestoreReview();
}

test('issues no address that the backup may have missed', async () => {
  const shop = await restoreWithLostOrder(await createCryptoShop(), createCryptoOrder);
  await shop.client.completeRestoreReview();

  const order = await createCryptoOrder(shop);

  expect(getInvoice(shop.context, order.id).derivationIndex).toBeGreaterThanOrEqual(1_000);
});

test('skips the addresses of a key that was set after the backup', async () => {
  const shop = await restoreWithLostOrder(await createOpenShop(), enableCryptoAndCreateOrder);
  await shop.client.completeRestoreReview();

  const order = await enableCryptoAndCreateOrder(shop);

  expect(getInvoice(shop.context, order.id).derivationIndex).toBeGreaterThanOrEqual(1_000);
});

test('scans a key that the backup lacks once it is set again', async () => {
  const shop = await restoreWithLostOrder(await createOpenShop(), enableCryptoAndCreateOrder);
  const { address } = shop.lostOrder;
  transferTokens(shop, address, '17.50');

  await shop.client.setReceivingKey({ extendedPublicKey: ACCOUNT_1_KEY });

  expect((await scanAfterDelay(shop)).unmatchedPayments).toMatchObject([{ address }]);
});

test('raises tokens on a skipped address once their chain is reachable', async () => {
  const shop = await restoreWithLostOrder(await createCryptoShop(), createCryptoOrder);
  const { address } = shop.lostOrder;
  transferTokens(shop, address, '17.50', BSC_USDT);
  shop.chainReader.unreachableChains.add('bsc');
  expect(await scanAfterDelay(shop)).toMatchObject({ restore: { scanState: 'incomplete' } });

  shop.chainReader.unreachableChains.clear();

  expect(await scanAfterDelay(shop, HOUR_MS)).toMatchObject({
    restore: { scanState: 'complete' },
    unmatchedPayments: [
      {
        address,
        chain: 'bsc',
        token: 'USDT',
        amountCents: 1750,
        derivationPath: "m/44'/60'/1'/0/0",
      },
    ],
  });
});

test('raises a payment that reaches an unknown link days after the review', async () => {
  const shop = await restoreWithLostOrder(await createCardShop(), createCardOrder);
  await scanAfterDelay(shop);
  await shop.client.completeRestoreReview();

  shop.stripe.payLink(shop.lostOrder.linkId);

  expect((await scanAfterDelay(shop, 5 * DAY_MS)).unmatchedPayments).toMatchObject([
    { method: 'card', amountMinor: 1750, currency: 'USD' },
  ]);
});

test('counts an unmatched payment in pendingActionCounts', async () => {
  const shop = await restoreWithLostOrder(await createCardShop(), createCardOrder);
  shop.stripe.payLink(shop.lostOrder.linkId);

  await scanAfterDelay(shop);

  expect((await shop.client.getHomeSummary()).pendingActionCounts.unmatchedPayments).toBe(1);
});

test('continues the watch after a scan with the clock a year ahead', async () => {
  const shop = await restoreWithLostOrder(await createCardShop(), createCardOrder);
  await scanAfterDelay(shop, 365 * DAY_MS);

  shop.stripe.payLink(shop.lostOrder.linkId);

  expect((await scanAfterDelay(shop, -365 * DAY_MS)).unmatchedPayments).toHaveLength(1);
});

test('ends the watch with a scan after 30 days', async () => {
  const shop = await restoreWithLostOrder(await createCardShop(), createCardOrder);
  advanceUptime(shop, 31 * DAY_MS);
  await scanAfterDelay(shop);

  shop.stripe.payLink(shop.lostOrder.linkId);

  expect((await scanAfterDelay(shop, DAY_MS)).unmatchedPayments).toEqual([]);
});

test('does not raise a resolved payment again', async () => {
  const shop = await restoreWithLostOrder(await createCardShop(), createCardOrder);
  shop.stripe.payLink(shop.lostOrder.linkId);
  const [payment] = (await scanAfterDelay(shop)).unmatchedPayments;

  await shop.client.resolveUnmatchedPayment(payment.id);

  expect((await scanAfterDelay(shop, HOUR_MS)).unmatchedPayments).toEqual([]);
});

test('does not raise a payment on a link that the backup holds', async () => {
  const oldShop = await createCardShop();
  const { linkId } = await createCardOrder(oldShop);
  const shop = await restoreWithLostOrder(oldShop, () => oldShop.stripe.payLink(linkId));

  expect(await scanAfterDelay(shop)).toMatchObject({
    restore: { scanState: 'complete' },
    unmatchedPayments: [],
  });
});
