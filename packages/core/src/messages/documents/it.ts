import type { DocumentMessages } from './DocumentMessages.ts';

export const italianDocumentMessages: DocumentMessages = {
  topicPhrases: {
    analysis:
      'certificato di analisi, certificato d’analisi, analisi di laboratorio, rapporto di laboratorio, referto di laboratorio, rapporto di prova, analisi',
    safety: 'scheda di sicurezza, scheda dati di sicurezza',
    product_sheet: 'scheda prodotto, scheda del prodotto, scheda tecnica',
    source: 'nota di origine, certificato di origine, nota di provenienza',
    certificate: 'certificato, certificati',
    any: 'documento, documenti, documentazione',
  },
  ambiguousPhrases:
    'analisi, analisi di laboratorio, referto di laboratorio, certificato, documento, documenti',
  stopWords:
    'avere avete c ciao dei del dell della dello di e favore grazie hai il inviare inviarmi l la le lo mandami mandare mandarmi mandi mi per posso potete puoi sul sulla un una vedere vorrei',
  notFound: 'Mi dispiace, non abbiamo questo documento.',
  choiceQuestion: 'Quale documento vuoi?',
  alternativesIntroduction: 'Ecco cosa abbiamo:',
  choiceInstruction: 'Rispondi con un numero.',
  narrowingHint: 'Ce ne sono altri. Chiedi di nuovo con il nome del prodotto per trovarli.',
  formatNotFoundForProduct: (productName) =>
    `Mi dispiace, non abbiamo questo documento per ${productName}.`,
};
