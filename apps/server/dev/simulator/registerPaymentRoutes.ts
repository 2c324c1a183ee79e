import { evmAddressSchema } from '@shop/core/api/cryptoPayments';
import { parseTokenAmount } from '@shop/core/chains/tokenAmounts';
import { getTokenContract } from '@shop/core/chains/tokens';
import { formatMoney } from '@shop/core/money/formatMoney';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { CardContext } from '../../src/payments/card/CardProcessor.ts';
import { pollCardAccounts } from '../../src/payments/card/pollCardAccounts.ts';
import { convertFromStripeAmount } from '../../src/payments/card/stripeAmounts.ts';
import type { DevPayments } from '../startDevPayments.ts';
import { getStripeObject, type FakePaymentLink } from '../stripe/FakeStripe.ts';

const USDC = getTokenContract({ chain: 'base', token: 'USDC' });

const linkParamsSchema = z.object({ linkId: z.string() });
const transferSchema = z.object({
  address: evmAddressSchema,
  amount: z
    .string()
    .transform((text) => parseTokenAmount(text, USDC.decimals))
    .pipe(z.bigint('Expected an amount such as 12.50')),
});

function describeLink({ item, active, inactive_message }: FakePaymentLink): object {
  const currency = item.currency.toUpperCase();
  const total = formatMoney(convertFromStripeAmount(item.amount, currency), currency);
  return { name: item.name, total, isActive: active, message: active ? '' : inactive_message };
}

/** Lets the simulated customer pay a card link, or send USDC on the local Base chain. */
export function registerPaymentRoutes(
  instance: FastifyInstance,
  context: CardContext,
  { stripe, chain }: DevPayments,
): void {
  const app = instance.withTypeProvider<ZodTypeProvider>();

  app.get('/card/:linkId/details', { schema: { params: linkParamsSchema } }, (request) =>
    describeLink(getStripeObject(stripe.state.links, request.params.linkId)),
  );

  app.post(
    '/card/:linkId',
    { schema: { params: linkParamsSchema } },
    async ({ params: { linkId } }) => {
      stripe.payLink(linkId);
      // Saves the wait for the next scheduled poll.
      await pollCardAccounts(context);
      return { message: getStripeObject(stripe.state.links, linkId).confirmation_message };
    },
  );

  if (!chain) return;
  app.post('/transfers', { schema: { body: transferSchema } }, async ({ body }) => {
    await chain.transferToken(USDC.address, body.address, body.amount);
    return { message: 'Sent' };
  });
}
