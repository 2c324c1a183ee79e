import { createCommandFormatter } from '../chat/commandWords.ts';
import type { CheckMessages } from './CheckMessages.ts';

const formatCommand = createCommandFormatter('de');

export const germanCheckMessages: CheckMessages = {
  templates: {
    age18: 'Wir verkaufen dies nur an Erwachsene. Sind Sie mindestens 18 Jahre alt?',
    age21: 'Für diesen Kauf gilt eine Altersgrenze. Sind Sie mindestens 21 Jahre alt?',
    terms: 'Akzeptieren Sie unsere Verkaufsbedingungen, auch die für Versand und Rückgabe?',
    externalUse:
      'Nur zur äußeren Anwendung. Sagen Sie zu, die Hinweise auf dem Etikett zu befolgen?',
    medicalLicence:
      'Wir verkaufen dies nur an zugelassenes medizinisches Fachpersonal. In den USA gilt Ihre NPI.',
    tradeLicence: 'Wir verkaufen dies nur an Kundschaft mit Gewerbeerlaubnis.',
    identity: 'Wir müssen Ihre Identität über unseren Anbieter prüfen. Das dauert wenige Minuten.',
  },
  affirmativeReplies: [
    'ja',
    'ja bin ich',
    'ich stimme zu',
    'ja ich stimme zu',
    'einverstanden',
    'ich akzeptiere',
    'ich bestätige',
  ],
  negativeReplies: ['nein', 'nein danke', 'ich stimme nicht zu', 'nicht einverstanden'],
  finishedReplies: ['erledigt', 'fertig', 'abgeschlossen'],
  yesOrNoInstruction: `Antworten Sie mit ${formatCommand('yes')} oder ${formatCommand('no')}.`,
  licenceInstruction: `Antworten Sie mit Ihrem vollständigen Namen und Ihrer Zulassungsnummer oder mit ${formatCommand('no')}, um die Bestellung zu stornieren.`,
  licenceNameRequest: 'Welcher vollständige Name steht auf der Zulassung?',
  licenceNumberRequest: 'Wie lautet die Zulassungsnummer?',
  unclearReply: 'Diese Antwort kann ich leider nicht verwenden.',
  approved: {
    licence: 'Ihre Zulassungsdaten sind freigegeben.',
    id_link: 'Ihre Identitätsprüfung ist freigegeben.',
  },
  formatIntroduction: (orderNumber) => `Bevor wir Bestellung #${orderNumber} bestätigen:`,
  formatIdLinkInstruction: (finishedReply) =>
    `Antworten Sie danach mit dem Ergebnislink oder mit ${finishedReply}, falls Sie keinen erhalten. Mit ${formatCommand('no')} stornieren Sie die Bestellung.`,
  formatInReview: (orderNumber) =>
    `Danke. Der Shop prüft Ihre Angaben. Wir reservieren Bestellung #${orderNumber} und melden uns hier.`,
  formatDeclineReason: (reason) => `Der Shop konnte Ihre Angaben nicht freigeben: ${reason}`,
};
