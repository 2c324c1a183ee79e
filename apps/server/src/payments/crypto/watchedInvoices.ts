import type { ChainName } from '@shop/core/chains/chains';
import { isUnpaidState } from '@shop/core/orders/transitions';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array';
import {
  cryptoInvoices,
  invoiceBalances,
  sweepAuthorizations,
  type CryptoInvoiceRow,
} from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { DAY_MS, HOUR_MS } from '../../runtime/Clock.ts';
import { findChainStatus } from './chainStatuses.ts';
import { isFundedBalance } from './fundedAddresses.ts';
import { getInvoice } from './invoices.ts';

const LATE_PAYMENT_WATCH_MS = 30 * DAY_MS;
const SWEEP_WATCH_MS = HOUR_MS;

function listInvoices({ database }: ShopContext, condition: SQL): CryptoInvoiceRow[] {
  return database.select().from(cryptoInvoices).where(condition).all();
}

function listInvoicesByBalance(
  context: ShopContext,
  chain: ChainName,
  condition: SQL,
): CryptoInvoiceRow[] {
  return context.database
    .select({ orderId: invoiceBalances.orderId })
    .from(invoiceBalances)
    .where(and(eq(invoiceBalances.chain, chain), condition))
    .all()
    .map(({ orderId }) => getInvoice(context, orderId));
}

/** Starts the watch for late payments on each invoice whose order is now paid or cancelled. */
export function startLatePaymentWatches(context: ShopContext): void {
  for (const { orderId } of listInvoices(context, isNull(cryptoInvoices.watchUntil))) {
    const order = getOrderRow(context, orderId);
    if (isUnpaidState(order.state)) continue;
    context.database
      .update(cryptoInvoices)
      .set({ watchUntil: order.stateChangedAt + LATE_PAYMENT_WATCH_MS })
      .where(eq(cryptoInvoices.orderId, orderId))
      .run();
  }
}

/** Lists the invoices on which a transfer, a confirmation or a sweep is expected on `chain`. */
export function listActiveInvoices(context: ShopContext, chain: ChainName): CryptoInvoiceRow[] {
  const sweptBalanceIds = context.database
    .select({ id: sweepAuthorizations.balanceId })
    .from(sweepAuthorizations)
    .where(gt(sweepAuthorizations.createdAt, context.clock.getTime() - SWEEP_WATCH_MS));
  const isUnconfirmed = sql`${invoiceBalances.seenUnits} <> ${invoiceBalances.confirmedUnits}`;
  const invoices = [
    ...listInvoices(context, isNull(cryptoInvoices.watchUntil)).filter((invoice) =>
      invoice.issuedPairs.some((pair) => pair.chain === chain),
    ),
    ...listInvoicesByBalance(context, chain, isUnconfirmed),
    ...listInvoicesByBalance(context, chain, sql`${invoiceBalances.id} in ${sweptBalanceIds}`),
  ];
  return uniqBy(invoices, (invoice) => invoice.orderId);
}

/**
 * Lists every invoice that can still get a late or wrong-chain payment or holds tokens on `chain`.
 * A watch ends only with a scan after its deadline, so downtime hides no payment.
 */
export function listWatchedInvoices(context: ShopContext, chain: ChainName): CryptoInvoiceRow[] {
  const fullyScannedAt = findChainStatus(context, chain)?.fullyScannedAt ?? 0;
  const coveredUntil = Math.min(fullyScannedAt, context.clock.getTime());
  const invoices = [
    ...listActiveInvoices(context, chain),
    ...listInvoices(context, isNull(cryptoInvoices.watchUntil)),
    ...listInvoices(context, gt(cryptoInvoices.watchUntil, coveredUntil)),
    ...listInvoicesByBalance(context, chain, isFundedBalance),
  ];
  return uniqBy(invoices, (invoice) => invoice.orderId);
}
