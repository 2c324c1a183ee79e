import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { formatBold, joinParagraphs } from '@shop/core/messages/markup';
import type { CartChange, PromptOf } from '@shop/core/messages/Prompt';
import { MAX_LINE_QTY, MAX_ORDER_LINE_COUNT } from '@shop/core/money/limits';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import { listOrderLines } from '../../orders/orderRows.ts';
import { formatPrice, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { listVisibleRecentOrders } from '../customerOrders.ts';
import { getCartQty, setCartQty, showCart } from './cart.ts';
import { formatProductChoice, loadListedProducts } from './menu.ts';

const REPEATABLE_ORDER_COUNT = 10;

interface PendingChange {
  change: CartChange;
  question: PromptOf<'cart_change'>['question'];
  text: string;
}

function calculateNewQty(currentQty: number, { operation, qty }: CartChange): number {
  switch (operation) {
    case 'add':
      return currentQty + (qty ?? 1);
    case 'set':
      return qty ?? 1;
    case 'remove':
      return Math.max(0, currentQty - (qty ?? currentQty));
  }
}

/** Returns the reason why the change cannot be made, if there is one. */
function findRefusal(turn: ChatTurn, product: ProductRow, change: CartChange): string | null {
  const { messages, conversation } = turn;
  const currentQty = getCartQty(turn, product.id);
  const newQty = calculateNewQty(currentQty, change);
  const availableQty = getAvailableQty(product);
  if (change.operation === 'remove')
    return currentQty === 0 ? messages.formatNotInCart(product.name) : null;
  if (newQty > availableQty) return messages.formatInsufficientStock(product.name, availableQty);
  if (newQty > MAX_LINE_QTY) return messages.formatQtyLimit(MAX_LINE_QTY);
  const isCartFull = currentQty === 0 && conversation.cart.length >= MAX_ORDER_LINE_COUNT;
  return isCartFull ? messages.formatLineLimit(MAX_ORDER_LINE_COUNT) : null;
}

/** A change to an existing line can only mean the candidates that are in the cart. */
function listCandidateIds(
  { conversation }: ChatTurn,
  { operation, candidateProductIds }: CartChange,
): string[] {
  if (operation === 'add') return candidateProductIds;
  const idsInCart = conversation.cart
    .map((item) => item.productId)
    .filter((productId) => candidateProductIds.includes(productId));
  if (idsInCart.length > 0) return idsInCart;
  return operation === 'remove' ? candidateProductIds.slice(0, 1) : candidateProductIds;
}

function findQuestion(
  turn: ChatTurn,
  product: ProductRow,
  change: CartChange,
): PendingChange | null {
  const { messages } = turn;
  if (change.isUncertain) {
    const label = formatBold(
      change.qty === null ? product.name : `${change.qty} × ${product.name}`,
    );
    const text =
      change.operation === 'remove'
        ? messages.formatRemovalQuestion(label)
        : messages.formatChangeQuestion(label);
    return { change, question: 'confirmation', text };
  }
  if (change.qty !== null || change.operation === 'remove') return null;
  const label = `${formatBold(product.name)} · ${formatPrice(turn, product.priceMinor)}`;
  return { change, question: 'qty', text: messages.formatQtyQuestion(label) };
}

/** Makes the change, unless the result holds a refusal or a question. */
function applyCartChange(
  turn: ChatTurn,
  request: CartChange,
): { refusal?: string; pendingChange?: PendingChange } {
  const candidateIds = listCandidateIds(turn, request);
  const candidates = loadListedProducts(turn, candidateIds);
  const change = { ...request, candidateProductIds: candidates.map(({ id }) => id) };
  const [product] = candidates;
  if (!product) return { refusal: turn.messages.productUnavailable };
  if (candidates.length > 1) {
    return {
      pendingChange: {
        change,
        question: 'product',
        text: formatProductChoice(turn, candidates, candidateIds.length),
      },
    };
  }
  if (change.operation !== 'remove') turn.conversation.currentProductId = product.id;
  const refusal = findRefusal(turn, product, change);
  if (refusal !== null) return { refusal };
  const pendingChange = findQuestion(turn, product, change);
  if (pendingChange) return { pendingChange };
  setCartQty(turn, product.id, calculateNewQty(getCartQty(turn, product.id), change));
  return {};
}

/**
 * Makes the clear changes, then asks about the first unclear one or shows the cart. Returns true
 * when every change has been made.
 */
export function applyCartChanges(
  turn: ChatTurn,
  changes: CartChange[],
  notes: string[] = [],
): boolean {
  const { conversation } = turn;
  if (conversation.checkout) conversation.checkout.summary = null;
  const results = changes.map((change) => applyCartChange(turn, change));
  const explanations = [
    ...new Set([...notes, ...results.flatMap((result) => result.refusal ?? [])]),
  ];
  const [pendingChange, ...laterChanges] = results.flatMap((result) => result.pendingChange ?? []);
  if (!pendingChange) {
    showCart(turn, explanations);
    return explanations.length === 0;
  }
  const { change, question, text } = pendingChange;
  conversation.currentProductId =
    question === 'product' ? null : (change.candidateProductIds[0] ?? null);
  sendReply(turn, joinParagraphs(explanations.join('\n'), text), {
    kind: 'cart_change',
    question,
    change,
    remainingChanges: laterChanges.map((later) => later.change),
  });
  return false;
}

/** Puts the products of the customer's last order in the cart, at today's prices. */
export function repeatLastOrder(turn: ChatTurn): void {
  const orders = listVisibleRecentOrders(turn, REPEATABLE_ORDER_COUNT);
  const order = orders.find(({ state }) => state !== 'cancelled') ?? orders[0];
  if (!order) return sendReply(turn, turn.messages.noOrders);
  applyCartChanges(
    turn,
    listOrderLines(turn.context, order.number).map(({ productId, qty }) => ({
      operation: 'set',
      candidateProductIds: [productId],
      qty,
      isUncertain: false,
    })),
  );
}
