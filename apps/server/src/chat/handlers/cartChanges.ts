import { getAvailableQty } from '@shop/core/catalogue/getAvailableQty';
import { formatBold, joinParagraphs } from '@shop/core/messages/markup';
import type { CartChange, PromptOf } from '@shop/core/messages/Prompt';
import { MAX_LINE_QTY, MAX_ORDER_LINE_COUNT } from '@shop/core/money/limits';
import type { ProductRow } from '../../db/schema/catalogue.ts';
import { formatPrice, sendReply, type ChatTurn } from '../ChatTurn.ts';
import { getCartQty, setCartQty, showCart } from './cart.ts';
import { formatProductChoice, loadListedProducts, MENU_PAGE_SIZE } from './productLists.ts';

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

/** Offers the rest of the stock to a customer who has asked for more than that. */
function findStockOffer(
  turn: ChatTurn,
  product: ProductRow,
  change: CartChange,
): PendingChange | undefined {
  const availableQty = getAvailableQty(product);
  const currentQty = getCartQty(turn, product.id);
  if (availableQty <= currentQty || availableQty >= calculateNewQty(currentQty, change))
    return undefined;
  const qty = Math.min(availableQty, MAX_LINE_QTY);
  return {
    change: { ...change, operation: 'set', qty, isUncertain: true },
    question: 'confirmation',
    text: turn.messages.formatAvailableQtyQuestion(formatBold(`${qty} × ${product.name}`)),
  };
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
  if (refusal !== null) return { refusal, pendingChange: findStockOffer(turn, product, change) };
  const pendingChange = findQuestion(turn, product, change);
  if (pendingChange) return { pendingChange };
  setCartQty(turn, product.id, calculateNewQty(getCartQty(turn, product.id), change));
  return {};
}

function applyClearChanges(
  turn: ChatTurn,
  changes: CartChange[],
): { refusals: string[]; pendingChange?: PendingChange; remainingChanges: CartChange[] } {
  const refusals: string[] = [];
  const remainingChanges: CartChange[] = [];
  let pendingChange: PendingChange | undefined;
  for (const change of changes) {
    const candidateIds = listCandidateIds(turn, change);
    // One question is asked at a time, so the products of a later choice need not be loaded yet.
    if (pendingChange && candidateIds.length > 1) {
      remainingChanges.push({
        ...change,
        candidateProductIds: candidateIds.slice(0, MENU_PAGE_SIZE),
      });
      continue;
    }
    const result = applyCartChange(turn, change);
    if (result.refusal !== undefined) refusals.push(result.refusal);
    if (pendingChange && result.pendingChange) remainingChanges.push(change);
    pendingChange ??= result.pendingChange;
  }
  return { refusals, pendingChange, remainingChanges };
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
  const { refusals, pendingChange, remainingChanges } = applyClearChanges(turn, changes);
  const explanations = [...new Set([...notes, ...refusals])];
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
    remainingChanges: remainingChanges.slice(0, MAX_ORDER_LINE_COUNT),
  });
  return false;
}
