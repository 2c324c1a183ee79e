import { createCommandFormatter } from '../chat/commandWords.ts';
import type { CheckMessages } from './CheckMessages.ts';

const formatCommand = createCommandFormatter('fr');

export const frenchCheckMessages: CheckMessages = {
  templates: {
    age18: 'Cet achat est réservé aux adultes. Avez-vous 18 ans ou plus ?',
    age21: 'Cet achat est soumis à une limite d’âge. Avez-vous 21 ans ou plus ?',
    terms: 'Acceptez-vous nos conditions de vente, y compris celles de livraison et de retour ?',
    externalUse:
      'Usage externe uniquement. Acceptez-vous de suivre les indications de l’étiquette ?',
    medicalLicence:
      'Cet achat est réservé aux professionnels de santé autorisés. Aux États-Unis, indiquez votre NPI.',
    tradeLicence: 'Cet achat est réservé aux titulaires d’une licence professionnelle.',
    identity:
      'Nous devons vérifier votre identité auprès de notre prestataire. Cela prend quelques minutes.',
  },
  affirmativeReplies: [
    'oui',
    'ouais',
    'j’accepte',
    'oui j’accepte',
    'je suis d’accord',
    'je confirme',
    'oui je confirme',
  ],
  negativeReplies: ['non', 'non merci', 'je refuse', 'je n’accepte pas'],
  finishedReplies: ['terminé', 'fait', 'c’est fait', 'fini'],
  yesOrNoInstruction: `Répondez ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  licenceInstruction: `Répondez avec votre nom complet et votre numéro de licence, ou ${formatCommand('no')} pour annuler la commande.`,
  licenceNameRequest: 'Quel nom complet figure sur la licence ?',
  licenceNumberRequest: 'Quel est le numéro de licence ?',
  unclearReply: 'Désolé, je ne peux pas utiliser cette réponse.',
  approved: {
    licence: 'Les informations de votre licence sont validées.',
    id_link: 'Votre vérification d’identité est validée.',
  },
  formatIntroduction: (orderNumber) => `Avant de confirmer la commande #${orderNumber} :`,
  formatIdLinkInstruction: (finishedReply) =>
    `Répondez ensuite avec le lien du résultat, ou ${finishedReply} si vous n’en recevez pas. Répondez ${formatCommand('no')} pour annuler la commande.`,
  formatInReview: (orderNumber) =>
    `Merci. La boutique va examiner vos informations. Nous réservons la commande #${orderNumber} et vous écrirons ici.`,
  formatDeclineReason: (reason) => `La boutique n’a pas pu valider vos informations : ${reason}`,
};
