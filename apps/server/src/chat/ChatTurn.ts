import type { ChatMessages } from '@shop/core/messages/chat/ChatMessages';
import { CHAT_MESSAGES } from '@shop/core/messages/chat/translations';
import type { Language } from '@shop/core/messages/languages';
import { joinParagraphs } from '@shop/core/messages/markup';
import type { Prompt } from '@shop/core/messages/Prompt';
import { formatMoney } from '@shop/core/money/formatMoney';
import { upsertCustomer } from '../customers/customers.ts';
import { getCustomerLanguage } from '../customers/getCustomerLanguage.ts';
import type { ConversationRow } from '../db/schema/chat.ts';
import type { CustomerRow } from '../db/schema/customers.ts';
import type { FileReference, IncomingMessageRow } from '../db/schema/messaging.ts';
import type { ProfileRow } from '../db/schema/profile.ts';
import { enqueueMessage } from '../messaging/outbox.ts';
import { getProfile } from '../profile/profile.ts';
import type { ChatContext } from './ChatContext.ts';
import { getConversation } from './conversations.ts';
import { findOpenPrompt, type OpenPrompt } from './prompts.ts';

/** Everything that the handling of one incoming message works with. */
export interface ChatTurn extends OpenPrompt {
  context: ChatContext;
  message: IncomingMessageRow;
  /** Its `savedAddress` is null while a change of safety number is unconfirmed. */
  customer: CustomerRow;
  /** Handlers change it in place, and it is saved when the turn ends. */
  conversation: ConversationRow;
  profile: ProfileRow;
  language: Language;
  messages: ChatMessages;
  /** True when an invite code has been taken out of `message.text`. */
  hasInviteCode: boolean;
  /** The last prompt that `sendReply` has queued in this turn. */
  queuedPrompt: Prompt | null;
  /** Set by `deferTurn`. */
  asyncStep: AsyncStep | null;
}

export type TurnHandler = (turn: ChatTurn) => void;

/** Awaits an adapter, and resolves to the handler that finishes the turn with the result. */
export type AsyncStep = () => Promise<TurnHandler>;

export function createChatTurn(context: ChatContext, message: IncomingMessageRow): ChatTurn {
  const customer = upsertCustomer(context, message.senderId, message.senderName);
  const language = getCustomerLanguage(context, customer);
  return {
    context,
    message,
    customer: customer.identityChangedAt === null ? customer : { ...customer, savedAddress: null },
    conversation: getConversation(context, customer.id),
    ...findOpenPrompt(context, customer, message.receivedAt),
    profile: getProfile(context),
    language,
    messages: CHAT_MESSAGES[language],
    hasInviteCode: false,
    queuedPrompt: null,
    asyncStep: null,
  };
}

/**
 * Runs `asyncStep` outside the transaction, and then its handler in a new transaction on a reloaded
 * turn. Call it before any write or reply, because the message is handled again after a crash.
 */
export function deferTurn(turn: ChatTurn, asyncStep: AsyncStep): void {
  turn.asyncStep = asyncStep;
}

export function getWelcomeText({ profile, messages }: ChatTurn): string {
  return profile.welcome || messages.formatWelcome(profile.name);
}

/**
 * Queues a reply. Without `prompt`, the customer's previous prompt stays open. A newcomer's first
 * reply starts with the welcome, whatever they wrote.
 */
export function sendReply(
  turn: ChatTurn,
  text: string,
  prompt?: Prompt,
  attachments?: FileReference[],
): void {
  const welcomeText = !turn.conversation.isWelcomed && getWelcomeText(turn);
  turn.conversation.isWelcomed = true;
  if (prompt) turn.queuedPrompt = prompt;
  enqueueMessage(turn.context, turn.customer.messengerHandle, {
    text: joinParagraphs(welcomeText, text),
    prompt,
    attachments,
  });
}

export function formatPrice(turn: ChatTurn, amountMinor: number): string {
  return formatMoney(amountMinor, turn.profile.currency, turn.language);
}
