import { expect, test } from 'vitest';
import { FAKE_TEST_KEY } from '../../dev/stripe/FakeStripeApi.ts';
import { createCardShop, createPaidCardOrder } from '../../test/payments.ts';
import {
  createManualOrder,
  createOpenShop,
  createPaidOrder,
  updateTestProfile,
} from '../../test/shop.ts';
import { DAY_MS } from '../runtime/Clock.ts';

async function createLosAngelesShop(isoTimestamp) {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { timeZone: 'America/Los_Angeles' });
  shop.clock.setTime(isoTimestamp);
  return shop;
}

test('counts a payment on its calendar day in the shop’s time zone', async () => {
  const shop = await createLosAngelesShop('2026-03-09T06:30Z');
  await createPaidOrder(shop);
  shop.clock.setTime('2026-03-09T07:30Z');

  const { totals } = await shop.client.getHomeSummary();

  expect(totals.days.slice(-2)).toEqual([
    { date: '2026-03-08', totalMinor: 1750 },
    { date: '2026-03-09', totalMinor: 0 },
  ]);
});

test('sends timestamps with the shop’s UTC offset', async () => {
  const shop = await createLosAngelesShop('2026-03-09T06:30Z');

  const order = await createPaidOrder(shop);

  expect(order.paidAt).toMatch(/^2026-03-08T23:30:.*-07:00$/);
});

test('moves a payment to the previous period after 7 days', async () => {
  const shop = await createLosAngelesShop('2026-06-01T20:00Z');
  await createPaidOrder(shop);
  shop.clock.advanceTime(7 * DAY_MS);

  const { totals } = await shop.client.getHomeSummary();

  expect(totals.last7Days).toEqual({ totalMinor: 0, previousTotalMinor: 1750 });
  expect(totals.last30Days).toEqual({ totalMinor: 1750, previousTotalMinor: 0 });
});

test('excludes unpaid orders', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);

  expect((await shop.client.getHomeSummary()).totals.last30Days.totalMinor).toBe(0);
});

test('excludes a card payment in test mode', async () => {
  const shop = await createCardShop(FAKE_TEST_KEY);
  await createPaidCardOrder(shop);

  expect(await shop.client.getHomeSummary()).toMatchObject({
    recentOrders: [{ state: 'paid' }],
    totals: { last30Days: { totalMinor: 0 } },
  });
});
