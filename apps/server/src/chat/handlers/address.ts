import {
  findMissingAddressPart,
  isStandaloneAddress,
  parseAddress,
} from '../address/parseAddress.ts';
import { separateAddressText } from '../address/separateAddressText.ts';
import type { ChatTurn } from '../ChatTurn.ts';
import { parseTurnText } from '../parseTurnText.ts';
import type { Answer } from '../parsing/parseAnswer.ts';
import { answerRequest } from './answerRequest.ts';
import { advanceCheckout } from './checkout.ts';

const MAX_ADDRESS_LENGTH = 400;

/** Handles the message if it holds an address, or the part of one that has been asked for. */
export function collectAddress(turn: ChatTurn, answer: Answer | null): boolean {
  const { message, prompt } = turn;
  const { checkout } = turn.conversation;
  if (!checkout || message.text.length > MAX_ADDRESS_LENGTH) return false;
  if (answer !== null) {
    // A number is a postcode, and `no` says that there is none.
    const isPostcodeExpected =
      prompt?.kind === 'address' &&
      checkout.address.lines !== undefined &&
      checkout.address.postcode === undefined;
    const isPostcode =
      typeof answer === 'number' ||
      (answer === 'no' && findMissingAddressPart(checkout.address) === 'postcode');
    if (!isPostcodeExpected || !isPostcode) return false;
    advanceCheckout(turn, { address: parseAddress(message.text, checkout.address) });
    return true;
  }

  const { addressText, requestText } = separateAddressText(message.text, (text) =>
    parseTurnText(turn, text),
  );
  const isPartExpected =
    requestText === '' && (prompt?.kind === 'address' || prompt?.kind === 'saved_address');
  if (addressText === '' || !(isPartExpected || isStandaloneAddress(addressText))) return false;

  Object.assign(checkout, { address: parseAddress(addressText, checkout.address), summary: null });
  if (requestText === '') advanceCheckout(turn, {});
  else answerRequest(turn, parseTurnText(turn, requestText));
  return true;
}
