import type { CancelReason } from '../../api/orders.ts';
import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, formatNumberedList, joinParagraphs } from '../markup.ts';
import type { OrderMessages } from './OrderMessages.ts';

const formatCommand = createCommandFormatter('it');

const CANCEL_PHRASES: Record<CancelReason, string> = {
  owner: 'è stato annullato dal negozio',
  customer: 'è annullato',
  expired: 'è scaduto ed è stato annullato',
  check_failed: 'non può proseguire ed è stato annullato',
};

export const italianOrderMessages: OrderMessages = {
  paymentMethodLabels: {
    manual: 'Pagamento diretto al negozio',
    card: 'Carta',
    crypto: 'Criptovaluta',
  },
  noPaymentMethod: `Al momento non possiamo accettare pagamenti. Il tuo ordine è salvato: rispondi ${formatCommand('pay')} un po’ più tardi.`,
  formatConfirmed: ({ number, total }) =>
    `Grazie. L’ordine #${number} è confermato. Totale: ${formatBold(total)}.`,
  formatPaymentMethods: (labels) =>
    joinParagraphs(`Come vuoi pagare?\n${formatNumberedList(labels)}`, 'Rispondi con un numero.'),
  formatManualInstructions: ({ number, total }, instructions) =>
    joinParagraphs(
      `L’importo da pagare per l’ordine #${number} è ${formatBold(total)}.`,
      instructions,
      `Indica ${formatBold(`#${number}`)} come causale. Ti scriveremo appena arriva il pagamento.`,
    ),
  formatPaid: ({ number, total }) =>
    `Pagamento ricevuto, grazie. L’ordine #${number} (${total}) è pagato e lo stiamo preparando.`,
  formatNothingToPay: ({ number }) =>
    `Non c’è nulla da pagare per l’ordine #${number}. Lo stiamo preparando.`,
  formatShipped: ({ number }, trackingText) =>
    joinParagraphs(
      `L’ordine #${number} è in viaggio.`,
      trackingText && `Tracciamento: ${trackingText}`,
    ),
  formatReadyForPickup: ({ number }, note) =>
    joinParagraphs(`L’ordine #${number} è pronto per il ritiro.`, note),
  formatCancelled: ({ number }, reason) =>
    `L’ordine #${number} ${CANCEL_PHRASES[reason]}. Rispondi ${formatCommand('menu')} per iniziarne uno nuovo.`,
  formatExpiryReminder: ({ number, total }, remainingHours) =>
    `L’ordine #${number} (${total}) non è ancora completo. Lo teniamo da parte ancora per ${remainingHours === 1 ? 'un’ora al massimo' : `circa ${remainingHours} ore`}. Rispondi ${formatCommand('pay')} per continuare, oppure ${formatCommand('cancel')}.`,
  formatOverdueReminder: ({ number, total }, instructions) =>
    joinParagraphs(
      `Non abbiamo ancora ricevuto il pagamento di ${formatBold(total)} per l’ordine #${number}.`,
      instructions,
      `Se hai già pagato, non devi fare nulla. Rispondi ${formatCommand('cancel')} se non vuoi più l’ordine.`,
    ),
};
