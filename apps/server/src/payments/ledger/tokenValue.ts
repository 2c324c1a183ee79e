import type { ReceivedMoney, TokenAmount } from '@shop/core/api/orderPayments';
import type { OrderRow } from '../../db/schema/orders.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getInvoice } from '../crypto/invoices.ts';

/** Values tokens at the invoice's rate. It rounds down, so only the full amount equals the total. */
export function convertTokensToMoney(
  context: ShopContext,
  order: OrderRow,
  tokenAmount: TokenAmount,
): ReceivedMoney {
  const invoiceCents = BigInt(getInvoice(context, order.id).amountCents);
  const amountMinor = (BigInt(tokenAmount.amountCents) * BigInt(order.totalMinor)) / invoiceCents;
  return { amountMinor: Number(amountMinor), currency: order.currency, tokenAmount };
}

/** Returns by how much `money` exceeds the order's total or falls short of it, without a sign. */
export function calculateDifferenceFromTotal(
  context: ShopContext,
  order: OrderRow,
  { amountMinor, currency, tokenAmount }: ReceivedMoney,
): ReceivedMoney {
  if (!tokenAmount) {
    return { amountMinor: Math.abs(amountMinor - order.totalMinor), currency, tokenAmount };
  }
  const amountCents = Math.abs(tokenAmount.amountCents - getInvoice(context, order.id).amountCents);
  return convertTokensToMoney(context, order, { ...tokenAmount, amountCents });
}
