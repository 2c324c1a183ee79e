import { describe, expect, test } from 'vitest';
import {
  approveProposal,
  createShopWithAgent,
  updateAsAgent,
  updateProductAsAgent,
} from '../../test/agents.ts';
import { ID_CHECK } from '../../test/checks.ts';
import { ACCOUNT_1_ADDRESSES, ACCOUNT_1_KEY } from '../../test/payments.ts';
import { createPaidOrder, updateTestProduct, updateTestProfile } from '../../test/shop.ts';

function getTestProduct({ client, product }) {
  return client.getProduct(product.id);
}

function proposeTestImport({ agent, product }) {
  return agent.post('/import/commit', {
    currency: 'USD',
    newProducts: [{ name: 'Balm', priceMinor: 900 }],
    updates: [{ productId: product.id, version: product.version, priceMinor: 1500 }],
  });
}

/** Asserts that approving closes the proposal instead, and returns the conflict. */
async function approveStaleProposal(shop, proposal) {
  await expect(approveProposal(shop, proposal)).rejects.toMatchObject({ code: 'proposal_stale' });
  const { state, payload } = await shop.client.getApproval(proposal.approvalId);
  expect(state).toBe('obsolete');
  return payload.conflict;
}

test('a repeated approval does not apply the change again', async () => {
  const shop = await createShopWithAgent();
  const proposal = await updateProductAsAgent(shop);
  await approveProposal(shop, proposal);
  await updateTestProduct(shop, { priceMinor: 1250 });

  await approveProposal(shop, proposal);

  expect(await getTestProduct(shop)).toMatchObject({ priceMinor: 1250 });
});

test('the agent reads the reason of a decline', async () => {
  const shop = await createShopWithAgent();
  const { approvalId } = await updateProductAsAgent(shop);
  const decision = { state: 'declined', reason: 'Too expensive.' };

  await shop.client.decideApproval(approvalId, decision);

  expect(await shop.agent.get(`/approvals/${approvalId}`)).toMatchObject(decision);
});

test('a decline leaves the record unchanged', async () => {
  const shop = await createShopWithAgent();
  const { approvalId } = await updateProductAsAgent(shop);

  await shop.client.decideApproval(approvalId, { state: 'declined', reason: 'Too expensive.' });

  expect(await getTestProduct(shop)).toMatchObject({ priceMinor: 1250 });
});

test.each([
  ['an edit', (shop) => updateProductAsAgent(shop, { priceMinor: 1500, stock: 10 })],
  ['an import', proposeTestImport],
])('a sale neither invalidates the price in %s nor is undone by it', async (_name, propose) => {
  const shop = await createShopWithAgent();
  const proposal = await propose(shop);
  await createPaidOrder(shop);

  await approveProposal(shop, proposal);

  expect(await getTestProduct(shop)).toMatchObject({ priceMinor: 1500, stock: 9 });
});

test('does not apply a proposal whose field has changed', async () => {
  const shop = await createShopWithAgent();
  const proposal = await updateProductAsAgent(shop);
  await updateTestProduct(shop, { priceMinor: 1300 });

  const conflict = await approveStaleProposal(shop, proposal);

  expect(conflict).toEqual({ cause: 'value_changed', field: 'priceMinor', currentValue: 1300 });
  expect(await getTestProduct(shop)).toMatchObject({ priceMinor: 1300 });
});

test('does not apply a proposal whose record is deleted', async () => {
  const shop = await createShopWithAgent();
  const proposal = await updateProductAsAgent(shop);
  await shop.client.deleteProduct(shop.product.id);

  expect(await approveStaleProposal(shop, proposal)).toEqual({ cause: 'record_deleted' });
});

test('does not apply a price after the currency has changed', async () => {
  const shop = await createShopWithAgent();
  const proposal = await shop.agent.post('/delivery', { name: 'Courier', priceMinor: 900 });
  await updateTestProfile(shop, { currency: 'EUR' });

  expect(await approveStaleProposal(shop, proposal)).toMatchObject({ field: 'currency' });
});

test('applies no row of an import when one is stale', async () => {
  const shop = await createShopWithAgent();
  const proposal = await proposeTestImport(shop);
  await updateTestProduct(shop, { priceMinor: 1300 });

  expect(await approveStaleProposal(shop, proposal)).toMatchObject({ productName: 'Test Oil' });
  expect((await shop.client.listProducts()).items).toHaveLength(1);
});

test('closes an import whose new name has been taken', async () => {
  const shop = await createShopWithAgent();
  const proposal = await proposeTestImport(shop);
  await shop.client.createProduct({ name: 'Balm', priceMinor: 100 });

  expect(await approveStaleProposal(shop, proposal)).toEqual({ cause: 'no_longer_valid' });
});

test('pages the rows of an import', async () => {
  const shop = await createShopWithAgent();
  const newProducts = Array.from({ length: 51 }, (_, index) => ({
    name: `Oil ${index}`,
    priceMinor: 1,
  }));
  const { approvalId } = await shop.agent.post('/import/commit', {
    currency: 'USD',
    newProducts,
    updates: [],
  });

  const { nextCursor } = await shop.client.listProposedImportRows(approvalId);

  expect(await shop.client.listProposedImportRows(approvalId, nextCursor)).toMatchObject({
    items: [{ name: 'Oil 50' }],
    nextCursor: null,
  });
});

test('approving sets the receiving key whose first address was shown', async () => {
  const shop = await createShopWithAgent();
  const [firstAddress] = ACCOUNT_1_ADDRESSES;
  const proposal = await shop.agent.post('/payments/receiving-key', {
    extendedPublicKey: ACCOUNT_1_KEY,
  });

  const { payload } = await approveProposal(shop, proposal);

  expect(payload.changes[0]).toMatchObject({ field: 'firstAddress', proposedValue: firstAddress });
  expect((await shop.client.getPaymentSettings()).receivingKey).toMatchObject({
    extendedPublicKey: ACCOUNT_1_KEY,
    firstAddress,
  });
});

test.each([
  ['/payments', { manualText: 'Pay to account 456.' }],
  ['/profile', { access: 'invite', welcome: 'Hello' }],
])('approving updates %s', async (path, changes) => {
  const shop = await createShopWithAgent();

  await approveProposal(shop, await updateAsAgent(shop, path, changes));

  expect(await shop.agent.get(path)).toMatchObject(changes);
});

describe.each([
  ['/products', { name: 'Balm', priceMinor: 0 }],
  ['/delivery', { name: 'Courier', priceMinor: 900 }],
  ['/checks', ID_CHECK],
  ['/invites', { label: 'Dana' }],
])('a record of %s', (path, input) => {
  const listIds = async ({ agent }) => (await agent.get(path)).items.map(({ id }) => id);

  async function createShopWithApprovedRecord() {
    const shop = await createShopWithAgent();
    const proposal = await shop.agent.post(path, input);
    await approveProposal(shop, proposal);
    return { ...shop, recordId: proposal.recordId };
  }

  test('is created by an approval', async () => {
    const shop = await createShopWithApprovedRecord();

    expect(await listIds(shop)).toContain(shop.recordId);
  });

  test('is deleted by an approval', async () => {
    const shop = await createShopWithApprovedRecord();

    await approveProposal(shop, await shop.agent.delete(`${path}/${shop.recordId}`));

    expect(await listIds(shop)).not.toContain(shop.recordId);
  });
});
