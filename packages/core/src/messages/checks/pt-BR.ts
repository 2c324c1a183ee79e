import { createCommandFormatter } from '../chat/commandWords.ts';
import type { CheckMessages } from './CheckMessages.ts';

const formatCommand = createCommandFormatter('pt-BR');

export const portugueseCheckMessages: CheckMessages = {
  templates: {
    age18: 'Esta compra é só para maiores de idade. Você tem 18 anos ou mais?',
    age21: 'Esta compra tem limite de idade. Você tem 21 anos ou mais?',
    terms: 'Você aceita nossas condições de venda, incluindo as de entrega e devolução?',
    externalUse: 'Somente para uso externo. Você concorda em seguir as instruções do rótulo?',
    medicalLicence:
      'Vendemos isto apenas a profissionais de saúde registrados. Nos EUA, use seu NPI.',
    tradeLicence: 'Vendemos isto apenas a clientes com licença comercial.',
    identity: 'Precisamos verificar sua identidade com nosso provedor. Leva poucos minutos.',
  },
  affirmativeReplies: [
    'sim',
    'tenho',
    'sim tenho',
    'tenho sim',
    'aceito',
    'sim aceito',
    'concordo',
    'sim concordo',
    'confirmo',
  ],
  negativeReplies: ['não', 'não tenho', 'não aceito', 'não concordo'],
  finishedReplies: ['pronto', 'feito', 'concluído', 'terminei'],
  yesOrNoInstruction: `Responda ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  licenceInstruction: `Responda com seu nome completo e o número da licença, ou ${formatCommand('no')} para cancelar o pedido.`,
  licenceNameRequest: 'Qual é o nome completo que consta na licença?',
  licenceNumberRequest: 'Qual é o número da licença?',
  unclearReply: 'Desculpe, não consigo usar essa resposta.',
  approved: {
    licence: 'Os dados da sua licença foram aprovados.',
    id_link: 'Sua verificação de identidade foi aprovada.',
  },
  formatIntroduction: (orderNumber) => `Antes de confirmar o pedido #${orderNumber}:`,
  formatIdLinkInstruction: (finishedReply) =>
    `Depois, responda com o link do resultado, ou ${finishedReply} se não receber nenhum. Responda ${formatCommand('no')} para cancelar o pedido.`,
  formatInReview: (orderNumber) =>
    `Obrigado. A loja vai analisar seus dados. O pedido #${orderNumber} está reservado, e avisaremos por aqui.`,
  formatDeclineReason: (reason) => `A loja não pôde aprovar seus dados: ${reason}`,
};
