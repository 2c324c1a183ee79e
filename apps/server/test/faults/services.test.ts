import { mapValues } from 'es-toolkit/object';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/runtime/Clock.ts';
import { getLatestApproval, LICENCE_CHECK } from '../checks.ts';
import { createErrorHandler, omitResponse } from '../fakes/FakeSignalCli.ts';
import { HTTP_FAULTS } from '../fakes/startFaultyProxy.ts';
import { getOrderState } from '../payments.ts';
import {
  ADDRESS_TEXT,
  createCustomer,
  CUSTOMER_NAME,
  exchangeMessages,
  placeOrder,
  UNPARSED_TEXT,
} from './harness/customers.ts';
import { listPlaintextLeaks } from './harness/listPlaintextLeaks.ts';
import { payAsInstructed, startShopProcess, waitForStatus } from './harness/startShopProcess.ts';

const LICENCE_NUMBER = '1234567893';
// `src/adapters/httpFaults.test.ts` runs each adapter against every fault.
const HTTP_FAULT_NAMES = ['noResponse', 'serverError', 'unrelatedObject'];

function startShopWithShortTimeout() {
  return startShopProcess({ timeoutMs: 5_000 });
}

async function waitForPaymentServices(shop, state: string) {
  // Makes the next card poll due.
  await shop.server.advanceTime(10 * MINUTE_MS);
  await waitForStatus(shop, { payments: { card: { state }, chains: [{ state }] } });
}

async function expectCleanShutdown({ server }) {
  await server.stop();
  expect(server.child.exitCode).toBe(0);
  expect(server.listLoggedErrors()).toEqual([]);
  expect(listPlaintextLeaks(server, [LICENCE_NUMBER])).toEqual([]);
}

test.each(HTTP_FAULT_NAMES)(
  'records the payments made while Stripe and RPC have the fault %s',
  async (faultName) => {
    const shop = await startShopWithShortTimeout();
    const { stripe, rpc } = shop.proxies;
    const orders = [await placeOrder(shop, 'card'), await placeOrder(shop, 'crypto')];

    stripe.fault = rpc.fault = HTTP_FAULTS[faultName];
    for (const { instructions } of orders) await payAsInstructed(shop, instructions);
    await waitForPaymentServices(shop, 'unreachable');
    stripe.fault = rpc.fault = null;
    await waitForPaymentServices(shop, 'connected');

    for (const order of orders) {
      await expect.poll(() => getOrderState(shop.server, order)).toBe('paid');
    }
    await expectCleanShutdown(shop);
  },
);

test.each(HTTP_FAULT_NAMES)(
  'asks the owner while the model and the register have the fault %s',
  async (faultName) => {
    const shop = await startShopWithShortTimeout();
    await shop.server.client.createCheck(LICENCE_CHECK);
    await waitForStatus(shop, { languageModel: { state: 'ready' } });
    const licenceOrderTexts = [
      '1 test oil',
      'checkout',
      ADDRESS_TEXT,
      'yes',
      `${CUSTOMER_NAME} ${LICENCE_NUMBER}`,
    ];

    shop.proxies.model.fault = shop.proxies.register.fault = HTTP_FAULTS[faultName];
    await exchangeMessages(shop, createCustomer(), licenceOrderTexts);
    const reply = await exchangeMessages(shop, createCustomer(), [UNPARSED_TEXT]);

    expect(reply).toContain('passed it to the owner');
    await waitForStatus(shop, {
      languageModel: { state: expect.stringMatching(/failing|unreachable|model_missing/) },
    });
    expect(await getLatestApproval(shop.server)).toMatchObject({
      state: 'pending',
      lookupState: 'unavailable',
    });
    await expectCleanShutdown(shop);
  },
);

test.each([
  ['hangs', omitResponse],
  ['fails', createErrorHandler(-3, `Failed to send to ${CUSTOMER_NAME}`)],
  ['returns malformed results', () => CUSTOMER_NAME],
])('sends a notice that was queued while signal-cli %s', async (_description, handleRequest) => {
  const shop = await startShopWithShortTimeout();
  const { handlers } = shop.signal.signalCli;
  const workingHandlers = { ...handlers };
  const { id, customer } = await placeOrder(shop, 'manual');

  Object.assign(
    handlers,
    mapValues(handlers, () => handleRequest),
  );
  await shop.server.client.markOrderPaid(id);
  await waitForStatus(shop, { messenger: { state: 'disconnected' } });
  Object.assign(handlers, workingHandlers);

  await expect
    .poll(() => shop.signal.countSentTexts(customer.senderId, 'Payment received'))
    .toBe(1);
  await expectCleanShutdown(shop);
});

test.each([-400, 400])(
  'takes card and crypto payments after the clock jumps by %i days',
  async (dayCount) => {
    const shop = await startShopProcess();
    const orders = [await placeOrder(shop, 'card'), await placeOrder(shop, 'crypto')];

    await shop.server.advanceTime(dayCount * DAY_MS);
    orders.push(await placeOrder(shop, 'card'), await placeOrder(shop, 'crypto'));
    for (const { instructions } of orders) await payAsInstructed(shop, instructions);
    await waitForPaymentServices(shop, 'connected');

    for (const order of orders) {
      await expect.poll(() => getOrderState(shop.server, order)).toBe('paid');
    }
    await expectCleanShutdown(shop);
  },
);
