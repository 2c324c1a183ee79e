import type { OrderState } from '../../orders/transitions.ts';
import { formatBold, joinParagraphs } from '../markup.ts';
import type { ChatMessages } from './ChatMessages.ts';

const STATE_PHRASES: Record<OrderState, string> = {
  awaiting_checks: 'waiting for a check',
  confirmed: `confirmed. Reply ${formatBold('pay')} to choose how to pay`,
  awaiting_payment: `awaiting payment. Reply ${formatBold('pay')} to see how to pay`,
  paid: 'paid and being prepared',
  fulfilled: 'fulfilled',
  cancelled: 'cancelled',
};

function formatAvailability(availableQty: number): string {
  if (availableQty === 0) return 'Out of stock';
  return availableQty === Infinity ? 'In stock' : `${availableQty} available`;
}

export const englishChatMessages: ChatMessages = {
  help: [
    'To order, send a quantity and a product name. At any time you can reply:',
    `${formatBold('menu')} to see our products`,
    `${formatBold('cart')} to see your cart`,
    `${formatBold('checkout')} to place your order`,
    `${formatBold('status')} to follow your orders`,
    `${formatBold('pay')} to choose or change how you pay`,
    `${formatBold('cancel')} to stop a checkout or an unpaid order`,
    `${formatBold('human')} to reach the owner`,
  ].join('\n'),
  shopClosed: `We’re not taking orders right now. Reply ${formatBold('status')} to follow an order, or ${formatBold('human')} to reach the owner.`,
  escalated: 'I’ve told the owner, who will answer you here.',
  notUnderstood: `I’m not sure about that, so I’ve passed it to the owner, who will answer you here. Meanwhile, reply ${formatBold('menu')} to browse or ${formatBold('help')} to see what I can do.`,
  attachmentReceived:
    'Thank you. I can only read text, so I’ve told the owner that you sent something. Could you type your message too?',
  handlingFailed: 'Sorry, something went wrong on our side. I’ve told the owner. Please try again.',
  acknowledgement: `You’re welcome. Reply ${formatBold('menu')} whenever you need anything.`,
  noActivePrompt: `Reply ${formatBold('menu')} to browse, ${formatBold('cart')} to see your cart, or ${formatBold('status')} to follow an order.`,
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
  nextPageHint: `Reply ${formatBold('more')} for the next page.`,
  outOfStockLabel: 'Out of stock',
  formatProduct: ({ name, description, price, availableQty }) =>
    joinParagraphs(
      `${formatBold(name)}\n${price} · ${formatAvailability(availableQty)}`,
      description,
      availableQty === 0
        ? `Reply ${formatBold('menu')} to see what else we have.`
        : `Reply ${formatBold('add')} to put one in your cart, or ${formatBold('add 2')} for two.`,
    ),
  formatWhichProduct: (list) =>
    joinParagraphs(`Which one do you mean?\n${list}`, 'Reply with a number.'),
  productUnavailable: 'Sorry, a product you chose is no longer available.',

  cartEmpty: `Your cart is empty. Reply ${formatBold('menu')} to see our products.`,
  cartCleared: `I’ve emptied your cart. Reply ${formatBold('menu')} to start again.`,
  formatCart: (lines, subtotal) =>
    joinParagraphs(
      `${formatBold('Your cart')}\n${lines}\nSubtotal: ${subtotal}`,
      `Add more, or reply ${formatBold('checkout')} when you’re ready.`,
    ),
  formatNotInCart: (name) => `${name} isn’t in your cart.`,
  formatInsufficientStock: (name, availableQty) =>
    availableQty === 0
      ? `Sorry, ${name} is out of stock.`
      : `Sorry, we have only ${availableQty} of ${name} available.`,
  formatQtyLimit: (maxQty) => `You can order up to ${maxQty} of one product.`,
  formatLineLimit: (maxLineCount) => `One order can hold up to ${maxLineCount} different products.`,

  formatDeliveryOptions: (list) =>
    joinParagraphs(`How would you like to get your order?\n${list}`, 'Reply with a number.'),
  addressRequest:
    'Please send your full name and delivery address in one message, with the postcode and country.',
  addressPartRequests: {
    name: 'What name should we put on the parcel?',
    street: 'What are the street, house number and town?',
    postcode: `What’s the postcode? Reply ${formatBold('none')} if there isn’t one.`,
    country: 'Which country is that in?',
  },
  formatSavedAddress: (address) =>
    joinParagraphs(
      `Send it to the same address as last time?\n${address}`,
      `Reply ${formatBold('yes')}, or send a new name and address.`,
    ),
  formatSummary: ({ lines, total, address }) =>
    joinParagraphs(
      `${formatBold('Your order')}\n${lines}\n${formatBold(`Total: ${total}`)}`,
      address && `Deliver to:\n${address}`,
      `Reply ${formatBold('yes')} to confirm, or ${formatBold('no')} to change something.`,
    ),
  summaryChanged: 'Your order has changed since the last summary, so please check the total again.',
  checkoutCancelled: `Checkout stopped, and your cart is kept. Reply ${formatBold('cart')} to see it, or ${formatBold('checkout')} to start again.`,
  formatUnpaidOrderLimit: (maxOrderCount) =>
    `You already have ${maxOrderCount} unpaid orders. Reply ${formatBold('pay')} or ${formatBold('cancel')} to settle one first. Your cart is kept.`,

  noOrders: `You have no orders yet. Reply ${formatBold('menu')} to see our products.`,
  nothingToPay: `You have no order waiting for payment. Reply ${formatBold('status')} to see your orders.`,
  nothingToCancel: `You have no unpaid order to cancel. For an order that is already paid, reply ${formatBold('human')} to reach the owner.`,
  formatOrderStatuses: (orders) =>
    orders
      .map(({ number, total, state, trackingText }) => {
        const status = `Order #${number} (${total}) is ${STATE_PHRASES[state]}.`;
        return trackingText ? `${status} Tracking: ${trackingText}` : status;
      })
      .join('\n'),
  formatWhichOrder: (list) => joinParagraphs(`Which order?\n${list}`, 'Reply with a number.'),
  formatCancelQuestion: ({ number, total }) =>
    `Cancel order #${number} (${total})? Reply ${formatBold('yes')} to cancel it, or ${formatBold('no')} to keep it.`,
  formatOrderKept: ({ number }) =>
    `Order #${number} is kept. Reply ${formatBold('pay')} to continue with it.`,
};
