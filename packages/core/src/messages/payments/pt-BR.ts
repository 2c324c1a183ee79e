import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { PaymentMessages } from './PaymentMessages.ts';

const PAY = createCommandFormatter('pt-BR')('pay');
const FOLLOW_UP = 'A loja vai verificar.';

export const portuguesePaymentMessages: PaymentMessages = {
  formatCardLink: ({ number, total }, url) =>
    joinParagraphs(
      `Pague ${formatBold(total)} do pedido #${number} com cartão:\n${url}`,
      `Avisaremos quando o pagamento chegar. Para pagar de outra forma, responda ${PAY}.`,
    ),
  cardTestMode: 'Este link está em modo de teste: nenhum valor real é cobrado.',
  cardUnavailable: 'No momento não podemos aceitar cartão para este pedido.',
  formatCardItemName: ({ number }) => `Pedido #${number}`,
  cardPageConfirmation: 'Agradecemos. Vamos confirmar seu pedido na conversa.',
  cardPageInactive: 'Este link não está mais ativo. Volte para a conversa.',

  formatPair: (token, network) => `${token} na rede ${network}`,
  formatPairChoice: (pairs) =>
    joinParagraphs(`Por qual rede você vai enviar?\n${pairs}`, 'Responda com um número.'),
  formatInvoice: ({ number }, amount, network) =>
    joinParagraphs(
      `Para o pedido #${number}, envie exatamente ${formatBold(amount)} pela rede ${formatBold(network)} para o endereço da próxima mensagem.`,
      `Use apenas esta moeda e esta rede. Se a sua corretora cobrar taxa, some-a ao valor. Para pagar de outra forma, responda ${PAY}.`,
    ),
  cryptoUnavailable: 'No momento não podemos aceitar pagamentos nessa rede.',
  formatTransferSeen: ({ number }, amount) =>
    `Já vemos seus ${amount} do pedido #${number}. Avisaremos quando a rede confirmar, em geral em até 20 minutos.`,
  formatTransferDropped: ({ number }) =>
    `A rede descartou sua transferência do pedido #${number} antes de confirmá-la. Ela ainda pode ser concluída, então confira sua carteira antes de enviar de novo.`,

  formatPartial: ({ number }, amount, dueAmount) =>
    `Recebemos ${amount} do pedido #${number}. Ainda faltam ${formatBold(dueAmount)}: envie para o mesmo endereço, pela mesma rede.`,
  formatExcess: ({ number }, amount) =>
    `Você enviou ${amount} a mais para o pedido #${number}. ${FOLLOW_UP}`,
  formatLate: ({ number }, amount) =>
    `Recebemos ${amount}, mas o pedido #${number} já estava cancelado. ${FOLLOW_UP}`,
  formatDuplicate: ({ number }, amount) =>
    `Recebemos ${amount}, mas o pedido #${number} já estava pago. ${FOLLOW_UP}`,
  formatMismatch: ({ number }, amount) =>
    `Recebemos ${amount} para o pedido #${number}, mas não é o pagamento que pedimos. Não pague de novo. ${FOLLOW_UP}`,
  formatWithdrawal: ({ number }, amount) =>
    `Correção: registramos ${amount} para o pedido #${number} por engano. Desconsidere nossa mensagem sobre esse valor.`,

  formatCardRefund: ({ number }, amount) =>
    `Reembolsamos ${formatBold(amount)} do pedido #${number} no seu cartão. Pode levar de 5 a 10 dias úteis para aparecer.`,
  formatRecordedRefund: ({ number }, amount) =>
    `Reembolsamos ${formatBold(amount)} do pedido #${number}.`,
};
