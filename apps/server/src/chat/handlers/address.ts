import { sendReply, type ChatTurn } from '../ChatTurn.ts';
import { parseAddress } from '../parsing/parseAddress.ts';
import { advanceCheckout } from './checkout.ts';

const MAX_ADDRESS_LENGTH = 400;

export function handleAddressText(turn: ChatTurn): void {
  const { message, conversation } = turn;
  if (message.text.length > MAX_ADDRESS_LENGTH) {
    sendReply(turn, turn.messages.addressRequest, { kind: 'address' });
    return;
  }
  advanceCheckout(turn, {
    address: parseAddress(message.text, conversation.checkout?.address ?? {}),
  });
}
