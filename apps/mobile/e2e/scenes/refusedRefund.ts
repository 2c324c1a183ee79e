import { createPaidCardOrder, startCardShop } from '../../test/payments.ts';
import type { Scene } from '../Scene.ts';

async function startShopWithCardPayment() {
  const shop = await startCardShop();
  return { ...shop, order: await createPaidCardOrder(shop) };
}

export const scenes: Scene[] = [
  {
    name: 'payments-exception-refund-refused',
    startShop: startShopWithCardPayment,
    async preparePage(app, { client, order }) {
      const details = await client.getOrderPayments(order.id);
      const money = {
        id: 'refund',
        amountMinor: 500,
        currency: 'USD',
        tokenAmount: null,
        createdAt: order.createdAt,
      };
      const body = {
        ...details,
        refunds: [{ ...money, state: 'failed', reason: '', isCardRefund: true }],
        exceptions: [
          { ...money, state: 'open', kind: 'refund_refused', customerName: order.customerName },
        ],
      };
      await app.interceptRequests(/^GET \/orders\/.*\/payments$/, { status: 200, body });
    },
    async showState(app) {
      await app.openTab('Orders');
      await app.pressButton(/#1001/);
      await app.waitForText('Refund refused');
    },
  },
];
