import {
  CHAINS,
  GAS_PRICE_ORACLE_ADDRESS,
  MULTICALL3_ADDRESS,
  type ChainName,
} from '@shop/core/chains/chains';
import { TOKEN_CONTRACTS } from '@shop/core/chains/tokens';
import {
  createTestClient,
  erc20Abi,
  http,
  parseAbi,
  publicActions,
  walletActions,
  type Address,
  type Hash,
  type Hex,
} from 'viem';
import runtimeCode from './contracts/runtimeCode.json' with { type: 'json' };
import { startAnvil } from './startAnvil.ts';

/** The first of anvil's unlocked, funded accounts. Every test transfer comes from it. */
const FAUCET_ADDRESS = '0xf39Fd6e51aad88F6F4ce6aB8827279cffFb92266';
const FAUCET_TOKEN_UNITS = 10n ** 30n;
const MINT_ABI = parseAbi(['function mint(address to, uint256 value)']);

export interface LocalChain {
  url: string;
  /** Like `transferToken`, resolves once the transfer is mined. */
  transferEth: (to: Address, amountWei: bigint) => Promise<void>;
  transferToken: (tokenAddress: Address, to: Address, amountUnits: bigint) => Promise<void>;
  /** Mines empty blocks until `safe` and `finalized` reach the current latest block. */
  finalizeBlocks: () => Promise<void>;
  stop: () => Promise<void>;
}

/**
 * Starts an empty local chain with the chain ID of `chain`, and test contracts at the addresses of
 * its tokens, Multicall3 and the fee oracle. Each transaction is mined at once, in its own block.
 * With `stateFile`, the chain is saved on exit and continues from there on the next start.
 */
export async function startLocalChain(chain: ChainName, stateFile?: string): Promise<LocalChain> {
  const anvil = await startAnvil([
    ...['--chain-id', String(CHAINS[chain].chainId), '--accounts', '1'],
    // `safe` trails `latest` by one block and `finalized` by two.
    ...['--slots-in-an-epoch', '1'],
    ...(stateFile ? ['--state', stateFile, '--preserve-historical-states'] : []),
  ]);
  const client = createTestClient({
    mode: 'anvil',
    transport: http(anvil.url),
    pollingInterval: 20,
  })
    .extend(publicActions)
    .extend(walletActions);
  const sender = { account: FAUCET_ADDRESS, chain: null } as const;

  async function waitUntilMined(hash: Hash): Promise<void> {
    const { status } = await client.waitForTransactionReceipt({ hash });
    if (status !== 'success') throw new Error(`Transaction reverted: hash=${hash}`);
  }

  function installContract(address: Address, name: keyof typeof runtimeCode): Promise<void> {
    return client.setCode({ address, bytecode: runtimeCode[name] as Hex });
  }

  await installContract(MULTICALL3_ADDRESS, 'TestMulticall');
  await installContract(GAS_PRICE_ORACLE_ADDRESS, 'TestGasPriceOracle');
  for (const address of listTokenAddresses(chain)) {
    await installContract(address, 'TestToken');
    const mintCall = { abi: MINT_ABI, args: [FAUCET_ADDRESS, FAUCET_TOKEN_UNITS] } as const;
    await waitUntilMined(
      await client.writeContract({ ...sender, ...mintCall, address, functionName: 'mint' }),
    );
  }

  return {
    ...anvil,
    async transferEth(to, amountWei) {
      await waitUntilMined(await client.sendTransaction({ ...sender, to, value: amountWei }));
    },
    async transferToken(address, to, amountUnits) {
      const transferCall = {
        abi: erc20Abi,
        functionName: 'transfer',
        args: [to, amountUnits],
      } as const;
      await waitUntilMined(await client.writeContract({ ...sender, ...transferCall, address }));
    },
    finalizeBlocks: () => client.mine({ blocks: 2 }),
  };
}

function listTokenAddresses(chain: ChainName): Address[] {
  return TOKEN_CONTRACTS.filter((contract) => contract.chain === chain).flatMap(
    ({ address, bridgedVariant }) => (bridgedVariant ? [address, bridgedVariant.address] : address),
  );
}
