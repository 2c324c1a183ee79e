import { HttpClient } from '@shop/client';
import { createPinnedTransport } from '@shop/client/node';
import { startOpenShop } from './startTestShop.ts';

/** Starts an open shop with an agent token. `agent` is a client that sends this token. */
export async function startShopWithAgent() {
  const shop = await startOpenShop();
  const { token } = await shop.client.createAgentToken({ name: 'Catalogue agent' });
  const agent = new HttpClient(createPinnedTransport(), {
    ...shop.address,
    token,
    timeoutMs: 60_000,
  });
  return { ...shop, agentToken: token, agent };
}

export async function updateAsAgent(
  { agent, product },
  changes: object,
  path = `/products/${product.id}`,
) {
  const { version } = await agent.get(path);
  return agent.post(path, { ...changes, version });
}
