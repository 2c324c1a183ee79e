import { CHAINS } from '@shop/core/chains/chains';
import {
  encodeFunctionData,
  multicall3Abi,
  parseAbi,
  parseSignature,
  type Address,
  type Hex,
  type LocalAccount,
} from 'viem';
import { USDC_CONTRACT } from '../chain/assets.ts';

const USDC_DOMAIN = {
  name: 'USD Coin',
  version: '2',
  chainId: CHAINS.base.chainId,
  verifyingContract: USDC_CONTRACT.address,
};

const AUTHORIZATION_TYPES = {
  TransferWithAuthorization: [
    { name: 'from', type: 'address' },
    { name: 'to', type: 'address' },
    { name: 'value', type: 'uint256' },
    { name: 'validAfter', type: 'uint256' },
    { name: 'validBefore', type: 'uint256' },
    { name: 'nonce', type: 'bytes32' },
  ],
} as const;

const AUTHORIZATION_ABI = parseAbi([
  'function transferWithAuthorization(address from, address to, uint256 value, uint256 validAfter, uint256 validBefore, bytes32 nonce, uint8 v, bytes32 r, bytes32 s)',
]);

/** An EIP-3009 permission for anyone to move `value` from `from` to `to`, once. */
export interface Authorization {
  from: Address;
  to: Address;
  value: bigint;
  validAfter: bigint;
  validBefore: bigint;
  nonce: Hex;
}

interface SignedAuthorization extends Authorization {
  v: number;
  r: Hex;
  s: Hex;
}

export async function signAuthorization(
  account: LocalAccount,
  authorization: Authorization,
): Promise<SignedAuthorization> {
  const signature = await account.signTypedData({
    domain: USDC_DOMAIN,
    types: AUTHORIZATION_TYPES,
    primaryType: 'TransferWithAuthorization',
    message: authorization,
  });
  const { r, s, yParity } = parseSignature(signature);
  return { ...authorization, r, s, v: 27 + yParity };
}

/** Encodes one Multicall3 call that executes all `authorizations` or none. */
export function encodeAuthorizations(authorizations: SignedAuthorization[]): Hex {
  const calls = authorizations.map(
    ({ from, to, value, validAfter, validBefore, nonce, v, r, s }) => ({
      target: USDC_CONTRACT.address,
      allowFailure: false,
      callData: encodeFunctionData({
        abi: AUTHORIZATION_ABI,
        args: [from, to, value, validAfter, validBefore, nonce, v, r, s],
      }),
    }),
  );
  return encodeFunctionData({ abi: multicall3Abi, functionName: 'aggregate3', args: [calls] });
}
