import { readFile } from 'node:fs/promises';
import { parseTokenAmount } from '@shop/core/chains/tokenAmounts';
import { getTokenContract } from '@shop/core/chains/tokens';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { isAddress, type Address } from 'viem';
import { z } from 'zod';
import type { LocalChain } from './startLocalChain.ts';

const USDC = getTokenContract({ chain: 'base', token: 'USDC' });
const DECIMALS_BY_ASSET = { USDC: USDC.decimals, ETH: 18 };

const transferSchema = z.object({
  to: z.custom<Address>((value) => isAddress(String(value)), 'Invalid address'),
  asset: z.enum(['USDC', 'ETH']),
  amount: z.string().max(30),
});

export interface Faucet {
  url: string;
  stop: () => Promise<void>;
}

/** Serves a page and a JSON API on loopback that send test USDC or ETH to any address. */
export async function startFaucet(chain: LocalChain): Promise<Faucet> {
  const app = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);

  app.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('./faucet.html', import.meta.url))),
  );

  app.post('/transfers', { schema: { body: transferSchema } }, async ({ body }, reply) => {
    const { to, asset, amount } = body;
    const amountUnits = parseTokenAmount(amount, DECIMALS_BY_ASSET[asset]);
    if (amountUnits === null) return reply.code(400).send({ message: `Invalid amount: ${amount}` });

    if (asset === 'ETH') await chain.transferEth(to, amountUnits);
    else await chain.transferToken(USDC.address, to, amountUnits);
    return { message: `Sent ${amount} ${asset}` };
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, stop: () => app.close() };
}
