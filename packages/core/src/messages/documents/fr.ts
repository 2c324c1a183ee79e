import type { DocumentMessages } from './DocumentMessages.ts';

export const frenchDocumentMessages: DocumentMessages = {
  topicPhrases: {
    analysis:
      'certificat d’analyse, bulletin d’analyse, rapport d’analyse, rapport de laboratoire, résultats de laboratoire, analyse, analyses',
    safety: 'fds, fiche de sécurité, fiche de données de sécurité',
    product_sheet: 'fiche produit, fiches produit, fiche du produit, fiche technique',
    source: 'note d’origine, certificat d’origine, note de provenance',
    certificate: 'certificat, certificats',
    any: 'document, documents, documentation',
  },
  ambiguousPhrases: 'analyse, analyses, résultats de laboratoire, certificat',
  stopWords:
    'a aimerais avez avoir bonjour ce cette d de des du envoyer envoyez est et il j je l la le les m me merci moi peux plaît pour pourriez pouvez puis que s sur svp t un une voir votre voudrais vous y',
  notFound: 'Désolé, nous n’avons pas ce document.',
  choiceQuestion: 'Quel document souhaitez-vous ?',
  alternativesIntroduction: 'Voici ce que nous avons :',
  choiceInstruction: 'Répondez par un numéro.',
  narrowingHint: 'Il y en a d’autres. Redemandez avec le nom du produit pour les trouver.',
  formatNotFoundForProduct: (productName) =>
    `Désolé, nous n’avons pas ce document pour ${productName}.`,
};
