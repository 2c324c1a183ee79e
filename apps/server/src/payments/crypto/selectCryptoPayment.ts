import { CHAINS } from '@shop/core/chains/chains';
import type { CryptoPair } from '@shop/core/chains/tokens';
import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import { isSameAsset } from '@shop/core/payments/isSameAsset';
import { convertPriceToCents, formatTokenCents } from '@shop/core/payments/tokenCents';
import { uniqWith } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { runInTransaction } from '../../db/Database.ts';
import { cryptoInvoices, type CryptoInvoiceRow } from '../../db/schema/cryptoPayments.ts';
import type { OrderRow } from '../../db/schema/orders.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { applyOrderTransition } from '../../orders/applyOrderTransition.ts';
import { sendOrderNotice } from '../../orders/recordOrderEvent.ts';
import { listOpenExceptionRows } from '../ledger/paymentExceptions.ts';
import { findUsdRate } from '../paymentSettings.ts';
import { getUnconfirmedCents } from './advanceBalance.ts';
import type { InvoiceAddress } from './allocateAddress.ts';
import { findInvoice, isIssuedAsset, listInvoiceBalances } from './invoices.ts';

/** An order has one invoice. A change of network keeps its address, amount and rate. */
function saveInvoice(
  context: ShopContext,
  order: OrderRow,
  pair: CryptoPair,
  invoiceAddress: InvoiceAddress,
): CryptoInvoiceRow {
  const usdRate = findUsdRate(context);
  if (usdRate === null) throw new Error(`usdRate is not set: currency=${order.currency}`);
  const amountCents = convertPriceToCents(order.totalMinor, order.currency, usdRate);
  const earlierPairs = findInvoice(context, order.id)?.issuedPairs ?? [];
  const choice = { ...pair, issuedPairs: uniqWith([...earlierPairs, pair], isSameAsset) };
  return context.database
    .insert(cryptoInvoices)
    .values({ ...invoiceAddress, ...choice, orderId: order.id, amountCents, usdRate })
    .onConflictDoUpdate({ target: cryptoInvoices.orderId, set: choice })
    .returning()
    .get();
}

/** Sums what the customer has sent towards the invoice, including unconfirmed transfers. */
function sumSentCents(context: ShopContext, invoice: CryptoInvoiceRow): number {
  const partial = listOpenExceptionRows(context, invoice.orderId).find(
    ({ kind }) => kind === 'partial',
  );
  const balances = listInvoiceBalances(context, invoice.orderId).filter((balance) =>
    isIssuedAsset(invoice, balance),
  );
  return (partial?.tokenAmount?.amountCents ?? 0) + sumBy(balances, getUnconfirmedCents);
}

/** Records the customer's choice of network, and asks for the part that they have yet to send. */
export function selectCryptoPayment(
  context: ShopContext,
  order: OrderRow,
  pair: CryptoPair,
  invoiceAddress: InvoiceAddress,
): void {
  runInTransaction(context.database, () => {
    const invoice = saveInvoice(context, order, pair, invoiceAddress);
    const sentCents = sumSentCents(context, invoice);
    const dueCents = invoice.amountCents - sentCents;
    const formatAmount = (amountCents: number): string =>
      formatTokenCents({ ...pair, amountCents });

    applyOrderTransition(context, order.id, {
      name: 'select_payment_method',
      changes: { paymentMethod: 'crypto', isTestPayment: false },
      buildNotice(_messages, reference, language) {
        const messages = getPaymentMessages(language);
        const text =
          dueCents > 0
            ? messages.formatInvoice(reference, formatAmount(dueCents), CHAINS[pair.chain].label)
            : messages.formatTransferSeen(reference, formatAmount(sentCents));
        return { text };
      },
    });
    // Signal copies whole messages, so the address has one of its own.
    if (dueCents > 0) sendOrderNotice(context, order, () => ({ text: invoice.address }));
  });
}
