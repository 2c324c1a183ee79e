import type { MessengerStatus, SendFailureCode } from '@shop/core/api/messenger';
import type { StyledText } from '@shop/core/messages/markup';
import type { IncomingMessageRow } from '../db/schema/messaging.ts';
import type { ShopContext } from '../db/ShopContext.ts';
import type { Attachment } from './Attachment.ts';
import type { MessengerAccount } from './MessengerAccount.ts';

/** A direct message from a customer. */
export interface IncomingMessage {
  /** The sender's Signal UUID. */
  senderId: string;
  /** The name that the sender chose; may be empty. */
  senderName: string;
  /** The sender's clock. With `senderId` it identifies the message. */
  senderTimestamp: number;
  text: string;
  attachmentKind: IncomingMessageRow['attachmentKind'];
  /** How long the messenger service held the message before handing it to this computer. */
  deliveryDelayMs: number;
}

export interface OutgoingMessage extends StyledText {
  recipientId: string;
  attachments: Attachment[];
}

export class SendError extends Error {
  override readonly name = 'SendError';
  readonly code: SendFailureCode;
  /** The delay that the service asked for, or 0. */
  readonly retryAfterMs: number;

  constructor(code: SendFailureCode, retryAfterMs = 0, options?: ErrorOptions) {
    super(`Message was not sent: code=${code}`, options);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export interface MessengerListener {
  /** Stores the message before it returns, and throws when it could not. */
  onMessage(message: IncomingMessage): void;
  /** Reports a changed safety number before any message is exchanged under the new one. */
  onIdentityChange(messengerHandle: string): void;
}

export interface Messenger {
  readonly account: MessengerAccount;
  /** Starts receiving. Failures to connect are reported by `getStatus`. */
  start(listener: MessengerListener): void;
  stop(): Promise<void>;
  getStatus(): MessengerStatus;
  /** Makes the account's files readable for a backup, until the caller next yields. */
  unlockAccountFiles?(): Promise<void>;
  /** Resolves once the service has accepted the message, and rejects with a `SendError` otherwise. */
  sendMessage(message: OutgoingMessage): Promise<void>;
}

export interface MessagingContext extends ShopContext {
  messenger: Messenger;
}
