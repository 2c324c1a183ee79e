import { expect, test } from 'vitest';
import {
  approveProposal,
  createShopWithAgent,
  updateAsAgent,
  updateProductAsAgent,
} from '../../test/agents.ts';
import { listSentTexts } from '../../test/chat.ts';
import { AGE_CHECK, getLatestOrderState, placeTestOrder } from '../../test/checks.ts';
import { MAX_PENDING_PROPOSALS_PER_TOKEN } from './proposalRows.ts';

test('applies a direct edit', async () => {
  const shop = await createShopWithAgent();

  await updateProductAsAgent(shop, { stock: 25 });

  expect(await shop.client.getProduct(shop.product.id)).toMatchObject({ stock: 25 });
});

test('logs the previous and new value of a direct edit', async () => {
  const shop = await createShopWithAgent();

  await updateProductAsAgent(shop, { stock: 25 });

  expect((await shop.client.listAgentActivity()).items).toMatchObject([
    {
      change: {
        agentName: 'Test agent',
        recordName: 'Test Oil',
        changes: [{ field: 'stock', previousValue: 10, proposedValue: 25 }],
      },
    },
  ]);
});

test('proposes the whole edit when one of its fields is guarded', async () => {
  const shop = await createShopWithAgent();

  const result = await updateProductAsAgent(shop, { priceMinor: 1500, name: 'Renamed' });

  expect(result.state).toBe('pending');
  expect(await shop.client.getProduct(shop.product.id)).toEqual(shop.product);
});

test('needs no approval for a guarded field that keeps its value', async () => {
  const shop = await createShopWithAgent();

  const result = await updateProductAsAgent(shop, { priceMinor: 1250, name: 'Renamed' });

  expect(result).toMatchObject({ state: 'applied', changedFields: ['name'] });
});

test.each([{ access: 'invite' }, { currency: 'EUR' }, { username: 'other_shop' }])(
  'requires approval for the profile change %o',
  async (changes) => {
    const shop = await createShopWithAgent();

    expect(await updateAsAgent(shop, '/profile', changes)).toMatchObject({ state: 'pending' });
  },
);

test('a proposal to detach a check leaves the waiting order and its chat unchanged', async () => {
  const shop = await createShopWithAgent();
  await shop.client.createCheck({ ...AGE_CHECK, productIds: [shop.product.id] });
  await placeTestOrder(shop);
  const expectedTexts = await listSentTexts(shop);

  await updateProductAsAgent(shop, { checkIds: [] });

  expect(await getLatestOrderState(shop)).toBe('awaiting_checks');
  expect(await listSentTexts(shop)).toEqual(expectedTexts);
});

test('refuses at once what the owner’s own edit would refuse', async () => {
  const shop = await createShopWithAgent();

  await expect(updateAsAgent(shop, '/payments', { cardEnabled: true })).rejects.toMatchObject({
    fieldErrors: { cardEnabled: 'Connect your Stripe account first.' },
  });
});

test('a repeated proposal returns the pending one', async () => {
  const shop = await createShopWithAgent();
  const input = { name: 'Balm', priceMinor: 900 };
  const firstResult = await shop.agent.post('/products', input);

  expect(await shop.agent.post('/products', input)).toEqual(firstResult);
});

test('an approved new record has the id that the agent was given', async () => {
  const shop = await createShopWithAgent();
  const proposal = await shop.agent.post('/products', { name: 'Balm', priceMinor: 900 });

  await approveProposal(shop, proposal);

  expect(await shop.client.getProduct(proposal.recordId)).toMatchObject({
    name: 'Balm',
    priceMinor: 900,
    stock: null,
  });
});

test('limits the number of pending proposals', async () => {
  const shop = await createShopWithAgent();
  for (let index = 0; index < MAX_PENDING_PROPOSALS_PER_TOKEN; index++) {
    await updateProductAsAgent(shop, { priceMinor: index });
  }

  await expect(updateProductAsAgent(shop)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('limits the size of a proposal', async () => {
  const { agent } = await createShopWithAgent();
  const newProducts = Array.from({ length: 2100 }, (_, index) => ({
    name: `Oil ${index}`,
    priceMinor: 1,
    description: 'a'.repeat(2000),
  }));

  await expect(
    agent.post('/import/commit', { currency: 'USD', newProducts, updates: [] }),
  ).rejects.toMatchObject({ code: 'payload_too_large' });
});
