import { expect, test } from 'vitest';
import { FAKE_TEST_KEY } from '../../dev/stripe/FakeStripeApi.ts';
import { listSentTexts, MARTA, sendCustomerMessage } from '../../test/chat.ts';
import { createTestServer } from '../../test/createTestServer.ts';
import { createCardShop, createPaidCardOrder, getOrderState } from '../../test/payments.ts';
import {
  createConfirmedOrder,
  createManualOrder,
  createOpenShop,
  getLatestOrder,
  requestOrderSummary,
  updateTestProfile,
} from '../../test/shop.ts';
import {
  createAlertLinkCode,
  findAlertLinkCode,
  updateAlertAccount,
} from '../access/alertAccount.ts';
import { sendDueAlert } from '../alerts/sendDueAlert.ts';
import { SendError } from '../messaging/Messenger.ts';
import { createPairingCode } from '../pairing/pairingCodes.ts';
import { expireUnpaidOrders } from '../payments/expireUnpaidOrders.ts';
import { DAY_MS, HOUR_MS, systemClock } from './Clock.ts';

const YEAR_MS = 365 * DAY_MS;

async function runExpiryAfterClockJump(shop, jumpMs: number) {
  shop.clock.advanceTime(jumpMs);
  expireUnpaidOrders(shop.context);
  await listSentTexts(shop);
}

test.each([-HOUR_MS, YEAR_MS])(
  'matches a reply to its prompt after a jump of %i ms',
  async (jumpMs) => {
    const shop = await createOpenShop();
    await requestOrderSummary(shop);

    shop.clock.advanceTime(jumpMs);
    await sendCustomerMessage(shop, 'yes');

    expect((await getLatestOrder(shop)).state).toBe('confirmed');
  },
);

test('does not reopen an earlier prompt when the clock catches up', async () => {
  const shop = await createOpenShop();
  await requestOrderSummary(shop);
  shop.clock.advanceTime(-HOUR_MS);
  await sendCustomerMessage(shop, 'yes');

  shop.clock.advanceTime(2 * HOUR_MS);
  await sendCustomerMessage(shop, '1');

  expect((await getLatestOrder(shop)).paymentMethod).toBe('manual');
});

test.each([-DAY_MS, DAY_MS])('retries a delayed message after a jump of %i ms', async (jumpMs) => {
  const shop = await createOpenShop();
  shop.messenger.sendErrorByRecipientId.set(MARTA.senderId, new SendError('rate_limited', YEAR_MS));
  shop.messenger.receiveMessage({ ...MARTA, text: 'help' });
  await expect
    .poll(() => shop.client.getServerStatus())
    .toMatchObject({ undeliveredMessageCount: 1 });
  shop.messenger.sendErrorByRecipientId.clear();

  shop.clock.advanceTime(jumpMs);

  expect(await listSentTexts(shop)).toHaveLength(1);
});

test.each([-DAY_MS, DAY_MS])('refuses a pairing code after a jump of %i ms', async (jumpMs) => {
  const server = await createTestServer();
  const code = createPairingCode(server.context);

  server.clock.advanceTime(jumpMs);

  await expect(
    server.createClient().pairDevice({ code, deviceName: 'Tablet' }),
  ).rejects.toMatchObject({
    code: 'pairing_code_invalid',
  });
});

test('expires an alert link code when the clock is set back', async () => {
  const server = await createTestServer();
  createAlertLinkCode(server.context);

  server.clock.advanceTime(-DAY_MS);

  expect(findAlertLinkCode(server.context)).toBeNull();
});

test('alerts the owner when the last alert is dated in the future', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);
  const owner = { senderId: 'owner-handle', senderName: 'Owner' };
  const lastAlertAt = shop.clock.getTime() + YEAR_MS;
  updateAlertAccount(shop.context, { messengerHandle: owner.senderId, lastAlertAt });

  sendDueAlert(shop.context);

  expect(await listSentTexts(shop, owner)).toHaveLength(1);
});

test('sends a stranger the neutral reply when the last one is dated in the future', async () => {
  const shop = await createOpenShop();
  await updateTestProfile(shop, { access: 'invite' });
  const neutralReply = await sendCustomerMessage(shop, 'hi');

  shop.clock.advanceTime(-YEAR_MS);

  expect(await sendCustomerMessage(shop, 'hi')).toBe(neutralReply);
});

test('withholds an earlier order when a safety number changes after the clock was set back', async () => {
  const shop = await createOpenShop();
  await createManualOrder(shop);
  shop.clock.advanceTime(-DAY_MS);

  shop.messenger.changeIdentity(MARTA.senderId);

  expect(await sendCustomerMessage(shop, 'status')).not.toContain('1001');
});

test('does not expire an order when the clock jumps a year ahead', async () => {
  const shop = await createOpenShop();
  const order = await createConfirmedOrder(shop);

  for (const jumpMs of [YEAR_MS, 0]) await runExpiryAfterClockJump(shop, jumpMs);

  expect(await getOrderState(shop, order)).toBe('confirmed');
});

test('expires an order one expiry period after the clock was set back', async () => {
  const shop = await createOpenShop();
  const order = await createConfirmedOrder(shop);

  for (const jumpMs of [-YEAR_MS, 20 * HOUR_MS, 5 * HOUR_MS]) {
    await runExpiryAfterClockJump(shop, jumpMs);
  }

  expect(await getOrderState(shop, order)).toBe('cancelled');
});

test('finds the payments of a card account that was connected with the clock ahead', async () => {
  const shop = await createCardShop();
  shop.stripe.clock = systemClock;
  shop.clock.advanceTime(30 * DAY_MS);
  await shop.client.connectCard({ secretKey: FAKE_TEST_KEY });

  const order = await createPaidCardOrder(shop);

  expect(await getOrderState(shop, order)).toBe('paid');
});
