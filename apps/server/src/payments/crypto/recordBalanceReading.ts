import type { ChainName } from '@shop/core/chains/chains';
import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import { formatTokenCents } from '@shop/core/payments/tokenCents';
import { runInTransaction } from '../../db/Database.ts';
import { invoiceBalances, type SweepAuthorizationRow } from '../../db/schema/cryptoPayments.ts';
import type { ShopContext } from '../../db/ShopContext.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { recordOrderEvent } from '../../orders/recordOrderEvent.ts';
import { recordPayment } from '../ledger/recordPayment.ts';
import { convertTokensToMoney } from '../ledger/tokenValue.ts';
import {
  advanceBalance,
  createEmptyBalance,
  getCreditedCents,
  getUnconfirmedCents,
  type BalanceState,
} from './advanceBalance.ts';
import type { BalanceQuery, BalanceReading, ChainHead } from './ChainReader.ts';
import { findInvoiceBalance, getInvoice, isIssuedAsset } from './invoices.ts';

export interface InvoiceQuery extends BalanceQuery {
  orderId: string;
  chain: ChainName;
  token: string;
  decimals: number;
  sweeps: SweepAuthorizationRow[];
}

interface BalanceChange {
  previous: BalanceState;
  next: BalanceState;
}

function creditIncrease(
  context: ShopContext,
  query: InvoiceQuery,
  { previous, next }: BalanceChange,
): void {
  const amountCents = getCreditedCents(next) - getCreditedCents(previous);
  if (amountCents === 0) return;
  const { orderId, chain, token, ownerAddress } = query;
  recordPayment(context, {
    ...convertTokensToMoney(context, getOrderRow(context, orderId), { chain, token, amountCents }),
    reference: `${chain}:${token}:${ownerAddress}:${next.creditedUnits}`,
    method: 'crypto',
    orderId,
    mismatchKind: isIssuedAsset(getInvoice(context, orderId), query) ? null : 'wrong_chain',
  });
}

/** Tells the customer of a new unconfirmed transfer, or of one that a reorganization has removed. */
function reportSeenChange(
  context: ShopContext,
  { orderId, token }: InvoiceQuery,
  change: BalanceChange,
): void {
  const getSeenCents = (balance: BalanceState): number =>
    getCreditedCents(balance) + getUnconfirmedCents(balance);
  const amountCents = getSeenCents(change.next) - getSeenCents(change.previous);
  if (amountCents === 0) return;

  const eventType = amountCents > 0 ? 'detect_transfer' : 'drop_transfer';
  const order = getOrderRow(context, orderId);
  recordOrderEvent(context, order, eventType, (_messages, reference, language) => {
    const messages = getPaymentMessages(language);
    const text =
      amountCents > 0
        ? messages.formatTransferSeen(reference, formatTokenCents({ token, amountCents }))
        : messages.formatTransferDropped(reference);
    return { text };
  });
}

/** Stores a reading. The balance, the payment and the customer's notices commit together. */
export function recordBalanceReading(
  context: ShopContext,
  { query, balanceUnits, usedNonces }: BalanceReading<InvoiceQuery>,
  head: ChainHead,
): void {
  const { orderId, chain, token } = query;
  const sweptUnits = query.sweeps
    .filter((sweep) => usedNonces.includes(sweep.nonce))
    .reduce((totalUnits, sweep) => totalUnits + sweep.amountUnits, 0n);
  const storedBalance = findInvoiceBalance(context, orderId, query);
  const previous = storedBalance ?? { ...createEmptyBalance(query.decimals), sweptUnits: 0n };
  const next = advanceBalance(previous, balanceUnits + sweptUnits, head);
  if (next === previous && sweptUnits === previous.sweptUnits) return;

  runInTransaction(context.database, () => {
    const values = { ...next, orderId, chain, token, sweptUnits };
    const target = [invoiceBalances.orderId, invoiceBalances.chain, invoiceBalances.token];
    context.database
      .insert(invoiceBalances)
      .values(values)
      .onConflictDoUpdate({ target, set: values })
      .run();
    creditIncrease(context, query, { previous, next });
    reportSeenChange(context, query, { previous, next });
  });
}
