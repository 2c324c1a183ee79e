import { formatBold, joinParagraphs } from '../markup.ts';
import type { ChatMessages, OrderStatus } from './ChatMessages.ts';
import { createCommandFormatter } from './commandWords.ts';

const formatCommand = createCommandFormatter('en');

const STATUS_PHRASES: Record<OrderStatus, string> = {
  awaiting_checks: 'waiting for a check',
  confirmed: `confirmed. Reply ${formatCommand('pay')} to choose how to pay`,
  awaiting_payment: `awaiting payment. Reply ${formatCommand('pay')} to see how to pay`,
  paid: 'paid and being prepared',
  fulfilled: 'on its way',
  ready_for_pickup: 'ready for pickup',
  refunded: 'refunded',
  cancelled: 'cancelled',
};

function formatAvailability(availableQty: number): string {
  if (availableQty === 0) return 'Out of stock';
  return availableQty === Infinity ? 'In stock' : `${availableQty} available`;
}

export const englishChatMessages: ChatMessages = {
  help: [
    'To order, send a quantity and a product name. At any time you can reply:',
    `${formatCommand('menu')} to see our products`,
    `${formatCommand('cart')} to see your cart`,
    `${formatCommand('checkout')} to place your order`,
    `${formatCommand('status')} to follow your orders`,
    `${formatCommand('pay')} to choose or change how you pay`,
    `${formatCommand('cancel')} to stop a checkout or an unpaid order`,
    `${formatCommand('language')} to change language`,
    `${formatCommand('human')} to reach the owner`,
  ].join('\n'),
  shopClosed: `We’re not taking orders right now. Reply ${formatCommand('status')} to follow an order, or ${formatCommand('human')} to reach the owner.`,
  escalated: 'I’ve told the owner, who will answer you here.',
  notUnderstood: `I’m not sure about that, so I’ve passed it to the owner, who will answer you here. Meanwhile, reply ${formatCommand('menu')} to browse or ${formatCommand('help')} to see what I can do.`,
  questionForwarded: 'I’ve passed your question to the owner, who will answer you here.',
  attachmentReceived:
    'Thank you. I can only read text, so I’ve told the owner that you sent something. Could you type your message too?',
  captionedAttachmentReceived:
    'I can’t open attachments, so I’ve told the owner that you sent one.',
  healthQuestion:
    'I can’t give health advice, so I’ve passed your question to the owner, who will answer you here.',
  paymentReported: 'Thank you. I’ve asked the owner to check your payment.',
  messageTooLong:
    'That’s too long for me to read, so I’ve passed it to the owner. To order, please send a shorter message.',
  rateLimited:
    'That’s more messages than I can keep up with. Please wait a minute, then send your last one again.',
  inviteRequired: 'Hello. If you have an invite code, please send it here.',
  accessRevoked: `We can’t take new orders from this account. Reply ${formatCommand('status')} to follow an order, or ${formatCommand('human')} to reach the owner.`,
  identityChanged:
    'Your Signal safety number has changed. You can still order, but any earlier details stay private until the owner confirms it’s you.',
  interpretationHint: `If that’s not what you meant, reply ${formatCommand('human')} to reach the owner.`,
  languageHint: `To continue in English, reply ${formatBold('English')}.`,
  languageChanged: 'OK, we’ll continue in English.',
  formatLanguageChoice: (list) =>
    joinParagraphs(`Which language do you prefer?\n${list}`, 'Reply with a number.'),
  handlingFailed: 'Sorry, something went wrong on our side. I’ve told the owner. Please try again.',
  acknowledgement: `Thank you! Reply ${formatCommand('menu')} whenever you need anything.`,
  pauseAcknowledgement: 'No rush. I’ll be here.',
  documentDeferred: 'Once that’s settled, ask me for the document again.',
  noActivePrompt: `Reply ${formatCommand('menu')} to browse, ${formatCommand('cart')} to see your cart, or ${formatCommand('status')} to follow an order.`,
  free: 'free',
  formatInvalidChoice: (firstNumber, lastNumber) =>
    firstNumber === lastNumber
      ? `Please reply ${formatBold(firstNumber)}.`
      : `Please reply with a number from ${firstNumber} to ${lastNumber}.`,

  formatWelcome: (shopName) => (shopName ? `Welcome to ${shopName}!` : 'Welcome!'),
  otherCategory: 'Other',
  formatCategoryMenu: (list) =>
    joinParagraphs(list, 'Reply with a number to see those products, or send a product name.'),
  formatProductMenu: (list, exampleName) =>
    joinParagraphs(
      list,
      `Reply with a number for details, or order with a quantity and a name, like ${formatBold(`2 ${exampleName}`)}.`,
    ),
  nextPageHint: `Reply ${formatCommand('more')} for the next page.`,
  outOfStockLabel: 'Out of stock',
  formatProduct: ({ name, description, price, availableQty }) =>
    joinParagraphs(
      `${formatBold(name)}\n${price} · ${formatAvailability(availableQty)}`,
      description,
      availableQty === 0
        ? `Reply ${formatCommand('menu')} to see what else we have.`
        : `Reply ${formatCommand('add')} to put one in your cart, or ${formatBold('add 2')} for two.`,
    ),
  formatWhichProduct: (list) =>
    joinParagraphs(`Which one do you mean?\n${list}`, 'Reply with a number.'),
  formatOmittedMatches: (count) => `More matches: ${count}. Send a fuller name to narrow the list.`,
  formatProductNotFound: (text) => `I couldn’t find “${text}”.`,
  productUnavailable: 'Sorry, a product you chose is no longer available.',

  cartEmpty: `Your cart is empty. Reply ${formatCommand('menu')} to see our products.`,
  cartCleared: `I’ve emptied your cart. Reply ${formatCommand('menu')} to start again.`,
  formatCart: (lines, subtotal) =>
    joinParagraphs(
      `${formatBold('Your cart')}\n${lines}\nSubtotal: ${subtotal}`,
      `Add more, or reply ${formatCommand('checkout')} when you’re ready.`,
    ),
  formatQtyQuestion: (label) => `${label}\nHow many would you like? Reply with a number.`,
  formatQtyHint: (example) => `If that number was a quantity, send ${example}.`,
  formatChangeQuestion: (label) =>
    `Did you mean ${label}? Reply ${formatCommand('yes')} or ${formatCommand('no')}.`,
  formatAvailableQtyQuestion: (label) =>
    `Would you like ${label}? Reply ${formatCommand('yes')} or ${formatCommand('no')}.`,
  formatRemovalQuestion: (name) =>
    `Remove ${name} from your cart? Reply ${formatCommand('yes')} or ${formatCommand('no')}.`,
  changeDeclined: `OK, I’ve left that as it was. If you can’t find something, reply ${formatCommand('human')} to ask the owner.`,
  formatNotInCart: (name) => `${name} isn’t in your cart.`,
  formatInsufficientStock: (name, availableQty) =>
    availableQty === 0
      ? `Sorry, ${name} is out of stock.`
      : `Sorry, we have only ${availableQty} of ${name} available.`,
  formatQtyLimit: (maxQty) => `You can order up to ${maxQty} of one product.`,
  formatLineLimit: (maxLineCount) => `One order can hold up to ${maxLineCount} different products.`,

  formatDeliveryOptions: (list) =>
    joinParagraphs(`How would you like to get your order?\n${list}`, 'Reply with a number.'),
  formatDeliveryInfo: (lines) => `${formatBold('Delivery')}\n${lines}`,
  addressRequest:
    'Please send your full name and delivery address in one message, with the postcode and country.',
  addressPartRequests: {
    name: 'What name should we put on the parcel?',
    street: 'What are the street and house number?',
    town: 'Which town or city is that in?',
    postcode: `What’s the postcode? Reply ${formatCommand('none')} if there isn’t one.`,
    country: 'Which country is that in?',
  },
  formatSavedAddress: (address) =>
    joinParagraphs(
      `Send it to the same address as last time?\n${address}`,
      `Reply ${formatCommand('yes')}, or send a new name and address.`,
    ),
  formatSummary: ({ lines, total, address }) =>
    joinParagraphs(
      `${formatBold('Your order')}\n${lines}\n${formatBold(`Total: ${total}`)}`,
      address && `Deliver to:\n${address}`,
      `Reply ${formatCommand('yes')} to confirm, or ${formatCommand('no')} to change something.`,
    ),
  summaryChanged: 'Your order has changed since the last summary, so please check the total again.',
  summaryPartLabels: {
    products: 'The products',
    delivery: 'The delivery option',
    address: 'The name or address',
  },
  formatSummaryChangeQuestion: (list) =>
    joinParagraphs(
      `What would you like to change?\n${list}`,
      `Reply with a number, or ${formatCommand('cancel')} to stop the checkout.`,
    ),
  checkoutCancelled: `Checkout stopped, and your cart is kept. Reply ${formatCommand('cart')} to see it, or ${formatCommand('checkout')} to start again.`,
  formatUnpaidOrderLimit: (maxOrderCount) =>
    `You already have ${maxOrderCount} unpaid orders. Reply ${formatCommand('pay')} or ${formatCommand('cancel')} to settle one first. Your cart is kept.`,

  noOrders: `You have no orders yet. Reply ${formatCommand('menu')} to see our products.`,
  nothingToPay: `You have no order waiting for payment. Reply ${formatCommand('status')} to see your orders.`,
  formatPaymentInfo: (lines) => `You choose how to pay once you’ve confirmed an order:\n${lines}`,
  nothingToCancel: `You have no unpaid order to cancel. For an order that is already paid, reply ${formatCommand('human')} to reach the owner.`,
  formatOrderStatuses: (orders) =>
    orders
      .map(({ number, total, status, trackingText }) => {
        const sentence = `Order #${number} (${total}) is ${STATUS_PHRASES[status]}.`;
        return trackingText ? `${sentence} Tracking: ${trackingText}` : sentence;
      })
      .join('\n'),
  formatWhichOrder: (list) => joinParagraphs(`Which order?\n${list}`, 'Reply with a number.'),
  formatCancelQuestion: ({ number, total }) =>
    `Cancel order #${number} (${total})? Reply ${formatCommand('yes')} to cancel it, or ${formatCommand('no')} to keep it.`,
  formatOrderKept: ({ number }) =>
    `Order #${number} is kept. Reply ${formatCommand('pay')} to continue with it.`,
};
