import { createCommandFormatter } from '../chat/commandWords.ts';
import type { CheckMessages } from './CheckMessages.ts';

const formatCommand = createCommandFormatter('it');

export const italianCheckMessages: CheckMessages = {
  templates: {
    age18: 'Questo acquisto è riservato ai maggiorenni. Hai almeno 18 anni?',
    age21: 'Questo acquisto ha un limite di età. Hai almeno 21 anni?',
    terms: 'Accetti le nostre condizioni di vendita, comprese quelle di consegna e reso?',
    externalUse: 'Solo per uso esterno. Accetti di seguire le indicazioni in etichetta?',
    medicalLicence:
      'Questo acquisto è riservato ai professionisti sanitari abilitati. Negli USA, usa il tuo NPI.',
    tradeLicence: 'Questo acquisto è riservato a chi ha una licenza commerciale.',
    identity: 'Dobbiamo verificare la tua identità con il nostro fornitore. Bastano pochi minuti.',
  },
  affirmativeReplies: [
    'sì',
    'sì certo',
    'accetto',
    'sì accetto',
    'sono d’accordo',
    'confermo',
    'sì confermo',
  ],
  negativeReplies: ['no', 'no grazie', 'non accetto', 'non sono d’accordo'],
  finishedReplies: ['fatto', 'finito', 'ho finito', 'completato'],
  yesOrNoInstruction: `Rispondi ${formatCommand('yes')} o ${formatCommand('no')}.`,
  licenceInstruction: `Rispondi con nome, cognome e numero di licenza, oppure ${formatCommand('no')} per annullare l’ordine.`,
  licenceNameRequest: 'Quali nome e cognome compaiono sulla licenza?',
  licenceNumberRequest: 'Qual è il numero di licenza?',
  unclearReply: 'Mi dispiace, non posso usare questa risposta.',
  approved: {
    licence: 'I dati della tua licenza sono stati approvati.',
    id_link: 'La tua verifica dell’identità è stata approvata.',
  },
  formatIntroduction: (orderNumber) => `Prima di confermare l’ordine #${orderNumber}:`,
  formatIdLinkInstruction: (finishedReply) =>
    `Poi rispondi con il link del risultato, oppure ${finishedReply} se non lo ricevi. Rispondi ${formatCommand('no')} per annullare l’ordine.`,
  formatInReview: (orderNumber) =>
    `Grazie. Il negozio esaminerà i tuoi dati. Teniamo da parte l’ordine #${orderNumber} e ti scriveremo qui.`,
  formatDeclineReason: (reason) => `Il negozio non ha potuto approvare i tuoi dati: ${reason}`,
};
