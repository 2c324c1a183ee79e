import { execFile } from 'node:child_process';
import { HttpClient } from '@shop/client';
import { writeListenAddress } from '../src/runtime/listenAddressFile.ts';
import type { TestServer } from './createTestServer.ts';
import { LAUNCHER_PATH } from './entryProcesses.ts';
import { createOpenShop } from './shop.ts';

export const SHOP_CLI_ARGUMENTS = [LAUNCHER_PATH, 'src/cli/shop/main.ts'];

/** Returns `server` with a new agent token, and with `agent`, a client that sends this token. */
export async function addTestAgent<Server extends TestServer>(server: Server) {
  writeListenAddress(server.dataDirectory, server.address);
  const agentToken = await server.client.createAgentToken({ name: 'Test agent' });
  const options = { ...server.address, token: agentToken.token, timeoutMs: 60_000 };
  return { ...server, agentToken, agent: new HttpClient(server.transport, options) };
}

export async function createShopWithAgent() {
  return addTestAgent(await createOpenShop());
}

export async function updateAsAgent({ agent }, path: string, changes: object) {
  const { version } = await agent.get(path);
  return agent.post(path, { ...changes, version });
}

export function updateProductAsAgent(shop, changes: object = { priceMinor: 1500 }) {
  return updateAsAgent(shop, `/products/${shop.product.id}`, changes);
}

export function approveProposal({ client }, { approvalId }) {
  return client.decideApproval(approvalId, { state: 'approved' });
}

export function getAgentEnvironment({ dataDirectory, agentToken }) {
  return { SHOP_DATA_DIRECTORY: dataDirectory, SHOP_AGENT_TOKEN: agentToken.token };
}

/** Runs the `shop` CLI in the server's temporary directory. */
export function runShopCli(shop, commandArguments: string[], environment = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...SHOP_CLI_ARGUMENTS, ...commandArguments],
      {
        cwd: shop.directory,
        env: { ...process.env, ...getAgentEnvironment(shop), ...environment },
      },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
