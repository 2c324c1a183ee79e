import type { DocumentMessages } from './DocumentMessages.ts';

export const portugueseDocumentMessages: DocumentMessages = {
  topicPhrases: {
    analysis:
      'certificado de análise, laudo de análise, laudo laboratorial, laudo, laudos, relatório de laboratório, análise',
    safety: 'fispq, ficha de segurança, ficha com dados de segurança',
    product_sheet: 'ficha técnica, ficha do produto, ficha de produto',
    source: 'nota de origem, certificado de origem, nota de procedência',
    certificate: 'certificado, certificados',
    any: 'documento, documentos, documentação',
  },
  ambiguousPhrases: 'análise, laudo, laudos, certificado, documento, documentos',
  stopWords:
    'a as da das de do dos e enviar eu favor gostaria manda mandar me o obrigada obrigado oi olá os para pode poderia por posso pra preciso queria quero sobre tem um uma ver você vocês',
  notFound: 'Desculpe, não temos esse documento.',
  choiceQuestion: 'Qual documento você quer?',
  alternativesIntroduction: 'Isto é o que temos:',
  choiceInstruction: 'Responda com um número.',
  narrowingHint: 'Há outros. Pergunte de novo com o nome do produto para encontrá-los.',
  formatNotFoundForProduct: (productName) =>
    `Desculpe, não temos esse documento para ${productName}.`,
};
