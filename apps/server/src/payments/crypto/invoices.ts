import type { CryptoInvoice } from '@shop/core/api/cryptoPayments';
import { getTokenContract } from '@shop/core/chains/tokens';
import { isSameAsset, type Asset } from '@shop/core/payments/isSameAsset';
import { convertCentsToUnits } from '@shop/core/payments/tokenCents';
import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/Database.ts';
import {
  cryptoInvoices,
  invoiceBalances,
  receivingKeys,
  type CryptoInvoiceRow,
  type InvoiceBalanceRow,
} from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { requireRecord } from '../../runtime/errors.ts';
import { getCreditedCents, getUnconfirmedCents } from './advanceBalance.ts';

const getInvoiceQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(cryptoInvoices)
    .where(eq(cryptoInvoices.orderId, sql.placeholder('orderId')))
    .prepare(),
);

const getBalancesQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(invoiceBalances)
    .where(eq(invoiceBalances.orderId, sql.placeholder('orderId')))
    .prepare(),
);

export function findInvoice(
  { database }: ShopContext,
  orderId: string,
): CryptoInvoiceRow | undefined {
  return getInvoiceQuery(database).get({ orderId });
}

export function getInvoice(context: ShopContext, orderId: string): CryptoInvoiceRow {
  return requireRecord(findInvoice(context, orderId), 'Crypto invoice', orderId);
}

export function listInvoiceBalances(
  { database }: ShopContext,
  orderId: string,
): InvoiceBalanceRow[] {
  return getBalancesQuery(database).all({ orderId });
}

export function findInvoiceBalance(
  context: ShopContext,
  orderId: string,
  asset: Asset,
): InvoiceBalanceRow | undefined {
  return listInvoiceBalances(context, orderId).find((balance) => isSameAsset(balance, asset));
}

/** True when the customer has been told to pay with this token on this chain. */
export function isIssuedAsset(invoice: CryptoInvoiceRow, asset: Asset): boolean {
  return invoice.issuedPairs.some((pair) => isSameAsset(pair, asset));
}

export function getInvoiceStatus(context: ShopContext, orderId: string): CryptoInvoice['status'] {
  const balances = listInvoiceBalances(context, orderId);
  if (balances.some((balance) => getUnconfirmedCents(balance) > 0)) return 'seen';
  return balances.some((balance) => getCreditedCents(balance) > 0) ? 'confirmed' : 'waiting';
}

export function serializeInvoice(context: ShopContext, invoice: CryptoInvoiceRow): CryptoInvoice {
  const { receivingKeyId, derivationIndex, amountCents } = invoice;
  const { parentPath } = requireRecord(
    context.database.select().from(receivingKeys).where(eq(receivingKeys.id, receivingKeyId)).get(),
    'Receiving key',
    receivingKeyId,
  );
  return {
    ...invoice,
    derivationPath: `${parentPath}/${derivationIndex}`,
    amountMinor: String(convertCentsToUnits(amountCents, getTokenContract(invoice).decimals)),
    status: getInvoiceStatus(context, invoice.orderId),
  };
}
