import type { CartChange, NumberedOptions, Prompt } from '@shop/core/messages/Prompt';
import { containsTag, hasTag, isQty, type Word } from '../parsing/elements.ts';
import { findProductList } from '../prompts.ts';

function findOfferedProducts(prompt: Prompt | null): NumberedOptions<string> | null {
  if (prompt?.kind === 'cart_change') {
    const isOffer = prompt.question === 'product' && prompt.change.operation === 'add';
    return isOffer ? { firstNumber: 1, options: prompt.change.candidateProductIds } : null;
  }
  const isList = prompt?.kind === 'product_menu' || prompt?.kind === 'product_choice';
  return isList ? findProductList(prompt) : null;
}

function createAddition(productId: string, qty: number | null): CartChange {
  return { operation: 'add', candidateProductIds: [productId], qty, isUncertain: false };
}

/** Reads `1 and 3` and `2 of each`, which order several products of the list just sent. */
export function findListSelection(prompt: Prompt | null, words: Word[]): CartChange[] | null {
  const list = findOfferedProducts(prompt);
  if (!list || containsTag(words, 'question', 'or', 'remove', 'times')) return null;
  const numbers = words.filter(isQty).map((word) => word.value);
  if (containsTag(words, 'each')) {
    const [qty] = numbers;
    if (qty === undefined || numbers.length > 1) return null;
    return list.options.map((productId) => createAddition(productId, qty));
  }
  const productIds = numbers.flatMap((number) => list.options[number - list.firstNumber] ?? []);
  const isEnumeration =
    words.some((word) => hasTag(word, 'and') || word.text === ',') &&
    !containsTag(words, 'connector');
  return isEnumeration && numbers.length > 1 && productIds.length === numbers.length
    ? productIds.map((productId) => createAddition(productId, null))
    : null;
}
