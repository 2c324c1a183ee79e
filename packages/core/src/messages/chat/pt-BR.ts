import { formatBold, joinParagraphs } from '../markup.ts';
import type { ChatMessages, OrderStatus } from './ChatMessages.ts';
import { createCommandFormatter } from './commandWords.ts';

const formatCommand = createCommandFormatter('pt-BR');

const NUMBER_HINT = 'Responda com um número.';

const STATUS_PHRASES: Record<OrderStatus, string> = {
  awaiting_checks: 'aguardando uma verificação',
  confirmed: `confirmado. Responda ${formatCommand('pay')} para escolher como pagar`,
  awaiting_payment: `aguardando pagamento. Responda ${formatCommand('pay')} para ver como pagar`,
  paid: 'pago e em preparação',
  fulfilled: 'a caminho',
  ready_for_pickup: 'pronto para retirada',
  refunded: 'reembolsado',
  cancelled: 'cancelado',
};

function formatAvailability(availableQty: number): string {
  if (availableQty === 0) return 'Esgotado';
  return availableQty === Infinity ? 'Em estoque' : `${availableQty} em estoque`;
}

export const portugueseChatMessages: ChatMessages = {
  help: [
    'Para pedir, envie a quantidade e o nome de um produto. A qualquer momento, você pode responder:',
    `${formatCommand('menu')} para ver os produtos`,
    `${formatCommand('cart')} para ver seu carrinho`,
    `${formatCommand('checkout')} para fechar o pedido`,
    `${formatCommand('status')} para acompanhar seus pedidos`,
    `${formatCommand('pay')} para escolher ou trocar a forma de pagamento`,
    `${formatCommand('cancel')} para desistir de uma compra ou de um pedido não pago`,
    `${formatCommand('language')} para trocar de idioma`,
    `${formatCommand('human')} para falar com uma pessoa`,
  ].join('\n'),
  shopClosed: `Não estamos recebendo pedidos no momento. Responda ${formatCommand('status')} para acompanhar um pedido, ou ${formatCommand('human')} para falar com uma pessoa.`,
  escalated: 'Já avisei a loja. Uma pessoa vai responder por aqui.',
  notUnderstood: `Não sei responder a isso, então avisei a loja e uma pessoa vai falar com você por aqui. Enquanto isso, responda ${formatCommand('menu')} para ver os produtos ou ${formatCommand('help')} para saber o que posso fazer.`,
  questionForwarded: 'Encaminhei sua pergunta à loja. Uma pessoa vai responder por aqui.',
  attachmentReceived:
    'Obrigado! Só consigo ler texto, então avisei a loja que você enviou algo. Pode escrever sua mensagem também?',
  captionedAttachmentReceived: 'Não consigo abrir anexos, então avisei a loja que você enviou um.',
  healthQuestion:
    'Não posso dar orientações de saúde, então encaminhei sua pergunta à loja. Uma pessoa vai responder por aqui.',
  paymentReported: 'Obrigado! Pedi para a loja conferir seu pagamento.',
  messageTooLong:
    'Essa mensagem é longa demais para mim, então encaminhei à loja. Para pedir, envie uma mais curta.',
  rateLimited:
    'São muitas mensagens de uma vez. Espere um minuto e envie a última de novo, por favor.',
  inviteRequired: 'Olá. Se você tem um código de convite, envie por aqui.',
  accessRevoked: `Não podemos aceitar novos pedidos desta conta. Responda ${formatCommand('status')} para acompanhar um pedido, ou ${formatCommand('human')} para falar com uma pessoa.`,
  identityChanged:
    'Seu número de segurança do Signal mudou. Você ainda pode fazer pedidos, mas os dados anteriores ficam ocultos até a loja confirmar que é você.',
  interpretationHint: `Se não era isso, responda ${formatCommand('human')} para falar com uma pessoa.`,
  languageHint: `Para continuar em português, responda ${formatBold('português')}.`,
  languageChanged: 'Certo, vamos continuar em português.',
  formatLanguageChoice: (list) => joinParagraphs(`Qual idioma você prefere?\n${list}`, NUMBER_HINT),
  handlingFailed:
    'Desculpe, algo deu errado do nosso lado. Já avisei a loja. Tente de novo, por favor.',
  acknowledgement: `Nós que agradecemos! Responda ${formatCommand('menu')} quando precisar de algo.`,
  pauseAcknowledgement: 'Sem pressa, estou por aqui.',
  documentDeferred: 'Depois de responder, peça o documento de novo.',
  noActivePrompt: `Responda ${formatCommand('menu')} para ver os produtos, ${formatCommand('cart')} para ver seu carrinho ou ${formatCommand('status')} para acompanhar um pedido.`,
  free: 'grátis',
  formatInvalidChoice: (firstNumber, lastNumber) =>
    firstNumber === lastNumber
      ? `Por favor, responda ${formatBold(firstNumber)}.`
      : `Por favor, responda com um número de ${firstNumber} a ${lastNumber}.`,

  formatWelcome: (shopName) => (shopName ? `Boas-vindas à ${shopName}!` : 'Boas-vindas!'),
  otherCategory: 'Outros',
  formatCategoryMenu: (list) =>
    joinParagraphs(
      list,
      'Responda com um número para ver os produtos, ou envie o nome de um produto.',
    ),
  formatProductMenu: (list, exampleName) =>
    joinParagraphs(
      list,
      `Responda com um número para ver os detalhes, ou peça com quantidade e nome, por exemplo ${formatBold(`2 ${exampleName}`)}.`,
    ),
  nextPageHint: `Responda ${formatCommand('more')} para ver a próxima página.`,
  outOfStockLabel: 'Esgotado',
  formatProduct: ({ name, description, price, availableQty }) =>
    joinParagraphs(
      `${formatBold(name)}\n${price} · ${formatAvailability(availableQty)}`,
      description,
      availableQty === 0
        ? `Responda ${formatCommand('menu')} para ver os outros produtos.`
        : `Responda ${formatCommand('add')} para colocar uma unidade no carrinho, ou ${formatBold('adicionar 2')} para duas.`,
    ),
  formatWhichProduct: (list) => joinParagraphs(`Qual deles você quer?\n${list}`, NUMBER_HINT),
  formatOmittedMatches: (count) =>
    `Há mais ${count}. Envie um nome mais completo para encurtar a lista.`,
  formatProductNotFound: (text) => `Não encontrei “${text}”.`,
  productUnavailable: 'Desculpe, um produto que você escolheu não está mais disponível.',

  cartEmpty: `Seu carrinho está vazio. Responda ${formatCommand('menu')} para ver os produtos.`,
  cartCleared: `Esvaziei seu carrinho. Responda ${formatCommand('menu')} para recomeçar.`,
  formatCart: (lines, subtotal) =>
    joinParagraphs(
      `${formatBold('Seu carrinho')}\n${lines}\nSubtotal: ${subtotal}`,
      `Adicione mais produtos ou responda ${formatCommand('checkout')} para fechar o pedido.`,
    ),
  formatQtyQuestion: (label) => `${label}\nQuantas unidades você quer? ${NUMBER_HINT}`,
  formatQtyHint: (example) => `Se esse número era uma quantidade, envie ${example}.`,
  formatChangeQuestion: (label) =>
    `Você quis dizer ${label}? Responda ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  formatAvailableQtyQuestion: (label) =>
    `Você quer ${label}? Responda ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  formatRemovalQuestion: (name) =>
    `Tirar ${name} do carrinho? Responda ${formatCommand('yes')} ou ${formatCommand('no')}.`,
  changeDeclined: `Certo, deixei como estava. Se não encontrar algo, responda ${formatCommand('human')} para perguntar à loja.`,
  formatNotInCart: (name) => `${name} não está no seu carrinho.`,
  formatInsufficientStock: (name, availableQty) =>
    availableQty === 0
      ? `Desculpe, ${name} está sem estoque.`
      : `Desculpe, só temos ${availableQty} de ${name} em estoque.`,
  formatQtyLimit: (maxQty) => `Você pode pedir até ${maxQty} unidades de um produto.`,
  formatLineLimit: (maxLineCount) => `Um pedido pode ter até ${maxLineCount} produtos diferentes.`,

  formatDeliveryOptions: (list) =>
    joinParagraphs(`Como você quer receber seu pedido?\n${list}`, NUMBER_HINT),
  formatDeliveryInfo: (lines) => `${formatBold('Entrega')}\n${lines}`,
  addressRequest:
    'Envie seu nome completo e o endereço de entrega em uma só mensagem, com CEP e país.',
  addressPartRequests: {
    name: 'Em nome de quem enviamos o pacote?',
    street: 'Qual é a rua e o número?',
    town: 'Em qual cidade?',
    postcode: `Qual é o CEP? Responda ${formatCommand('none')} se não houver.`,
    country: 'Em qual país?',
  },
  formatSavedAddress: (address) =>
    joinParagraphs(
      `Enviar para o mesmo endereço da última vez?\n${address}`,
      `Responda ${formatCommand('yes')}, ou envie outro nome e endereço.`,
    ),
  formatSummary: ({ lines, total, address }) =>
    joinParagraphs(
      `${formatBold('Seu pedido')}\n${lines}\n${formatBold(`Total: ${total}`)}`,
      address && `Entregar para:\n${address}`,
      `Responda ${formatCommand('yes')} para confirmar, ou ${formatCommand('no')} para mudar algo.`,
    ),
  summaryChanged: 'Seu pedido mudou desde o último resumo. Confira o total de novo, por favor.',
  summaryPartLabels: {
    products: 'Os produtos',
    delivery: 'A forma de entrega',
    address: 'O nome ou o endereço',
  },
  formatSummaryChangeQuestion: (list) =>
    joinParagraphs(
      `O que você quer mudar?\n${list}`,
      `Responda com um número, ou ${formatCommand('cancel')} para interromper a compra.`,
    ),
  checkoutCancelled: `Compra interrompida, e seu carrinho continua salvo. Responda ${formatCommand('cart')} para vê-lo, ou ${formatCommand('checkout')} para recomeçar.`,
  formatUnpaidOrderLimit: (maxOrderCount) =>
    `Você já tem ${maxOrderCount} pedidos não pagos. Responda ${formatCommand('pay')} ou ${formatCommand('cancel')} para resolver um deles primeiro. Seu carrinho continua salvo.`,

  noOrders: `Você ainda não tem pedidos. Responda ${formatCommand('menu')} para ver os produtos.`,
  nothingToPay: `Você não tem nenhum pedido aguardando pagamento. Responda ${formatCommand('status')} para ver seus pedidos.`,
  formatPaymentInfo: (lines) => `Você escolhe como pagar depois de confirmar um pedido:\n${lines}`,
  nothingToCancel: `Você não tem nenhum pedido não pago. Para cancelar um pedido já pago, responda ${formatCommand('human')}.`,
  formatOrderStatuses: (orders) =>
    orders
      .map(({ number, total, status, trackingText }) => {
        const sentence = `O pedido #${number} (${total}) está ${STATUS_PHRASES[status]}.`;
        return trackingText ? `${sentence} Rastreamento: ${trackingText}` : sentence;
      })
      .join('\n'),
  formatWhichOrder: (list) => joinParagraphs(`Qual pedido?\n${list}`, NUMBER_HINT),
  formatCancelQuestion: ({ number, total }) =>
    `Cancelar o pedido #${number} (${total})? Responda ${formatCommand('yes')} para cancelar, ou ${formatCommand('no')} para manter.`,
  formatOrderKept: ({ number }) =>
    `O pedido #${number} foi mantido. Responda ${formatCommand('pay')} para continuar.`,
};
