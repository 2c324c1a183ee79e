import { ECDH } from 'node:crypto';
import type { EvmAddress } from '@shop/core/chains/chains';
import type { HDKey } from 'viem/accounts';
import { DomainError } from '../../runtime/errors.ts';

const HARDENED_OFFSET = 0x8000_0000;
const ACCOUNT_DEPTH = 3;

interface DerivedAddress {
  address: EvmAddress;
  /** The derivation path without the address index. */
  parentPath: string;
}

function createKeyError(message: string, ownerText: string): DomainError {
  return new DomainError('validation_failed', message, { extendedPublicKey: ownerText });
}

async function parseExtendedKey(extendedPublicKey: string): Promise<HDKey> {
  const { HDKey } = await import('viem/accounts');
  try {
    return HDKey.fromExtendedKey(extendedPublicKey);
  } catch {
    throw createKeyError(
      'extendedPublicKey is not a valid BIP-32 key',
      'This key has a mistake in it. Copy it from your wallet again.',
    );
  }
}

/** Accepts a BIP-44 account key, or its child 0, which does not record its account number. */
function getAddressParent(key: HDKey): { parentKey: HDKey; parentPath: string } {
  if (key.depth === ACCOUNT_DEPTH && key.index >= HARDENED_OFFSET) {
    const parentPath = `m/44'/60'/${key.index - HARDENED_OFFSET}'/0`;
    return { parentKey: key.deriveChild(0), parentPath };
  }
  if (key.depth === ACCOUNT_DEPTH + 1 && key.index === 0) {
    return { parentKey: key, parentPath: `m/44'/60'/account'/0` };
  }
  throw createKeyError(
    `extendedPublicKey is not a BIP-44 account key: depth=${key.depth}, index=${key.index}`,
    'Use the public key of an Ethereum account, such as m/44’/60’/1’.',
  );
}

/** viem is imported on first use, so that a shop without crypto never loads it. */
export async function deriveAddress(
  extendedPublicKey: string,
  index: number,
): Promise<DerivedAddress> {
  const { publicKeyToAddress } = await import('viem/accounts');
  const { parentKey, parentPath } = getAddressParent(await parseExtendedKey(extendedPublicKey));
  const { publicKey } = parentKey.deriveChild(index);
  if (!publicKey) throw new Error(`Derived key has no public key: index=${index}`);
  // An address is the hash of the uncompressed point, and BIP-32 yields the compressed one.
  const pointHex = ECDH.convertKey(publicKey, 'secp256k1', undefined, 'hex', 'uncompressed');
  return { address: publicKeyToAddress(`0x${pointHex.toString()}`), parentPath };
}
