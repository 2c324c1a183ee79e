import type { EvmAddress } from '@shop/core/chains/chains';
import { getTokenContract } from '@shop/core/chains/tokens';
import { convertCentsToUnits } from '@shop/core/payments/tokenCents';
import { parseCheckoutSession } from '../../src/adapters/stripe/parseCheckoutSession.ts';
import type { OrderRow } from '../../src/db/schema/orders.ts';
import type { ShopContext } from '../../src/db/ShopContext.ts';
import { markOrderPaid } from '../../src/orders/markOrderPaid.ts';
import { getOrderRow } from '../../src/orders/orderRows.ts';
import { getCurrentAccount } from '../../src/payments/card/cardAccounts.ts';
import { saveCardKey } from '../../src/payments/card/cardConnection.ts';
import { markLinkClosed } from '../../src/payments/card/cardLinks.ts';
import { recordCardCheckout } from '../../src/payments/card/recordCardCheckout.ts';
import { selectCardPayment } from '../../src/payments/card/selectCardPayment.ts';
import { allocateAddress, type InvoiceAddress } from '../../src/payments/crypto/allocateAddress.ts';
import { setReceivingKey } from '../../src/payments/crypto/receivingKeys.ts';
import { recordBalanceReading } from '../../src/payments/crypto/recordBalanceReading.ts';
import { selectCryptoPayment } from '../../src/payments/crypto/selectCryptoPayment.ts';
import type { PaymentContext } from '../../src/payments/PaymentContext.ts';
import { savePaymentSettings } from '../../src/payments/paymentSettings.ts';
import { createOrderRefund } from '../../src/payments/refunds/createRefund.ts';
import { selectManualPayment } from '../../src/payments/selectManualPayment.ts';
import { HOUR_MS } from '../../src/runtime/Clock.ts';
import type { DevPayments } from '../startDevPayments.ts';
import { FAKE_LIVE_ACCOUNT, FAKE_LIVE_KEY } from '../stripe/FakeStripeApi.ts';

/** Account 1 of the public test phrase: `abandon` eleven times, then `about`. */
const DEMO_RECEIVING_KEY =
  'xpub6DCoCpSuQZB2k9PnGSMK9tinTK8kx3hcv7F4BWwhs5N2wnwGiLg17r9J7j2JcYP9gkip3sC87J1F99YxeBHGuFMg6ejA8qQEKSuzzaKvqBR';
const PAIR = { chain: 'base', token: 'USDC' } as const;
const USDC = getTokenContract(PAIR);

type PaymentPlan =
  | { method: 'manual'; refundMinor?: number }
  | { method: 'card' }
  | { method: 'crypto'; excessCents: number };

const RECENT_PERIOD_MS = 30 * HOUR_MS;
/** For the paid orders of the recent period, oldest first. */
const RECENT_PLANS: PaymentPlan[] = [
  { method: 'crypto', excessCents: 0 },
  { method: 'manual', refundMinor: 500 },
  { method: 'crypto', excessCents: 0 },
  { method: 'card' },
  { method: 'crypto', excessCents: 500 },
  { method: 'card' },
];

/** Contexts whose clocks are fixed at the method selection time and at the payment time. */
interface OrderContexts {
  selectionContext: ShopContext;
  paymentContext: ShopContext;
}

/**
 * Pays the demo orders with a mix of methods. The orders are seeded in one synchronous transaction,
 * so addresses are allocated before it and their tokens are transferred after it.
 */
export class DemoPayer {
  private readonly context: PaymentContext;
  private readonly services: DevPayments;
  private readonly recentPlans = [...RECENT_PLANS];
  private readonly unusedAddresses: (InvoiceAddress | null)[] = [];
  private readonly unitsByAddress = new Map<EvmAddress, bigint>();

  constructor(context: PaymentContext, services: DevPayments) {
    this.context = context;
    this.services = services;
  }

  async enableMethods(): Promise<void> {
    saveCardKey(this.context, FAKE_LIVE_KEY, null);
    await setReceivingKey(this.context, DEMO_RECEIVING_KEY);
    savePaymentSettings(this.context, { cardEnabled: true, cryptoEnabled: true });
    for (const { method } of RECENT_PLANS) {
      if (method === 'crypto') {
        this.unusedAddresses.push(await allocateAddress(this.context, 'base'));
      }
    }
  }

  payOrder(orderId: string, contexts: OrderContexts): void {
    const order = getOrderRow(this.context, orderId);
    const plan = this.selectPlan(order);
    if (plan.method === 'card') return this.payByCard(order, contexts);
    if (plan.method === 'crypto') return this.payByCrypto(order, plan.excessCents, contexts);

    selectManualPayment(contexts.selectionContext, orderId);
    markOrderPaid(contexts.paymentContext, orderId);
    if (plan.refundMinor) {
      const reason = 'Sorry for the wait. Here is a little back.';
      createOrderRefund(contexts.paymentContext, orderId, {
        amountMinor: plan.refundMinor,
        reason,
      });
    }
  }

  async transferTokens(): Promise<void> {
    for (const [address, amountUnits] of this.unitsByAddress) {
      await this.services.chain?.transferToken(USDC.address, address, amountUnits);
    }
  }

  private selectPlan(order: OrderRow): PaymentPlan {
    const isRecent = this.context.clock.getTime() - order.createdAt < RECENT_PERIOD_MS;
    const recentPlan = isRecent ? this.recentPlans.shift() : undefined;
    return recentPlan ?? { method: order.number % 3 === 0 ? 'card' : 'manual' };
  }

  private payByCard(order: OrderRow, { selectionContext, paymentContext }: OrderContexts): void {
    const { stripe } = this.services;
    const { id, url } = stripe.createLink({
      account: FAKE_LIVE_ACCOUNT,
      livemode: true,
      item: { name: `Order #${order.number}`, amount: order.totalMinor, currency: 'usd' },
      confirmation_message: '',
      inactive_message: 'This link has been paid.',
    });
    const accountId = getCurrentAccount(this.context).id;
    selectCardPayment(selectionContext, { id, url, accountId, orderId: order.id });
    recordCardCheckout(paymentContext, parseCheckoutSession(stripe.payLink(id)));
    markLinkClosed(paymentContext, id);
  }

  private payByCrypto(order: OrderRow, excessCents: number, contexts: OrderContexts): void {
    const invoiceAddress = this.unusedAddresses.shift();
    if (!invoiceAddress) throw new Error(`No allocated address: orderNumber=${order.number}`);
    selectCryptoPayment(contexts.selectionContext, order, PAIR, invoiceAddress);

    const { address: tokenAddress, decimals } = USDC;
    const ownerAddress = invoiceAddress.address;
    const balanceUnits = convertCentsToUnits(order.totalMinor + excessCents, decimals);
    this.unitsByAddress.set(ownerAddress, balanceUnits);

    const query = { ...PAIR, decimals, tokenAddress, ownerAddress, orderId: order.id };
    const reading = { query: { ...query, nonces: [], sweeps: [] }, balanceUnits, usedNonces: [] };
    const head = {
      blockNumber: 0,
      blockHash: '',
      confirmedBlockNumber: 0,
      hashByBlockNumber: new Map([[0, '']]),
    };
    // The first reading sees the transfer, and the second confirms it.
    recordBalanceReading(contexts.paymentContext, reading, head);
    recordBalanceReading(contexts.paymentContext, reading, head);
  }
}
