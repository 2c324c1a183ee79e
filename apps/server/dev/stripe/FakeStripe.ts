import { randomBytes } from 'node:crypto';
import { DAY_MS, systemClock, type Clock } from '../../src/runtime/Clock.ts';

/** `account` is the fake's own field. The others are named as in Stripe's API. */
interface StripeObject {
  id: string;
  account: string;
}

export interface FakePaymentLink extends StripeObject {
  url: string;
  active: boolean;
  livemode: boolean;
  item: { name: string; amount: number; currency: string };
  confirmation_message: string;
  inactive_message: string;
}

interface FakeSession extends StripeObject {
  created: number;
  livemode: boolean;
  status: 'open' | 'complete' | 'expired';
  payment_status: 'unpaid' | 'paid';
  payment_link: string | null;
  payment_intent: string | null;
  amount_total: number;
  currency: string;
}

interface FakeRefund extends StripeObject {
  payment_intent: string;
  amount: number;
  status: 'succeeded';
  metadata: Record<string, string>;
}

export interface FakeStripeState {
  links: FakePaymentLink[];
  sessions: FakeSession[];
  refunds: FakeRefund[];
}

export class FakeStripeError extends Error {
  readonly statusCode: number;
  readonly code: string | undefined;

  constructor(statusCode: number, message: string, code?: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

function generateId(prefix: string): string {
  return `${prefix}_${randomBytes(8).toString('hex')}`;
}

/** Without `account`, the object may belong to any account, as it does for a paying customer. */
export function getStripeObject<Item extends StripeObject>(
  items: Item[],
  id: string,
  account?: string,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item && item.account === (account ?? item.account)) return item;
  throw new FakeStripeError(404, `No such object: id=${id}`, 'resource_missing');
}

/** The state and rules of the part of Stripe that the shop uses. */
export class FakeStripe {
  /** A link's URL is this followed by its id. */
  linkUrlPrefix = 'http://127.0.0.1/card/';
  clock: Clock = systemClock;
  readonly state: FakeStripeState;

  constructor(state: FakeStripeState = { links: [], sessions: [], refunds: [] }) {
    this.state = state;
  }

  createLink(fields: Omit<FakePaymentLink, 'id' | 'url' | 'active'>): FakePaymentLink {
    const id = generateId('plink');
    const link = { ...fields, id, url: this.linkUrlPrefix + id, active: true };
    this.state.links.push(link);
    return link;
  }

  /** Does what opening a link in a browser does. */
  openSession(linkId: string): FakeSession {
    const { account, active, livemode, item } = getStripeObject(this.state.links, linkId);
    if (!active) throw new FakeStripeError(400, `Payment link is not active: id=${linkId}`);
    const session: FakeSession = {
      id: generateId('cs'),
      account,
      livemode,
      created: Math.floor(this.clock.getTime() / 1000),
      status: 'open',
      payment_status: 'unpaid',
      payment_link: linkId,
      payment_intent: null,
      amount_total: item.amount,
      currency: item.currency,
    };
    this.state.sessions.push(session);
    return session;
  }

  /** A page that is already open stays payable when its link is deactivated: the worst case. */
  paySession(sessionId: string, overrides: Partial<FakeSession> = {}): FakeSession {
    const session = this.getOpenSession(sessionId);
    if (session.payment_link) {
      getStripeObject(this.state.links, session.payment_link).active = false;
    }
    const payment = {
      status: 'complete',
      payment_status: 'paid',
      payment_intent: generateId('pi'),
    };
    return Object.assign(session, payment, overrides);
  }

  payLink(linkId: string, overrides?: Partial<FakeSession>): FakeSession {
    return this.paySession(this.openSession(linkId).id, overrides);
  }

  expireSession(sessionId: string, account: string): FakeSession {
    return Object.assign(this.getOpenSession(sessionId, account), { status: 'expired' });
  }

  createRefund(fields: Omit<FakeRefund, 'id' | 'status'>): FakeRefund {
    const isSamePayment = (item: FakeSession | FakeRefund): boolean =>
      item.account === fields.account && item.payment_intent === fields.payment_intent;
    const session = this.state.sessions.find(isSamePayment);
    if (!session) throw new FakeStripeError(404, 'No such payment_intent', 'resource_missing');
    const refundedAmount = this.state.refunds
      .filter(isSamePayment)
      .reduce((total, refund) => total + refund.amount, fields.amount);
    if (refundedAmount > session.amount_total) {
      throw new FakeStripeError(400, 'Refund amount is greater than the unrefunded amount');
    }
    const refund: FakeRefund = { ...fields, id: generateId('re'), status: 'succeeded' };
    this.state.refunds.push(refund);
    return refund;
  }

  private getOpenSession(sessionId: string, account?: string): FakeSession {
    const session = getStripeObject(this.state.sessions, sessionId, account);
    const isExpired = this.clock.getTime() > session.created * 1000 + DAY_MS;
    if (session.status === 'open' && !isExpired) return session;
    throw new FakeStripeError(400, `Checkout Session is not open: id=${sessionId}`);
  }
}
