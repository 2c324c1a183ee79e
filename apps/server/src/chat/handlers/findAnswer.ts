import { CHAINS } from '@shop/core/chains/chains';
import type { Prompt } from '@shop/core/messages/Prompt';
import { listDeliveryOptions } from '../../catalogue/deliveryOptions.ts';
import type { ChatTurn } from '../ChatTurn.ts';
import { containsTag, hasTag, type ElementTag } from '../parsing/elements.ts';
import { findNamedOption, findNamedPaymentMethod } from '../parsing/namedOptions.ts';
import type { Answer } from '../parsing/parseAnswer.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { loadListedProducts } from './menu.ts';

function findOptionNumber<Option>(
  options: Option[],
  option: Option | null | undefined,
): number | null {
  const index = options.findIndex((candidate) => candidate === option);
  return index === -1 ? null : index + 1;
}

function findNamedDeliveryOption(
  turn: ChatTurn,
  { words, language, commands }: ParsedMessage,
): string | undefined {
  if (words.some((word) => word.text === '?')) return undefined;
  const options = listDeliveryOptions(turn.context);
  const pickupOptions = commands.includes('pickup')
    ? options.filter((option) => option.isPickup)
    : [];
  return (
    findNamedOption(words, language, options) ??
    (pickupOptions.length === 1 ? pickupOptions[0]?.id : undefined)
  );
}

/** Reads `yes, cancel it` and `yes, place the order`, which repeat what the prompt asks. */
function isWordedYes(prompt: Prompt, { words, commands }: ParsedMessage): boolean {
  const isYesWith = (...tags: ElementTag[]): boolean =>
    containsTag(words, 'yes') &&
    words.every(
      (word) =>
        word.text !== '?' &&
        hasTag(word, 'yes', 'article', 'polite', 'thanks', 'punctuation', ...tags),
    );
  if (prompt.kind === 'cancel_confirmation') return isYesWith('cancel', 'order');
  if (prompt.kind === 'order_summary') return isYesWith('checkout', 'order');
  return prompt.kind === 'saved_address' && commands.includes('repeat');
}

function findWordedAnswer(turn: ChatTurn, prompt: Prompt, parsed: ParsedMessage): Answer | null {
  const { words, language } = parsed;
  const findProductNumber = (productIds: string[]): number | null =>
    findOptionNumber(
      productIds,
      findNamedOption(words, language, loadListedProducts(turn, productIds)),
    );

  if (prompt.kind === 'cart_change' && prompt.question === 'product')
    return findProductNumber(prompt.change.candidateProductIds);
  if (prompt.kind === 'product_choice' && parsed.changes.length === 0)
    return findProductNumber(prompt.productIds);
  if (prompt.kind === 'delivery_choice')
    return findOptionNumber(prompt.deliveryOptionIds, findNamedDeliveryOption(turn, parsed));
  if (prompt.kind === 'payment_method')
    return findOptionNumber(prompt.methods, findNamedPaymentMethod(words));
  if (prompt.kind === 'crypto_pair') {
    const names = prompt.pairs.map(({ chain, token }) => `${token} ${CHAINS[chain].label}`);
    return findOptionNumber(
      names,
      findNamedOption(
        words,
        language,
        names.map((name) => ({ id: name, name })),
      ),
    );
  }
  return isWordedYes(prompt, parsed) ? 'yes' : null;
}

/** Returns the answer to the open prompt. An option's name, such as `by card`, gives its number. */
export function findAnswer(turn: ChatTurn, parsed: ParsedMessage): Answer | null {
  return parsed.answer ?? (turn.prompt && findWordedAnswer(turn, turn.prompt, parsed));
}
