import type { ChatTurn } from '../ChatTurn.ts';
import { applyCartChanges } from './cartChanges.ts';
import { resumeCheckout } from './checkout.ts';
import { repeatCheckQuestion } from './checks.ts';

/** Asks again what the customer has yet to answer. Returns false when there is no such question. */
export function repeatOpenQuestion(turn: ChatTurn): boolean {
  const { conversation, prompt } = turn;
  if (prompt?.kind === 'cart_change')
    applyCartChanges(turn, [prompt.change, ...prompt.remainingChanges]);
  else if (conversation.checkout) resumeCheckout(turn);
  else return prompt?.kind === 'check' && repeatCheckQuestion(turn);
  return true;
}
