import type { DocumentMessages } from './DocumentMessages.ts';

export const germanDocumentMessages: DocumentMessages = {
  topicPhrases: {
    analysis:
      'Analysezertifikat, Analysenzertifikat, Laborbericht, Laboranalyse, Laborergebnisse, Prüfbericht, Analyse',
    safety: 'Sicherheitsdatenblatt',
    product_sheet: 'Produktblatt, Produktdatenblatt, Datenblatt',
    source: 'Herkunftsnachweis, Herkunftsangabe, Ursprungszeugnis',
    certificate: 'Zertifikat, Zertifikate',
    any: 'Dokument, Dokumente, Unterlagen',
  },
  ambiguousPhrases: 'Analyse, Laborbericht, Laborergebnisse, Dokument, Dokumente, Unterlagen',
  stopWords:
    'bekommen bitte brauche danke das dem den der des die du ein eine einen es für gern gerne gibt haben habt hallo hast hätte ich ihr kann kannst können könnt mir möchte schick schicken sehen senden sie und vom von zu zum zur',
  notFound: 'Dieses Dokument haben wir leider nicht.',
  choiceQuestion: 'Welches Dokument möchten Sie?',
  alternativesIntroduction: 'Das haben wir:',
  choiceInstruction: 'Antworten Sie mit einer Nummer.',
  narrowingHint: 'Es gibt weitere. Fragen Sie noch einmal mit dem Produktnamen, um sie zu finden.',
  formatNotFoundForProduct: (productName) =>
    `Dieses Dokument haben wir für ${productName} leider nicht.`,
};
