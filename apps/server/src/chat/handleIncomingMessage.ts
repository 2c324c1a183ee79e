import { runInTransaction } from '../db/Database.ts';
import type { IncomingMessageRow } from '../db/schema/messaging.ts';
import { recordStorageFault } from '../db/storageState.ts';
import { markMessageHandled } from '../messaging/incomingQueue.ts';
import { hasErrorCode } from '../runtime/errors.ts';
import type { ChatContext } from './ChatContext.ts';
import { createChatTurn, type AsyncStep, type ChatTurn, type TurnHandler } from './ChatTurn.ts';
import { saveConversation } from './conversations.ts';
import { escalateConversation } from './handlers/escalateConversation.ts';
import { routeMessage } from './routeMessage.ts';

/**
 * The effects, the replies and the handled mark commit together, so a message is handled once.
 * Returns the step that the handler has deferred the turn for, if any.
 */
function runChatTurn(
  context: ChatContext,
  message: IncomingMessageRow,
  handleTurn: TurnHandler,
): AsyncStep | null {
  return runInTransaction(context.database, () => {
    const turn = createChatTurn(context, message);
    handleTurn(turn);
    saveConversation(context, turn.conversation);
    if (turn.asyncStep === null) markMessageHandled(context, message.id);
    return turn.asyncStep;
  });
}

function reportFailure(turn: ChatTurn): void {
  escalateConversation(turn, turn.messages.handlingFailed);
}

export async function handleIncomingMessage(
  context: ChatContext,
  message: IncomingMessageRow,
): Promise<void> {
  try {
    let asyncStep = runChatTurn(context, message, routeMessage);
    while (asyncStep !== null) asyncStep = runChatTurn(context, message, await asyncStep());
  } catch (error) {
    const isTemporary =
      recordStorageFault(context.database, error) === 'unwritable' ||
      hasErrorCode(error, 'SQLITE_BUSY');
    // The message stays unhandled, and the worker's next pass tries it again.
    if (isTemporary) throw error;
    // The owner takes over, so that a message which always fails cannot block its sender's queue.
    context.logger.error({ err: error, messageId: message.id }, 'Message handling failed');
    runChatTurn(context, message, reportFailure);
  }
}
