import { useNavigation } from '@react-navigation/native';
import type { UndeliveredMessage } from '@shop/core/api/messenger';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../../format/dates.ts';
import { CardBlock } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Monogram } from '../../ui/Monogram.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { DeliveryFailure } from '../chats/DeliveryFailure.tsx';
import { getCustomerName } from '../orders/orderLabels.ts';

export function UndeliveredMessageRow({ message }: { message: UndeliveredMessage }): ReactElement {
  const navigation = useNavigation();
  const { id, customerId, failureCode, isSuspended } = message;
  const recipientName = getCustomerName({ customerName: message.recipientName });
  return (
    <>
      <ListRow
        leading={<Monogram name={recipientName} />}
        title={recipientName}
        subtitle={formatDayAndTime(message.createdAt)}
        hasChevron={customerId !== null}
        onPress={customerId ? () => navigation.navigate('Conversation', { customerId }) : undefined}
      />
      <CardBlock>
        <Text variant="secondary" numberOfLines={2}>
          {message.text.replace(/\s+/g, ' ') || 'Attachment'}
        </Text>
        <View style={styles.failure}>
          <DeliveryFailure messageId={id} failureCode={failureCode} isRetrying={!isSuspended} />
        </View>
      </CardBlock>
    </>
  );
}

// The buttons' touch area already provides the bottom padding.
const styles = StyleSheet.create({ failure: { marginBottom: -spacing.sm } });
