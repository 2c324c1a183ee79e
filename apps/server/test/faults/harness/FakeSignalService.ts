import type { FakeSignalCli } from '../../fakes/FakeSignalCli.ts';

/** Signal's side of a `FakeSignalCli`: it holds messages while no process runs, and delivers each once. */
export class FakeSignalService {
  readonly signalCli: FakeSignalCli;
  private readonly waitingMessages = [];
  private readonly sentTextsByRecipientId = new Map<string, string[]>();
  private lastTimestamp = 0;

  constructor(signalCli: FakeSignalCli) {
    this.signalCli = signalCli;
    const { version, send } = signalCli.handlers;
    // Each process starts with this request.
    signalCli.handlers.version = (params) => {
      for (const message of this.waitingMessages.splice(0)) this.deliverMessage(message);
      return version(params);
    };
    signalCli.handlers.send = (params) => {
      const [recipientId] = params.recipient;
      this.sentTextsByRecipientId.set(recipientId, [
        ...this.listSentTexts(recipientId),
        params.message,
      ]);
      return send(params);
    };
  }

  listSentTexts(recipientId: string) {
    return this.sentTextsByRecipientId.get(recipientId) ?? [];
  }

  countSentTexts(recipientId: string, fragment: string) {
    return this.listSentTexts(recipientId).filter((text) => text.includes(fragment)).length;
  }

  /** Accepts a message from a customer and returns it. */
  acceptMessage({ senderId, senderName }, text: string) {
    const message = {
      senderId,
      senderName,
      text,
      timestamp: ++this.lastTimestamp,
      acceptedAt: Date.now(),
    };
    this.deliverMessage(message);
    return message;
  }

  deliverMessage(message) {
    if (!this.signalCli.isRunning) {
      this.waitingMessages.push(message);
      return;
    }
    this.signalCli.emitEnvelope({
      sourceUuid: message.senderId,
      sourceName: message.senderName,
      timestamp: message.timestamp,
      serverReceivedTimestamp: message.acceptedAt,
      serverDeliveredTimestamp: Date.now(),
      dataMessage: { message: message.text },
    });
  }
}
