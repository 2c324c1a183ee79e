import type { PaymentMethod } from '@shop/core/api/payments';
import { CHAINS } from '@shop/core/chains/chains';
import type { CryptoPair } from '@shop/core/chains/tokens';
import { formatNumberedList } from '@shop/core/messages/markup';
import { getPaymentMessages } from '@shop/core/messages/payments/getPaymentMessages';
import { canApplyTransition } from '@shop/core/orders/transitions';
import { isSameAsset } from '@shop/core/payments/isSameAsset';
import type { OrderRow } from '../../db/schema/orders.ts';
import { getOrderRow } from '../../orders/orderRows.ts';
import { listAvailablePaymentMethods } from '../../payments/buildPaymentMethodPrompt.ts';
import { isCardOutage } from '../../payments/card/cardAccounts.ts';
import { findOpenLink } from '../../payments/card/cardLinks.ts';
import { createCardLink, selectCardPayment } from '../../payments/card/selectCardPayment.ts';
import { allocateAddress } from '../../payments/crypto/allocateAddress.ts';
import { findInvoice } from '../../payments/crypto/invoices.ts';
import { selectCryptoPayment } from '../../payments/crypto/selectCryptoPayment.ts';
import { getPaymentSettings } from '../../payments/paymentSettings.ts';
import { reportUnavailableMethod } from '../../payments/reportUnavailableMethod.ts';
import { selectManualPayment } from '../../payments/selectManualPayment.ts';
import { deferTurn, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { startOrderAction } from './orders.ts';

function reportUnavailable(turn: ChatTurn, orderId: string, method: 'card' | 'crypto'): void {
  const order = getOrderRow(turn.context, orderId);
  if (canApplyTransition(order.state, 'select_payment_method')) {
    reportUnavailableMethod(turn.context, order, method);
  } else {
    startOrderAction(turn, 'pay', orderId);
  }
}

/** Runs `selectMethod` if the order can still be paid with `method`, and otherwise asks again. */
function runIfPayable(
  turn: ChatTurn,
  orderId: string,
  method: PaymentMethod,
  selectMethod: (order: OrderRow) => void,
): void {
  const order = getOrderRow(turn.context, orderId);
  const isPayable =
    canApplyTransition(order.state, 'select_payment_method') &&
    listAvailablePaymentMethods(turn.context, order).includes(method);
  if (isPayable) selectMethod(order);
  else if (method === 'card' && isCardOutage(turn.context))
    reportUnavailable(turn, orderId, method);
  else startOrderAction(turn, 'pay', orderId);
}

function sendCardLink(turn: ChatTurn, order: OrderRow): void {
  const { context } = turn;
  const openLink = findOpenLink(context, order.id);
  if (openLink) return selectCardPayment(context, openLink);

  deferTurn(turn, async () => {
    const link = await createCardLink(context, order, turn.message.id);
    return (resumedTurn) => {
      if (!link) return reportUnavailable(resumedTurn, order.id, 'card');
      runIfPayable(resumedTurn, order.id, 'card', () => selectCardPayment(context, link));
    };
  });
}

function sendCryptoInvoice(turn: ChatTurn, order: OrderRow, pair: CryptoPair): void {
  const { context } = turn;
  const invoice = findInvoice(context, order.id);
  if (invoice) return selectCryptoPayment(context, order, pair, invoice);

  deferTurn(turn, async () => {
    const address = await allocateAddress(context, pair.chain);
    return (resumedTurn) => {
      if (!address) return reportUnavailable(resumedTurn, order.id, 'crypto');
      runIfPayable(resumedTurn, order.id, 'crypto', () =>
        selectCryptoPayment(context, order, pair, address),
      );
    };
  });
}

/** Asks even when there is one pair, because sending on the wrong network is the usual mistake. */
function askForCryptoPair(turn: ChatTurn, order: OrderRow): void {
  const messages = getPaymentMessages(turn.language);
  const pairs = getPaymentSettings(turn.context).cryptoPairs;
  const labels = pairs.map(({ chain, token }) => messages.formatPair(token, CHAINS[chain].label));
  sendReply(turn, messages.formatPairChoice(formatNumberedList(labels)), {
    kind: 'crypto_pair',
    orderId: order.id,
    pairs,
  });
}

export function selectPaymentMethod(turn: ChatTurn, orderId: string, method: PaymentMethod): void {
  runIfPayable(turn, orderId, method, (order) => {
    if (method === 'manual') selectManualPayment(turn.context, orderId);
    else if (method === 'card') sendCardLink(turn, order);
    else askForCryptoPair(turn, order);
  });
}

export function selectCryptoPair(turn: ChatTurn, orderId: string, pair: CryptoPair): void {
  runIfPayable(turn, orderId, 'crypto', (order) => {
    const { cryptoPairs } = getPaymentSettings(turn.context);
    const isEnabled = cryptoPairs.some((enabledPair) => isSameAsset(enabledPair, pair));
    if (isEnabled) sendCryptoInvoice(turn, order, pair);
    else askForCryptoPair(turn, order);
  });
}
