import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  createAgentToken,
  findAgentTokenId,
  recordAgentTokenUse,
} from '../../src/agents/agentTokens.ts';
import { serveAgentRequest } from '../../src/agents/serveAgentRequest.ts';
import { getProduct } from '../../src/catalogue/productQueries.ts';
import type { ShopContext } from '../../src/db/ShopContext.ts';
import { MINUTE_MS } from '../../src/runtime/Clock.ts';
import { createContextAt } from './createContextAt.ts';
import { findDemoProductIds } from './findDemoProductIds.ts';

const DEMO_EDITS = [
  {
    productName: 'Sage oil, 10 ml',
    ageMinutes: 1510,
    values: { description: 'Green and herbal, steam-distilled from our July harvest.' },
  },
  { productName: 'Jojoba oil, 100 ml', ageMinutes: 16, values: { stock: 40 } },
  { productName: 'Peppermint oil, 10 ml', ageMinutes: 14, values: { stock: 60 } },
  { productName: 'Lavender oil, 10 ml', ageMinutes: 12, values: { priceMinor: 1500 } },
];

async function seedEdits(context: ShopContext, tokenId: string): Promise<void> {
  for (const { productName, ageMinutes, values } of DEMO_EDITS) {
    const timeMs = context.clock.getTime() - ageMinutes * MINUTE_MS;
    const pastContext = createContextAt(context, timeMs);
    for (const id of findDemoProductIds(context, productName)) {
      const input = { ...values, version: getProduct(context, id).version };
      await serveAgentRequest(pastContext, 'POST /products/:id', { tokenId, id, input });
    }
  }
}

/**
 * Gives the demo shop an agent with a proposal and some activity, and returns a shell command that
 * acts as this agent. The token is kept in a file, because the database holds only its hash.
 */
export async function seedDemoAgent(context: ShopContext, dataDirectory: string): Promise<string> {
  const tokenPath = path.join(dataDirectory, 'dev-agent-token');
  const isFirstStart = !existsSync(tokenPath);
  if (isFirstStart || !findAgentTokenId(context, readFileSync(tokenPath, 'utf8'))) {
    const { id, token } = createAgentToken(context, { name: 'Catalogue agent' });
    writeFileSync(tokenPath, token, { mode: 0o600 });
    if (isFirstStart) {
      recordAgentTokenUse(context, id);
      await seedEdits(context, id);
    }
  }
  const token = readFileSync(tokenPath, 'utf8');
  return `SHOP_DATA_DIRECTORY="${dataDirectory}" SHOP_AGENT_TOKEN=${token} npm run -s shop -- products list`;
}
