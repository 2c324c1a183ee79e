import { formatBold, joinParagraphs } from '../markup.ts';
import type { ChatMessages, OrderStatus } from './ChatMessages.ts';
import { createCommandFormatter } from './commandWords.ts';

const formatCommand = createCommandFormatter('it');

const NUMBER_HINT = 'Rispondi con un numero.';

const STATUS_PHRASES: Record<OrderStatus, string> = {
  awaiting_checks: 'in attesa di una verifica',
  confirmed: `confermato. Rispondi ${formatCommand('pay')} per scegliere come pagare`,
  awaiting_payment: `in attesa di pagamento. Rispondi ${formatCommand('pay')} per vedere come pagare`,
  paid: 'pagato e in preparazione',
  fulfilled: 'in viaggio',
  ready_for_pickup: 'pronto per il ritiro',
  refunded: 'stato rimborsato',
  cancelled: 'annullato',
};

function formatAvailability(availableQty: number): string {
  if (availableQty === 0) return 'Esaurito';
  if (availableQty === Infinity) return 'Disponibile';
  return availableQty === 1 ? '1 disponibile' : `${availableQty} disponibili`;
}

export const italianChatMessages: ChatMessages = {
  help: [
    'Per ordinare, scrivi una quantità e il nome di un prodotto. In qualsiasi momento puoi rispondere:',
    `${formatCommand('menu')} per vedere i prodotti`,
    `${formatCommand('cart')} per vedere il tuo carrello`,
    `${formatCommand('checkout')} per concludere l’ordine`,
    `${formatCommand('status')} per seguire i tuoi ordini`,
    `${formatCommand('pay')} per scegliere o cambiare come pagare`,
    `${formatCommand('cancel')} per interrompere un acquisto o un ordine non pagato`,
    `${formatCommand('language')} per cambiare lingua`,
    `${formatCommand('human')} per parlare con una persona`,
  ].join('\n'),
  shopClosed: `Al momento non accettiamo ordini. Rispondi ${formatCommand('status')} per seguire un ordine, oppure ${formatCommand('human')} per parlare con una persona.`,
  escalated: 'Ho avvisato il negozio. Una persona ti risponderà qui.',
  notUnderstood: `A questo non so rispondere, quindi ho avvisato il negozio: una persona ti scriverà qui. Intanto rispondi ${formatCommand('menu')} per vedere i prodotti o ${formatCommand('help')} per sapere cosa posso fare.`,
  questionForwarded: 'Ho inoltrato la tua domanda al negozio. Una persona ti risponderà qui.',
  attachmentReceived:
    'Grazie. Leggo solo il testo, quindi ho avvisato il negozio che hai inviato qualcosa. Puoi anche scrivere il tuo messaggio?',
  captionedAttachmentReceived:
    'Non posso aprire gli allegati, quindi ho avvisato il negozio che ne hai inviato uno.',
  healthQuestion:
    'Non posso dare consigli sulla salute, quindi ho inoltrato la domanda al negozio. Una persona ti risponderà qui.',
  paymentReported: 'Grazie. Ho chiesto al negozio di verificare il tuo pagamento.',
  messageTooLong:
    'Il messaggio è troppo lungo per me, quindi l’ho inoltrato al negozio. Per ordinare, inviane uno più breve.',
  rateLimited:
    'Sono troppi messaggi tutti insieme. Aspetta un minuto, poi invia di nuovo l’ultimo.',
  inviteRequired: 'Ciao. Se hai un codice di invito, invialo qui.',
  accessRevoked: `Non possiamo accettare nuovi ordini da questo account. Rispondi ${formatCommand('status')} per seguire un ordine, oppure ${formatCommand('human')} per parlare con una persona.`,
  identityChanged:
    'Il tuo codice di sicurezza di Signal è cambiato. Puoi ancora ordinare, ma i dati precedenti restano nascosti finché il negozio non conferma che sei tu.',
  interpretationHint: `Se intendevi altro, rispondi ${formatCommand('human')} per parlare con una persona.`,
  languageHint: `Per continuare in italiano, rispondi ${formatBold('italiano')}.`,
  languageChanged: 'Va bene, continuiamo in italiano.',
  formatLanguageChoice: (list) => joinParagraphs(`Quale lingua preferisci?\n${list}`, NUMBER_HINT),
  handlingFailed:
    'Ci dispiace, qualcosa è andato storto. Ho avvisato il negozio. Riprova, per favore.',
  acknowledgement: `Grazie a te. Scrivi ${formatCommand('menu')} quando ti serve qualcosa.`,
  pauseAcknowledgement: 'Fai con calma, resto qui.',
  documentDeferred: 'Dopo aver risposto, chiedimi di nuovo il documento.',
  noActivePrompt: `Rispondi ${formatCommand('menu')} per vedere i prodotti, ${formatCommand('cart')} per il tuo carrello o ${formatCommand('status')} per seguire un ordine.`,
  free: 'gratis',
  formatInvalidChoice: (firstNumber, lastNumber) =>
    firstNumber === lastNumber
      ? `Per favore, rispondi ${formatBold(firstNumber)}.`
      : `Per favore, rispondi con un numero da ${firstNumber} a ${lastNumber}.`,

  formatWelcome: (shopName) =>
    shopName ? `Ti diamo il benvenuto da ${shopName}!` : 'Ti diamo il benvenuto!',
  otherCategory: 'Altri prodotti',
  formatCategoryMenu: (list) =>
    joinParagraphs(
      list,
      'Rispondi con un numero per vedere i prodotti, oppure scrivi il nome di un prodotto.',
    ),
  formatProductMenu: (list, exampleName) =>
    joinParagraphs(
      list,
      `Rispondi con un numero per i dettagli, oppure ordina con quantità e nome, ad esempio ${formatBold(`2 ${exampleName}`)}.`,
    ),
  nextPageHint: `Rispondi ${formatCommand('more')} per la pagina successiva.`,
  outOfStockLabel: 'Esaurito',
  formatProduct: ({ name, description, price, availableQty }) =>
    joinParagraphs(
      `${formatBold(name)}\n${price} · ${formatAvailability(availableQty)}`,
      description,
      availableQty === 0
        ? `Rispondi ${formatCommand('menu')} per vedere gli altri prodotti.`
        : `Rispondi ${formatCommand('add')} per mettere un pezzo nel carrello, oppure ${formatBold('aggiungi 2')} per due.`,
    ),
  formatWhichProduct: (list) => joinParagraphs(`Quale intendi?\n${list}`, NUMBER_HINT),
  formatOmittedMatches: (count) =>
    `Altri risultati: ${count}. Scrivi un nome più preciso per restringere l’elenco.`,
  formatProductNotFound: (text) => `Non ho trovato «${text}».`,
  productUnavailable: 'Ci dispiace, un prodotto che hai scelto non è più disponibile.',

  cartEmpty: `Il tuo carrello è vuoto. Rispondi ${formatCommand('menu')} per vedere i prodotti.`,
  cartCleared: `Ho svuotato il carrello. Rispondi ${formatCommand('menu')} per ricominciare.`,
  formatCart: (lines, subtotal) =>
    joinParagraphs(
      `${formatBold('Il tuo carrello')}\n${lines}\nSubtotale: ${subtotal}`,
      `Aggiungi altri prodotti, oppure rispondi ${formatCommand('checkout')} per concludere.`,
    ),
  formatQtyQuestion: (label) => `${label}\nQuanti pezzi vuoi? ${NUMBER_HINT}`,
  formatQtyHint: (example) => `Se quel numero era una quantità, scrivi ${example}.`,
  formatChangeQuestion: (label) =>
    `Intendevi ${label}? Rispondi ${formatCommand('yes')} o ${formatCommand('no')}.`,
  formatAvailableQtyQuestion: (label) =>
    `Vuoi ${label}? Rispondi ${formatCommand('yes')} o ${formatCommand('no')}.`,
  formatRemovalQuestion: (name) =>
    `Tolgo ${name} dal carrello? Rispondi ${formatCommand('yes')} o ${formatCommand('no')}.`,
  changeDeclined: `Va bene, lascio com’era. Se non trovi qualcosa, rispondi ${formatCommand('human')} per chiedere al negozio.`,
  formatNotInCart: (name) => `${name} non è nel tuo carrello.`,
  formatInsufficientStock: (name, availableQty) =>
    availableQty === 0
      ? `Ci dispiace, ${name} non è disponibile al momento.`
      : `Ci dispiace, di ${name} ne abbiamo solo ${availableQty}.`,
  formatQtyLimit: (maxQty) => `Puoi ordinare fino a ${maxQty} pezzi di un prodotto.`,
  formatLineLimit: (maxLineCount) =>
    `Un ordine può contenere fino a ${maxLineCount} prodotti diversi.`,

  formatDeliveryOptions: (list) =>
    joinParagraphs(`Come vuoi ricevere il tuo ordine?\n${list}`, NUMBER_HINT),
  formatDeliveryInfo: (lines) => `${formatBold('Consegna')}\n${lines}`,
  addressRequest:
    'Scrivi nome, cognome e indirizzo di consegna in un solo messaggio, con CAP e paese.',
  addressPartRequests: {
    name: 'Che nome mettiamo sul pacco?',
    street: 'Quali sono la via e il numero civico?',
    town: 'In quale città?',
    postcode: `Qual è il CAP? Rispondi ${formatCommand('none')} se non c’è.`,
    country: 'In quale nazione?',
  },
  formatSavedAddress: (address) =>
    joinParagraphs(
      `Spediamo allo stesso indirizzo dell’ultima volta?\n${address}`,
      `Rispondi ${formatCommand('yes')}, oppure scrivi un nuovo nome e indirizzo.`,
    ),
  formatSummary: ({ lines, total, address }) =>
    joinParagraphs(
      `${formatBold('Il tuo ordine')}\n${lines}\n${formatBold(`Totale: ${total}`)}`,
      address && `Consegna a:\n${address}`,
      `Rispondi ${formatCommand('yes')} per confermare, oppure ${formatCommand('no')} per cambiare qualcosa.`,
    ),
  summaryChanged:
    'L’ordine è cambiato dall’ultimo riepilogo. Controlla di nuovo il totale, per favore.',
  summaryPartLabels: {
    products: 'I prodotti',
    delivery: 'La consegna',
    address: 'Il nome o l’indirizzo',
  },
  formatSummaryChangeQuestion: (list) =>
    joinParagraphs(
      `Che cosa vuoi cambiare?\n${list}`,
      `Rispondi con un numero, oppure ${formatCommand('cancel')} per interrompere l’acquisto.`,
    ),
  checkoutCancelled: `Acquisto interrotto, il carrello resta salvato. Rispondi ${formatCommand('cart')} per vederlo, oppure ${formatCommand('checkout')} per ricominciare.`,
  formatUnpaidOrderLimit: (maxOrderCount) =>
    `Hai già ${maxOrderCount} ordini non pagati. Rispondi prima ${formatCommand('pay')} o ${formatCommand('cancel')} per chiuderne uno. Il carrello resta salvato.`,

  noOrders: `Non hai ancora ordini. Rispondi ${formatCommand('menu')} per vedere i prodotti.`,
  nothingToPay: `Non hai ordini da pagare. Rispondi ${formatCommand('status')} per vedere i tuoi ordini.`,
  formatPaymentInfo: (lines) => `Scegli come pagare dopo aver confermato un ordine:\n${lines}`,
  nothingToCancel: `Non hai ordini non pagati da annullare. Per un ordine già pagato, rispondi ${formatCommand('human')}.`,
  formatOrderStatuses: (orders) =>
    orders
      .map(({ number, total, status, trackingText }) => {
        const sentence = `L’ordine #${number} (${total}) è ${STATUS_PHRASES[status]}.`;
        return trackingText ? `${sentence} Tracciamento: ${trackingText}` : sentence;
      })
      .join('\n'),
  formatWhichOrder: (list) => joinParagraphs(`Quale ordine?\n${list}`, NUMBER_HINT),
  formatCancelQuestion: ({ number, total }) =>
    `Annulliamo l’ordine #${number} (${total})? Rispondi ${formatCommand('yes')} per annullarlo, oppure ${formatCommand('no')} per tenerlo.`,
  formatOrderKept: ({ number }) =>
    `L’ordine #${number} resta valido. Rispondi ${formatCommand('pay')} per continuare.`,
};
