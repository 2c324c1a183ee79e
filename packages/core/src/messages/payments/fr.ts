import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { PaymentMessages } from './PaymentMessages.ts';

const PAY = createCommandFormatter('fr')('pay');
const FOLLOW_UP = 'La boutique va s’en occuper.';

export const frenchPaymentMessages: PaymentMessages = {
  formatCardLink: ({ number, total }, url) =>
    joinParagraphs(
      `Réglez ${formatBold(total)} par carte pour la commande #${number} :\n${url}`,
      `Nous vous écrirons dès réception du paiement. Pour payer autrement, répondez ${PAY}.`,
    ),
  cardTestMode: 'Ce lien est en mode test : aucun montant réel n’est débité.',
  cardUnavailable: 'Nous ne pouvons pas accepter la carte pour cette commande pour le moment.',
  formatCardItemName: ({ number }) => `Commande #${number}`,
  cardPageConfirmation: 'Merci. Nous confirmerons votre commande dans la conversation.',
  cardPageInactive: 'Ce lien n’est plus actif. Merci de revenir à la conversation.',

  formatPair: (token, network) => `${token} sur ${network}`,
  formatPairChoice: (pairs) =>
    joinParagraphs(`Quel réseau allez-vous utiliser ?\n${pairs}`, 'Répondez par un numéro.'),
  formatInvoice: ({ number }, amount, network) =>
    joinParagraphs(
      `Pour la commande #${number}, envoyez exactement ${formatBold(amount)} sur ${formatBold(network)} à l’adresse du message suivant.`,
      `N’utilisez que ce jeton et ce réseau. Si votre plateforme prélève des frais, ajoutez-les au montant. Pour payer autrement, répondez ${PAY}.`,
    ),
  cryptoUnavailable: 'Nous ne pouvons pas accepter de paiement sur ce réseau pour le moment.',
  formatTransferSeen: ({ number }, amount) =>
    `Nous voyons vos ${amount} pour la commande #${number}. Nous vous écrirons après la confirmation du réseau, en général sous 20 minutes.`,
  formatTransferDropped: ({ number }) =>
    `Le réseau a écarté votre transfert pour la commande #${number} avant de le confirmer. Il peut encore aboutir : vérifiez votre portefeuille avant de le renvoyer.`,

  formatPartial: ({ number }, amount, dueAmount) =>
    `Nous avons reçu ${amount} pour la commande #${number}. Il reste ${formatBold(dueAmount)} à envoyer à la même adresse, sur le même réseau.`,
  formatExcess: ({ number }, amount) =>
    `Vous avez envoyé ${amount} de trop pour la commande #${number}. ${FOLLOW_UP}`,
  formatLate: ({ number }, amount) =>
    `Nous avons reçu ${amount}, mais la commande #${number} était déjà annulée. ${FOLLOW_UP}`,
  formatDuplicate: ({ number }, amount) =>
    `Nous avons reçu ${amount}, mais la commande #${number} était déjà payée. ${FOLLOW_UP}`,
  formatMismatch: ({ number }, amount) =>
    `Nous avons reçu ${amount} pour la commande #${number}, mais ce n’est pas le paiement demandé. Ne payez pas une seconde fois. ${FOLLOW_UP}`,
  formatWithdrawal: ({ number }, amount) =>
    `Nous avons enregistré ${amount} pour la commande #${number} par erreur. Veuillez ignorer notre message concernant ce montant.`,

  formatCardRefund: ({ number }, amount) =>
    `Nous avons remboursé ${formatBold(amount)} sur votre carte pour la commande #${number}. Comptez 5 à 10 jours ouvrés.`,
  formatRecordedRefund: ({ number }, amount) =>
    `Nous avons remboursé ${formatBold(amount)} pour la commande #${number}.`,
};
