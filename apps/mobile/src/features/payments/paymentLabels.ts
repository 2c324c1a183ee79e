import type { CryptoInvoice } from '@shop/core/api/cryptoPayments';
import type { ReceivedMoney } from '@shop/core/api/orderPayments';
import { CHAINS } from '@shop/core/chains/chains';
import { formatTokenAmount } from '@shop/core/chains/tokenAmounts';
import { getTokenContract } from '@shop/core/chains/tokens';
import type { Asset } from '@shop/core/payments/isSameAsset';
import { formatReceivedMoney } from '@shop/core/payments/tokenCents';

/** `USDC on Base` */
export function formatAsset({ chain, token }: Asset): string {
  return `${token} on ${CHAINS[chain].label}`;
}

/** `12.50 USDC` */
export function formatInvoiceAmount(invoice: CryptoInvoice): string {
  const { decimals } = getTokenContract(invoice);
  return `${formatTokenAmount(BigInt(invoice.amountMinor), decimals)} ${invoice.token}`;
}

/** `12.50 USDC on Base` or `$12.50 by card` */
export function formatMoneyWithSource(money: ReceivedMoney): string {
  const source = money.tokenAmount ? `on ${CHAINS[money.tokenAmount.chain].label}` : 'by card';
  return `${formatReceivedMoney(money)} ${source}`;
}
