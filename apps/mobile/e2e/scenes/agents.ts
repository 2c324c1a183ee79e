import { startShopWithAgent, updateAsAgent } from '../../test/agent.ts';
import { startTestShop } from '../../test/startTestShop.ts';
import { TEST_RECEIVING_KEY } from '../../test/walletFixtures.ts';
import type { Scene } from '../Scene.ts';
import { openFromShopTab } from '../sceneSteps.ts';

const ICON_DIRECTORY = 'ios/PrivateShop/Images.xcassets/AppIcon.appiconset';

async function startShopWithPaymentProposals() {
  const shop = await startShopWithAgent();
  await updateAsAgent(
    shop,
    { manualText: 'Bank transfer to Test Shop\nAccount 87654321' },
    '/payments',
  );
  await shop.agent.post('/payments/receiving-key', { extendedPublicKey: TEST_RECEIVING_KEY });
  return shop;
}

async function startShopWithCatalogueProposals() {
  const shop = await startShopWithAgent();
  const { agent, client, product } = shop;
  const { approvalId } = await updateAsAgent(shop, { priceMinor: 1500 });
  const { version } = await client.updateProduct(product.id, { version: 1, priceMinor: 1300 });
  await Promise.allSettled([client.decideApproval(approvalId, { state: 'approved' })]);
  await agent.delete(`/products/${product.id}`);
  await agent.post('/import/commit', {
    currency: 'USD',
    newProducts: [
      { name: 'Arnica balm, 50 g', priceMinor: 1800, stock: 24, category: 'Balms' },
      {
        name: 'Nettle tea',
        priceMinor: 650,
        description: 'Whole leaves, picked in May and dried in the shade.',
      },
    ],
    updates: [{ productId: product.id, version, priceMinor: 1400, stock: 30 }],
  });
  return shop;
}

async function startShopWithPhotoEdits() {
  const shop = await startShopWithAgent();
  for (const iconName of ['light', 'dark']) {
    const photo = await shop.agent.uploadFile('/photos', `${ICON_DIRECTORY}/${iconName}.png`);
    await updateAsAgent(shop, { photoId: photo.id });
  }
  return shop;
}

async function openAgentInbox(app, expectedText) {
  await app.openTab(/Inbox/);
  await app.pressControl('tab', /^Agent/);
  await app.waitForText(expectedText);
}

async function openSettings(app) {
  await app.openTab('Shop');
  await app.pressButton('Settings');
  await app.scrollToText('AI agents');
}

export const scenes: Scene[] = [
  { name: 'agent-inbox', showState: (app) => openAgentInbox(app, '$15.00') },
  {
    name: 'agent-inbox-empty',
    startShop: startTestShop,
    showState: (app) => openAgentInbox(app, 'No agent changes'),
  },
  {
    name: 'agent-decline',
    async showState(app) {
      await openAgentInbox(app, '$15.00');
      await app.pressButton('Decline');
      await app.waitForText('The price stays at $12.50');
    },
  },
  {
    name: 'agent-receiving-key',
    startShop: startShopWithPaymentProposals,
    showState: (app) => openAgentInbox(app, 'First address'),
  },
  {
    name: 'agent-payment-instructions',
    startShop: startShopWithPaymentProposals,
    async showState(app) {
      await openAgentInbox(app, 'First address');
      await app.scrollToText('Payment instructions');
    },
  },
  {
    name: 'agent-import',
    startShop: startShopWithCatalogueProposals,
    showState: (app) => openAgentInbox(app, 'Price list import'),
  },
  {
    name: 'agent-import-rows',
    startShop: startShopWithCatalogueProposals,
    async showState(app) {
      await openAgentInbox(app, 'Price list import');
      await app.pressButton('See 3 products');
      await app.waitForText('Nettle tea');
    },
  },
  {
    name: 'agent-stale',
    startShop: startShopWithCatalogueProposals,
    async showState(app) {
      await openAgentInbox(app, 'Price list import');
      await app.scrollToText('Delete product');
      await app.scrollToText('Not applied');
    },
  },
  { name: 'agent-settings', showState: openSettings },
  {
    name: 'agent-activity',
    showState: openFromShopTab(['Settings', /^Agent activity/], 'Jojoba oil'),
  },
  {
    name: 'agent-activity-photo',
    startShop: startShopWithPhotoEdits,
    async showState(app, shop) {
      await openFromShopTab(['Settings', /^Agent activity/], 'Old photo')(app, shop);
      await app.page.getByTestId('changed-photo').nth(2).waitFor({ state: 'attached' });
    },
  },
  {
    name: 'agent-activity-empty',
    startShop: startTestShop,
    showState: openFromShopTab(['Settings', /^Agent activity/], 'No edits yet'),
  },
  { name: 'agent-tokens', showState: openFromShopTab(['Settings', /^Agents/], 'Last used') },
  {
    name: 'agent-tokens-empty',
    startShop: startTestShop,
    showState: openFromShopTab(['Settings', /^Agents/], 'No agents yet'),
  },
  {
    name: 'agent-revoke',
    showState: openFromShopTab(['Settings', /^Agents/, 'Revoke Catalogue agent'], 'Keep agent'),
  },
  {
    name: 'agent-add-error',
    showState: openFromShopTab(['Settings', /^Agents/, 'Add agent', 'Create token'], /name\.$/),
  },
  {
    name: 'agent-new-token',
    startShop: startShopWithAgent,
    async showState(app, shop) {
      await openFromShopTab(['Settings', /^Agents/, 'Add agent'], 'Create token')(app, shop);
      await app.fillField('Name', 'Stock agent');
      await app.pressButton('Create token');
      await app.waitForText('Copy token');
    },
  },
];
