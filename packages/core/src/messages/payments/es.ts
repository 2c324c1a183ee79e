import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { PaymentMessages } from './PaymentMessages.ts';

const PAY = createCommandFormatter('es')('pay');
const FOLLOW_UP = 'La tienda lo revisará.';

export const spanishPaymentMessages: PaymentMessages = {
  formatCardLink: ({ number, total }, url) =>
    joinParagraphs(
      `Paga ${formatBold(total)} del pedido #${number} con tarjeta:\n${url}`,
      `Te escribiremos cuando llegue tu pago. Para pagar de otra forma, responde ${PAY}.`,
    ),
  cardTestMode: 'Este enlace está en modo de prueba: no se cobra dinero real.',
  cardUnavailable: 'Ahora mismo no podemos aceptar tarjeta para este pedido.',
  formatCardItemName: ({ number }) => `Pedido #${number}`,
  cardPageConfirmation: 'Gracias. Confirmaremos tu pedido en el chat.',
  cardPageInactive: 'Este enlace ya no está activo. Vuelve al chat.',

  formatPair: (token, network) => `${token} en ${network}`,
  formatPairChoice: (pairs) =>
    joinParagraphs(`¿Por qué red vas a enviar el pago?\n${pairs}`, 'Responde con un número.'),
  formatInvoice: ({ number }, amount, network) =>
    joinParagraphs(
      `Para el pedido #${number}, envía exactamente ${formatBold(amount)} por ${formatBold(network)} a la dirección del siguiente mensaje.`,
      `Usa solo esta moneda y esta red. Si tu plataforma cobra comisión, súmala al importe. Para pagar de otra forma, responde ${PAY}.`,
    ),
  cryptoUnavailable: 'Ahora mismo no podemos aceptar pagos en esa red.',
  formatTransferSeen: ({ number }, amount) =>
    `Ya vemos tus ${amount} del pedido #${number}. Te escribiremos cuando la red lo confirme, normalmente en menos de 20 minutos.`,
  formatTransferDropped: ({ number }) =>
    `La red descartó tu transferencia del pedido #${number} antes de confirmarla. Aún podría completarse, así que revisa tu monedero antes de volver a enviar.`,

  formatPartial: ({ number }, amount, dueAmount) =>
    `Hemos recibido ${amount} del pedido #${number}. Faltan ${formatBold(dueAmount)}: envíalos a la misma dirección, por la misma red.`,
  formatExcess: ({ number }, amount) =>
    `Has enviado ${amount} de más para el pedido #${number}. ${FOLLOW_UP}`,
  formatLate: ({ number }, amount) =>
    `Hemos recibido ${amount}, pero el pedido #${number} ya estaba cancelado. ${FOLLOW_UP}`,
  formatDuplicate: ({ number }, amount) =>
    `Hemos recibido ${amount}, pero el pedido #${number} ya estaba pagado. ${FOLLOW_UP}`,
  formatMismatch: ({ number }, amount) =>
    `Hemos recibido ${amount} para el pedido #${number}, pero no es el pago que pedimos. No vuelvas a pagar. ${FOLLOW_UP}`,
  formatWithdrawal: ({ number }, amount) =>
    `Corrección: registramos ${amount} para el pedido #${number} por error. Ignora nuestro mensaje sobre ese importe.`,

  formatCardRefund: ({ number }, amount) =>
    `Hemos reembolsado ${formatBold(amount)} del pedido #${number} a tu tarjeta. Puede tardar de 5 a 10 días hábiles en aparecer.`,
  formatRecordedRefund: ({ number }, amount) =>
    `Hemos reembolsado ${formatBold(amount)} del pedido #${number}.`,
};
