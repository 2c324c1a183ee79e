import { formatBold, joinParagraphs } from '../markup.ts';
import type { ChatMessages, OrderStatus } from './ChatMessages.ts';
import { createCommandFormatter } from './commandWords.ts';

const formatCommand = createCommandFormatter('fr');

const NUMBER_HINT = 'Répondez par un numéro.';

const STATUS_PHRASES: Record<OrderStatus, string> = {
  awaiting_checks: 'en attente d’une vérification',
  confirmed: `confirmée. Répondez ${formatCommand('pay')} pour choisir le mode de paiement`,
  awaiting_payment: `en attente de paiement. Répondez ${formatCommand('pay')} pour savoir comment régler`,
  paid: 'payée et en préparation',
  fulfilled: 'en route',
  ready_for_pickup: 'prête à être retirée',
  refunded: 'remboursée',
  cancelled: 'annulée',
};

function formatAvailability(availableQty: number): string {
  if (availableQty === 0) return 'Épuisé';
  return availableQty === Infinity ? 'En stock' : `${availableQty} en stock`;
}

export const frenchChatMessages: ChatMessages = {
  help: [
    'Pour commander, envoyez une quantité et un nom de produit. Vous pouvez répondre à tout moment :',
    `${formatCommand('menu')} pour voir nos produits`,
    `${formatCommand('cart')} pour voir votre panier`,
    `${formatCommand('checkout')} pour passer commande`,
    `${formatCommand('status')} pour suivre vos commandes`,
    `${formatCommand('pay')} pour choisir ou changer de mode de paiement`,
    `${formatCommand('cancel')} pour abandonner une commande en cours ou non payée`,
    `${formatCommand('language')} pour changer de langue`,
    `${formatCommand('human')} pour parler à quelqu’un`,
  ].join('\n'),
  shopClosed: `Nous ne prenons pas de commandes pour le moment. Répondez ${formatCommand('status')} pour suivre une commande, ou ${formatCommand('human')} pour parler à quelqu’un.`,
  escalated: 'J’ai prévenu la boutique. Quelqu’un vous répondra ici.',
  notUnderstood: `Je ne sais pas répondre à cela. J’ai transmis votre message à la boutique, qui vous répondra ici. En attendant, répondez ${formatCommand('menu')} pour voir nos produits ou ${formatCommand('help')} pour savoir ce que je peux faire.`,
  questionForwarded: 'J’ai transmis votre question à la boutique, qui vous répondra ici.',
  attachmentReceived:
    'Merci. Je ne lis que le texte, j’ai donc signalé votre envoi à la boutique. Pourriez-vous aussi écrire votre message ?',
  captionedAttachmentReceived:
    'Je ne peux pas ouvrir les pièces jointes, j’ai donc signalé la vôtre à la boutique.',
  healthQuestion:
    'Je ne peux pas donner de conseils de santé. J’ai transmis votre question à la boutique, qui vous répondra ici.',
  paymentReported: 'Merci. J’ai demandé à la boutique de vérifier votre paiement.',
  messageTooLong:
    'Ce message est trop long pour moi, je l’ai donc transmis à la boutique. Pour commander, envoyez un message plus court.',
  rateLimited:
    'Cela fait trop de messages à la fois. Patientez une minute, puis renvoyez le dernier.',
  inviteRequired: 'Bonjour. Si vous avez un code d’invitation, envoyez-le ici.',
  accessRevoked: `Nous ne pouvons pas accepter de nouvelle commande de ce compte. Répondez ${formatCommand('status')} pour suivre une commande, ou ${formatCommand('human')} pour parler à quelqu’un.`,
  identityChanged:
    'Votre numéro de sécurité Signal a changé. Vous pouvez toujours commander, mais les informations antérieures restent masquées jusqu’à ce que la boutique confirme que c’est bien vous.',
  interpretationHint: `Si ce n’est pas ce que vous vouliez, répondez ${formatCommand('human')} pour parler à quelqu’un.`,
  languageHint: `Pour continuer en français, répondez ${formatBold('français')}.`,
  languageChanged: 'D’accord, continuons en français.',
  formatLanguageChoice: (list) =>
    joinParagraphs(`Quelle langue préférez-vous ?\n${list}`, NUMBER_HINT),
  handlingFailed:
    'Désolé, un problème est survenu de notre côté. J’ai prévenu la boutique. Merci de réessayer.',
  acknowledgement: `Avec plaisir. Répondez ${formatCommand('menu')} dès que vous avez besoin de quelque chose.`,
  pauseAcknowledgement: 'Prenez votre temps, je reste là.',
  documentDeferred: 'Une fois ce point réglé, redemandez-moi le document.',
  noActivePrompt: `Répondez ${formatCommand('menu')} pour voir nos produits, ${formatCommand('cart')} pour voir votre panier ou ${formatCommand('status')} pour suivre une commande.`,
  free: 'gratuit',
  formatInvalidChoice: (firstNumber, lastNumber) =>
    firstNumber === lastNumber
      ? `Merci de répondre ${formatBold(firstNumber)}.`
      : `Merci de répondre par un numéro de ${firstNumber} à ${lastNumber}.`,

  formatWelcome: (shopName) => (shopName ? `Bienvenue chez ${shopName} !` : 'Bienvenue !'),
  otherCategory: 'Autres',
  formatCategoryMenu: (list) =>
    joinParagraphs(
      list,
      'Répondez par un numéro pour voir ces produits, ou envoyez un nom de produit.',
    ),
  formatProductMenu: (list, exampleName) =>
    joinParagraphs(
      list,
      `Répondez par un numéro pour en savoir plus, ou commandez avec une quantité et un nom, par exemple ${formatBold(`2 ${exampleName}`)}.`,
    ),
  nextPageHint: `Répondez ${formatCommand('more')} pour la page suivante.`,
  outOfStockLabel: 'Épuisé',
  formatProduct: ({ name, description, price, availableQty }) =>
    joinParagraphs(
      `${formatBold(name)}\n${price} · ${formatAvailability(availableQty)}`,
      description,
      availableQty === 0
        ? `Répondez ${formatCommand('menu')} pour voir nos autres produits.`
        : `Répondez ${formatCommand('add')} pour mettre cet article au panier, ou ${formatBold('ajouter 2')} pour en prendre deux.`,
    ),
  formatWhichProduct: (list) => joinParagraphs(`De quel produit s’agit-il ?\n${list}`, NUMBER_HINT),
  formatOmittedMatches: (count) =>
    `Il y en a ${count} de plus. Précisez le nom pour réduire la liste.`,
  formatProductNotFound: (text) => `Je n’ai pas trouvé « ${text} ».`,
  productUnavailable: 'Désolé, un produit que vous avez choisi n’est plus disponible.',

  cartEmpty: `Votre panier est vide. Répondez ${formatCommand('menu')} pour voir nos produits.`,
  cartCleared: `J’ai vidé votre panier. Répondez ${formatCommand('menu')} pour recommencer.`,
  formatCart: (lines, subtotal) =>
    joinParagraphs(
      `${formatBold('Votre panier')}\n${lines}\nSous-total : ${subtotal}`,
      `Ajoutez d’autres produits, ou répondez ${formatCommand('checkout')} quand vous avez terminé.`,
    ),
  formatQtyQuestion: (label) => `${label}\nCombien en voulez-vous ? Répondez par un nombre.`,
  formatQtyHint: (example) => `Si ce nombre était une quantité, envoyez ${example}.`,
  formatChangeQuestion: (label) =>
    `Vouliez-vous dire ${label} ? Répondez ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  formatAvailableQtyQuestion: (label) =>
    `Souhaitez-vous ${label} ? Répondez ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  formatRemovalQuestion: (name) =>
    `Retirer ${name} du panier ? Répondez ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  changeDeclined: `D’accord, je n’y touche pas. Si vous ne trouvez pas un produit, répondez ${formatCommand('human')} pour demander à la boutique.`,
  formatNotInCart: (name) => `${name} n’est pas dans votre panier.`,
  formatInsufficientStock: (name, availableQty) =>
    availableQty === 0
      ? `Désolé, ${name} est en rupture de stock.`
      : `${name} : désolé, il n’en reste que ${availableQty}.`,
  formatQtyLimit: (maxQty) => `Vous pouvez commander jusqu’à ${maxQty} unités d’un même produit.`,
  formatLineLimit: (maxLineCount) =>
    `Une commande peut contenir jusqu’à ${maxLineCount} produits différents.`,

  formatDeliveryOptions: (list) =>
    joinParagraphs(`Comment souhaitez-vous recevoir votre commande ?\n${list}`, NUMBER_HINT),
  formatDeliveryInfo: (lines) => `${formatBold('Livraison')}\n${lines}`,
  addressRequest:
    'Envoyez votre nom complet et votre adresse de livraison en un seul message, avec le code postal et le pays.',
  addressPartRequests: {
    name: 'À quel nom devons-nous envoyer le colis ?',
    street: 'Quels sont le numéro et la rue ?',
    town: 'Dans quelle ville ?',
    postcode: `Quel est le code postal ? Répondez ${formatCommand('none')} s’il n’y en a pas.`,
    country: 'Dans quel pays ?',
  },
  formatSavedAddress: (address) =>
    joinParagraphs(
      `Livrer à la même adresse que la dernière fois ?\n${address}`,
      `Répondez ${formatCommand('yes')}, ou envoyez un autre nom et une autre adresse.`,
    ),
  formatSummary: ({ lines, total, address }) =>
    joinParagraphs(
      `${formatBold('Votre commande')}\n${lines}\n${formatBold(`Total : ${total}`)}`,
      address && `Adresse de livraison :\n${address}`,
      `Répondez ${formatCommand('yes')} pour confirmer, ou ${formatCommand('no')} pour modifier quelque chose.`,
    ),
  summaryChanged:
    'Votre commande a changé depuis le dernier récapitulatif. Merci de vérifier à nouveau le total.',
  summaryPartLabels: {
    products: 'Les produits',
    delivery: 'Le mode de livraison',
    address: 'Le nom ou l’adresse',
  },
  formatSummaryChangeQuestion: (list) =>
    joinParagraphs(
      `Que souhaitez-vous modifier ?\n${list}`,
      `Répondez par un numéro, ou ${formatCommand('cancel')} pour interrompre la commande.`,
    ),
  checkoutCancelled: `Commande interrompue, votre panier est conservé. Répondez ${formatCommand('cart')} pour le voir, ou ${formatCommand('checkout')} pour recommencer.`,
  formatUnpaidOrderLimit: (maxOrderCount) =>
    `Vous avez déjà ${maxOrderCount} commandes non payées. Répondez d’abord ${formatCommand('pay')} ou ${formatCommand('cancel')} pour en régler une. Votre panier est conservé.`,

  noOrders: `Vous n’avez pas encore de commande. Répondez ${formatCommand('menu')} pour voir nos produits.`,
  nothingToPay: `Vous n’avez aucune commande à payer. Répondez ${formatCommand('status')} pour voir vos commandes.`,
  formatPaymentInfo: (lines) =>
    `Le mode de paiement se choisit une fois la commande confirmée :\n${lines}`,
  nothingToCancel: `Vous n’avez aucune commande non payée. Pour annuler une commande déjà payée, répondez ${formatCommand('human')}.`,
  formatOrderStatuses: (orders) =>
    orders
      .map(({ number, total, status, trackingText }) => {
        const sentence = `La commande #${number} (${total}) est ${STATUS_PHRASES[status]}.`;
        return trackingText ? `${sentence} Suivi : ${trackingText}` : sentence;
      })
      .join('\n'),
  formatWhichOrder: (list) => joinParagraphs(`Quelle commande ?\n${list}`, NUMBER_HINT),
  formatCancelQuestion: ({ number, total }) =>
    `Annuler la commande #${number} (${total}) ? Répondez ${formatCommand('yes')} pour l’annuler, ou ${formatCommand('no')} pour la garder.`,
  formatOrderKept: ({ number }) =>
    `La commande #${number} est maintenue. Répondez ${formatCommand('pay')} pour continuer.`,
};
