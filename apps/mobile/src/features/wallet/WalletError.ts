import { describeError } from '../../connection/describeError.ts';

const MESSAGE_BY_ERROR_CODE = {
  network_unreachable: 'We can’t reach Base. Check your internet, then try again.',
  wrong_chain: 'That provider isn’t on Base. Check its address.',
  insufficient_usdc: 'You don’t have that much USDC. Enter a smaller amount.',
  insufficient_eth: 'You don’t have enough ETH for this amount plus the network fee. Try Max.',
  insufficient_fee_balance:
    'You need a little more ETH on Base to pay the network fee. Add some, then try again.',
  transfer_reverted: 'This transfer would be refused, so nothing was sent. Check the address.',
  transaction_pending:
    'Your last transfer is still pending. Wait for it, or cancel it in Activity.',
  nonce_used: 'This transfer has already been sent. Check it in Activity.',
  quote_outdated: 'The network fee has been updated. Check it, then confirm again.',
  no_screen_lock:
    'Your wallet needs a screen lock. Set one in this device’s settings. Android needs version 11 or later.',
  phrase_exists: 'This device already has a wallet. Remove it before you add another.',
  phrase_missing: 'The recovery phrase is no longer on this device. Restore your wallet.',
  no_sweepable_balance: 'There’s nothing to collect right now.',
  address_mismatch: 'An address doesn’t belong to this wallet, so nothing was sent.',
};

export type WalletErrorCode = keyof typeof MESSAGE_BY_ERROR_CODE;

export class WalletError extends Error {
  readonly code: WalletErrorCode;

  constructor(code: WalletErrorCode, options?: ErrorOptions) {
    super(`Wallet operation failed: code=${code}`, options);
    this.name = 'WalletError';
    this.code = code;
  }
}

export function isWalletError(error: unknown, code: WalletErrorCode): boolean {
  return error instanceof WalletError && error.code === code;
}

/** Returns the owner's wording for a failure. */
export function describeWalletError(error: unknown): string {
  return error instanceof WalletError ? MESSAGE_BY_ERROR_CODE[error.code] : describeError(error);
}
