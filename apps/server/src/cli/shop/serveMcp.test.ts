import { Client } from '@modelcontextprotocol/client';
import { StdioClientTransport } from '@modelcontextprotocol/client/stdio';
import { expect, onTestFinished, test } from 'vitest';
import {
  createShopWithAgent,
  getAgentEnvironment,
  SHOP_CLI_ARGUMENTS,
  updateProductAsAgent,
} from '../../../test/agents.ts';
import { AGE_CHECK } from '../../../test/checks.ts';
import { createTestDocument } from '../../../test/documents.ts';
import { createPaidOrder, updateTestProfile } from '../../../test/shop.ts';

async function connectMcpClient(shop) {
  const client = new Client({ name: 'test', version: '1.0.0' });
  onTestFinished(() => client.close());
  await client.connect(
    new StdioClientTransport({
      command: process.execPath,
      args: [...SHOP_CLI_ARGUMENTS, 'mcp'],
      cwd: shop.directory,
      env: getAgentEnvironment(shop),
    }),
  );
  return client;
}

test('every read tool returns output that matches its schema', async () => {
  const shop = await createShopWithAgent();
  await updateTestProfile(shop, { welcome: 'Hello 🌿' });
  const idByToolName = {
    get_product: shop.product.id,
    get_order: (await createPaidOrder(shop)).id,
    get_check: (await shop.client.createCheck(AGE_CHECK)).id,
    get_document: (await createTestDocument(shop)).id,
    get_proposal: (await updateProductAsAgent(shop)).approvalId,
  };
  const client = await connectMcpClient(shop);
  const readTools = (await client.listTools()).tools.filter(
    (tool) => tool.annotations.readOnlyHint,
  );

  const results = await Promise.all(
    readTools.map(({ name }) => client.callTool({ name, arguments: { id: idByToolName[name] } })),
  );

  expect(results).toHaveLength(15);
  expect(results.filter(({ isError }) => isError)).toEqual([]);
});

test.each([
  ['a misspelled field', { prize: 1500 }, 'prize'],
  ['a refusal by the server', { stock: 1, version: 99 }, 'version_conflict'],
])('reports %s as a tool error', async (_name, fields, expectedText) => {
  const shop = await createShopWithAgent();
  const client = await connectMcpClient(shop);

  const result = await client.callTool({
    name: 'update_product',
    arguments: { id: shop.product.id, ...fields },
  });

  expect(result).toMatchObject({
    isError: true,
    content: [{ text: expect.stringContaining(expectedText) }],
  });
});

test('publishes a text pattern that accepts emoji in a Unicode-aware validator', async () => {
  const client = await connectMcpClient(await createShopWithAgent());

  const tool = (await client.listTools()).tools.find(({ name }) => name === 'update_profile');

  expect('Hello 🌿').toMatch(new RegExp(tool.inputSchema.properties.welcome.pattern, 'u'));
});
