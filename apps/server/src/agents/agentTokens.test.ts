import { expect, test } from 'vitest';
import { approveProposal, createShopWithAgent, updateProductAsAgent } from '../../test/agents.ts';

test('a revoked token is unauthorized', async () => {
  const { client, agent, agentToken } = await createShopWithAgent();

  await client.revokeAgentToken(agentToken.id);

  await expect(agent.get('/products')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('revoking a token closes its proposals', async () => {
  const shop = await createShopWithAgent();
  const proposal = await updateProductAsAgent(shop);

  await shop.client.revokeAgentToken(shop.agentToken.id);

  await expect(approveProposal(shop, proposal)).rejects.toMatchObject({ code: 'approval_closed' });
});

test('lists a token with its last use and without its secret', async () => {
  const { client, agent, agentToken } = await createShopWithAgent();
  const { id, name, createdAt } = agentToken;

  await agent.get('/products');

  await expect
    .poll(async () => (await client.listAgentTokens()).items)
    .toEqual([{ id, name, createdAt, lastUsedAt: expect.any(String) }]);
});

test('serves a read while the database is unwritable', async () => {
  const { context, agent } = await createShopWithAgent();
  context.database.$client.pragma('query_only = true');

  expect((await agent.get('/products')).items).toHaveLength(1);
});
