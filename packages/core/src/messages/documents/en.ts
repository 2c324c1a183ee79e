import type { DocumentMessages } from './DocumentMessages.ts';

export const englishDocumentMessages: DocumentMessages = {
  topicPhrases: {
    analysis:
      'coa, coas, c of a, certificate of analysis, certificates of analysis, analysis certificate, lab analysis, analysis, lab report, lab reports, lab result, lab results, lab test, lab tests, lab tested, laboratory report, test report, test results, gc ms, gcms',
    safety: 'sds, msds, safety data sheet, safety datasheet, safety sheet',
    product_sheet:
      'product sheet, product sheets, data sheet, datasheet, spec sheet, specification sheet, fact sheet, info sheet, leaflet',
    source: 'source note, source notes, sourcing note, sourcing notes, certificate of origin',
    certificate: 'certificate, certificates, certification, cert',
    any: 'document, documents, documentation, docs, paperwork, pdf',
  },
  ambiguousPhrases:
    'analysis, lab report, lab reports, lab result, lab results, lab test, lab tests, test results, certificate, document, documents, docs, paperwork, pdf',
  stopWords:
    'a about also an and any are at available before can copy could do does first for from get give got has have hello hey hi i id if is it its kindly latest like list look love may me need of on one order ordering party please pls possible really see send share show thank thanks that the there third this to u us view want what whats where wheres which with would you your',
  notFound: 'Sorry, we don’t have that document.',
  choiceQuestion: 'Which document would you like?',
  alternativesIntroduction: 'This is what we have:',
  choiceInstruction: 'Reply with a number.',
  narrowingHint: 'There are more. Ask again with the product’s name to find them.',
  formatNotFoundForProduct: (productName) =>
    `Sorry, we don’t have that document for ${productName}.`,
};
