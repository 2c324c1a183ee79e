import { sendReply, type ChatTurn } from '../ChatTurn.ts';

/** Marks the conversation as waiting for the owner, and tells the customer with `replyText`. */
export function escalateConversation(turn: ChatTurn, replyText: string): void {
  turn.conversation.isEscalated = true;
  sendReply(turn, replyText);
}
