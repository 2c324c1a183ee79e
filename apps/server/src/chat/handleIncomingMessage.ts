import { runInTransaction } from '../db/Database.ts';
import type { IncomingMessageRow } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import { markMessageHandled } from '../messaging/incomingQueue.ts';
import { createChatTurn, type ChatTurn } from './ChatTurn.ts';
import { saveConversation } from './conversations.ts';
import { escalateConversation } from './handlers/escalateConversation.ts';
import { routeMessage } from './routeMessage.ts';

/** The effects, the replies and the handled mark commit together, so a message is handled once. */
function runChatTurn(
  context: ShopContext,
  message: IncomingMessageRow,
  handleTurn: (turn: ChatTurn) => void,
): void {
  runInTransaction(context.database, () => {
    const turn = createChatTurn(context, message);
    handleTurn(turn);
    saveConversation(context, turn.conversation);
    markMessageHandled(context, message.id);
  });
}

export function handleIncomingMessage(context: ShopContext, message: IncomingMessageRow): void {
  try {
    runChatTurn(context, message, routeMessage);
  } catch (error) {
    // The owner takes over, so that a message which always fails cannot block its sender's queue.
    context.logger.error({ err: error, messageId: message.id }, 'Message handling failed');
    runChatTurn(context, message, (turn) =>
      escalateConversation(turn, turn.messages.handlingFailed),
    );
  }
}
