import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { joinParagraphs } from '@shop/core/messages/markup';
import type { CartChange } from '@shop/core/messages/Prompt';
import { MAX_LINE_QTY, MAX_ORDER_LINE_COUNT } from '@shop/core/money/limits';
import { calculateSubtotal } from '@shop/core/orders/calculateSubtotal';
import type { OrderQuote } from '@shop/core/orders/OrderQuote';
import { findVisibleProduct } from '../../catalogue/productQueries.ts';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import { priceCartItems } from '../../orders/createOrderQuote.ts';
import { formatPrice, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { findListPrompt, formatProductList, loadListedProducts } from './menu.ts';

function getCartQty({ conversation }: ChatTurn, productId: string): number {
  return conversation.cart.find((item) => item.productId === productId)?.qty ?? 0;
}

function setCartQty({ conversation }: ChatTurn, productId: string, qty: number): void {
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
  sendReply(turn, turn.messages.cartCleared, { kind: 'cart', parentPrompt: null });
}

function calculateNewQty(currentQty: number, { operation, qty }: CartChange): number {
  switch (operation) {
    case 'add':
      return currentQty + (qty ?? 1);
    case 'set':
      return qty ?? currentQty;
    case 'remove':
      return Math.max(0, currentQty - (qty ?? currentQty));
  }
}

/** Applies the change to one product, or returns the reason for refusing it. */
function applyCartChange(turn: ChatTurn, product: ProductRow, change: CartChange): string | null {
  const { messages, conversation } = turn;
  const currentQty = getCartQty(turn, product.id);
  const newQty = calculateNewQty(currentQty, change);
  const availableQty = getAvailableQty(product);
  conversation.currentProductId = product.id;

  if (change.operation === 'remove' && currentQty === 0)
    return messages.formatNotInCart(product.name);
  if (newQty > availableQty) return messages.formatInsufficientStock(product.name, availableQty);
  if (newQty > MAX_LINE_QTY) return messages.formatQtyLimit(MAX_LINE_QTY);
  if (currentQty === 0 && conversation.cart.length >= MAX_ORDER_LINE_COUNT) {
    return messages.formatLineLimit(MAX_ORDER_LINE_COUNT);
  }
  setCartQty(turn, product.id, newQty);
  return null;
}

/** A change to an existing line can only mean the candidates that are in the cart. */
function listCandidateProducts(turn: ChatTurn, change: CartChange): ProductRow[] {
  const idsInCart = change.candidateProductIds.filter(
    (productId) => getCartQty(turn, productId) > 0,
  );
  const isLineChange = change.operation !== 'add' && idsInCart.length > 0;
  return loadListedProducts(turn, isLineChange ? idsInCart : change.candidateProductIds);
}

/** Applies the changes in order and shows the cart. An ambiguous change pauses for a choice. */
export function applyCartChanges(turn: ChatTurn, changes: CartChange[]): void {
  turn.conversation.checkout = null;
  const refusals: string[] = [];
  for (const [index, change] of changes.entries()) {
    const candidates = listCandidateProducts(turn, change);
    if (candidates.length > 1) {
      const question = turn.messages.formatWhichProduct(formatProductList(turn, candidates));
      sendReply(turn, joinParagraphs(...refusals, question), {
        kind: 'cart_change_choice',
        change: { ...change, candidateProductIds: candidates.map((product) => product.id) },
        remainingChanges: changes.slice(index + 1),
      });
      return;
    }
    const [product] = candidates;
    const refusal = product
      ? applyCartChange(turn, product, change)
      : turn.messages.productUnavailable;
    if (refusal !== null) refusals.push(refusal);
  }
  showCart(turn, refusals);
}
