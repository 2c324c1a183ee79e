import { formatBold, joinParagraphs } from '../markup.ts';
import type { ChatMessages, OrderStatus } from './ChatMessages.ts';
import { createCommandFormatter } from './commandWords.ts';

const formatCommand = createCommandFormatter('de');

const NUMBER_HINT = 'Antworten Sie mit einer Nummer.';

const STATUS_PHRASES: Record<OrderStatus, string> = {
  awaiting_checks: 'noch in Prüfung',
  confirmed: `bestätigt. Mit ${formatCommand('pay')} wählen Sie die Zahlungsart`,
  awaiting_payment: `noch nicht bezahlt. Mit ${formatCommand('pay')} sehen Sie, wie es geht`,
  paid: 'bezahlt und wird vorbereitet',
  fulfilled: 'unterwegs',
  ready_for_pickup: 'abholbereit',
  refunded: 'erstattet',
  cancelled: 'storniert',
};

function formatAvailability(availableQty: number): string {
  if (availableQty === 0) return 'Ausverkauft';
  return availableQty === Infinity ? 'Auf Lager' : `${availableQty} verfügbar`;
}

export const germanChatMessages: ChatMessages = {
  help: [
    'Zum Bestellen senden Sie eine Menge und einen Produktnamen. Diese Wörter gehen jederzeit:',
    `${formatCommand('menu')} zeigt unsere Produkte`,
    `${formatCommand('cart')} zeigt Ihre Auswahl`,
    `${formatCommand('checkout')} schließt die Bestellung ab`,
    `${formatCommand('status')} zeigt Ihre Bestellungen`,
    `${formatCommand('pay')} wählt oder ändert die Zahlungsart`,
    `${formatCommand('cancel')} beendet den Kauf oder eine unbezahlte Bestellung`,
    `${formatCommand('language')} wechselt die Sprache`,
    `${formatCommand('human')} holt jemanden vom Shop dazu`,
  ].join('\n'),
  shopClosed: `Wir nehmen gerade keine Bestellungen an. Mit ${formatCommand('status')} verfolgen Sie eine Bestellung, mit ${formatCommand('human')} erreichen Sie uns persönlich.`,
  escalated: 'Ich habe dem Shop Bescheid gegeben. Jemand antwortet Ihnen hier persönlich.',
  notUnderstood: `Das kann ich nicht beantworten. Ich habe es weitergegeben, und jemand antwortet Ihnen hier persönlich. Bis dahin zeigt ${formatCommand('menu')} unsere Produkte und ${formatCommand('help')}, was ich kann.`,
  questionForwarded: 'Ihre Frage habe ich weitergegeben. Jemand antwortet Ihnen hier persönlich.',
  attachmentReceived:
    'Danke. Ich kann nur Text lesen und habe dem Shop gesagt, dass Sie etwas geschickt haben. Könnten Sie Ihre Nachricht auch schreiben?',
  captionedAttachmentReceived:
    'Anhänge kann ich nicht öffnen. Ich habe dem Shop gesagt, dass Sie einen geschickt haben.',
  healthQuestion:
    'Zu Gesundheitsfragen kann ich nicht beraten. Ich habe Ihre Frage weitergegeben, und jemand antwortet Ihnen hier persönlich.',
  paymentReported: 'Danke. Ich habe den Shop gebeten, Ihre Zahlung zu prüfen.',
  messageTooLong:
    'Diese Nachricht ist mir zu lang, deshalb habe ich sie an den Shop weitergegeben. Zum Bestellen senden Sie bitte eine kürzere.',
  rateLimited:
    'Das sind zu viele Nachrichten auf einmal. Bitte warten Sie eine Minute und senden Sie die letzte dann noch einmal.',
  inviteRequired: 'Hallo. Wenn Sie einen Einladungscode haben, senden Sie ihn bitte hierher.',
  accessRevoked: `Von diesem Konto können wir keine neuen Bestellungen annehmen. Mit ${formatCommand('status')} verfolgen Sie eine Bestellung, mit ${formatCommand('human')} erreichen Sie uns persönlich.`,
  identityChanged:
    'Ihre Signal-Sicherheitsnummer hat sich geändert. Sie können weiter bestellen, aber frühere Angaben bleiben verborgen, bis der Shop bestätigt hat, dass Sie es sind.',
  interpretationHint: `Falls Sie etwas anderes meinten, erreichen Sie uns mit ${formatCommand('human')} persönlich.`,
  languageHint: `Antworten Sie mit ${formatBold('Deutsch')}, um auf Deutsch weiterzuschreiben.`,
  languageChanged: 'Gern, wir schreiben auf Deutsch weiter.',
  formatLanguageChoice: (list) =>
    joinParagraphs(`Welche Sprache bevorzugen Sie?\n${list}`, NUMBER_HINT),
  handlingFailed:
    'Entschuldigung, bei uns ist etwas schiefgegangen. Ich habe dem Shop Bescheid gegeben. Bitte versuchen Sie es noch einmal.',
  acknowledgement: `Gern geschehen. Schreiben Sie ${formatCommand('menu')}, wenn Sie wieder etwas brauchen.`,
  pauseAcknowledgement: 'Keine Eile, ich bin da.',
  documentDeferred: 'Fragen Sie mich danach bitte noch einmal nach dem Dokument.',
  noActivePrompt: `Mit ${formatCommand('menu')} sehen Sie unsere Produkte, mit ${formatCommand('cart')} Ihre Auswahl und mit ${formatCommand('status')} Ihre Bestellungen.`,
  free: 'kostenlos',
  formatInvalidChoice: (firstNumber, lastNumber) =>
    firstNumber === lastNumber
      ? `Bitte antworten Sie mit ${formatBold(firstNumber)}.`
      : `Bitte antworten Sie mit einer Nummer von ${firstNumber} bis ${lastNumber}.`,

  formatWelcome: (shopName) => (shopName ? `Willkommen bei ${shopName}!` : 'Willkommen!'),
  otherCategory: 'Sonstiges',
  formatCategoryMenu: (list) =>
    joinParagraphs(
      list,
      'Antworten Sie mit einer Nummer, um die Produkte zu sehen, oder senden Sie einen Produktnamen.',
    ),
  formatProductMenu: (list, exampleName) =>
    joinParagraphs(
      list,
      `Antworten Sie mit einer Nummer für Details, oder bestellen Sie mit Menge und Name, zum Beispiel ${formatBold(`2 ${exampleName}`)}.`,
    ),
  nextPageHint: `Mit ${formatCommand('more')} sehen Sie die nächste Seite.`,
  outOfStockLabel: 'Ausverkauft',
  formatProduct: ({ name, description, price, availableQty }) =>
    joinParagraphs(
      `${formatBold(name)}\n${price} · ${formatAvailability(availableQty)}`,
      description,
      availableQty === 0
        ? `Mit ${formatCommand('menu')} sehen Sie, was wir sonst haben.`
        : `Mit ${formatCommand('add')} legen Sie ein Stück in den Warenkorb, mit ${formatBold('2 hinzufügen')} zwei.`,
    ),
  formatWhichProduct: (list) => joinParagraphs(`Welches Produkt meinen Sie?\n${list}`, NUMBER_HINT),
  formatOmittedMatches: (count) =>
    `Weitere Treffer: ${count}. Ein genauerer Name grenzt die Liste ein.`,
  formatProductNotFound: (text) => `„${text}“ habe ich nicht gefunden.`,
  productUnavailable: 'Ein Produkt, das Sie gewählt haben, ist leider nicht mehr erhältlich.',

  cartEmpty: `Ihr Warenkorb ist leer. Mit ${formatCommand('menu')} sehen Sie unsere Produkte.`,
  cartCleared: `Ich habe Ihren Warenkorb geleert. Mit ${formatCommand('menu')} fangen Sie neu an.`,
  formatCart: (lines, subtotal) =>
    joinParagraphs(
      `${formatBold('Ihr Warenkorb')}\n${lines}\nZwischensumme: ${subtotal}`,
      `Fügen Sie mehr hinzu, oder antworten Sie mit ${formatCommand('checkout')}, wenn Sie fertig sind.`,
    ),
  formatQtyQuestion: (label) => `${label}\nWie viele möchten Sie? Antworten Sie mit einer Zahl.`,
  formatQtyHint: (example) => `Falls die Zahl eine Menge war, senden Sie ${example}.`,
  formatChangeQuestion: (label) =>
    `Meinten Sie ${label}? Antworten Sie mit ${formatCommand('yes')} oder ${formatCommand('no')}.`,
  formatAvailableQtyQuestion: (label) =>
    `Möchten Sie ${label}? Antworten Sie mit ${formatCommand('yes')} oder ${formatCommand('no')}.`,
  formatRemovalQuestion: (name) =>
    `${name} aus dem Warenkorb nehmen? Antworten Sie mit ${formatCommand('yes')} oder ${formatCommand('no')}.`,
  changeDeclined: `In Ordnung, das bleibt, wie es war. Wenn Sie etwas nicht finden, erreichen Sie uns mit ${formatCommand('human')} persönlich.`,
  formatNotInCart: (name) => `${name} ist nicht in Ihrem Warenkorb.`,
  formatInsufficientStock: (name, availableQty) =>
    availableQty === 0
      ? `${name} ist leider ausverkauft.`
      : `Von ${name} haben wir leider nur noch ${availableQty} Stück.`,
  formatQtyLimit: (maxQty) => `Sie können bis zu ${maxQty} Stück eines Produkts bestellen.`,
  formatLineLimit: (maxLineCount) =>
    `Eine Bestellung kann bis zu ${maxLineCount} verschiedene Produkte enthalten.`,

  formatDeliveryOptions: (list) =>
    joinParagraphs(`Wie möchten Sie Ihre Bestellung erhalten?\n${list}`, NUMBER_HINT),
  formatDeliveryInfo: (lines) => `${formatBold('Versand')}\n${lines}`,
  addressRequest:
    'Bitte senden Sie Ihren vollständigen Namen und die Lieferadresse in einer Nachricht, mit Postleitzahl und Land.',
  addressPartRequests: {
    name: 'Welcher Name soll auf das Paket?',
    street: 'Wie lauten Straße und Hausnummer?',
    town: 'In welchem Ort?',
    postcode: `Wie lautet die Postleitzahl? Antworten Sie mit ${formatCommand('none')}, wenn es keine gibt.`,
    country: 'In welchem Land?',
  },
  formatSavedAddress: (address) =>
    joinParagraphs(
      `An dieselbe Adresse wie beim letzten Mal?\n${address}`,
      `Antworten Sie mit ${formatCommand('yes')}, oder senden Sie einen neuen Namen mit Adresse.`,
    ),
  formatSummary: ({ lines, total, address }) =>
    joinParagraphs(
      `${formatBold('Ihre Bestellung')}\n${lines}\n${formatBold(`Gesamt: ${total}`)}`,
      address && `Lieferung an:\n${address}`,
      `Bestätigen Sie mit ${formatCommand('yes')}, oder antworten Sie mit ${formatCommand('no')}, um etwas zu ändern.`,
    ),
  summaryChanged:
    'Ihre Bestellung hat sich seit der letzten Übersicht geändert. Bitte prüfen Sie den Betrag noch einmal.',
  summaryPartLabels: {
    products: 'Die Produkte',
    delivery: 'Die Versandart',
    address: 'Name oder Adresse',
  },
  formatSummaryChangeQuestion: (list) =>
    joinParagraphs(
      `Was möchten Sie ändern?\n${list}`,
      `Antworten Sie mit einer Nummer, oder mit ${formatCommand('cancel')}, um nicht zu bestellen.`,
    ),
  checkoutCancelled: `Abgebrochen, Ihr Warenkorb bleibt erhalten. Mit ${formatCommand('cart')} sehen Sie ihn, mit ${formatCommand('checkout')} beginnen Sie von vorn.`,
  formatUnpaidOrderLimit: (maxOrderCount) =>
    `Sie haben schon ${maxOrderCount} unbezahlte Bestellungen. Erledigen Sie zuerst eine davon mit ${formatCommand('pay')} oder ${formatCommand('cancel')}. Ihr Warenkorb bleibt erhalten.`,

  noOrders: `Sie haben noch keine Bestellungen. Mit ${formatCommand('menu')} sehen Sie unsere Produkte.`,
  nothingToPay: `Sie haben keine offene Zahlung. Mit ${formatCommand('status')} sehen Sie Ihre Bestellungen.`,
  formatPaymentInfo: (lines) =>
    `Die Zahlungsart wählen Sie, sobald eine Bestellung bestätigt ist:\n${lines}`,
  nothingToCancel: `Sie haben keine unbezahlte Bestellung. Geht es um eine bezahlte, erreichen Sie uns mit ${formatCommand('human')} persönlich.`,
  formatOrderStatuses: (orders) =>
    orders
      .map(({ number, total, status, trackingText }) => {
        const sentence = `Bestellung #${number} (${total}) ist ${STATUS_PHRASES[status]}.`;
        return trackingText ? `${sentence} Sendungsverfolgung: ${trackingText}` : sentence;
      })
      .join('\n'),
  formatWhichOrder: (list) => joinParagraphs(`Welche Bestellung?\n${list}`, NUMBER_HINT),
  formatCancelQuestion: ({ number, total }) =>
    `Bestellung #${number} (${total}) stornieren? Mit ${formatCommand('yes')} stornieren Sie, mit ${formatCommand('no')} bleibt sie bestehen.`,
  formatOrderKept: ({ number }) =>
    `Bestellung #${number} bleibt bestehen. Mit ${formatCommand('pay')} geht es weiter.`,
};
