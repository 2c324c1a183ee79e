import { expect, test } from 'vitest';
import { addTestAgent, createShopWithAgent, updateProductAsAgent } from '../../test/agents.ts';
import { MARTA, sendCustomerMessage, TOM } from '../../test/chat.ts';
import { getLatestApproval, LICENCE_CHECK, placeTestOrder } from '../../test/checks.ts';
import { createTestDocument } from '../../test/documents.ts';
import {
  ACCOUNT_0_KEY,
  ACCOUNT_1_ADDRESSES,
  ACCOUNT_1_KEY,
  createCardShop,
} from '../../test/payments.ts';
import { listApiRoutes, sendRawRequest } from '../../test/rawRequests.ts';
import { createPaidOrder } from '../../test/shop.ts';
import { AGENT_POLICY } from './agentPolicy.ts';
import { serveAgentRequest } from './serveAgentRequest.ts';

const ADDRESS = {
  name: 'Secret Recipient',
  lines: ['9 Secret Lane'],
  postcode: 'ZZ9 9ZZ',
  country: 'US',
};

async function createOrderWithDetails(shop) {
  const { id, version } = await createPaidOrder(shop);
  await shop.client.updateOrder(id, { version, address: ADDRESS, privateNote: 'Secret note' });
  return shop.client.fulfilOrder(id, { trackingText: 'Secret tracking' });
}

/** Starts a shop with one record of every type, and with every kind of withheld data. */
async function createPopulatedShop() {
  const shop = await addTestAgent(await createCardShop());
  const { client, product, deliveryOption, agentToken } = shop;
  await client.setReceivingKey({ extendedPublicKey: ACCOUNT_1_KEY });
  const order = await createOrderWithDetails(shop);
  const check = await client.createCheck({ ...LICENCE_CHECK, productIds: [product.id] });
  await placeTestOrder(shop, { sender: TOM });
  await sendCustomerMessage(shop, 'Tom Okafor Q98765', TOM);
  const invite = await client.createInvite({ label: 'Secret invitee' });
  const proposal = await updateProductAsAgent(shop);
  const records = [
    product,
    deliveryOption,
    order,
    check,
    invite,
    agentToken,
    await getLatestApproval(shop),
    await createTestDocument(shop),
    ...(await client.listApprovals({ kind: 'customer_check' })).items,
  ];
  const ids = [...new Set([...records.map(({ id }) => id), order.customerId, proposal.approvalId])];
  return { ...shop, ids, invite };
}

const BODY_BY_PATH = {
  '/products': { name: 'New', priceMinor: 0 },
  '/products/{id}': { priceMinor: 1, checkIds: [] },
  '/import/commit': { currency: 'USD', newProducts: [{ name: 'New', priceMinor: 1 }], updates: [] },
  '/delivery': { name: 'New', priceMinor: 0 },
  '/delivery/{id}': { priceMinor: 1 },
  '/checks': { type: 'age', message: 'New' },
  '/checks/{id}': { enabled: false },
  '/profile': { access: 'invite' },
  '/invites': { label: 'New' },
  '/payments': { manualText: 'Pay the agent.' },
  '/payments/receiving-key': { extendedPublicKey: ACCOUNT_0_KEY },
  '/approvals/{id}/decide': { state: 'approved' },
  '/agent-settings': { agentSeesDelivery: true },
  '/agent-tokens': { name: 'New' },
};

/** Calls every route with an agent token, and with the id of every record. */
async function callEveryRoute(shop) {
  const { token } = shop.agentToken;
  const responses = [];
  for (const { method, path } of await listApiRoutes(shop)) {
    for (const url of new Set(shop.ids.map((id) => path.replace(/\{\w+\}/g, id)))) {
      const { version } = (await sendRawRequest(shop, 'GET', url, { token })).body;
      const body =
        method === 'POST' ? JSON.stringify({ ...BODY_BY_PATH[path], version }) : undefined;
      const routeName = `${method} ${path.replace('{id}', ':id')}`;
      responses.push({ routeName, ...(await sendRawRequest(shop, method, url, { token, body })) });
    }
  }
  return responses;
}

async function readGuardedState({ client }) {
  const products = (await client.listProducts()).items;
  return {
    products: products.map(({ id, priceMinor, checkIds }) => ({ id, priceMinor, checkIds })),
    deliveryOptions: await client.listDeliveryOptions(),
    checks: await client.listChecks(),
    access: (await client.getProfile()).access,
    invites: await client.listInvites(),
    payments: await client.getPaymentSettings(),
    orders: await client.listOrders(),
    closedApprovals: await client.listApprovals({ state: 'closed' }),
    agentSettings: await client.getAgentSettings(),
    agentTokenIds: (await client.listAgentTokens()).items.map(({ id }) => id),
  };
}

function listRouteNames(responses) {
  return [...new Set(responses.map(({ routeName }) => routeName))].sort();
}

test('no route lets an agent change a guarded field or decide an approval', async () => {
  const shop = await createPopulatedShop();
  const expectedState = await readGuardedState(shop);

  const responses = await callEveryRoute(shop);

  expect(await readGuardedState(shop)).toEqual(expectedState);
  expect(listRouteNames(responses.filter(({ status }) => status === 202))).toEqual([
    'DELETE /checks/:id',
    'DELETE /delivery/:id',
    'DELETE /invites/:id',
    'DELETE /products/:id',
    'POST /checks',
    'POST /checks/:id',
    'POST /delivery',
    'POST /delivery/:id',
    'POST /import/commit',
    'POST /invites',
    'POST /payments',
    'POST /payments/receiving-key',
    'POST /products',
    'POST /products/:id',
    'POST /profile',
  ]);
});

test('no route returns withheld data to an agent', async () => {
  const shop = await createPopulatedShop();
  const withheldTexts = [
    'Marta',
    'Okafor',
    MARTA.senderId,
    'Secret ',
    ADDRESS.postcode,
    'Q98765',
    shop.invite.code,
    ACCOUNT_1_KEY,
    ACCOUNT_1_ADDRESSES[0],
    'sk_live',
    'keySuffix',
    shop.deviceToken,
  ];

  const responseText = JSON.stringify(await callEveryRoute(shop));

  expect(responseText).toContain('"nameSnapshot":"Test Oil"');
  expect(withheldTexts.filter((text) => responseText.includes(text))).toEqual([]);
});

test('every route outside the policy is forbidden, unless it needs no token', async () => {
  const shop = await createShopWithAgent();

  const responses = await callEveryRoute({ ...shop, ids: [shop.product.id] });

  const openResponses = responses.filter(
    ({ routeName, status }) => !AGENT_POLICY[routeName] && status !== 403,
  );
  expect(listRouteNames(openResponses)).toEqual([
    'GET /health',
    'POST /pair',
    expect.stringContaining('webhook'),
  ]);
});

test.each([
  ['GET', '/openapi.json'],
  ['HEAD', '/orders?query=marta'],
  ['GET', '/orders?query=marta'],
  ['GET', '/orders?query=0'],
  ['GET', `/orders?customerId=${MARTA.senderId}`],
])('forbids %s %s', async (method, path) => {
  const shop = await createShopWithAgent();

  const response = await sendRawRequest(shop, method, path, { token: shop.agentToken.token });

  expect(response.status).toBe(403);
});

test('refuses an input field that the policy does not name', async () => {
  const { context, agentToken, product } = await createShopWithAgent();
  const request = { tokenId: agentToken.id, id: product.id, input: { version: 1, discount: 5 } };

  await expect(serveAgentRequest(context, 'POST /products/:id', request)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('finds an order by its number while agentSeesDelivery is off', async () => {
  const shop = await createShopWithAgent();
  const { id, number } = await createPaidOrder(shop);

  expect(await shop.agent.get('/orders', { query: `#${number}` })).toMatchObject({
    items: [{ id }],
  });
});

test('agentSeesDelivery exposes the delivery details', async () => {
  const shop = await createShopWithAgent();
  await createOrderWithDetails(shop);
  await shop.client.updateAgentSettings({ agentSeesDelivery: true });

  const { items } = await shop.agent.get('/orders', { query: 'marta' });
  const order = await shop.agent.get(`/orders/${items[0].id}`);

  expect(order).toMatchObject({
    customerName: 'Marta Díaz',
    address: ADDRESS,
    trackingText: 'Secret tracking',
  });
});

test('agentSeesDelivery does not expose privateNote', async () => {
  const shop = await createShopWithAgent();
  await createOrderWithDetails(shop);
  await shop.client.updateAgentSettings({ agentSeesDelivery: true });

  const { items } = await shop.agent.get('/orders', { query: 'marta' });
  const order = await shop.agent.get(`/orders/${items[0].id}`);

  expect(order).not.toHaveProperty('privateNote');
});

test('hides a proposal from other agents', async () => {
  const shop = await createShopWithAgent();
  const { approvalId } = await updateProductAsAgent(shop);

  const { agent } = await addTestAgent(shop);

  await expect(agent.get(`/approvals/${approvalId}`)).rejects.toMatchObject({ code: 'not_found' });
});
