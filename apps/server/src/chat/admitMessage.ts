import { linkAlertAccount } from '../access/alertAccount.ts';
import { claimNeutralReply, getCustomerAccess } from '../access/customerAccess.ts';
import { redeemInviteCode } from '../access/invites.ts';
import { enqueueMessage } from '../messaging/outbox.ts';
import { MINUTE_MS } from '../runtime/Clock.ts';
import { sendReply, type ChatTurn } from './ChatTurn.ts';
import { escalateConversation } from './handlers/escalateConversation.ts';

export const MAX_MESSAGES_PER_MINUTE = 120;
export const MAX_MESSAGE_LENGTH = 2000;

/** Counts by the time of receipt, so a backlog from a night offline is no flood. */
function countRecentMessages({ conversation, message }: ChatTurn): number {
  if (Math.abs(message.receivedAt - conversation.rateWindowStartedAt) >= MINUTE_MS) {
    conversation.rateWindowStartedAt = message.receivedAt;
    conversation.rateWindowMessageCount = 0;
  }
  conversation.rateWindowMessageCount += 1;
  return conversation.rateWindowMessageCount;
}

/** Sets the cart aside after a change of safety number, and returns true the first time. */
function withholdConversation({ conversation, customer }: ChatTurn): boolean {
  const { identityChangedAt } = customer;
  const { withheld } = conversation;
  if (identityChangedAt === null || identityChangedAt === withheld?.identityChangedAt) return false;
  conversation.withheld = { identityChangedAt, cart: withheld?.cart ?? conversation.cart };
  conversation.cart = [];
  conversation.checkout = null;
  conversation.currentProductId = null;
  return true;
}

function restoreConversation({ conversation, customer }: ChatTurn): void {
  if (customer.identityChangedAt !== null || conversation.withheld === null) return;
  if (conversation.cart.length === 0) conversation.cart = conversation.withheld.cart;
  conversation.withheld = null;
}

function redeemInvite(turn: ChatTurn): void {
  const { context, customer, message } = turn;
  const redemption = redeemInviteCode(context, customer.id, message.text);
  if (!redemption) return;
  turn.message = { ...message, text: redemption.remainingText };
  turn.hasInviteCode = true;
}

/** Applies the access rules and limits, and returns true when the assistant should answer. */
export function admitMessage(turn: ChatTurn): boolean {
  const { context, customer, conversation, message, messages } = turn;
  if (customer.isBlocked) return false;
  const excessMessageCount = countRecentMessages(turn) - MAX_MESSAGES_PER_MINUTE;
  if (excessMessageCount > 1) return false;

  if (message.text.length <= MAX_MESSAGE_LENGTH) {
    if (linkAlertAccount(context, message)) return false;
    redeemInvite(turn);
  }
  if (getCustomerAccess(context, customer.id) === 'uninvited') {
    if (claimNeutralReply(context, customer.id)) {
      // `sendReply` would add the shop's welcome.
      enqueueMessage(context, customer.messengerHandle, { text: messages.inviteRequired });
    }
    return false;
  }
  if (conversation.isAssistantPaused) {
    conversation.isEscalated = true;
    return false;
  }
  if (excessMessageCount === 1) {
    sendReply(turn, messages.rateLimited);
    return false;
  }
  restoreConversation(turn);
  if (withholdConversation(turn)) escalateConversation(turn, messages.identityChanged);
  return true;
}
