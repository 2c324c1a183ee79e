import type { TranscriptMessage } from '@shop/core/api/conversations';
import type { SendFailureCode } from '@shop/core/api/messenger';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../ui/layout.ts';
import { spacing } from '../../ui/theme.ts';
import { AttachmentTile } from './AttachmentTile.tsx';
import { ChatBubble, type ChatBubbleVariant } from './ChatBubble.tsx';
import { DeliveryFailure } from './DeliveryFailure.tsx';
import { MessageFooter } from './MessageFooter.tsx';
import type { GroupPosition } from './messageGroups.ts';

// A customer's text of this length fits beside its time on the narrowest phone.
const MAX_INLINE_TEXT_LENGTH = 18;

const VARIANT_BY_AUTHOR: Record<TranscriptMessage['author'], ChatBubbleVariant> = {
  customer: 'surface',
  shop: 'tinted',
  owner: 'accent',
};

const RETRIED_FAILURE_CODES: SendFailureCode[] = ['unavailable', 'rate_limited'];

interface TranscriptRowProps extends Omit<GroupPosition, 'isFirstOfDay'> {
  message: TranscriptMessage;
}

function MessageBubble({
  message,
  isFirstOfGroup,
  isLastOfGroup,
}: TranscriptRowProps): ReactElement {
  const { author, status, text, boldRanges, attachments } = message;
  const isLargeText = useIsLargeText();
  const isIncoming = author === 'customer';
  const isShort = attachments.length === 0 && text.length <= MAX_INLINE_TEXT_LENGTH;
  const variant = status === 'discarded' ? 'muted' : VARIANT_BY_AUTHOR[author];
  const footerColor = variant === 'accent' ? 'onAccent' : 'textSecondary';
  return (
    <ChatBubble
      side={isIncoming ? 'start' : 'end'}
      variant={variant}
      text={text}
      boldRanges={boldRanges}
      isContinuation={!isFirstOfGroup}
      header={attachments.map((attachment, index) => (
        <AttachmentTile key={index} {...attachment} />
      ))}
      footer={isLastOfGroup && <MessageFooter message={message} color={footerColor} />}
      isFooterInline={isIncoming && isShort && !isLargeText}
    />
  );
}

export const TranscriptRow = memo(function TranscriptRow(props: TranscriptRowProps): ReactElement {
  const { message, isFirstOfGroup } = props;
  return (
    <View style={isFirstOfGroup ? styles.firstOfGroup : styles.continuation}>
      <MessageBubble {...props} />
      {message.status === 'undelivered' && message.failureCode && (
        <View style={styles.failure}>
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
  firstOfGroup: { paddingTop: spacing.sm },
  continuation: { paddingTop: 2 },
  failure: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
