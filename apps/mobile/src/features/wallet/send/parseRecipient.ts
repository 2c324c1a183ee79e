import { CHAINS } from '@shop/core/chains/chains';
import { parseTokenAmount } from '@shop/core/chains/tokenAmounts';
import { TOKEN_CONTRACTS } from '@shop/core/chains/tokens';
import { getAddress, isAddress, zeroAddress, type Address } from 'viem';
import { USDC_CONTRACT, type Asset } from '../chain/assets.ts';

const PAYMENT_URI_PATTERN = /^ethereum:(?:pay-)?([^@/?]+)(?:@(\w+))?(?:\/(\w+))?(?:\?(.*))?$/i;

/** Funds sent to these addresses are lost. */
const UNRECOVERABLE_ADDRESSES = [
  zeroAddress,
  ...TOKEN_CONTRACTS.flatMap(({ address, bridgedVariant }) => [address, bridgedVariant?.address]),
];

/** A payment request also names the asset, and may name the amount. */
interface Recipient {
  address: Address;
  asset?: Asset;
  amountUnits?: bigint;
}

type ParsedRecipient = ({ isValid: true } & Recipient) | { isValid: false; message: string };

function createFailure(message: string): ParsedRecipient {
  return { isValid: false, message };
}

function parseAddress(text: string, ownAddress: Address): ParsedRecipient {
  if (!isAddress(text, { strict: false })) {
    return createFailure('Enter an address that starts with 0x and has 42 characters.');
  }
  if (!isAddress(text)) {
    return createFailure('This address fails its checksum, so it has a typo. Copy it again.');
  }
  const address = getAddress(text);
  if (address === ownAddress) return createFailure('That’s this wallet’s own address.');
  if (UNRECOVERABLE_ADDRESSES.includes(address)) {
    return createFailure('That isn’t anyone’s wallet. Anything sent there is lost.');
  }
  return { isValid: true, address };
}

/** Parses an EIP-681 integer, which may be written as `1.25e7`. */
function parseUriInteger(text: string): bigint | null {
  const [, mantissa = '', exponent = '0'] = /^([\d.]{1,78})(?:e\+?(\d{1,2}))?$/i.exec(text) ?? [];
  return parseTokenAmount(mantissa, Number(exponent));
}

// React Native's `URLSearchParams` throws on a malformed escape, and these values have no escapes.
function findParameter(query: string, name: string): string | undefined {
  const prefix = `${name}=`;
  return query
    .split('&')
    .find((pair) => pair.startsWith(prefix))
    ?.slice(prefix.length);
}

function parsePaymentUri(match: RegExpExecArray, ownAddress: Address): ParsedRecipient {
  const [, target = '', chainId, functionName, query = ''] = match;
  if (chainId !== undefined && Number(chainId) !== CHAINS.base.chainId) {
    return createFailure('This request is for another network. This wallet sends only on Base.');
  }
  const isUsdc =
    functionName === 'transfer' && target.toLowerCase() === USDC_CONTRACT.address.toLowerCase();
  if (functionName !== undefined && !isUsdc) {
    return createFailure(
      'This request isn’t for USDC or ETH on Base, so this wallet can’t pay it.',
    );
  }

  // The target of a token request is the token's contract, not the recipient.
  const recipient = parseAddress(
    isUsdc ? (findParameter(query, 'address') ?? '') : target,
    ownAddress,
  );
  const amountText = findParameter(query, isUsdc ? 'uint256' : 'value');
  if (!recipient.isValid) return recipient;
  if (amountText === undefined) return isUsdc ? { ...recipient, asset: 'USDC' } : recipient;

  const amountUnits = parseUriInteger(amountText);
  if (amountUnits === null) return createFailure('The amount in this request isn’t valid.');
  return { ...recipient, asset: isUsdc ? 'USDC' : 'ETH', amountUnits };
}

/** Parses a plain address or an EIP-681 payment request. */
export function parseRecipient(text: string, ownAddress: Address): ParsedRecipient {
  const match = PAYMENT_URI_PATTERN.exec(text.trim());
  return match ? parsePaymentUri(match, ownAddress) : parseAddress(text.trim(), ownAddress);
}
