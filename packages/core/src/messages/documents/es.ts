import type { DocumentMessages } from './DocumentMessages.ts';

export const spanishDocumentMessages: DocumentMessages = {
  topicPhrases: {
    analysis:
      'certificado de análisis, informe de laboratorio, informe del laboratorio, resultados de laboratorio, análisis de laboratorio, análisis',
    safety: 'ficha de seguridad, ficha de datos de seguridad, hoja de seguridad',
    product_sheet: 'ficha técnica, ficha de producto, ficha del producto, hoja de producto',
    source: 'nota de origen, certificado de origen, nota de procedencia',
    certificate: 'certificado, certificados',
    any: 'documento, documentos, documentación',
  },
  ambiguousPhrases:
    'análisis, análisis de laboratorio, resultados de laboratorio, certificado, documento, documentos',
  stopWords:
    'al algún alguna de del el enviar enviarme envíame envías es este esta favor gracias hay hola la las los mandar mándame mandas me necesito para pasar pasas por puede puedes puedo qué quiero quisiera sobre su tenéis tiene tienen tienes un una ver y',
  notFound: 'Lo siento, no tenemos ese documento.',
  choiceQuestion: '¿Qué documento quieres?',
  alternativesIntroduction: 'Esto es lo que tenemos:',
  choiceInstruction: 'Responde con un número.',
  narrowingHint: 'Hay más. Pregunta de nuevo con el nombre del producto para encontrarlos.',
  formatNotFoundForProduct: (productName) =>
    `Lo siento, no tenemos ese documento para ${productName}.`,
};
