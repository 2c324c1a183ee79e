import type { OrderState } from '@shop/core/orders/transitions';
import { uniqBy } from 'es-toolkit/array';
import { listDeliveryOptions } from '../../src/catalogue/deliveryOptions.ts';
import { listVisibleProducts } from '../../src/catalogue/productQueries.ts';
import { upsertCustomer } from '../../src/customers/customers.ts';
import type { ServerContext } from '../../src/http/ServerContext.ts';
import { cancelOrder } from '../../src/orders/cancelOrder.ts';
import { createOrder, type OrderRequest } from '../../src/orders/createOrder.ts';
import { createOrderQuote } from '../../src/orders/createOrderQuote.ts';
import { fulfilOrder } from '../../src/orders/fulfilOrder.ts';
import { confirmOrder } from '../../src/payments/confirmOrder.ts';
import { selectManualPayment } from '../../src/payments/selectManualPayment.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/runtime/Clock.ts';
import { createContextAt } from './createContextAt.ts';
import { DEMO_ADDRESSES } from './demoAddresses.ts';
import type { DemoPayer } from './DemoPayer.ts';
import { SeededRandom } from './SeededRandom.ts';

const HISTORY_MS = 60 * DAY_MS;

interface OrderPlan {
  ageMs: number;
  state: OrderState;
}

const RECENT_ORDER_PLANS: OrderPlan[] = [
  { ageMs: 98 * HOUR_MS, state: 'awaiting_payment' },
  { ageMs: 29 * HOUR_MS, state: 'paid' },
  { ageMs: 26 * HOUR_MS, state: 'cancelled' },
  { ageMs: 23 * HOUR_MS, state: 'fulfilled' },
  { ageMs: 19 * HOUR_MS, state: 'paid' },
  { ageMs: 9 * HOUR_MS, state: 'paid' },
  { ageMs: 250 * MINUTE_MS, state: 'confirmed' },
  { ageMs: 170 * MINUTE_MS, state: 'paid' },
  { ageMs: 95 * MINUTE_MS, state: 'confirmed' },
  { ageMs: 46 * MINUTE_MS, state: 'awaiting_payment' },
  { ageMs: 9 * MINUTE_MS, state: 'paid' },
];

function planOrders(random: SeededRandom): OrderPlan[] {
  const plans = [...RECENT_ORDER_PLANS];
  let ageMs = HISTORY_MS;
  while (ageMs > 30 * HOUR_MS) {
    plans.push({ ageMs, state: random.pickInteger(1, 14) === 1 ? 'cancelled' : 'fulfilled' });
    // The interval shrinks towards today, so the shop's totals grow.
    const maxIntervalMinutes = 500 + Math.round((500 * ageMs) / HISTORY_MS);
    ageMs -= random.pickInteger(40, maxIntervalMinutes) * MINUTE_MS;
  }
  return plans.sort((first, second) => second.ageMs - first.ageMs);
}

function pickOrderRequest(context: ServerContext, random: SeededRandom): OrderRequest {
  const address = random.pickItem(DEMO_ADDRESSES);
  const products = listVisibleProducts(context);
  const items = Array.from({ length: random.pickInteger(1, 3) }, () => ({
    productId: random.pickItem(products).id,
    qty: random.pickItem([1, 1, 1, 2, 2, 3]),
  }));
  const deliveryOption = random.pickItem(listDeliveryOptions(context));
  return {
    customerId: upsertCustomer(context, `simulator:${address.name}`, address.name).id,
    quote: createOrderQuote(
      context,
      uniqBy(items, (item) => item.productId),
      deliveryOption.id,
    ),
    address: deliveryOption.isPickup ? null : address,
  };
}

/** Takes one order through the real use cases until it is in the planned state. */
function seedOrder(
  context: ServerContext,
  random: SeededRandom,
  payer: DemoPayer,
  { ageMs, state }: OrderPlan,
): void {
  const createdAt = context.clock.getTime() - ageMs;
  const stepMs = Math.min(Math.floor(ageMs / 5), random.pickInteger(40, 300) * MINUTE_MS);
  const creationContext = createContextAt(context, createdAt);
  const paymentContext = createContextAt(context, createdAt + stepMs);

  const request = pickOrderRequest(creationContext, random);
  const orderId = createOrder(creationContext, request);
  confirmOrder(creationContext, orderId);
  if (state === 'confirmed') return;
  const selectionContext = createContextAt(context, createdAt + MINUTE_MS);
  if (state === 'awaiting_payment' || state === 'cancelled') {
    selectManualPayment(selectionContext, orderId);
    if (state === 'cancelled') cancelOrder(paymentContext, orderId, 'customer');
    return;
  }
  payer.payOrder(orderId, { selectionContext, paymentContext });
  if (state === 'paid') return;
  const trackingText = request.address ? `USPS 9400 1000 ${random.pickInteger(1000, 9999)}` : '';
  fulfilOrder(createContextAt(context, createdAt + 4 * stepMs), orderId, { trackingText });
}

export function seedDemoOrders(context: ServerContext, payer: DemoPayer): void {
  const random = new SeededRandom(48);
  for (const plan of planOrders(random)) seedOrder(context, random, payer, plan);
}
