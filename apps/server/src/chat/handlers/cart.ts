import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { joinParagraphs } from '@shop/core/messages/markup';
import { calculateSubtotal } from '@shop/core/orders/calculateSubtotal';
import type { OrderQuote } from '@shop/core/orders/OrderQuote';
import { findVisibleProduct } from '../../catalogue/productQueries.ts';
import { priceCartItems } from '../../orders/createOrderQuote.ts';
import { formatPrice, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { findListPrompt } from '../prompts.ts';

export function getCartQty({ conversation }: ChatTurn, productId: string): number {
  return conversation.cart.find((item) => item.productId === productId)?.qty ?? 0;
}

export function setCartQty({ conversation }: ChatTurn, productId: string, qty: number): void {
  const item = conversation.cart.find((cartItem) => cartItem.productId === productId);
  if (item) item.qty = qty;
  else conversation.cart.push({ productId, qty });
  conversation.cart = conversation.cart.filter((cartItem) => cartItem.qty > 0);
}

/** Reduces the cart to what can be ordered now, and returns an explanation for each reduction. */
export function reconcileCart(turn: ChatTurn): string[] {
  const explanations = new Set<string>();
  for (const { productId, qty } of turn.conversation.cart) {
    const product = findVisibleProduct(turn.context, productId);
    const availableQty = product ? getAvailableQty(product) : 0;
    if (qty <= availableQty) continue;
    setCartQty(turn, productId, availableQty);
    explanations.add(
      product
        ? turn.messages.formatInsufficientStock(product.name, availableQty)
        : turn.messages.productUnavailable,
    );
  }
  return [...explanations];
}

export function formatOrderLines(turn: ChatTurn, lines: OrderQuote['lines']): string {
  return lines
    .map(
      (line) =>
        `${line.qty} × ${line.nameSnapshot} · ${formatPrice(turn, calculateSubtotal([line]))}`,
    )
    .join('\n');
}

export function showCart(turn: ChatTurn, refusals: string[] = []): void {
  const explanations = [...refusals, ...reconcileCart(turn)];
  const lines = priceCartItems(turn.context, turn.conversation.cart);
  const cartText =
    lines.length === 0
      ? turn.messages.cartEmpty
      : turn.messages.formatCart(
          formatOrderLines(turn, lines),
          formatPrice(turn, calculateSubtotal(lines)),
        );
  sendReply(turn, joinParagraphs(explanations.join('\n'), cartText), {
    kind: 'cart',
    parentPrompt: findListPrompt(turn.prompt),
  });
}

export function clearCart(turn: ChatTurn): void {
  turn.conversation.cart = [];
  turn.conversation.checkout = null;
  turn.conversation.currentProductId = null;
  sendReply(turn, turn.messages.cartCleared, { kind: 'no_question' });
}
