import type { TestShop } from './startTestShop.ts';

/** The options that make `startTestShop` or `startOpenShop` run a local Base chain. */
export const WITH_CHAIN = { flags: ['--empty', '--chain'] };

/** Resolves once the transfer is mined. */
export async function transferTestFunds(
  shop: TestShop,
  to: string,
  amount: string,
  asset: 'USDC' | 'ETH',
) {
  const response = await fetch(`${shop.faucetUrl}/transfers`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ to, amount, asset }),
  });
  if (!response.ok) throw new Error(`Faucet transfer failed: body=${await response.text()}`);
}
