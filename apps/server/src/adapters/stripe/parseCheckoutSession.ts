import { isCurrencyCode } from '@shop/core/money/currencies';
import { z } from 'zod';
import type { CardCheckout } from '../../payments/card/CardProcessor.ts';
import { convertFromStripeAmount } from '../../payments/card/stripeAmounts.ts';

// A webhook's payload has the API version of its endpoint, so only long-standing fields are read.
const sessionSchema = z.object({
  created: z.int(),
  livemode: z.boolean(),
  payment_status: z.string(),
  payment_link: z.string().nullish(),
  payment_intent: z.string().nullish(),
  amount_total: z.int().nullish(),
  currency: z.string().toUpperCase().nullish(),
});

/** Throws when `object` is not a Checkout Session. */
export function parseCheckoutSession(object: unknown): CardCheckout {
  const session = sessionSchema.parse(object);
  const {
    payment_link: linkId,
    payment_intent: id,
    amount_total: stripeAmount,
    currency,
  } = session;
  const createdAt = session.created * 1000;
  // A session can be `complete` and still unpaid.
  const isLinkPayment = session.payment_status === 'paid' && linkId && id;
  if (!isLinkPayment || !stripeAmount || !currency || !isCurrencyCode(currency)) {
    return { createdAt, payment: null };
  }
  const amountMinor = convertFromStripeAmount(stripeAmount, currency);
  return {
    createdAt,
    payment: { id, linkId, amountMinor, currency, isTestMode: !session.livemode },
  };
}
