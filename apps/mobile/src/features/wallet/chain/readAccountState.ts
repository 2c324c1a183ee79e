import { MULTICALL3_ADDRESS } from '@shop/core/chains/chains';
import {
  ContractFunctionZeroDataError,
  BaseError,
  erc20Abi,
  multicall3Abi,
  type Address,
} from 'viem';
import type { AccountState } from '../state/WalletRecord.ts';
import { USDC_CONTRACT } from './assets.ts';
import type { BaseClient } from './baseClient.ts';

function isMissingContractError(error: Error): boolean {
  return (
    error instanceof BaseError &&
    error.walk((cause) => cause instanceof ContractFunctionZeroDataError) !== null
  );
}

async function readBalances(
  client: BaseClient,
  address: Address,
  blockNumber: bigint,
): Promise<AccountState['balances']> {
  const [eth, usdc] = await client.multicall({
    blockNumber,
    contracts: [
      {
        address: MULTICALL3_ADDRESS,
        abi: multicall3Abi,
        functionName: 'getEthBalance',
        args: [address],
      },
      { address: USDC_CONTRACT.address, abi: erc20Abi, functionName: 'balanceOf', args: [address] },
    ],
  });
  if (eth.error) throw eth.error;
  // The activity search can reach blocks from before USDC was deployed.
  if (usdc.error && !isMissingContractError(usdc.error)) throw usdc.error;
  return { ETH: eth.result, USDC: usdc.result ?? 0n };
}

/** `knownNonce` saves a request. */
export async function readAccountState(
  client: BaseClient,
  address: Address,
  blockNumber: bigint,
  knownNonce?: number,
): Promise<AccountState> {
  const [balances, nonce] = await Promise.all([
    readBalances(client, address, blockNumber),
    knownNonce ?? client.getTransactionCount({ address, blockNumber }),
  ]);
  return { blockNumber, balances, nonce };
}

export async function readLatestAccountState(
  client: BaseClient,
  address: Address,
): Promise<AccountState> {
  return readAccountState(client, address, await client.getBlockNumber());
}
