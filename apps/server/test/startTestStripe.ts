import { onTestFinished } from 'vitest';
import { FakeStripeApi } from '../dev/stripe/FakeStripeApi.ts';
import { StripeCardProcessor } from '../src/adapters/stripe/StripeCardProcessor.ts';

/** Starts a fake Stripe API for the current test, and points the real adapter at it. */
export async function startTestStripe() {
  const stripeApi = new FakeStripeApi();
  const cardProcessor = new StripeCardProcessor(await stripeApi.start(), 25_000);
  onTestFinished(() => stripeApi.stop());
  return { stripeApi, stripe: stripeApi.stripe, cardProcessor };
}
