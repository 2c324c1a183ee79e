import type { CryptoInvoice } from '@shop/core/api/cryptoPayments';
import type { Payment, ReceivedMoney } from '@shop/core/api/orderPayments';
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

/** `12.50 USDC on Base`, `$12.50 by card` or `$12.50 directly to you` */
export function formatMoneyWithSource(money: ReceivedMoney & Pick<Payment, 'method'>): string {
  const amount = formatReceivedMoney(money);
  if (money.tokenAmount) return `${amount} on ${CHAINS[money.tokenAmount.chain].label}`;
  return money.method === 'card' ? `${amount} by card` : `${amount} directly to you`;
}
