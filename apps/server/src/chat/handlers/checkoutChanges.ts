import { formatNumberedList } from '@shop/core/messages/markup';
import type { SummaryPart } from '@shop/core/messages/Prompt';
import { listDeliveryOptions } from '../../catalogue/deliveryOptions.ts';
import { sendReply, type ChatTurn, type TurnHandler } from '../ChatTurn.ts';
import { containsQuestionMark, containsTag } from '../parsing/elements.ts';
import { hasOnlyLexiconWords, hasReliableMention } from '../parsing/messagePredicates.ts';
import { findNamedOption } from '../parsing/namedOptions.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { showCart } from './cart.ts';
import { advanceCheckout, changeAddress, changeDelivery } from './checkout.ts';

export const SUMMARY_PART_HANDLERS: Record<SummaryPart, TurnHandler> = {
  products: showCart,
  delivery: changeDelivery,
  address: changeAddress,
};

/** Answers a `no` to the summary, and keeps what the customer has entered. */
export function askWhatToChange(turn: ChatTurn): void {
  const { conversation, messages } = turn;
  if (!conversation.checkout) return sendReply(turn, messages.noActivePrompt);
  const parts: SummaryPart[] = ['products'];
  if (listDeliveryOptions(turn.context).length > 1) parts.push('delivery');
  if (conversation.checkout.address.lines) parts.push('address');
  const list = formatNumberedList(parts.map((part) => messages.summaryPartLabels[part]));
  sendReply(turn, messages.formatSummaryChangeQuestion(list), { kind: 'summary_change', parts });
}

export function findNamedDeliveryOptionId(
  { context }: ChatTurn,
  { words, language, commands }: ParsedMessage,
): string | undefined {
  const options = listDeliveryOptions(context);
  const pickupOptions = commands.includes('pickup')
    ? options.filter((option) => option.isPickup)
    : [];
  return (
    findNamedOption(words, language, options) ??
    (pickupOptions.length === 1 ? pickupOptions[0]?.id : undefined)
  );
}

/** Handles the message if it replaces the chosen delivery option, as `I'll pick it up instead` does. */
export function answerDeliveryChange(turn: ChatTurn, parsed: ParsedMessage): boolean {
  const { words, commands } = parsed;
  const isCorrection = containsTag(words, 'correction', 'instead', 'set', 'swap');
  const isInquiry =
    containsTag(words, 'question', 'interrogative') ||
    (containsQuestionMark(words) && !isCorrection);
  if (!turn.conversation.checkout?.deliveryOptionId || isInquiry) return false;
  if (
    hasReliableMention(parsed) ||
    containsTag(words, 'number', 'change_delivery', 'change_address')
  )
    return false;

  // `delivery` is a word of many options' names, so it selects none of them.
  if (
    commands.includes('delivery') &&
    !commands.includes('pickup') &&
    hasOnlyLexiconWords(parsed)
  ) {
    if (isCorrection) changeDelivery(turn);
    return isCorrection;
  }
  const mayBeAddress = turn.prompt?.kind === 'address' && parsed.unknownWordCount > 0;
  const deliveryOptionId = findNamedDeliveryOptionId(turn, parsed);
  if (deliveryOptionId === undefined || (mayBeAddress && !isCorrection)) return false;
  advanceCheckout(turn, { deliveryOptionId });
  return true;
}
