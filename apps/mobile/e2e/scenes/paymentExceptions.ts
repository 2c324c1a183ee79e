import { createPaidCardOrder, startCardShop } from '../../test/payments.ts';
import {
  startEuroShopWithPartialPayment,
  startShopWithLateManualPayment,
} from '../paymentShops.ts';
import type { Scene } from '../Scene.ts';
import { pressButtons } from '../sceneSteps.ts';

const HOME_TILE = /Payment problem/;

async function startShopWithCardPayment() {
  const shop = await startCardShop();
  return { ...shop, order: await createPaidCardOrder(shop) };
}

/** A real refusal needs a Stripe outage and the retry delay, so the response is replaced. */
async function interceptRefusedRefund(app, { client, order }) {
  const { customerName, createdAt } = order;
  const money = { id: 'refund', amountMinor: 500, currency: 'USD', tokenAmount: null, createdAt };
  const body = {
    ...(await client.getOrderPayments(order.id)),
    refunds: [{ ...money, state: 'failed', reason: '', isCardRefund: true }],
    exceptions: [{ ...money, state: 'open', kind: 'refund_refused', method: 'card', customerName }],
  };
  await app.interceptRequests(/^GET \/orders\/.*\/payments$/, { status: 200, body });
}

export const scenes: Scene[] = [
  { name: 'payments-exceptions', showState: pressButtons([HOME_TILE], 'Paid too much') },
  {
    name: 'payments-exceptions-empty',
    preparePage: (app) =>
      app.interceptRequests(/^GET \/payment-exceptions$/, {
        status: 200,
        body: { items: [], nextCursor: null },
      }),
    showState: pressButtons([HOME_TILE], 'Every payment adds up'),
  },
  {
    name: 'payments-exception-partial',
    startShop: startEuroShopWithPartialPayment,
    showState: pressButtons([HOME_TILE, /^Part payment/], 'Refund it'),
  },
  {
    name: 'payments-exception-late',
    startShop: startShopWithLateManualPayment,
    showState: pressButtons([HOME_TILE, /^Late payment/], 'Refund it'),
  },
  {
    name: 'payments-exception-accept',
    startShop: startShopWithLateManualPayment,
    showState: pressButtons([HOME_TILE, /^Late payment/, 'Accept it'], 'becomes paid'),
  },
  {
    name: 'payments-exception-withdraw',
    startShop: startShopWithLateManualPayment,
    showState: pressButtons([HOME_TILE, /^Late payment/, /by mistake$/], 'Withdraw record'),
  },
  {
    name: 'payments-exception-refund',
    showState: pressButtons([HOME_TILE, /^Paid too much/, 'Refund it'], 'Record refund'),
  },
  {
    name: 'payments-exception-refund-refused',
    startShop: startShopWithCardPayment,
    preparePage: interceptRefusedRefund,
    async showState(app) {
      await app.openTab('Orders');
      await app.pressButton(/#1001/);
      await app.waitForText('Refund refused');
    },
  },
];
