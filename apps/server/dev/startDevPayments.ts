import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { StripeCardProcessor } from '../src/adapters/stripe/StripeCardProcessor.ts';
import type { PaymentContext } from '../src/payments/PaymentContext.ts';
import type { LocalChain } from './chain/startLocalChain.ts';
import { createDevChainReader } from './createDevChainReader.ts';
import { FakeStripe, type FakeStripeState } from './stripe/FakeStripe.ts';
import { FakeStripeApi } from './stripe/FakeStripeApi.ts';

export interface DevPayments {
  /** The production adapters, pointed at the two local services. */
  adapters: Pick<PaymentContext, 'cardProcessor' | 'chainReader'>;
  stripe: FakeStripe;
  chain: LocalChain | undefined;
  stop: () => Promise<void>;
}

function loadStripeState(stateFile: string): FakeStripeState | undefined {
  if (!existsSync(stateFile)) return undefined;
  return JSON.parse(readFileSync(stateFile, 'utf8')) as FakeStripeState;
}

/** Starts the fake Stripe API. Its state is saved on exit, so earlier payments stay refundable. */
export async function startDevPayments(
  dataDirectory: string,
  chain: LocalChain | undefined,
): Promise<DevPayments> {
  const stateFile = path.join(dataDirectory, 'dev-stripe.json');
  const stripe = new FakeStripe(loadStripeState(stateFile));
  const stripeApi = new FakeStripeApi(stripe);
  return {
    adapters: {
      cardProcessor: new StripeCardProcessor(await stripeApi.start()),
      chainReader: createDevChainReader(chain),
    },
    stripe,
    chain,
    async stop() {
      await stripeApi.stop();
      writeFileSync(stateFile, JSON.stringify(stripe.state));
    },
  };
}
