import type { CancelReason } from '../../api/orders.ts';
import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, formatNumberedList, joinParagraphs } from '../markup.ts';
import type { OrderMessages } from './OrderMessages.ts';

const formatCommand = createCommandFormatter('fr');

const CANCEL_PHRASES: Record<CancelReason, string> = {
  owner: 'a été annulée par la boutique',
  customer: 'est annulée',
  expired: 'a expiré et a été annulée',
  check_failed: 'ne peut pas aboutir et a été annulée',
};

export const frenchOrderMessages: OrderMessages = {
  paymentMethodLabels: {
    manual: 'Paiement direct à la boutique',
    card: 'Carte bancaire',
    crypto: 'Cryptomonnaie',
  },
  noPaymentMethod: `Nous ne pouvons pas accepter de paiement pour le moment. Votre commande est enregistrée : répondez ${formatCommand('pay')} un peu plus tard.`,
  formatConfirmed: ({ number, total }) =>
    `Merci. La commande #${number} est confirmée. Total : ${formatBold(total)}.`,
  formatPaymentMethods: (labels) =>
    joinParagraphs(
      `Comment souhaitez-vous payer ?\n${formatNumberedList(labels)}`,
      'Répondez par un numéro.',
    ),
  formatManualInstructions: ({ number, total }, instructions) =>
    joinParagraphs(
      `Merci de régler ${formatBold(total)} pour la commande #${number}.`,
      instructions,
      `Indiquez ${formatBold(`#${number}`)} en référence. Nous vous écrirons dès réception du paiement.`,
    ),
  formatPaid: ({ number, total }) =>
    `Paiement reçu, merci. La commande #${number} (${total}) est payée et nous la préparons.`,
  formatNothingToPay: ({ number }) =>
    `Il n’y a rien à payer pour la commande #${number}. Nous la préparons.`,
  formatShipped: ({ number }, trackingText) =>
    joinParagraphs(
      `La commande #${number} est en route.`,
      trackingText && `Suivi : ${trackingText}`,
    ),
  formatReadyForPickup: ({ number }, note) =>
    joinParagraphs(`La commande #${number} est prête à être retirée.`, note),
  formatCancelled: ({ number }, reason) =>
    `La commande #${number} ${CANCEL_PHRASES[reason]}. Répondez ${formatCommand('menu')} pour en commencer une nouvelle.`,
  formatExpiryReminder: ({ number, total }, remainingHours) =>
    `La commande #${number} (${total}) n’est pas terminée. Nous la gardons encore ${remainingHours === 1 ? 'une heure au plus' : `environ ${remainingHours} heures`}. Répondez ${formatCommand('pay')} pour continuer, ou ${formatCommand('cancel')}.`,
  formatOverdueReminder: ({ number, total }, instructions) =>
    joinParagraphs(
      `Nous n’avons pas encore reçu votre paiement de ${formatBold(total)} pour la commande #${number}.`,
      instructions,
      `Si vous avez déjà payé, vous n’avez rien à faire. Répondez ${formatCommand('cancel')} si vous ne voulez plus de cette commande.`,
    ),
};
