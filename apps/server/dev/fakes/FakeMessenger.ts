import type { MessengerStatus } from '@shop/core/api/messenger';
import type { TextRange } from '@shop/core/messages/markup';
import type { Attachment } from '../../src/messaging/Attachment.ts';
import {
  SendError,
  type IncomingMessage,
  type Messenger,
  type MessengerListener,
  type OutgoingMessage,
} from '../../src/messaging/Messenger.ts';
import {
  createFakeStatus,
  FakeMessengerAccount,
  type FakeAccountOptions,
} from './FakeMessengerAccount.ts';

export interface LoggedMessage {
  /** From the shop's side: `incoming` is from the customer. */
  direction: 'incoming' | 'outgoing';
  text: string;
  boldRanges: TextRange[];
  attachments: Attachment[];
}

/** Stands in for Signal: it logs outgoing messages in memory and lets a caller act as a customer. */
export class FakeMessenger implements Messenger {
  status: MessengerStatus;
  readonly account = new FakeMessengerAccount(this);
  /** Sends to these recipients fail with the given error. */
  readonly sendErrorByRecipientId = new Map<string, SendError>();
  private readonly logByHandle = new Map<string, LoggedMessage[]>();
  private listener: MessengerListener | null = null;
  private lastSenderTimestamp = 0;

  constructor(options: FakeAccountOptions = {}) {
    this.status = createFakeStatus(options);
  }

  start(listener: MessengerListener): void {
    this.listener = listener;
  }

  stop(): Promise<void> {
    this.listener = null;
    return Promise.resolve();
  }

  getStatus(): MessengerStatus {
    return this.status;
  }

  sendMessage({ recipientId, ...content }: OutgoingMessage): Promise<void> {
    const error = this.sendErrorByRecipientId.get(recipientId);
    if (error) return Promise.reject(error);
    if (this.status.isCaptchaRequired) return Promise.reject(new SendError('rate_limited'));
    this.getLog(recipientId).push({ direction: 'outgoing', ...content });
    return Promise.resolve();
  }

  /** Delivers a customer's message to the shop. */
  receiveMessage(
    message: Pick<IncomingMessage, 'senderId' | 'text'> & Partial<IncomingMessage>,
  ): void {
    if (!this.listener) throw new Error('FakeMessenger.receiveMessage was called before start');
    this.lastSenderTimestamp = Math.max(Date.now(), this.lastSenderTimestamp + 1);
    this.listener.onMessage({
      senderName: '',
      senderTimestamp: this.lastSenderTimestamp,
      attachmentKind: null,
      deliveryDelayMs: 0,
      ...message,
    });
    this.getLog(message.senderId).push({
      direction: 'incoming',
      text: message.text,
      boldRanges: [],
      attachments: [],
    });
  }

  /** Reports that a customer's safety number has changed. */
  changeIdentity(messengerHandle: string): void {
    this.listener?.onIdentityChange(messengerHandle);
  }

  /** Returns the conversation with one person, oldest message first. */
  getLog(messengerHandle: string): LoggedMessage[] {
    const log = this.logByHandle.get(messengerHandle) ?? [];
    this.logByHandle.set(messengerHandle, log);
    return log;
  }
}
