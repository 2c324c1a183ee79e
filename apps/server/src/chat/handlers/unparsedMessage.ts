import { uniq } from 'es-toolkit/array';
import { DAY_MS } from '../../runtime/Clock.ts';
import { deferTurn, sendReply, type ChatTurn, type TurnHandler } from '../ChatTurn.ts';
import { getCatalogueIndex } from '../getCatalogueIndex.ts';
import { requestIntent, type ModelIntent } from '../model/requestIntent.ts';
import type { ParsedMessage } from '../parsing/parseMessage.ts';
import { applyCartChanges } from './cartChanges.ts';
import { escalateConversation } from './escalateConversation.ts';
import { showMenu } from './menu.ts';
import { showOrderStatuses } from './orders.ts';
import { showDeliveryInfo, showReturnsPolicy } from './policies.ts';
import { loadVisibleProducts } from './productLists.ts';
import { repeatOpenQuestion } from './repeatOpenQuestion.ts';
import { findOrderingRefusal, runIfShopOpen } from './runIfShopOpen.ts';
import { showProducts } from './showProducts.ts';

// Both keep the prompt inside Ollama's default context, beyond which it truncates silently.
const MAX_MODEL_PRODUCT_COUNT = 60;
const MAX_MODEL_TEXT_LENGTH = 500;

function escalateMessage(turn: ChatTurn): void {
  escalateConversation(turn, turn.messages.notUnderstood);
  if (turn.prompt === null && findOrderingRefusal(turn) === null) showMenu(turn);
  repeatOpenQuestion(turn);
}

/** A reply that fits the schema can still be nonsense, so the customer confirms every item. */
function findIntentHandler({ name, items }: ModelIntent): TurnHandler | null {
  const changes = items.map(({ productId, qty }) => ({
    operation: 'add' as const,
    candidateProductIds: [productId],
    qty,
    isUncertain: true,
  }));
  const productIds = items.map((item) => item.productId);
  const handlers: Record<ModelIntent['name'], TurnHandler | null> = {
    order: items.length === 0 ? null : (turn) => applyCartChanges(turn, changes),
    show: items.length === 0 ? null : (turn) => showProducts(turn, productIds),
    menu: showMenu,
    delivery: showDeliveryInfo,
    returns: showReturnsPolicy,
    status: showOrderStatuses,
    other: null,
  };
  return handlers[name];
}

function applyIntent(turn: ChatTurn, intent: ModelIntent | null): void {
  const handleIntent = intent && findIntentHandler(intent);
  if (!handleIntent) return escalateMessage(turn);
  runIfShopOpen(turn, () => {
    handleIntent(turn);
    if (intent.name !== 'order') sendReply(turn, turn.messages.interpretationHint);
  });
}

/** Gives a message that the rules cannot read to the local model, and failing that to the owner. */
export function handleUnparsedMessage(turn: ChatTurn, { mentions }: ParsedMessage): void {
  const { context, conversation, message, ownerMessageAt } = turn;
  if (ownerMessageAt !== null && message.receivedAt - ownerMessageAt < DAY_MS) {
    // The customer is talking with the owner, and the assistant does not interrupt.
    conversation.isEscalated = true;
    return;
  }
  const model = context.languageModel;
  const canUseModel =
    message.text.length <= MAX_MODEL_TEXT_LENGTH &&
    conversation.checkout === null &&
    turn.prompt?.kind !== 'check' &&
    findOrderingRefusal(turn) === null;
  if (!model || !canUseModel) return escalateMessage(turn);

  const idLists = [
    ...mentions.map((mention) => mention.productIds),
    getCatalogueIndex(context).productIds,
  ];
  const productIds = uniq(idLists.flatMap((ids) => ids.slice(0, MAX_MODEL_PRODUCT_COUNT)));
  const products = loadVisibleProducts(turn, productIds.slice(0, MAX_MODEL_PRODUCT_COUNT));
  deferTurn(turn, async () => {
    const intent = await requestIntent(model, message.text, products).catch((error: unknown) => {
      context.logger.warn({ err: error, messageId: message.id }, 'Local model request failed');
      return null;
    });
    return (resumedTurn) => {
      if (resumedTurn.conversation.isAssistantPaused) resumedTurn.conversation.isEscalated = true;
      else if (!resumedTurn.customer.isBlocked) applyIntent(resumedTurn, intent);
    };
  });
}
