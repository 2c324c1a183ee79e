import type { CancelReason } from '../../api/orders.ts';
import { createCommandFormatter } from '../chat/commandWords.ts';
import { formatBold, formatNumberedList, joinParagraphs } from '../markup.ts';
import type { OrderMessages } from './OrderMessages.ts';

const formatCommand = createCommandFormatter('es');

const CANCEL_PHRASES: Record<CancelReason, string> = {
  owner: 'ha sido cancelado por la tienda',
  customer: 'está cancelado',
  expired: 'ha caducado y se ha cancelado',
  check_failed: 'no puede continuar y se ha cancelado',
};

export const spanishOrderMessages: OrderMessages = {
  paymentMethodLabels: {
    manual: 'Pago directo a la tienda',
    card: 'Tarjeta',
    crypto: 'Criptomonedas',
  },
  noPaymentMethod: `Ahora mismo no podemos aceptar pagos. Tu pedido está guardado: responde ${formatCommand('pay')} un poco más tarde.`,
  formatConfirmed: ({ number, total }) =>
    `Gracias. El pedido #${number} está confirmado. Total: ${formatBold(total)}.`,
  formatPaymentMethods: (labels) =>
    joinParagraphs(
      `¿Cómo quieres pagar?\n${formatNumberedList(labels)}`,
      'Responde con un número.',
    ),
  formatManualInstructions: ({ number, total }, instructions) =>
    joinParagraphs(
      `Por favor, paga ${formatBold(total)} por el pedido #${number}.`,
      instructions,
      `Indica ${formatBold(`#${number}`)} como concepto. Te avisaremos cuando llegue el pago.`,
    ),
  formatPaid: ({ number, total }) =>
    `Pago recibido, gracias. El pedido #${number} (${total}) está pagado y ya lo estamos preparando.`,
  formatNothingToPay: ({ number }) =>
    `No hay nada que pagar por el pedido #${number}. Ya lo estamos preparando.`,
  formatShipped: ({ number }, trackingText) =>
    joinParagraphs(
      `El pedido #${number} está en camino.`,
      trackingText && `Seguimiento: ${trackingText}`,
    ),
  formatReadyForPickup: ({ number }, note) =>
    joinParagraphs(`El pedido #${number} está listo para recoger.`, note),
  formatCancelled: ({ number }, reason) =>
    `El pedido #${number} ${CANCEL_PHRASES[reason]}. Responde ${formatCommand('menu')} para empezar uno nuevo.`,
  formatExpiryReminder: ({ number, total }, remainingHours) =>
    `El pedido #${number} (${total}) sigue pendiente. Te lo reservamos ${remainingHours === 1 ? 'una hora como máximo' : `unas ${remainingHours} horas más`}. Responde ${formatCommand('pay')} para continuar, o ${formatCommand('cancel')}.`,
  formatOverdueReminder: ({ number, total }, instructions) =>
    joinParagraphs(
      `Aún no hemos recibido tu pago de ${formatBold(total)} por el pedido #${number}.`,
      instructions,
      `Si ya has pagado, no tienes que hacer nada. Responde ${formatCommand('cancel')} si ya no quieres el pedido.`,
    ),
};
