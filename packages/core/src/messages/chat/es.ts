import { formatBold, joinParagraphs } from '../markup.ts';
import type { ChatMessages, OrderStatus } from './ChatMessages.ts';
import { createCommandFormatter } from './commandWords.ts';

const formatCommand = createCommandFormatter('es');

const NUMBER_HINT = 'Responde con un número.';

const STATUS_PHRASES: Record<OrderStatus, string> = {
  awaiting_checks: 'pendiente de una comprobación',
  confirmed: `confirmado. Responde ${formatCommand('pay')} para elegir cómo pagar`,
  awaiting_payment: `pendiente de pago. Responde ${formatCommand('pay')} para ver cómo pagar`,
  paid: 'pagado y en preparación',
  fulfilled: 'en camino',
  ready_for_pickup: 'listo para recoger',
  refunded: 'reembolsado',
  cancelled: 'cancelado',
};

function formatAvailability(availableQty: number): string {
  if (availableQty === 0) return 'Agotado';
  if (availableQty === Infinity) return 'Disponible';
  return availableQty === 1 ? 'Queda 1' : `Quedan ${availableQty}`;
}

export const spanishChatMessages: ChatMessages = {
  help: [
    'Para pedir, envía una cantidad y el nombre de un producto. En cualquier momento puedes responder:',
    `${formatCommand('menu')} para ver los productos`,
    `${formatCommand('cart')} para ver tu carrito`,
    `${formatCommand('checkout')} para hacer el pedido`,
    `${formatCommand('status')} para seguir tus pedidos`,
    `${formatCommand('pay')} para elegir o cambiar la forma de pago`,
    `${formatCommand('cancel')} para anular una compra o un pedido sin pagar`,
    `${formatCommand('language')} para cambiar de idioma`,
    `${formatCommand('human')} para hablar con alguien de la tienda`,
  ].join('\n'),
  shopClosed: `Ahora mismo no aceptamos pedidos. Responde ${formatCommand('status')} para seguir un pedido, o ${formatCommand('human')} para hablar con alguien de la tienda.`,
  escalated: 'Ya he avisado a la tienda. Una persona te responderá aquí.',
  notUnderstood: `No sé responder a eso, así que he avisado a la tienda y una persona te contestará aquí. Mientras tanto, responde ${formatCommand('menu')} para ver los productos o ${formatCommand('help')} para saber qué puedo hacer.`,
  questionForwarded: 'He pasado tu pregunta a la tienda. Una persona te responderá aquí.',
  attachmentReceived:
    'Gracias. Solo puedo leer texto, así que he avisado a la tienda de que has enviado algo. ¿Puedes escribir también tu mensaje?',
  captionedAttachmentReceived:
    'No puedo abrir archivos adjuntos, así que he avisado a la tienda de que has enviado uno.',
  healthQuestion:
    'No puedo dar consejos de salud, así que he pasado tu pregunta a la tienda. Una persona te responderá aquí.',
  paymentReported: 'Gracias. He pedido a la tienda que compruebe tu pago.',
  messageTooLong:
    'El mensaje es demasiado largo para mí, así que se lo he pasado a la tienda. Para pedir, envía uno más corto.',
  rateLimited:
    'Son demasiados mensajes seguidos. Espera un minuto y vuelve a enviar el último, por favor.',
  inviteRequired: 'Hola. Si tienes un código de invitación, envíalo aquí.',
  accessRevoked: `No podemos aceptar pedidos nuevos de esta cuenta. Responde ${formatCommand('status')} para seguir un pedido, o ${formatCommand('human')} para hablar con alguien de la tienda.`,
  identityChanged:
    'Tu número de seguridad de Signal ha cambiado. Puedes seguir pidiendo, pero los datos anteriores quedan ocultos hasta que la tienda confirme que eres tú.',
  interpretationHint: `Si no te referías a eso, responde ${formatCommand('human')} para hablar con alguien de la tienda.`,
  languageHint: `Para continuar en español, responde ${formatBold('español')}.`,
  languageChanged: 'De acuerdo, seguimos en español.',
  formatLanguageChoice: (list) => joinParagraphs(`¿Qué idioma prefieres?\n${list}`, NUMBER_HINT),
  handlingFailed:
    'Lo siento, algo ha fallado por nuestra parte. Ya he avisado a la tienda. Inténtalo de nuevo, por favor.',
  acknowledgement: `Gracias a ti. Responde ${formatCommand('menu')} cuando necesites algo.`,
  pauseAcknowledgement: 'Sin prisa, aquí estaré.',
  documentDeferred: 'Cuando lo aclaremos, vuelve a pedirme el documento.',
  noActivePrompt: `Responde ${formatCommand('menu')} para ver los productos, ${formatCommand('cart')} para ver tu carrito o ${formatCommand('status')} para seguir un pedido.`,
  free: 'gratis',
  formatInvalidChoice: (firstNumber, lastNumber) =>
    firstNumber === lastNumber
      ? `Responde ${formatBold(firstNumber)}, por favor.`
      : `Responde con un número del ${firstNumber} al ${lastNumber}, por favor.`,

  formatWelcome: (shopName) =>
    shopName ? `¡Te damos la bienvenida a ${shopName}!` : '¡Te damos la bienvenida!',
  otherCategory: 'Otros',
  formatCategoryMenu: (list) =>
    joinParagraphs(
      list,
      'Responde con un número para ver esos productos, o envía el nombre de un producto.',
    ),
  formatProductMenu: (list, exampleName) =>
    joinParagraphs(
      list,
      `Responde con un número para ver los detalles, o pide con una cantidad y un nombre, por ejemplo ${formatBold(`2 ${exampleName}`)}.`,
    ),
  nextPageHint: `Responde ${formatCommand('more')} para ver la página siguiente.`,
  outOfStockLabel: 'Agotado',
  formatProduct: ({ name, description, price, availableQty }) =>
    joinParagraphs(
      `${formatBold(name)}\n${price} · ${formatAvailability(availableQty)}`,
      description,
      availableQty === 0
        ? `Responde ${formatCommand('menu')} para ver qué más tenemos.`
        : `Responde ${formatCommand('add')} para poner una unidad en el carrito, o ${formatBold('añadir 2')} para dos.`,
    ),
  formatWhichProduct: (list) => joinParagraphs(`¿A cuál te refieres?\n${list}`, NUMBER_HINT),
  formatOmittedMatches: (count) =>
    `Hay ${count} más. Envía un nombre más completo para acortar la lista.`,
  formatProductNotFound: (text) => `No he encontrado «${text}».`,
  productUnavailable: 'Lo siento, un producto que elegiste ya no está disponible.',

  cartEmpty: `Tu carrito está vacío. Responde ${formatCommand('menu')} para ver los productos.`,
  cartCleared: `He vaciado tu carrito. Responde ${formatCommand('menu')} para empezar de nuevo.`,
  formatCart: (lines, subtotal) =>
    joinParagraphs(
      `${formatBold('Tu carrito')}\n${lines}\nSubtotal: ${subtotal}`,
      `Añade más productos o responde ${formatCommand('checkout')} para hacer el pedido.`,
    ),
  formatQtyQuestion: (label) => `${label}\n¿Cuántas unidades quieres? ${NUMBER_HINT}`,
  formatQtyHint: (example) => `Si ese número era una cantidad, envía ${example}.`,
  formatChangeQuestion: (label) =>
    `¿Querías decir ${label}? Responde ${formatCommand('yes')} o ${formatCommand('no')}.`,
  formatAvailableQtyQuestion: (label) =>
    `¿Quieres ${label}? Responde ${formatCommand('yes')} o ${formatCommand('no')}.`,
  formatRemovalQuestion: (name) =>
    `¿Quito ${name} del carrito? Responde ${formatCommand('yes')} o ${formatCommand('no')}.`,
  changeDeclined: `De acuerdo, lo dejo como estaba. Si no encuentras algo, responde ${formatCommand('human')} para preguntar a la tienda.`,
  formatNotInCart: (name) => `${name} no está en tu carrito.`,
  formatInsufficientStock: (name, availableQty) =>
    availableQty === 0
      ? `Lo siento, no nos quedan existencias de ${name}.`
      : `Lo siento, de ${name} solo tenemos ${availableQty}.`,
  formatQtyLimit: (maxQty) => `Puedes pedir hasta ${maxQty} unidades de un producto.`,
  formatLineLimit: (maxLineCount) =>
    `Un pedido puede tener hasta ${maxLineCount} productos distintos.`,

  formatDeliveryOptions: (list) =>
    joinParagraphs(`¿Cómo quieres recibir tu pedido?\n${list}`, NUMBER_HINT),
  formatDeliveryInfo: (lines) => `${formatBold('Envío')}\n${lines}`,
  addressRequest:
    'Envía tu nombre completo y la dirección de entrega en un solo mensaje, con el código postal y el país.',
  addressPartRequests: {
    name: '¿A nombre de quién enviamos el paquete?',
    street: '¿Cuál es la calle y el número?',
    town: '¿En qué localidad?',
    postcode: `¿Cuál es el código postal? Responde ${formatCommand('none')} si no hay.`,
    country: '¿En qué país?',
  },
  formatSavedAddress: (address) =>
    joinParagraphs(
      `¿Lo enviamos a la misma dirección que la última vez?\n${address}`,
      `Responde ${formatCommand('yes')}, o envía otro nombre y dirección.`,
    ),
  formatSummary: ({ lines, total, address }) =>
    joinParagraphs(
      `${formatBold('Tu pedido')}\n${lines}\n${formatBold(`Total: ${total}`)}`,
      address && `Enviar a:\n${address}`,
      `Responde ${formatCommand('yes')} para confirmar, o ${formatCommand('no')} para cambiar algo.`,
    ),
  summaryChanged:
    'Tu pedido ha cambiado desde el último resumen. Revisa el total de nuevo, por favor.',
  summaryPartLabels: {
    products: 'Los productos',
    delivery: 'La forma de entrega',
    address: 'El nombre o la dirección',
  },
  formatSummaryChangeQuestion: (list) =>
    joinParagraphs(
      `¿Qué quieres cambiar?\n${list}`,
      `Responde con un número, o ${formatCommand('cancel')} para detener la compra.`,
    ),
  checkoutCancelled: `He detenido la compra y tu carrito sigue guardado. Responde ${formatCommand('cart')} para verlo, o ${formatCommand('checkout')} para volver a empezar.`,
  formatUnpaidOrderLimit: (maxOrderCount) =>
    `Ya tienes ${maxOrderCount} pedidos sin pagar. Responde ${formatCommand('pay')} o ${formatCommand('cancel')} para resolver uno primero. Tu carrito sigue guardado.`,

  noOrders: `Todavía no tienes pedidos. Responde ${formatCommand('menu')} para ver los productos.`,
  nothingToPay: `No tienes ningún pedido pendiente de pago. Responde ${formatCommand('status')} para ver tus pedidos.`,
  formatPaymentInfo: (lines) => `La forma de pago se elige al confirmar un pedido:\n${lines}`,
  nothingToCancel: `No tienes ningún pedido sin pagar. Para cancelar uno ya pagado, responde ${formatCommand('human')}.`,
  formatOrderStatuses: (orders) =>
    orders
      .map(({ number, total, status, trackingText }) => {
        const sentence = `El pedido #${number} (${total}) está ${STATUS_PHRASES[status]}.`;
        return trackingText ? `${sentence} Seguimiento: ${trackingText}` : sentence;
      })
      .join('\n'),
  formatWhichOrder: (list) => joinParagraphs(`¿Qué pedido?\n${list}`, NUMBER_HINT),
  formatCancelQuestion: ({ number, total }) =>
    `¿Cancelamos el pedido #${number} (${total})? Responde ${formatCommand('yes')} para cancelarlo, o ${formatCommand('no')} para mantenerlo.`,
  formatOrderKept: ({ number }) =>
    `Mantenemos el pedido #${number}. Responde ${formatCommand('pay')} para continuar.`,
};
