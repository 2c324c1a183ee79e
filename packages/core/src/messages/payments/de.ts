import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { PaymentMessages } from './PaymentMessages.ts';

const PAY = createCommandFormatter('de')('pay');
const FOLLOW_UP = 'Der Shop kümmert sich darum.';

export const germanPaymentMessages: PaymentMessages = {
  formatCardLink: ({ number, total }, url) =>
    joinParagraphs(
      `Zahlen Sie ${formatBold(total)} für Bestellung #${number} mit Karte:\n${url}`,
      `Wir melden uns, sobald Ihre Zahlung da ist. Für eine andere Zahlungsart antworten Sie mit ${PAY}.`,
    ),
  cardTestMode: 'Dieser Link ist im Testmodus: Es wird kein echtes Geld abgebucht.',
  cardUnavailable: 'Kartenzahlung ist für diese Bestellung gerade nicht möglich.',
  formatCardItemName: ({ number }) => `Bestellung #${number}`,
  cardPageConfirmation: 'Danke. Wir bestätigen Ihre Bestellung im Chat.',
  cardPageInactive: 'Dieser Link ist nicht mehr aktiv. Bitte gehen Sie zurück zum Chat.',

  formatPair: (token, network) => `${token} auf ${network}`,
  formatPairChoice: (pairs) =>
    joinParagraphs(
      `Über welches Netzwerk senden Sie?\n${pairs}`,
      'Antworten Sie mit einer Nummer.',
    ),
  formatInvoice: ({ number }, amount, network) =>
    joinParagraphs(
      `Senden Sie für Bestellung #${number} genau ${formatBold(amount)} über ${formatBold(network)} an die Adresse in der nächsten Nachricht.`,
      `Nutzen Sie nur diesen Coin und dieses Netzwerk. Zieht Ihre Börse eine Gebühr ab, rechnen Sie diese dazu. Für eine andere Zahlungsart antworten Sie mit ${PAY}.`,
    ),
  cryptoUnavailable: 'Über dieses Netzwerk können wir gerade keine Zahlung annehmen.',
  formatTransferSeen: ({ number }, amount) =>
    `Wir sehen Ihre ${amount} für Bestellung #${number}. Wir melden uns, sobald das Netzwerk sie bestätigt, meist innerhalb von 20 Minuten.`,
  formatTransferDropped: ({ number }) =>
    `Das Netzwerk hat Ihre Zahlung für Bestellung #${number} vor der Bestätigung verworfen. Sie kann noch durchgehen, prüfen Sie also Ihre Wallet, bevor Sie erneut senden.`,

  formatPartial: ({ number }, amount, dueAmount) =>
    `Wir haben ${amount} für Bestellung #${number} erhalten. Es fehlen noch ${formatBold(dueAmount)}: Bitte senden Sie den Betrag über dasselbe Netzwerk an dieselbe Adresse.`,
  formatExcess: ({ number }, amount) =>
    `Sie haben für Bestellung #${number} ${amount} zu viel gesendet. ${FOLLOW_UP}`,
  formatLate: ({ number }, amount) =>
    `Wir haben ${amount} erhalten, aber Bestellung #${number} war schon storniert. ${FOLLOW_UP}`,
  formatDuplicate: ({ number }, amount) =>
    `Wir haben ${amount} erhalten, aber Bestellung #${number} war schon bezahlt. ${FOLLOW_UP}`,
  formatMismatch: ({ number }, amount) =>
    `Wir haben ${amount} für Bestellung #${number} erhalten, aber das ist nicht die angeforderte Zahlung. Bitte zahlen Sie nicht noch einmal. ${FOLLOW_UP}`,
  formatWithdrawal: ({ number }, amount) =>
    `Korrektur: Wir haben ${amount} für Bestellung #${number} irrtümlich erfasst. Bitte ignorieren Sie unsere Nachricht zu diesem Betrag.`,

  formatCardRefund: ({ number }, amount) =>
    `Wir haben ${formatBold(amount)} für Bestellung #${number} auf Ihre Karte erstattet. Das kann 5 bis 10 Werktage dauern.`,
  formatRecordedRefund: ({ number }, amount) =>
    `Wir haben ${formatBold(amount)} für Bestellung #${number} erstattet.`,
};
