import type { CancelReason } from '../../api/orders.ts';
import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, formatNumberedList, joinParagraphs } from '../markup.ts';
import type { OrderMessages } from './OrderMessages.ts';

const formatCommand = createCommandFormatter('de');

const CANCEL_PHRASES: Record<CancelReason, string> = {
  owner: 'wurde vom Shop storniert',
  customer: 'ist storniert',
  expired: 'ist abgelaufen und wurde storniert',
  check_failed: 'kann nicht ausgeführt werden und wurde storniert',
};

export const germanOrderMessages: OrderMessages = {
  paymentMethodLabels: { manual: 'Direkt an den Shop zahlen', card: 'Karte', crypto: 'Krypto' },
  noPaymentMethod: `Wir können gerade keine Zahlungen annehmen. Ihre Bestellung ist gespeichert: Antworten Sie etwas später mit ${formatCommand('pay')}.`,
  formatConfirmed: ({ number, total }) =>
    `Vielen Dank. Bestellung #${number} ist bestätigt. Gesamt: ${formatBold(total)}.`,
  formatPaymentMethods: (labels) =>
    joinParagraphs(
      `Wie möchten Sie bezahlen?\n${formatNumberedList(labels)}`,
      'Antworten Sie mit einer Nummer.',
    ),
  formatManualInstructions: ({ number, total }, instructions) =>
    joinParagraphs(
      `Bitte zahlen Sie ${formatBold(total)} für Bestellung #${number}.`,
      instructions,
      `Geben Sie ${formatBold(`#${number}`)} als Verwendungszweck an. Wir melden uns, sobald die Zahlung da ist.`,
    ),
  formatPaid: ({ number, total }) =>
    `Zahlung erhalten, vielen Dank. Bestellung #${number} (${total}) ist bezahlt und wird vorbereitet.`,
  formatNothingToPay: ({ number }) =>
    `Für Bestellung #${number} ist nichts zu zahlen. Wir bereiten sie vor.`,
  formatShipped: ({ number }, trackingText) =>
    joinParagraphs(
      `Bestellung #${number} ist unterwegs.`,
      trackingText && `Sendungsverfolgung: ${trackingText}`,
    ),
  formatReadyForPickup: ({ number }, note) =>
    joinParagraphs(`Bestellung #${number} ist abholbereit.`, note),
  formatCancelled: ({ number }, reason) =>
    `Bestellung #${number} ${CANCEL_PHRASES[reason]}. Mit ${formatCommand('menu')} beginnen Sie eine neue.`,
  formatExpiryReminder: ({ number, total }, remainingHours) =>
    `Bestellung #${number} (${total}) ist noch nicht abgeschlossen. Wir reservieren sie noch ${remainingHours === 1 ? 'höchstens eine Stunde' : `etwa ${remainingHours} Stunden`}. Antworten Sie mit ${formatCommand('pay')} oder ${formatCommand('cancel')}.`,
  formatOverdueReminder: ({ number, total }, instructions) =>
    joinParagraphs(
      `Ihre Zahlung über ${formatBold(total)} für Bestellung #${number} ist noch nicht eingegangen.`,
      instructions,
      `Wenn Sie schon bezahlt haben, ist nichts weiter zu tun. Antworten Sie mit ${formatCommand('cancel')}, wenn Sie die Bestellung nicht mehr möchten.`,
    ),
};
