import { z } from 'zod';
import type { IncomingMessage } from '../../messaging/Messenger.ts';

// Carries the remainder of a long text, which signal-cli has already merged into `message`.
const LONG_TEXT_CONTENT_TYPE = 'text/x-signal-plain';

const attachmentSchema = z.object({
  contentType: z.string().nullish(),
  isVoiceNote: z.boolean().nullish(),
});

// An impossible time is dropped, and its message is kept.
const serverTimeSchema = z.int().min(0).max(Date.UTC(3000)).nullish().catch(null);

const directMessageSchema = z.object({
  envelope: z.object({
    sourceUuid: z.string(),
    sourceName: z.string().nullish(),
    timestamp: z.number(),
    serverReceivedTimestamp: serverTimeSchema,
    serverDeliveredTimestamp: serverTimeSchema,
    dataMessage: z.object({
      message: z.string().nullish(),
      attachments: z.array(attachmentSchema).default([]),
      groupInfo: z.null().optional(),
    }),
  }),
});

const failureSchema = z.object({
  exception: z.object({ type: z.string() }),
  envelope: z.object({ sourceUuid: z.string().nullish() }).nullish(),
});

const savedFileSchema = z.object({ id: z.string(), contentType: z.string().nullable() });

function getAttachmentKind(
  attachments: z.infer<typeof attachmentSchema>[],
): IncomingMessage['attachmentKind'] {
  const attachment = attachments.find(({ contentType }) => contentType !== LONG_TEXT_CONTENT_TYPE);
  if (!attachment) return null;
  if (attachment.isVoiceNote) return 'voice';
  return attachment.contentType?.startsWith('image/') ? 'image' : 'file';
}

/** Returns null for all but a direct message with content: groups, sync, edits, receipts, … */
export function parseIncomingMessage(payload: unknown): IncomingMessage | null {
  const envelope = directMessageSchema.safeParse(payload).data?.envelope;
  if (!envelope) return null;
  const text = envelope.dataMessage.message ?? '';
  const attachmentKind = getAttachmentKind(envelope.dataMessage.attachments);
  if (text === '' && attachmentKind === null) return null;

  // Both come from the clock of Signal's server, so no other clock's error affects the delay.
  const { serverReceivedTimestamp: receivedAt, serverDeliveredTimestamp: deliveredAt } = envelope;
  return {
    senderId: envelope.sourceUuid,
    senderName: envelope.sourceName ?? '',
    senderTimestamp: envelope.timestamp,
    text,
    attachmentKind,
    deliveryDelayMs: receivedAt && deliveredAt ? Math.max(deliveredAt - receivedAt, 0) : 0,
  };
}

export interface ReceiveFailure {
  /** The name of a Java class. A changed safety number is `UntrustedIdentityException`. */
  exceptionType: string;
  /** Null when Signal hides the sender. */
  senderId: string | null;
}

export function parseReceiveFailure(payload: unknown): ReceiveFailure | null {
  const failure = failureSchema.safeParse(payload).data;
  if (!failure) return null;
  return { exceptionType: failure.exception.type, senderId: failure.envelope?.sourceUuid ?? null };
}

/** Lists the files saved for a payload at any depth: attachments, quotes, previews and avatars. */
export function listAttachmentIds(payload: unknown): string[] {
  if (typeof payload !== 'object' || payload === null) return [];
  const file = savedFileSchema.safeParse(payload).data;
  return file ? [file.id] : Object.values(payload).flatMap(listAttachmentIds);
}
