import type { Page } from '@shop/core/api/common';
import type { FundedAddress, FundedAddressListQuery } from '@shop/core/api/cryptoPayments';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { createPage } from '../../db/createPage.ts';
import {
  cryptoInvoices,
  invoiceBalances,
  receivingKeys,
  type InvoiceBalanceRow,
} from '../../db/schema/cryptoPayments.ts';
import { orders } from '../../db/schema/orders.ts';
import type { ShopContext } from '../../db/ShopContext.ts';

/** Matches the condition of the partial index `invoice_balances_funded`. */
export const isFundedBalance = sql`${invoiceBalances.confirmedUnits} <> ${invoiceBalances.sweptUnits}`;

export function getSweepableUnits({ confirmedUnits, sweptUnits }: InvoiceBalanceRow): bigint {
  return confirmedUnits > sweptUnits ? confirmedUnits - sweptUnits : 0n;
}

/** Lists the invoice addresses that hold credited tokens, newest first. */
export function listFundedAddresses(
  { database }: ShopContext,
  { chain, token, extendedPublicKey, cursor, limit }: FundedAddressListQuery,
): Page<FundedAddress> {
  const rows = database
    .select({
      balance: invoiceBalances,
      invoice: cryptoInvoices,
      key: receivingKeys,
      orderNumber: orders.number,
    })
    .from(invoiceBalances)
    .innerJoin(cryptoInvoices, eq(cryptoInvoices.orderId, invoiceBalances.orderId))
    .innerJoin(receivingKeys, eq(receivingKeys.id, cryptoInvoices.receivingKeyId))
    .innerJoin(orders, eq(orders.id, cryptoInvoices.orderId))
    .where(
      and(
        isFundedBalance,
        chain ? eq(invoiceBalances.chain, chain) : undefined,
        token ? eq(invoiceBalances.token, token) : undefined,
        extendedPublicKey ? eq(receivingKeys.extendedPublicKey, extendedPublicKey) : undefined,
        cursor ? lt(invoiceBalances.id, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(invoiceBalances.id))
    .limit(limit + 1)
    .all();

  const items = rows.map(({ balance, invoice, key, orderNumber }) => ({
    id: String(balance.id),
    orderId: invoice.orderId,
    orderNumber: String(orderNumber),
    address: invoice.address,
    chain: balance.chain,
    token: balance.token,
    decimals: balance.decimals,
    extendedPublicKey: key.extendedPublicKey,
    derivationIndex: invoice.derivationIndex,
    derivationPath: `${key.parentPath}/${invoice.derivationIndex}`,
    creditedUnits: String(balance.creditedUnits),
    sweepableUnits: String(getSweepableUnits(balance)),
  }));
  return createPage(items, limit, (item) => item.id);
}
