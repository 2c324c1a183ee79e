import type { MessengerStatus } from '@shop/core/api/messenger';
import { sumBy } from 'es-toolkit/math';
import { JSONRPCErrorException } from 'json-rpc-2.0';
import type { Logger } from 'pino';
import type {
  IncomingMessage,
  Messenger,
  MessengerListener,
  OutgoingMessage,
} from '../../messaging/Messenger.ts';
import { AccountDirectory } from './AccountDirectory.ts';
import { formatDataUri } from './formatDataUri.ts';
import { IdentityTrust } from './IdentityTrust.ts';
import {
  listAttachmentIds,
  parseIncomingMessage,
  parseReceiveFailure,
  type ReceiveFailure,
} from './receivePayload.ts';
import { SignalAccount } from './SignalAccount.ts';
import { SignalCliSupervisor, type SupervisorTimings } from './SignalCliSupervisor.ts';
import {
  assertSendAccepted,
  convertToSendError,
  ERROR_CODES,
  findSendResult,
} from './signalErrors.ts';

// A send that times out is repeated, so the timeout allows for a slow upload.
const MIN_UPLOAD_BYTES_PER_MS = 50;

interface SignalMessengerOptions {
  /** The name or path of the signal-cli executable. */
  command: string;
  dataDirectory: string;
  logger: Logger;
  timings?: Partial<SupervisorTimings>;
}

/** Signal, through a supervised signal-cli child process. */
export class SignalMessenger implements Messenger {
  readonly account: SignalAccount;
  private readonly logger: Logger;
  private readonly directory: AccountDirectory;
  private readonly supervisor: SignalCliSupervisor;
  private readonly trust: IdentityTrust;
  /** signal-cli delivers a message only once, so it stays here until the listener has stored it. */
  private readonly unstoredMessages: { message: IncomingMessage; arrivedAt: number }[] = [];
  private listener: MessengerListener | undefined;

  constructor({ dataDirectory, ...options }: SignalMessengerOptions) {
    this.logger = options.logger;
    this.directory = new AccountDirectory(dataDirectory);
    this.supervisor = new SignalCliSupervisor({
      ...options,
      directory: this.directory,
      onBeforeStart: () => this.storeMessages(),
      onAccountLoad: () => this.handleIdentityChange(null),
      onReceive: (payload) => this.handlePayload(payload),
    });
    this.account = new SignalAccount(this.supervisor);
    this.trust = new IdentityTrust(this.supervisor, (messengerHandle) =>
      this.listener?.onIdentityChange(messengerHandle),
    );
  }

  start(listener: MessengerListener): void {
    this.listener = listener;
    this.supervisor.start();
  }

  async stop(): Promise<void> {
    await this.supervisor.stop();
    try {
      this.storeMessages();
    } catch (error) {
      const messageCount = this.unstoredMessages.length;
      this.logger.error({ err: error, messageCount }, 'Unstored incoming messages were lost');
    }
  }

  async unlockAccountFiles(): Promise<void> {
    // signal-cli locks its account file, and only on Windows does a lock block readers.
    if (process.platform === 'win32') await this.supervisor.restartProcess();
  }

  getStatus(): MessengerStatus {
    return { ...this.supervisor.status, isCaptchaRequired: this.account.challenge !== null };
  }

  async sendMessage({
    recipientId,
    text,
    boldRanges,
    attachments,
  }: OutgoingMessage): Promise<void> {
    const params = {
      recipient: [recipientId],
      message: text,
      textStyle: boldRanges.map(({ start, length }) => `${start}:${length}:BOLD`),
      attachment: attachments.map(formatDataUri),
    };
    const uploadMs = sumBy(attachments, ({ content }) => content.length) / MIN_UPLOAD_BYTES_PER_MS;
    try {
      const send = this.supervisor.sendAccountRequest('send', params, uploadMs);
      await this.trust.trackSend(recipientId, send);
      assertSendAccepted(await send);
    } catch (error) {
      if (!(error instanceof JSONRPCErrorException)) throw error;
      const token = findSendResult(error)?.token;
      if (token) this.account.challenge = { token, recipientId };
      if (error.code === ERROR_CODES.untrustedIdentity) {
        await this.handleIdentityChange(recipientId);
      }
      throw convertToSendError(error);
    }
    if (this.account.challenge?.recipientId === recipientId) this.account.challenge = null;
  }

  /** Stores a message in the callback that has read it, since a crash before that would lose it. */
  private handlePayload(payload: unknown): void {
    const failure = parseReceiveFailure(payload);
    if (failure) this.handleReceiveFailure(failure);
    const message = parseIncomingMessage(payload);
    if (message) this.unstoredMessages.push({ message, arrivedAt: Date.now() });
    try {
      this.storeMessages();
      for (const id of listAttachmentIds(payload)) this.directory.deleteAttachment(id);
    } catch (error) {
      // Signal queues further messages for as long as the process is down.
      this.logger.error({ err: error }, 'Incoming payload handling failed');
      void this.supervisor.restartProcess();
    }
  }

  private handleReceiveFailure({ exceptionType, senderId }: ReceiveFailure): void {
    if (exceptionType === 'UntrustedIdentityException') void this.handleIdentityChange(senderId);
    else this.logger.warn({ exceptionType }, 'signal-cli could not read an incoming envelope');
  }

  private storeMessages(): void {
    for (const { message, arrivedAt } of [...this.unstoredMessages]) {
      const deliveryDelayMs = message.deliveryDelayMs + Date.now() - arrivedAt;
      this.listener?.onMessage({ ...message, deliveryDelayMs });
      this.unstoredMessages.shift();
    }
  }

  /** After a failure the key stays untrusted, and the next message or start tries again. */
  private async handleIdentityChange(messengerHandle: string | null): Promise<void> {
    try {
      if (messengerHandle === null) await this.trust.trustChangedIdentities();
      else await this.trust.trustIdentity(messengerHandle);
    } catch (error) {
      this.logger.warn({ err: error }, 'Trusting a changed identity failed');
    }
  }
}
