import { getTokenContract } from '@shop/core/chains/tokens';
import type { LocalChain } from '../chain/startLocalChain.ts';

/** The spending address of the public test phrase, whose account 1 receives the demo shop's payments. */
const DEMO_WALLET_ADDRESS = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const USDC_ADDRESS = getTokenContract({ chain: 'base', token: 'USDC' }).address;

export async function seedDemoWallet(chain: LocalChain): Promise<void> {
  await chain.transferToken(USDC_ADDRESS, DEMO_WALLET_ADDRESS, 1_238_200_000n);
  await chain.transferEth(DEMO_WALLET_ADDRESS, 14_200_000_000_000_000n);
  await chain.transferToken(USDC_ADDRESS, DEMO_WALLET_ADDRESS, 46_000_000n);
}
