import type { CartChange } from '@shop/core/messages/Prompt';
import { normalizeText } from '@shop/core/text/normalizeText';
import { matchProducts, splitTokens, type MatchableProduct } from './matchProducts.ts';

export type ProductRequest =
  { kind: 'show'; productIds: string[] } | { kind: 'change_cart'; changes: CartChange[] };

type Item = Pick<CartChange, 'candidateProductIds' | 'qty'>;

function parseItem(text: string, products: readonly MatchableProduct[]): Item | null {
  const tokens = splitTokens(normalizeText(text));
  const [firstToken = '', ...remainingTokens] = tokens;
  const idsAfterQty = /^\d+$/.test(firstToken) ? matchProducts(remainingTokens, products) : [];
  if (idsAfterQty.length > 0) return { candidateProductIds: idsAfterQty, qty: Number(firstToken) };
  const candidateProductIds = matchProducts(tokens, products);
  return candidateProductIds.length > 0 ? { candidateProductIds, qty: null } : null;
}

/** Returns every item of the text, or null unless each part of it names a product. */
function parseItems(text: string, products: readonly MatchableProduct[]): Item[] | null {
  const singleItem = parseItem(text, products);
  if (singleItem) return [singleItem];
  const items = text
    .split(/\band\b|[,\n]/i)
    .filter((part) => part.trim() !== '')
    .map((part) => parseItem(part, products));
  return items.length > 0 && items.every((item) => item !== null) ? items : null;
}

function parseCurrentProductChange(text: string, currentProductId: string): CartChange | null {
  const match = /^(?:add(?: (\d+))?|make it (\d+))$/.exec(normalizeText(text));
  if (!match) return null;
  const [, addedQty = '1', newQty] = match;
  const candidateProductIds = [currentProductId];
  return newQty === undefined
    ? { operation: 'add', candidateProductIds, qty: Number(addedQty) }
    : { operation: 'set', candidateProductIds, qty: Number(newQty) };
}

/** Parses `lavender`, `2 lavender oil and 1 rosehip`, `add 2`, `make it 3` and `remove rosehip`. */
export function parseProductRequest(
  text: string,
  products: readonly MatchableProduct[],
  currentProductId: string | null,
): ProductRequest | null {
  const currentProductChange =
    currentProductId && parseCurrentProductChange(text, currentProductId);
  if (currentProductChange) return { kind: 'change_cart', changes: [currentProductChange] };

  const [, verb, itemsText = ''] = /^(?:(add|remove)\s)?(.*)$/is.exec(text) ?? [];
  const items = parseItems(itemsText, products);
  if (items === null) return null;
  if (verb === undefined && items.every((item) => item.qty === null)) {
    return { kind: 'show', productIds: items.flatMap((item) => item.candidateProductIds) };
  }
  const operation = verb?.toLowerCase() === 'remove' ? 'remove' : 'add';
  return { kind: 'change_cart', changes: items.map((item) => ({ ...item, operation })) };
}
