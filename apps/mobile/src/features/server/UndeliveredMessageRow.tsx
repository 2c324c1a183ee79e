import type { UndeliveredMessage } from '@shop/core/api/messenger';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../../format/dates.ts';
import { CardBlock } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { DeliveryFailure } from '../chats/DeliveryFailure.tsx';
import { getCustomerName } from '../orders/orderLabels.ts';

export function UndeliveredMessageRow({ message }: { message: UndeliveredMessage }): ReactElement {
  const { id, failureCode, isSuspended } = message;
  const recipientName = getCustomerName({ customerName: message.recipientName });
  return (
    <CardBlock>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="bodyMedium">{recipientName}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDayAndTime(message.createdAt)}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {message.text.replace(/\s+/g, ' ') || 'Attachment'}
        </Text>
        <DeliveryFailure messageId={id} failureCode={failureCode} isRetrying={!isSuspended} />
      </View>
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, marginBottom: -spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
