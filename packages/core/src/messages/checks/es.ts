import { createCommandFormatter } from '../chat/commandWords.ts';
import type { CheckMessages } from './CheckMessages.ts';

const formatCommand = createCommandFormatter('es');

export const spanishCheckMessages: CheckMessages = {
  templates: {
    age18: 'Para comprar esto hay que ser mayor de edad. ¿Tienes 18 años o más?',
    age21: 'Esta compra tiene límite de edad. ¿Tienes 21 años o más?',
    terms: '¿Aceptas nuestras condiciones de venta, incluidas las de envío y devolución?',
    externalUse: 'Es solo para uso externo. ¿Aceptas usarlo como indica la etiqueta?',
    medicalLicence:
      'Solo vendemos esto a profesionales sanitarios con licencia. En EE. UU., usa tu NPI.',
    tradeLicence: 'Solo vendemos esto a clientes con licencia comercial.',
    identity: 'Necesitamos verificar tu identidad con nuestro proveedor. Son unos minutos.',
  },
  affirmativeReplies: [
    'sí',
    'sí claro',
    'sí los tengo',
    'acepto',
    'sí acepto',
    'estoy de acuerdo',
    'confirmo',
    'sí confirmo',
  ],
  negativeReplies: ['no', 'no gracias', 'no acepto', 'no estoy de acuerdo', 'no los tengo'],
  finishedReplies: ['listo', 'hecho', 'ya está', 'terminado'],
  yesOrNoInstruction: `Responde ${formatCommand('yes')} o ${formatCommand('no')}.`,
  licenceInstruction: `Responde con tu nombre completo y tu número de licencia, o ${formatCommand('no')} para cancelar el pedido.`,
  licenceNameRequest: '¿Qué nombre completo figura en la licencia?',
  licenceNumberRequest: '¿Cuál es el número de licencia?',
  unclearReply: 'Lo siento, no puedo usar esa respuesta.',
  approved: {
    licence: 'Los datos de tu licencia están aprobados.',
    id_link: 'Tu verificación de identidad está aprobada.',
  },
  formatIntroduction: (orderNumber) => `Antes de confirmar el pedido #${orderNumber}:`,
  formatIdLinkInstruction: (finishedReply) =>
    `Después, responde con el enlace del resultado, o ${finishedReply} si no recibes ninguno. Responde ${formatCommand('no')} para cancelar el pedido.`,
  formatInReview: (orderNumber) =>
    `Gracias. La tienda revisará tus datos. Te reservamos el pedido #${orderNumber} y te escribiremos aquí.`,
  formatDeclineReason: (reason) => `La tienda no ha podido aprobar tus datos: ${reason}`,
};
