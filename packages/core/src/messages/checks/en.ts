import { createCommandFormatter } from '../chat/commandWords.ts';
import type { CheckMessages } from './CheckMessages.ts';

const formatCommand = createCommandFormatter('en');

export const englishCheckMessages: CheckMessages = {
  templates: {
    age18: 'You must be an adult to buy this. Are you 18 or older?',
    age21: 'This is an age-restricted purchase. Are you 21 or older?',
    terms: 'Do you accept our terms of sale, including our delivery and returns policies?',
    externalUse: 'This is for external use only. Do you agree to use it as the label directs?',
    medicalLicence: 'We sell this only to licensed health professionals. In the US, use your NPI.',
    tradeLicence: 'We sell this only to customers who hold a trade licence.',
    identity: 'We need to verify your identity with our ID provider. It takes a few minutes.',
  },
  affirmativeReplies: [
    'yes',
    'y',
    'yeah',
    'yep',
    'yes please',
    'I am',
    'yes I am',
    'I do',
    'yes I do',
    'agree',
    'I agree',
    'yes I agree',
    'accept',
    'I accept',
    'yes I accept',
    'confirm',
    'I confirm',
  ],
  negativeReplies: [
    'no',
    'n',
    'nope',
    'no thanks',
    'I am not',
    'I’m not',
    'no I’m not',
    'no I don’t',
    'I don’t agree',
    'I do not agree',
    'I disagree',
  ],
  finishedReplies: ['done', 'did it', 'finished', 'completed'],
  yesOrNoInstruction: `Reply ${formatCommand('yes')} or ${formatCommand('no')}.`,
  licenceInstruction: `Reply with your full name and licence number, or ${formatCommand('no')} to cancel the order.`,
  licenceNameRequest: 'What is the full name on the licence?',
  licenceNumberRequest: 'What is the licence number?',
  unclearReply: 'Sorry, I can’t use that answer.',
  approved: {
    licence: 'Your licence details are approved.',
    id_link: 'Your ID check is approved.',
  },
  formatIntroduction: (orderNumber) => `Before we confirm order #${orderNumber}:`,
  formatIdLinkInstruction: (finishedReply) =>
    `Afterwards, reply with your result link, or ${finishedReply} if you don’t get one. Reply ${formatCommand('no')} to cancel the order.`,
  formatInReview: (orderNumber) =>
    `Thank you. The owner will review your details. We’re holding order #${orderNumber} and will message you here.`,
  formatDeclineReason: (reason) => `The owner couldn’t approve your details: ${reason}`,
};
