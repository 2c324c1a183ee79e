import { CHAINS } from '@shop/core/chains/chains';
import type { Prompt } from '@shop/core/messages/Prompt';
import type { ChatTurn } from '../ChatTurn.ts';
import {
  containsQuestionMark,
  containsTag,
  hasTag,
  type ElementTag,
  type Word,
} from '../parsing/elements.ts';
import {
  findNamedOption,
  findNamedPaymentMethod,
  findPaymentMethodOfWord,
} from '../parsing/namedOptions.ts';
import type { Answer } from '../parsing/parseAnswer.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { findNamedDeliveryOptionId } from './checkoutChanges.ts';
import { loadListedProducts } from './productLists.ts';

function findOptionNumber<Option>(
  options: Option[],
  option: Option | null | undefined,
): number | null {
  const index = options.findIndex((candidate) => candidate === option);
  return index === -1 ? null : index + 1;
}

function findLabelNumber(labels: string[], { words, language }: ParsedMessage): number | null {
  const options = labels.map((label) => ({ id: label, name: label }));
  return findOptionNumber(labels, findNamedOption(words, language, options));
}

function findProductNumber(
  turn: ChatTurn,
  productIds: string[],
  { words, language }: ParsedMessage,
): number | null {
  const products = loadListedProducts(turn, productIds);
  return findOptionNumber(productIds, findNamedOption(words, language, products));
}

/** True for a `yes` whose other words all have one of `tags`, as in `yes, cancel it`. */
function isYesWith(words: Word[], ...tags: ElementTag[]): boolean {
  return (
    containsTag(words, 'yes') &&
    !containsQuestionMark(words) &&
    words.every((word) =>
      hasTag(word, 'yes', 'article', 'polite', 'thanks', 'punctuation', ...tags),
    )
  );
}

/** `yes, by card` confirms too. The methods are listed next, once any checks have passed. */
function isSummaryConfirmation(words: Word[]): boolean {
  const otherWords = words.filter((word) => findPaymentMethodOfWord(word) === undefined);
  return otherWords.length < words.length
    ? isYesWith(otherWords, 'pay', 'adjunct', 'with', 'connector')
    : isYesWith(words, 'checkout', 'order');
}

function findWordedAnswer(turn: ChatTurn, prompt: Prompt, parsed: ParsedMessage): Answer | null {
  const { words, changes, commands } = parsed;
  if (prompt.kind === 'cart_change' && prompt.question === 'product')
    return findProductNumber(turn, prompt.change.candidateProductIds, parsed);
  if (prompt.kind === 'product_choice' && changes.length === 0)
    return findProductNumber(turn, prompt.productIds, parsed);
  if (prompt.kind === 'delivery_choice' && !containsQuestionMark(words))
    return findOptionNumber(prompt.deliveryOptionIds, findNamedDeliveryOptionId(turn, parsed));
  if (prompt.kind === 'summary_change' && changes.length === 0) {
    const labels = prompt.parts.map((part) => turn.messages.summaryPartLabels[part]);
    return findLabelNumber(labels, parsed);
  }
  if (prompt.kind === 'payment_method')
    return findOptionNumber(prompt.methods, findNamedPaymentMethod(words));
  if (prompt.kind === 'crypto_pair') {
    const labels = prompt.pairs.map(({ chain, token }) => `${token} ${CHAINS[chain].label}`);
    return findLabelNumber(labels, parsed);
  }
  const isYes =
    (prompt.kind === 'cancel_confirmation' && isYesWith(words, 'cancel', 'order')) ||
    (prompt.kind === 'order_summary' && isSummaryConfirmation(words)) ||
    (prompt.kind === 'saved_address' && commands.includes('repeat'));
  return isYes ? 'yes' : null;
}

/** Returns the answer to the open prompt. An option's name, such as `by card`, gives its number. */
export function findAnswer(turn: ChatTurn, parsed: ParsedMessage): Answer | null {
  return parsed.answer ?? (turn.prompt && findWordedAnswer(turn, turn.prompt, parsed));
}
