import type { DocumentMessages } from './DocumentMessages.ts';

export const englishDocumentMessages: DocumentMessages = {
  topicPhrases: {
    analysis:
      'coa, coas, c of a, certificate of analysis, certificates of analysis, analysis certificate, lab analysis, analysis, lab report, lab reports, lab result, lab results, lab test, lab tests, laboratory report, test report, test results, gc ms, gcms',
    safety: 'sds, msds, safety data sheet, safety datasheet, safety sheet',
    product_sheet:
      'product sheet, product sheets, data sheet, datasheet, spec sheet, specification sheet, fact sheet, info sheet, leaflet',
    source: 'source note, source notes, sourcing note, sourcing notes, certificate of origin',
    certificate: 'certificate, certificates, certification, cert',
    any: 'document, documents, documentation, docs, paperwork, pdf',
  },
  stopWords:
    'a about also an and any are available can copy could do does first for from get give got has have hello hey hi i id is it its kindly latest like list may me need of on one please pls see send share show thank thanks that the there this to u us view want what whats where wheres which with would you your',
  notFound: 'Sorry, we don’t have that document.',
  choiceQuestion: 'Which document would you like?',
  alternativesIntroduction: 'This is what we have:',
  choiceInstruction: 'Reply with a number.',
  narrowingHint: 'There are more. Ask again with the product’s name to find them.',
  formatNotFoundForProduct: (productName) =>
    `Sorry, we don’t have that document for ${productName}.`,
};
