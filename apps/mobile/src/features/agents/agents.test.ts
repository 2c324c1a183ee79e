import { screen } from '@testing-library/react-native';
import { startShopWithAgent, updateAsAgent } from '../../../test/agent.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressSheetButton,
  setSwitch,
} from '../../../test/owner.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startTestShop } from '../../../test/startTestShop.ts';

async function openSettings(shop) {
  const services = await renderApp(shop);
  await openTab('Shop');
  await pressButton('Settings');
  return services;
}

async function openProposedImport() {
  const shop = await startShopWithAgent();
  const updates = [{ productId: shop.product.id, version: 1, priceMinor: 1400 }];
  await shop.agent.post('/import/commit', { currency: 'USD', newProducts: [], updates });
  await renderApp(shop);
  await pressButton('1 Agent change');
  await pressButton('See 1 product');
  return shop;
}

test('shows the conflict of a stale proposal', async () => {
  const shop = await startShopWithAgent();
  await updateAsAgent(shop, { priceMinor: 1500 });
  await shop.client.updateProduct(shop.product.id, { version: 1, priceMinor: 1300 });
  await renderApp(shop);

  await pressButton('1 Agent change');
  await pressButton('Approve');

  expect(
    await screen.findByText('“Price” changed to $13.00 after the agent asked.'),
  ).toBeOnTheScreen();
});

test('lists the rows of a proposed import', async () => {
  await openProposedImport();

  expect(await screen.findByText('$12.50 → $14.00')).toBeOnTheScreen();
});

test('applies an import that is approved below its rows', async () => {
  const { client, product } = await openProposedImport();
  await screen.findByText('$12.50 → $14.00');

  await pressButton('Approve');
  await screen.findByText('Approved');

  expect(await client.getProduct(product.id)).toMatchObject({ priceMinor: 1400 });
});

test('shows a direct edit in the activity log', async () => {
  const shop = await startShopWithAgent();
  await updateAsAgent(shop, { stock: null });
  await openSettings(shop);

  await pressButton(/^Agent activity/);

  expect(await screen.findByLabelText('Stock: from 3 to Not tracked')).toBeOnTheScreen();
});

test('opens the edited product from the activity log', async () => {
  const shop = await startShopWithAgent();
  await updateAsAgent(shop, { stock: 40 });
  await openSettings(shop);
  await pressButton(/^Agent activity/);

  await pressButton(/^Test Oil/);

  expect(await screen.findByLabelText('Stock')).toHaveDisplayValue('40');
});

test('copies a new token to the clipboard', async () => {
  const services = await openSettings(await startTestShop());

  await pressButton(/^Agents/);
  await pressButton('Add agent');
  await fillField('Name', 'Stock agent');
  await pressSheetButton('Create token');
  await pressButton('Copy token');

  expect(services.clipboard.writeText).toHaveBeenCalledWith(expect.stringMatching(/^agent_/));
});

test('revokes a token', async () => {
  const shop = await startShopWithAgent();
  await openSettings(shop);

  await pressButton(/^Agents/);
  await pressButton('Revoke Catalogue agent');
  await pressSheetButton('Revoke access');

  expect(await screen.findByText('No agents yet')).toBeOnTheScreen();
});

test('stores the delivery details switch on the server', async () => {
  const shop = await startTestShop();
  await openSettings(shop);
  await screen.findByRole('switch', { name: 'Share delivery details', disabled: false });

  await setSwitch('Share delivery details', true);

  await screen.findByText('Agents can see delivery details');
  expect(await shop.client.getAgentSettings()).toEqual({ agentSeesDelivery: true });
});
