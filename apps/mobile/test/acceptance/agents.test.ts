import path from 'node:path';
import { Client } from '@modelcontextprotocol/client';
import { StdioClientTransport } from '@modelcontextprotocol/client/stdio';
import { screen } from '@testing-library/react-native';
import { startShopWithAgent } from '../agent.ts';
import { addCleanup } from '../cleanups.ts';
import { pressButton } from '../owner.ts';
import { renderApp } from '../renderApp.tsx';

const LAUNCHER_PATH = path.resolve(__dirname, '../../../server/run.js');

test('acceptance check 8: an agent’s price change applies only after Approve', async () => {
  const shop = await startShopWithAgent();
  const { id } = shop.product;
  const mcpClient = new Client({ name: 'test', version: '1.0.0' });
  addCleanup(() => mcpClient.close());
  await mcpClient.connect(
    new StdioClientTransport({
      command: process.execPath,
      args: [LAUNCHER_PATH, 'src/cli/shop/main.ts', 'mcp'],
      cwd: shop.directory,
      env: {
        SHOP_DATA_DIRECTORY: path.join(shop.directory, 'data'),
        SHOP_AGENT_TOKEN: shop.agentToken,
      },
    }),
  );

  await mcpClient.callTool({ name: 'update_product', arguments: { id, priceMinor: 1500 } });
  await renderApp(shop);
  await pressButton('1 Agent change');
  expect(await screen.findByLabelText('Price: from $12.50 to $15.00')).toBeOnTheScreen();
  expect(await shop.client.getProduct(id)).toMatchObject({ priceMinor: 1250 });

  await pressButton('Approve');
  expect(await screen.findByText('Request approved')).toBeOnTheScreen();
  expect(await shop.client.getProduct(id)).toMatchObject({ priceMinor: 1500 });
});
