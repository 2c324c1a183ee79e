import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { PaymentMessages } from './PaymentMessages.ts';

const PAY = createCommandFormatter('it')('pay');
const FOLLOW_UP = 'Il negozio se ne occuperà.';

export const italianPaymentMessages: PaymentMessages = {
  formatCardLink: ({ number, total }, url) =>
    joinParagraphs(
      `Paga ${formatBold(total)} con carta per l’ordine #${number}:\n${url}`,
      `Ti scriveremo quando arriva il pagamento. Per pagare in un altro modo, rispondi ${PAY}.`,
    ),
  cardTestMode: 'Questo link è in modalità di prova: non viene addebitato denaro reale.',
  cardUnavailable: 'Al momento non possiamo accettare la carta per questo ordine.',
  formatCardItemName: ({ number }) => `Ordine #${number}`,
  cardPageConfirmation: 'Grazie. Confermeremo il tuo ordine in chat.',
  cardPageInactive: 'Questo link non è più attivo. Torna alla chat.',

  formatPair: (token, network) => `${token} su ${network}`,
  formatPairChoice: (pairs) =>
    joinParagraphs(`Quale rete vuoi usare?\n${pairs}`, 'Rispondi con un numero.'),
  formatInvoice: ({ number }, amount, network) =>
    joinParagraphs(
      `Per l’ordine #${number}, invia esattamente ${formatBold(amount)} su ${formatBold(network)} all’indirizzo nel prossimo messaggio.`,
      `Usa solo questa moneta e questa rete. Se il tuo exchange trattiene una commissione, aggiungila all’importo. Per pagare in un altro modo, rispondi ${PAY}.`,
    ),
  cryptoUnavailable: 'Al momento non possiamo accettare pagamenti su quella rete.',
  formatTransferSeen: ({ number }, amount) =>
    `Vediamo i tuoi ${amount} per l’ordine #${number}. Ti scriveremo dopo la conferma della rete, di solito entro 20 minuti.`,
  formatTransferDropped: ({ number }) =>
    `La rete ha scartato il tuo trasferimento per l’ordine #${number} prima di confermarlo. Potrebbe ancora andare a buon fine: controlla il wallet prima di inviare di nuovo.`,

  formatPartial: ({ number }, amount, dueAmount) =>
    `Abbiamo ricevuto ${amount} per l’ordine #${number}. Mancano ${formatBold(dueAmount)}: inviali allo stesso indirizzo, sulla stessa rete.`,
  formatExcess: ({ number }, amount) =>
    `Hai inviato ${amount} in più per l’ordine #${number}. ${FOLLOW_UP}`,
  formatLate: ({ number }, amount) =>
    `Abbiamo ricevuto ${amount}, ma l’ordine #${number} era già annullato. ${FOLLOW_UP}`,
  formatDuplicate: ({ number }, amount) =>
    `Abbiamo ricevuto ${amount}, ma l’ordine #${number} era già pagato. ${FOLLOW_UP}`,
  formatMismatch: ({ number }, amount) =>
    `Abbiamo ricevuto ${amount} per l’ordine #${number}, ma non è il pagamento richiesto. Non pagare di nuovo. ${FOLLOW_UP}`,
  formatWithdrawal: ({ number }, amount) =>
    `Rettifica: abbiamo registrato ${amount} per l’ordine #${number} per errore. Ignora il nostro messaggio su quell’importo.`,

  formatCardRefund: ({ number }, amount) =>
    `Abbiamo rimborsato ${formatBold(amount)} sulla tua carta per l’ordine #${number}. Possono servire da 5 a 10 giorni lavorativi.`,
  formatRecordedRefund: ({ number }, amount) =>
    `Abbiamo rimborsato ${formatBold(amount)} per l’ordine #${number}.`,
};
