import type { MessageAttachment, TranscriptMessage } from '@shop/core/api/conversations';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatTime } from '../../format/dates.ts';
import { ChatBubble } from '../../ui/ChatBubble.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, useColors } from '../../ui/theme.ts';
import { ATTACHMENT_KINDS } from './attachmentKinds.ts';
import { DeliveryFailure } from './DeliveryFailure.tsx';

const AUTHORS = {
  customer: { label: null, side: 'start', variant: 'surface' },
  shop: { label: 'Assistant', side: 'end', variant: 'tinted' },
  owner: { label: 'You', side: 'end', variant: 'accent' },
} as const;

const STATUS_LABELS = {
  queued: 'Waiting to send',
  sent: null,
  undelivered: 'Not delivered',
  discarded: 'Not sent',
} as const;

const RETRIED_FAILURE_CODES = ['unavailable', 'rate_limited'];

function formatCaption({ author, createdAt, status }: TranscriptMessage): string {
  return [AUTHORS[author].label, formatTime(createdAt), status && STATUS_LABELS[status]]
    .filter(Boolean)
    .join(' · ');
}

function AttachmentLabel({ kind, fileName }: MessageAttachment): ReactElement {
  const { label, icon: Icon } = ATTACHMENT_KINDS[kind];
  return (
    <View style={styles.attachment}>
      <Icon size={20} color={useColors().accent} />
      <View style={styles.attachmentTexts}>
        <Text variant="secondaryStrong">{fileName ?? label}</Text>
        {fileName === null && (
          <Text variant="caption" color="textSecondary">
            The shop doesn’t keep attachments.
          </Text>
        )}
      </View>
    </View>
  );
}

interface TranscriptRowProps {
  message: TranscriptMessage;
  isFirstOfDay: boolean;
}

export const TranscriptRow = memo(function TranscriptRow({
  message,
  isFirstOfDay,
}: TranscriptRowProps): ReactElement {
  const { side, variant } = AUTHORS[message.author];
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text variant="captionStrong" color="textSecondary" align="center" style={styles.day}>
          {formatDay(message.createdAt)}
        </Text>
      )}
      <ChatBubble side={side} variant={variant} text={message.text} boldRanges={message.boldRanges}>
        {message.attachments.map((attachment, index) => (
          <AttachmentLabel key={index} {...attachment} />
        ))}
      </ChatBubble>
      <Text
        variant="caption"
        color="textSecondary"
        align={side === 'end' ? 'right' : undefined}
        style={styles.caption}
      >
        {formatCaption(message)}
      </Text>
      {message.status === 'undelivered' && message.failureCode && (
        <View style={styles.caption}>
          <DeliveryFailure
            messageId={String(message.id)}
            failureCode={message.failureCode}
            isRetrying={RETRIED_FAILURE_CODES.includes(message.failureCode)}
            align="right"
          />
        </View>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.xs },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  caption: { paddingHorizontal: spacing.xs },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  attachmentTexts: { flexShrink: 1 },
});
