import type { Checkout } from '../../db/schema/chat.ts';
import { findMissingAddressPart, isCompleteAddress } from '../address/addressParts.ts';
import { findLastPostcode, STREET_WORD_PATTERN } from '../address/addressPatterns.ts';
import { correctAddress } from '../address/correctAddress.ts';
import { isStandaloneAddress, parseAddress } from '../address/parseAddress.ts';
import { separateAddressText } from '../address/separateAddressText.ts';
import type { ChatTurn } from '../ChatTurn.ts';
import { parseTurnText } from '../parseTurnText.ts';
import { hasReliableMention } from '../parsing/messagePredicates.ts';
import type { Answer } from '../parsing/parseAnswer.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { answerRequest } from './answerRequest.ts';
import { advanceCheckout, openCheckout } from './checkout.ts';

const MAX_ADDRESS_LENGTH = 400;

/** A customer may send the address straight after the delivery option, before being asked. */
function isAddressExpected({ prompt }: ChatTurn, checkout: Checkout): boolean {
  if (prompt?.kind === 'delivery_choice')
    return checkout.deliveryOptionId !== null && checkout.summary === null;
  return prompt?.kind === 'address' || prompt?.kind === 'saved_address';
}

/** A number is a postcode, and `no` says that there is none. */
function isPostcodeAnswer(turn: ChatTurn, checkout: Checkout, answer: Answer): boolean {
  const { address } = checkout;
  if (!isAddressExpected(turn, checkout) || !address.lines || address.postcode !== undefined)
    return false;
  return (
    typeof answer === 'number' ||
    (answer === 'no' && findMissingAddressPart(address) === 'postcode')
  );
}

function findCorrectedAddress(
  { message, prompt }: ChatTurn,
  { address }: Checkout,
  { mentions }: ParsedMessage,
): Checkout['address'] | null {
  const isSummaryShown = prompt?.kind === 'order_summary' || prompt?.kind === 'summary_change';
  const namesProduct = mentions.some(({ confidence }) => confidence === 'certain');
  if (!isSummaryShown || namesProduct || !isCompleteAddress(address)) return null;
  return isStandaloneAddress(message.text) ? null : correctAddress(message.text, address);
}

/** Some customers send the address with the order, or in place of `checkout`. */
function mayHoldEarlyAddress({ conversation, message }: ChatTurn, parsed: ParsedMessage): boolean {
  const isOrdering =
    conversation.cart.length > 0 || (parsed.changes.length > 0 && hasReliableMention(parsed));
  return (
    isOrdering &&
    STREET_WORD_PATTERN.test(message.text) &&
    findLastPostcode(message.text) !== undefined
  );
}

function collectAddressText(turn: ChatTurn): boolean {
  const { checkout } = turn.conversation;
  const { addressText, requestText } = separateAddressText(
    turn.message.text,
    (text) => parseTurnText(turn, text),
    turn.language,
  );
  const isPartExpected =
    requestText === '' && checkout !== null && isAddressExpected(turn, checkout);
  if (addressText === '' || !(isPartExpected || isStandaloneAddress(addressText))) return false;

  const address = parseAddress(addressText, checkout?.address ?? {});
  Object.assign(openCheckout(turn), { address, summary: null });
  if (requestText === '') advanceCheckout(turn, {});
  else answerRequest(turn, parseTurnText(turn, requestText));
  return true;
}

/** Handles the message if it holds an address, a missing part of one or a correction to one. */
export function collectAddress(
  turn: ChatTurn,
  parsed: ParsedMessage,
  answer: Answer | null,
): boolean {
  const { text } = turn.message;
  const { checkout } = turn.conversation;
  if (text.length > MAX_ADDRESS_LENGTH) return false;
  if (!checkout) return mayHoldEarlyAddress(turn, parsed) && collectAddressText(turn);
  const address =
    answer !== null && isPostcodeAnswer(turn, checkout, answer)
      ? parseAddress(text, checkout.address)
      : findCorrectedAddress(turn, checkout, parsed);
  if (!address) return answer === null && collectAddressText(turn);
  advanceCheckout(turn, { address, summary: null });
  return true;
}
