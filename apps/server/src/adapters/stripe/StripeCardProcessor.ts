import type Stripe from 'stripe';
import { z } from 'zod';
import {
  CardProcessorError,
  type CardCheckout,
  type CardLink,
  type CardLinkRequest,
  type CardProcessor,
  type CardRefundRequest,
  type WebhookVerification,
} from '../../payments/card/CardProcessor.ts';
import { convertToStripeAmount } from '../../payments/card/stripeAmounts.ts';
import { hasErrorCode } from '../../runtime/errors.ts';
import { fetchJsonObject } from './fetchJsonObject.ts';
import { parseCheckoutSession } from './parseCheckoutSession.ts';
import { convertStripeError, getStripeErrorType } from './stripeErrors.ts';

export const STRIPE_API_URL = 'https://api.stripe.com';

const DEFAULT_TIMEOUT_MS = 8_000;
const PAGE_SIZE = 100;
const PAYMENT_EVENT_TYPES = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
];

const resourceSchema = z.object({ id: z.string() });
const linkSchema = z.object({ id: z.string(), url: z.url() });
const refundSchema = z.object({ status: z.string() });

/** The SDK is imported on first use, so that a shop without cards never loads it. */
async function loadStripe(): Promise<typeof Stripe> {
  return (await import('stripe')).default;
}

/** Resolves to false when the request's object does not exist in the key's account. */
async function isResourceFound(request: Promise<unknown>): Promise<boolean> {
  try {
    resourceSchema.parse(await request);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'resource_missing')) return false;
    throw error;
  }
}

/** Reads every page of a list. A repeated item means that the pages would never end. */
async function collectList<Item>(list: AsyncIterable<Item>): Promise<Item[]> {
  const itemById = new Map<string, Item>();
  for await (const item of list) {
    const { id } = resourceSchema.parse(item);
    if (itemById.has(id)) throw new Error(`Stripe list repeats an item: id=${id}`);
    itemById.set(id, item);
  }
  return [...itemById.values()];
}

async function expireSession(stripe: Stripe, sessionId: string): Promise<void> {
  try {
    await stripe.checkout.sessions.expire(sessionId);
  } catch (error) {
    // The session has just expired or been paid, and the next poll records a payment.
    if (getStripeErrorType(error) !== 'StripeInvalidRequestError') throw error;
  }
}

/** Stripe forgets an idempotency key after 24 hours, so an earlier attempt is found by metadata. */
async function findOrCreateRefund(
  stripe: Stripe,
  request: CardRefundRequest,
): Promise<Stripe.Refund> {
  const { refundId, paymentId } = request;
  const refunds = await collectList(
    stripe.refunds.list({ payment_intent: paymentId, limit: PAGE_SIZE }),
  );
  const earlierRefund = refunds.find(({ metadata }) => metadata?.refund_id === refundId);
  if (earlierRefund) return earlierRefund;
  return stripe.refunds.create(
    {
      payment_intent: paymentId,
      amount: convertToStripeAmount(request),
      metadata: { refund_id: refundId },
    },
    { idempotencyKey: `refund:${refundId}` },
  );
}

/** Uses Payment Links, which unlike Checkout Sessions need no website to return to. */
export class StripeCardProcessor implements CardProcessor {
  private readonly config: Stripe.StripeConfig;

  constructor(apiUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS) {
    const { protocol, hostname, port } = new URL(apiUrl);
    this.config = {
      protocol: protocol === 'http:' ? 'http' : 'https',
      host: hostname,
      ...(port && { port }),
      timeout: timeoutMs,
      // A customer may be waiting, and the card worker repeats whatever must succeed.
      maxNetworkRetries: 0,
      telemetry: false,
    };
  }

  createLink(secretKey: string, request: CardLinkRequest): Promise<CardLink> {
    const priceData = {
      currency: request.currency.toLowerCase(),
      unit_amount: convertToStripeAmount(request),
      product_data: { name: request.itemName },
    };
    const parameters: Stripe.PaymentLinkCreateParams = {
      line_items: [{ quantity: 1, price_data: priceData }],
      payment_method_types: ['card'],
      payment_intent_data: { description: request.itemName },
      restrictions: { completed_sessions: { limit: 1 } },
      after_completion: {
        type: 'hosted_confirmation',
        hosted_confirmation: { custom_message: request.confirmationText },
      },
      inactive_message: request.inactiveText,
    };
    const { idempotencyKey } = request;
    return this.callStripe(secretKey, async (stripe) =>
      linkSchema.parse(await stripe.paymentLinks.create(parameters, { idempotencyKey })),
    );
  }

  closeLink(secretKey: string, linkId: string): Promise<void> {
    return this.callStripe(secretKey, async (stripe) => {
      if (!(await isResourceFound(stripe.paymentLinks.update(linkId, { active: false })))) return;
      const query = { payment_link: linkId, status: 'open', limit: PAGE_SIZE } as const;
      for (const { id } of await collectList(stripe.checkout.sessions.list(query)))
        await expireSession(stripe, id);
    });
  }

  hasLink(secretKey: string, linkId: string): Promise<boolean> {
    return this.callStripe(secretKey, (stripe) =>
      isResourceFound(stripe.paymentLinks.retrieve(linkId)),
    );
  }

  listCompletedCheckouts(secretKey: string, createdSinceMs: number): Promise<CardCheckout[]> {
    return this.callStripe(secretKey, async (stripe) => {
      const created = { gte: Math.max(0, Math.floor(createdSinceMs / 1000)) };
      const sessions = stripe.checkout.sessions.list({
        status: 'complete',
        created,
        limit: PAGE_SIZE,
      });
      return (await collectList(sessions)).map(parseCheckoutSession);
    });
  }

  refundPayment(secretKey: string, request: CardRefundRequest): Promise<void> {
    return this.callStripe(secretKey, async (stripe) => {
      const refund = await findOrCreateRefund(stripe, request).catch((error: unknown) => {
        // A restricted key without access to refunds still takes payments.
        if (getStripeErrorType(error) !== 'StripePermissionError') throw error;
        throw new CardProcessorError('request_rejected', 'Stripe key may not create refunds');
      });
      const { status } = refundSchema.parse(refund);
      if (status === 'failed' || status === 'canceled') {
        throw new CardProcessorError('request_rejected', `Stripe refund ended: status=${status}`);
      }
    });
  }

  async verifyWebhook(
    body: Buffer,
    signature: string,
    webhookSecret: string,
  ): Promise<WebhookVerification> {
    const { webhooks } = await loadStripe();
    try {
      const event = webhooks.constructEvent(body, signature, webhookSecret);
      const isPaymentEvent = PAYMENT_EVENT_TYPES.includes(event.type);
      return {
        isAuthentic: true,
        checkout: isPaymentEvent ? parseCheckoutSession(event.data.object) : null,
      };
    } catch (error) {
      if (getStripeErrorType(error) !== 'StripeSignatureVerificationError') throw error;
      return { isAuthentic: false };
    }
  }

  private async callStripe<Result>(
    secretKey: string,
    sendRequests: (stripe: Stripe) => Promise<Result>,
  ): Promise<Result> {
    const StripeClient = await loadStripe();
    // The default client's timeout restarts with each byte, so a trickling response would never end.
    const httpClient = StripeClient.createFetchHttpClient(fetchJsonObject);
    try {
      return await sendRequests(new StripeClient(secretKey, { ...this.config, httpClient }));
    } catch (error) {
      throw convertStripeError(error);
    }
  }
}
