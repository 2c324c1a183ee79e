import type { CancelReason } from '../../api/orders.ts';
import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, formatNumberedList, joinParagraphs } from '../markup.ts';
import type { OrderMessages } from './OrderMessages.ts';

const formatCommand = createCommandFormatter('pt-BR');

const CANCEL_PHRASES: Record<CancelReason, string> = {
  owner: 'foi cancelado pela loja',
  customer: 'foi cancelado',
  expired: 'expirou e foi cancelado',
  check_failed: 'não pode prosseguir e foi cancelado',
};

export const portugueseOrderMessages: OrderMessages = {
  paymentMethodLabels: { manual: 'Pagar direto à loja', card: 'Cartão', crypto: 'Criptomoeda' },
  noPaymentMethod: `Não conseguimos receber pagamentos agora. Seu pedido está salvo: responda ${formatCommand('pay')} um pouco mais tarde.`,
  formatConfirmed: ({ number, total }) =>
    `Obrigado! O pedido #${number} está confirmado. Total: ${formatBold(total)}.`,
  formatPaymentMethods: (labels) =>
    joinParagraphs(
      `Como você quer pagar?\n${formatNumberedList(labels)}`,
      'Responda com um número.',
    ),
  formatManualInstructions: ({ number, total }, instructions) =>
    joinParagraphs(
      `Por favor, pague ${formatBold(total)} pelo pedido #${number}.`,
      instructions,
      `Use ${formatBold(`#${number}`)} como referência. Avisaremos quando o pagamento chegar.`,
    ),
  formatPaid: ({ number, total }) =>
    `Pagamento recebido, obrigado! O pedido #${number} (${total}) está pago e já está sendo preparado.`,
  formatNothingToPay: ({ number }) =>
    `Não há nada a pagar pelo pedido #${number}. Ele já está sendo preparado.`,
  formatShipped: ({ number }, trackingText) =>
    joinParagraphs(
      `O pedido #${number} está a caminho.`,
      trackingText && `Rastreamento: ${trackingText}`,
    ),
  formatReadyForPickup: ({ number }, note) =>
    joinParagraphs(`O pedido #${number} está pronto para retirada.`, note),
  formatCancelled: ({ number }, reason) =>
    `O pedido #${number} ${CANCEL_PHRASES[reason]}. Responda ${formatCommand('menu')} para começar um novo.`,
  formatExpiryReminder: ({ number, total }, remainingHours) =>
    `O pedido #${number} (${total}) ainda não foi concluído. Ele fica reservado por ${remainingHours === 1 ? 'no máximo uma hora' : `mais umas ${remainingHours} horas`}. Responda ${formatCommand('pay')} para continuar, ou ${formatCommand('cancel')}.`,
  formatOverdueReminder: ({ number, total }, instructions) =>
    joinParagraphs(
      `Ainda não recebemos seu pagamento de ${formatBold(total)} pelo pedido #${number}.`,
      instructions,
      `Se você já pagou, não precisa fazer nada. Responda ${formatCommand('cancel')} se não quiser mais o pedido.`,
    ),
};
